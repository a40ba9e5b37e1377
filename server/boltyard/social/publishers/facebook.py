"""Posts a link to a Facebook Page through the Graph API."""

import httpx
from pydantic import BaseModel, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from boltyard.core.http_client import parse_body
from boltyard.core.integrations import SocialPost
from boltyard.social.publishers.base import CreatedPost, HttpPublisher, PublisherSettings

# Outages, rate limits and temporary blocks. The HTTP status does not identify them.
RETRYABLE_ERROR_CODES = {1, 2, 4, 17, 32, 341, 368, 613, 80001}


class FacebookSettings(PublisherSettings):
    model_config = SettingsConfigDict(env_prefix="FACEBOOK_")

    api_url: HttpUrl = HttpUrl("https://graph.facebook.com/v25.0")
    page_id: str
    page_token: SecretStr


class GraphError(BaseModel):
    code: int


class GraphErrorReply(BaseModel):
    error: GraphError


class FacebookPublisher(HttpPublisher[FacebookSettings]):
    def publish(self, post: SocialPost) -> str:
        form = {
            "message": f"{post.title}\n{post.summary}",
            "link": post.link,
            "access_token": self.settings.page_token.get_secret_value(),
        }
        response = self.send_request(f"/{self.settings.page_id}/feed", data=form)
        return str(self.read_reply(response, CreatedPost).id)

    def is_retryable(self, response: httpx.Response) -> bool:
        if reply := parse_body(response, GraphErrorReply):
            return reply.error.code in RETRYABLE_ERROR_CODES
        return super().is_retryable(response)
