"""The real adapters, pointed at a local mock."""

from boltyard.core.integrations import SocialPost
from boltyard.social.publishers.facebook import FacebookPublisher, FacebookSettings
from boltyard.social.publishers.pinterest import PinterestPublisher, PinterestSettings
from boltyard.social.publishers.tumblr import TumblrPublisher, TumblrSettings
from boltyard.social.publishers.x import XPublisher, XSettings

POST = SocialPost(
    title="Rims & tires",
    summary="¥85,000 · Ōsaka",
    link="https://boltyard.example/public/listings/1",
    image_url="https://boltyard.example/images/1/large.jpg",
)
OAUTH1_CREDENTIALS = {
    "consumer_key": "consumer-key",
    "consumer_secret": "consumer-secret",
    "access_token": "access-token",
    "access_token_secret": "token-secret",
}


def create_facebook_publisher(api_url, **overrides):
    fields = {"page_id": "42", "page_token": "page-token"}
    return FacebookPublisher(FacebookSettings(api_url=api_url, **fields | overrides))


def create_x_publisher(api_url, **overrides):
    return XPublisher(XSettings(api_url=api_url, **OAUTH1_CREDENTIALS | overrides))


def create_tumblr_publisher(api_url, **overrides):
    fields = OAUTH1_CREDENTIALS | {"blog": "boltyard"}
    return TumblrPublisher(TumblrSettings(api_url=api_url, **fields | overrides))


def create_pinterest_publisher(api_url, **overrides):
    fields = {"board_id": "7", "app_id": "app", "app_secret": "secret", "refresh_token": "first"}
    return PinterestPublisher(PinterestSettings(api_url=api_url, **fields | overrides))
