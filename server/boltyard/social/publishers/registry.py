"""Builds the publishers of the networks that the environment configures."""

from collections.abc import Callable
from typing import Any

from boltyard.core.integrations import SocialNetwork, SocialPublisher
from boltyard.core.settings import is_configured
from boltyard.social.publishers.base import PublisherSettings
from boltyard.social.publishers.facebook import FacebookPublisher, FacebookSettings
from boltyard.social.publishers.pinterest import PinterestPublisher, PinterestSettings
from boltyard.social.publishers.tumblr import TumblrPublisher, TumblrSettings
from boltyard.social.publishers.x import XPublisher, XSettings

ADAPTERS: dict[SocialNetwork, tuple[type[PublisherSettings], Callable[[Any], SocialPublisher]]] = {
    SocialNetwork.FACEBOOK: (FacebookSettings, FacebookPublisher),
    SocialNetwork.X: (XSettings, XPublisher),
    SocialNetwork.TUMBLR: (TumblrSettings, TumblrPublisher),
    SocialNetwork.PINTEREST: (PinterestSettings, PinterestPublisher),
}


def create_social_publishers(
    load_settings: Callable[[type[PublisherSettings]], PublisherSettings],
) -> dict[SocialNetwork, SocialPublisher]:
    return {
        network: create_publisher(load_settings(settings_type))
        for network, (settings_type, create_publisher) in ADAPTERS.items()
        if is_configured(settings_type)
    }
