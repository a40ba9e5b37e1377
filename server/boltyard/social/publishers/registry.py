"""Builds the publishers of the networks that the environment configures."""

import os
from collections.abc import Callable
from typing import Any

from boltyard.core.integrations import SocialNetwork, SocialPublisher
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


def is_configured(settings_type: type[PublisherSettings]) -> bool:
    """One required variable is enough, so that loading then names the missing ones."""
    prefix = settings_type.model_config["env_prefix"]
    names = (name for name, field in settings_type.model_fields.items() if field.is_required())
    return any(os.environ.get(f"{prefix}{name.upper()}") for name in names)


def create_social_publishers(
    load_settings: Callable[[type[PublisherSettings]], PublisherSettings],
) -> dict[SocialNetwork, SocialPublisher]:
    return {
        network: create_publisher(load_settings(settings_type))
        for network, (settings_type, create_publisher) in ADAPTERS.items()
        if is_configured(settings_type)
    }
