"""One attempt at a share, and the summary of a listing's shares. The caller commits."""

import logging
from collections.abc import Set
from datetime import timedelta

from sqlalchemy import func, select

from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.integrations import (
    PermanentDeliveryError,
    RetryableDeliveryError,
    SocialNetwork,
    SocialPublisher,
    get_integrations,
)
from boltyard.core.transactions import acquire_advisory_lock
from boltyard.listings.models import Listing, ListingStatus, SocialShareStatus
from boltyard.social.models import NetworkShare, NetworkShareStatus
from boltyard.social.posts import build_post

logger = logging.getLogger(__name__)

MAX_RETRY_COUNT = 5
RETRY_INTERVAL = timedelta(hours=1)
CAP_WINDOW = timedelta(days=1)
# Bounds the backlog of a network whose cap is below the number of new listings a day.
MAX_CAP_DELAY = timedelta(days=7)


def lock_network(network: SocialNetwork) -> None:
    """One post at a time per network keeps its cap exact and its token refreshes in order."""
    acquire_advisory_lock(f"social:{network}")


def is_cap_reached(network: SocialNetwork, daily_cap: int) -> bool:
    statement = select(func.count()).where(
        NetworkShare.network == network, NetworkShare.sent_at > get_current_time() - CAP_WINDOW
    )
    return db.session.execute(statement).scalar_one() >= daily_cap


def postpone_share(share: NetworkShare) -> None:
    """No request was sent, so `failure_count` is unchanged."""
    now = get_current_time()
    if now - share.created_at < MAX_CAP_DELAY:
        share.due_at = now + RETRY_INTERVAL
    else:
        share.status = NetworkShareStatus.SKIPPED


def publish_share(share: NetworkShare, publisher: SocialPublisher) -> None:
    share.remote_id = publisher.publish(build_post(share.listing))
    share.status = NetworkShareStatus.SENT
    share.sent_at = get_current_time()


def record_failure(share: NetworkShare, error: Exception) -> None:
    logger.warning("Sharing listing %s to %s failed: %s", share.listing_id, share.network, error)
    share.status = NetworkShareStatus.FAILED
    share.failure_count += 1
    if isinstance(error, RetryableDeliveryError) and share.failure_count <= MAX_RETRY_COUNT:
        share.due_at = get_current_time() + RETRY_INTERVAL


def attempt_share(share: NetworkShare) -> None:
    lock_network(share.network)
    share.due_at = None
    publisher = get_integrations().social_publishers.get(share.network)
    if publisher is None or share.listing.status is not ListingStatus.ACTIVE:
        share.status = NetworkShareStatus.SKIPPED
        return
    if is_cap_reached(share.network, publisher.daily_cap):
        postpone_share(share)
        return
    try:
        publish_share(share, publisher)
    except (RetryableDeliveryError, PermanentDeliveryError) as error:
        record_failure(share, error)


def summarize_statuses(statuses: Set[NetworkShareStatus]) -> SocialShareStatus:
    if NetworkShareStatus.FAILED in statuses:
        return SocialShareStatus.FAILED
    if NetworkShareStatus.PENDING in statuses:
        return SocialShareStatus.PENDING
    if NetworkShareStatus.SENT in statuses:
        return SocialShareStatus.SENT
    return SocialShareStatus.FAILED


def update_share_status(listing: Listing) -> None:
    """Locks the listing first, so that the last of several concurrent shares sees the others."""
    db.session.refresh(listing, ["social_share_status"], with_for_update={"key_share": True})
    statuses = db.session.scalars(select(NetworkShare.status).filter_by(listing_id=listing.id))
    listing.social_share_status = summarize_statuses(set(statuses))
