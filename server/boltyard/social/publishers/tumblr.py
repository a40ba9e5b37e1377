"""Posts a link block to a Tumblr blog in the Neue Post Format."""

import httpx
from pydantic import BaseModel, HttpUrl
from pydantic_settings import SettingsConfigDict

from boltyard.core.http_client import parse_body
from boltyard.core.integrations import SocialPost
from boltyard.social.publishers.base import CreatedPost, HttpPublisher
from boltyard.social.publishers.oauth1 import OAuth1Settings, build_oauth1_headers

TAGS = "boltyard,cars,car parts"
# Subcodes of status 403 for the daily limits on media and on posts.
RETRYABLE_ERROR_CODES = {8004, 8023}


class TumblrSettings(OAuth1Settings):
    model_config = SettingsConfigDict(env_prefix="TUMBLR_")

    api_url: HttpUrl = HttpUrl("https://api.tumblr.com/v2")
    # The blog's name or host name.
    blog: str


class TumblrReply(BaseModel):
    response: CreatedPost


class TumblrError(BaseModel):
    code: int


class TumblrErrorReply(BaseModel):
    errors: list[TumblrError]


class TumblrPublisher(HttpPublisher[TumblrSettings]):
    def publish(self, post: SocialPost) -> str:
        path = f"/blog/{self.settings.blog}/posts"
        link_block = {
            "type": "link",
            "url": post.link,
            "title": post.title,
            "description": post.summary,
            "poster": [{"type": "image/jpeg", "url": post.image_url}],
        }
        response = self.send_request(
            path,
            json={"content": [link_block], "tags": TAGS},
            headers=build_oauth1_headers(self.settings, self.build_url(path)),
        )
        return str(self.read_reply(response, TumblrReply).response.id)

    def is_retryable(self, response: httpx.Response) -> bool:
        reply = parse_body(response, TumblrErrorReply)
        error_codes = {error.code for error in reply.errors} if reply else set()
        return bool(error_codes & RETRYABLE_ERROR_CODES) or super().is_retryable(response)
