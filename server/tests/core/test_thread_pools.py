"""Each test runs a script, because gevent's patches would outlast it in the test process."""

import subprocess
import sys

from dev.settings import SERVER_DIRECTORY

PREAMBLE = """
from gevent import monkey; monkey.patch_all()
import gevent
from boltyard.core.thread_pools import cpu_pool
"""


def run_script(script):
    command = [sys.executable, "-c", PREAMBLE + script]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, capture_output=True, text=True, timeout=60)


def test_other_greenlets_run_during_a_blocking_call():
    result = run_script("""
native_lock = monkey.get_original("_thread", "allocate_lock")()
native_lock.acquire()
gevent.spawn(native_lock.release)
print(cpu_pool.run(native_lock.acquire))
""")

    assert result.stdout == "True\n"


def test_an_exception_reaches_the_caller_without_being_printed():
    result = run_script("""
try:
    cpu_pool.run(int, "text")
except ValueError:
    print("caught")
""")

    assert (result.stdout, result.stderr) == ("caught\n", "")
