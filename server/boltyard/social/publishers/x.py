"""Posts to X through API v2."""

from pydantic import BaseModel, HttpUrl, PositiveInt
from pydantic_settings import SettingsConfigDict

from boltyard.core.integrations import SocialPost
from boltyard.social.publishers.base import CreatedPost, HttpPublisher
from boltyard.social.publishers.oauth1 import OAuth1Settings, build_oauth1_headers

POST_PATH = "/2/tweets"
# From version 3 of twitter-text's configuration. Other code points weigh 2.
MAX_POST_WEIGHT = 280
LINK_WEIGHT = 23
SINGLE_WEIGHT_RANGES = [(0, 4351), (8192, 8205), (8208, 8223), (8242, 8247)]
ELLIPSIS = "…"


class XSettings(OAuth1Settings):
    model_config = SettingsConfigDict(env_prefix="X_")

    api_url: HttpUrl = HttpUrl("https://api.x.com")
    # X bills each post.
    daily_cap: PositiveInt = 10


class XReply(BaseModel):
    data: CreatedPost


def compute_weight(text: str) -> int:
    """X's length of text without links. An emoji sequence is overestimated, which is safe."""
    return sum(
        1 if any(start <= ord(character) <= end for start, end in SINGLE_WEIGHT_RANGES) else 2
        for character in text
    )


def truncate_to_weight(text: str, max_weight: int) -> str:
    if compute_weight(text) <= max_weight:
        return text
    while compute_weight(text + ELLIPSIS) > max_weight:
        text = text[:-1]
    return text + ELLIPSIS


def build_text(post: SocialPost) -> str:
    max_weight = MAX_POST_WEIGHT - LINK_WEIGHT - compute_weight("\n")
    text = truncate_to_weight(f"{post.title}\n{post.summary}", max_weight)
    return f"{text}\n{post.link}"


class XPublisher(HttpPublisher[XSettings]):
    def publish(self, post: SocialPost) -> str:
        headers = build_oauth1_headers(self.settings, self.build_url(POST_PATH))
        response = self.send_request(POST_PATH, json={"text": build_text(post)}, headers=headers)
        return str(self.read_reply(response, XReply).data.id)
