from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(app, actions):
    """Start the actions together, each in its own thread, and return their results."""
    barrier = Barrier(len(actions))

    def run_action(action):
        with app.app_context():
            barrier.wait()
            return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
