from queue import Queue

import socketio

from benchmarks.common.server import HOST

TIMEOUT_SECONDS = 60
EVENT_NAMES = ["message:new", "conversation:read", "typing", "notification:new"]


class ChatSocket:
    def __init__(self):
        self.client = socketio.Client(reconnection=False, request_timeout=TIMEOUT_SECONDS)
        self.events = {name: Queue() for name in [*EVENT_NAMES, "disconnect", "connect_error"]}
        for name, queue in self.events.items():
            self.client.on(name, queue.put)

    def connect(self, port, token):
        self.client.connect(
            f"http://{HOST}:{port}",
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    def call(self, event_name, payload):
        return self.client.call(event_name, payload, timeout=TIMEOUT_SECONDS)

    def receive(self, event_name):
        return self.events[event_name].get(timeout=TIMEOUT_SECONDS)
