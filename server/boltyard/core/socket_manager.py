"""Carries Socket.IO events between processes, and recovers from an outage of Redis."""

import logging
import time
from collections.abc import Iterator

from redis import Redis, RedisError
from socketio import RedisManager

logger = logging.getLogger(__name__)

RESUBSCRIBE_INTERVAL_SECONDS = 1
PING_INTERVAL_SECONDS = 10


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    def basic_close_room(self, room: str, namespace: str) -> None:
        """Closing a room disconnects its sockets. Every process does so for its own."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)

    def close_transports(self) -> None:
        """The app then reconnects and fetches what it missed, as after a loss of its network."""
        for _, transport_id in list(self.get_participants("/", None)):
            self.server.start_background_task(self.server.eio.disconnect, transport_id)

    def receive_messages(self, is_resubscription: bool) -> Iterator[bytes]:
        options = {**self.redis_options, "health_check_interval": PING_INTERVAL_SECONDS}
        with Redis.from_url(self.redis_url, **options) as redis, redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            if is_resubscription:
                self.close_transports()
            while True:
                if message := subscription.get_message(True, timeout=PING_INTERVAL_SECONDS):
                    yield message["data"]

    def _listen(self) -> Iterator[bytes]:
        """The base class waits up to a minute, and does not tell clients that events were lost."""
        is_resubscription = False
        while True:
            try:
                yield from self.receive_messages(is_resubscription)
            except RedisError as error:
                logger.warning("Redis unreachable; events of other processes are lost: %s", error)
            is_resubscription = True
            time.sleep(RESUBSCRIBE_INTERVAL_SECONDS)
