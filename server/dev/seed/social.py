from collections.abc import Iterator
from contextlib import contextmanager

from boltyard.listings.signals import listing_published
from boltyard.social.tasks import create_shares


@contextmanager
def suspend_sharing() -> Iterator[None]:
    """Keep the demo listings out of the outbox and the task queue."""
    listing_published.disconnect(create_shares)
    try:
        yield
    finally:
        listing_published.connect(create_shares)
