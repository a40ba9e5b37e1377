"""Native threads for the calls that would block gevent's event loop, and with it every socket."""

from collections.abc import Callable
from functools import cached_property
from typing import ParamSpec, TypeVar

from gevent import monkey
from gevent.threadpool import ThreadPool
from gevent.util import wrap_errors

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class BoundedThreadPool:
    def __init__(self, thread_count: int) -> None:
        self.thread_count = thread_count

    @cached_property
    def threads(self) -> ThreadPool:
        return ThreadPool(self.thread_count)

    def run(
        self,
        function: Callable[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Wait for a free thread and for the result. `function` has no application context.

        A process without gevent, such as the worker, calls `function` directly.
        """
        if not monkey.is_module_patched("socket"):
            return function(*args, **kwargs)
        # gevent would print the traceback of every exception that leaves the thread.
        outcome: Result | Exception = self.threads.apply(
            wrap_errors(Exception, function), args, kwargs
        )
        if isinstance(outcome, Exception):
            raise outcome
        return outcome


# Also bounds memory: a photo at the pixel limit takes 400 MB to decode, a password hash 32 MB.
cpu_pool = BoundedThreadPool(2)
# Separate, so that a slow bucket does not delay sign-in.
storage_pool = BoundedThreadPool(16)
