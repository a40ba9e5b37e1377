"""Records what the fake senders were asked to deliver. Redis shares it between API and worker."""

import logging
from typing import Literal

from pydantic import BaseModel
from redis import Redis

from boltyard.core.settings import Settings

logger = logging.getLogger(__name__)

MAX_MESSAGE_COUNT = 1000

Channel = Literal["email", "sms", "push", "social"]


class OutboxMessage(BaseModel):
    channel: Channel
    to: str
    body: str


class Outbox:
    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key = f"{settings.redis_key_prefix}outbox"

    def record_message(self, channel: Channel, to: str, body: str) -> None:
        logger.warning("%s to %s: %s", channel, to, body)
        self.redis.rpush(
            self.key, OutboxMessage(channel=channel, to=to, body=body).model_dump_json()
        )
        self.redis.ltrim(self.key, -MAX_MESSAGE_COUNT, -1)

    def list_messages(self, channel: Channel | None = None) -> list[OutboxMessage]:
        """Return the recorded messages, oldest first."""
        entries: list[bytes] = self.redis.lrange(self.key, 0, -1)  # type: ignore[assignment]
        messages = map(OutboxMessage.model_validate_json, entries)
        return [message for message in messages if channel in (None, message.channel)]
