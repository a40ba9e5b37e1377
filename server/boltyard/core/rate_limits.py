"""Request rate limits, counted in Redis. Each feature declares its own with `limiter.limit`."""

import logging
import math
import time
import uuid
from collections.abc import Iterable
from ipaddress import IPv6Address, ip_address, ip_network

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_login import current_user
from limits import RateLimitItem
from redis import RedisError

from boltyard.core.errors import RateLimitError
from boltyard.core.settings import Settings

logger = logging.getLogger(__name__)

# Counted separately for each route that declares no limit of its own.
DEFAULT_RATE_LIMIT = "1200 per minute"


def get_client_address() -> str:
    """The request's IPv4 address, or its IPv6 /64 prefix, all of which one subscriber controls."""
    address = ip_address(get_remote_address())
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)


def get_user_or_address_key() -> str:
    return f"user:{current_user.id}" if current_user.is_authenticated else get_client_address()


limiter = Limiter(key_func=get_user_or_address_key, default_limits=[DEFAULT_RATE_LIMIT])


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}limits",
            "socket_connect_timeout": 1,
            "socket_timeout": 1,
        },
        # While Redis is down, each process counts in its own memory.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)


def enforce_rate_limits(limits: Iterable[RateLimitItem], scope: str, user_id: uuid.UUID) -> None:
    """Count an action that is not one route's, such as one that a socket event also performs."""
    try:
        for limit in limits:
            if not limiter.limiter.hit(limit, scope, str(user_id)):
                reset_time = limiter.limiter.get_window_stats(limit, scope, str(user_id)).reset_time
                raise RateLimitError(max(1, math.ceil(reset_time - time.time())))
    except RedisError:
        logger.warning("Redis unreachable; the rate limits of scope %s are not enforced", scope)
