"""Native threads for the calls that would block gevent's event loop, and with it every socket."""

import os
import sys
from collections.abc import Callable
from functools import cached_property, partial
from typing import ParamSpec, TypeVar

from gevent import monkey
from gevent.threadpool import ThreadPool

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class BoundedThreadPool:
    def __init__(self, thread_count: int, niceness: int = 0) -> None:
        self.thread_count = thread_count
        self.niceness = niceness

    @cached_property
    def threads(self) -> ThreadPool:
        return ThreadPool(self.thread_count)

    def call_in_thread(self, function: Callable[[], Result]) -> Result | Exception:
        """Return an exception, because gevent prints each one that leaves the thread."""
        # On other systems, niceness applies to the whole process.
        if sys.platform == "linux":
            os.nice(max(0, self.niceness - os.nice(0)))
        try:
            return function()
        except Exception as error:
            return error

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
        outcome: Result | Exception = self.threads.apply(
            self.call_in_thread, (partial(function, *args, **kwargs),)
        )
        if isinstance(outcome, Exception):
            raise outcome
        return outcome


# Also bounds memory: a photo at the pixel limit takes 400 MB to decode, a password hash 32 MB.
# The niceness gives the event loop priority when no core is free.
cpu_pool = BoundedThreadPool(2, niceness=10)
# Separate, so that a slow bucket does not delay sign-in.
storage_pool = BoundedThreadPool(16)
