"""Pins a listing's cover photo through Pinterest's API v5."""

import hashlib

import httpx
from pydantic import BaseModel, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict
from sqlalchemy.orm import Session

from boltyard.core.database import db
from boltyard.core.integrations import SocialPost
from boltyard.social.models import PinterestToken
from boltyard.social.publishers.base import CreatedPost, HttpPublisher, PublisherSettings

MAX_TITLE_LENGTH = 100
MAX_DESCRIPTION_LENGTH = 800


class PinterestSettings(PublisherSettings):
    model_config = SettingsConfigDict(env_prefix="PINTEREST_")

    api_url: HttpUrl = HttpUrl("https://api.pinterest.com/v5")
    board_id: str
    app_id: str
    app_secret: SecretStr
    # Used for the first refresh only; its successors are stored in the database.
    refresh_token: SecretStr


class TokenReply(BaseModel):
    access_token: str
    # Absent when Pinterest does not rotate it.
    refresh_token: str | None = None


class PinterestPublisher(HttpPublisher[PinterestSettings]):
    def publish(self, post: SocialPost) -> str:
        token = self.load_token() or self.renew_token(self.configured_token)
        response = self.create_pin(post, token)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            response = self.create_pin(post, self.renew_token(token.refresh_token))
        return str(self.read_reply(response, CreatedPost).id)

    def create_pin(self, post: SocialPost, token: PinterestToken) -> httpx.Response:
        pin = {
            "board_id": self.settings.board_id,
            "title": post.title[:MAX_TITLE_LENGTH],
            "description": post.summary[:MAX_DESCRIPTION_LENGTH],
            "link": post.link,
            "media_source": {"source_type": "image_url", "url": post.image_url},
        }
        headers = {"Authorization": f"Bearer {token.access_token}"}
        return self.send_request("/pins", json=pin, headers=headers)

    @property
    def configured_token(self) -> str:
        return self.settings.refresh_token.get_secret_value()

    @property
    def configured_token_hash(self) -> str:
        return hashlib.sha256(self.configured_token.encode()).hexdigest()

    def load_token(self) -> PinterestToken | None:
        with Session(db.engine) as session:
            return session.get(PinterestToken, self.configured_token_hash)

    def renew_token(self, refresh_token: str) -> PinterestToken:
        reply = self.request_token(refresh_token)
        token = PinterestToken(
            configured_token_hash=self.configured_token_hash,
            access_token=reply.access_token,
            refresh_token=reply.refresh_token or refresh_token,
        )
        # Its own transaction: the rotated token must survive a rollback of the share.
        with Session(db.engine) as session, session.begin():
            session.merge(token)
        return token

    def request_token(self, refresh_token: str) -> TokenReply:
        response = self.send_request(
            "/oauth/token",
            data={"grant_type": "refresh_token", "refresh_token": refresh_token},
            auth=(self.settings.app_id, self.settings.app_secret.get_secret_value()),
        )
        return self.read_reply(response, TokenReply)
