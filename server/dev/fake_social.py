"""Social publishers that only write to the outbox."""

import uuid
from dataclasses import dataclass

from boltyard.core.integrations import SocialNetwork, SocialPost, SocialPublisher
from dev.outbox import Outbox


@dataclass
class FakeSocialPublisher:
    outbox: Outbox
    network: SocialNetwork
    daily_cap: int = 1000

    def publish(self, post: SocialPost) -> str:
        body = f"{post.title}\n{post.summary}\n{post.link}"
        self.outbox.record_message("social", self.network, body)
        return uuid.uuid4().hex


def create_fake_social_publishers(outbox: Outbox) -> dict[SocialNetwork, SocialPublisher]:
    return {network: FakeSocialPublisher(outbox, network) for network in SocialNetwork}
