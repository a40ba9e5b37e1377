"""The routes, socket events and periodic tasks that the feature packages contribute.

Importing an `account_deletion` module connects its signal receivers.
"""

from datetime import timedelta

from boltyard.accounts import delivery as account_delivery
from boltyard.accounts import email_notices
from boltyard.accounts import routes as account_routes
from boltyard.accounts import settings_routes as account_settings_routes
from boltyard.accounts import sockets as account_sockets
from boltyard.accounts import tasks as account_tasks
from boltyard.ads import routes as ad_routes
from boltyard.billing import routes as billing_routes
from boltyard.billing import tasks as billing_tasks
from boltyard.chat import account_deletion as chat_account_deletion  # noqa: F401
from boltyard.chat import events as chat_events
from boltyard.chat import routes as chat_routes
from boltyard.core.jobs import Schedule
from boltyard.core.sockets import EventHandlers
from boltyard.favorites import routes as favorite_routes
from boltyard.favorites import tasks as favorite_tasks
from boltyard.geo import routes as geo_routes
from boltyard.health import routes as health_routes
from boltyard.legal import routes as legal_routes
from boltyard.listings import account_deletion as listing_account_deletion  # noqa: F401
from boltyard.listings import routes as listing_routes
from boltyard.listings import view_counting
from boltyard.maps import routes as maps_routes
from boltyard.media import avatars
from boltyard.media import routes as media_routes
from boltyard.media import tasks as media_tasks
from boltyard.moderation import routes as moderation_routes
from boltyard.notifications import account_deletion as notification_account_deletion  # noqa: F401
from boltyard.notifications import push as push_delivery
from boltyard.notifications import routes as notification_routes
from boltyard.notifications import service as notification_service
from boltyard.reviews import routes as review_routes
from boltyard.saved_searches import routes as saved_search_routes
from boltyard.saved_searches import tasks as saved_search_tasks
from boltyard.search import routes as search_routes
from boltyard.sellers import my_listings_routes
from boltyard.sellers import page_routes as seller_page_routes
from boltyard.social import tasks as social_tasks
from boltyard.vehicles import routes as vehicle_routes
from boltyard.web import deletion_page
from boltyard.web import routes as web_routes

BLUEPRINTS = [
    account_routes.blueprint,
    account_settings_routes.blueprint,
    avatars.blueprint,
    billing_routes.blueprint,
    chat_routes.blueprint,
    notification_routes.blueprint,
    health_routes.blueprint,
    maps_routes.blueprint,
    geo_routes.blueprint,
    legal_routes.blueprint,
    listing_routes.blueprint,
    media_routes.blueprint,
    moderation_routes.blueprint,
    my_listings_routes.blueprint,
    review_routes.blueprint,
    seller_page_routes.blueprint,
    search_routes.blueprint,
    favorite_routes.blueprint,
    saved_search_routes.blueprint,
    ad_routes.blueprint,
    vehicle_routes.blueprint,
    web_routes.blueprint,
    deletion_page.blueprint,
]

SOCKET_EVENT_HANDLERS: EventHandlers = {
    **account_sockets.EVENT_HANDLERS,
    **chat_events.EVENT_HANDLERS,
}

SCHEDULE: Schedule = {
    push_delivery.requeue_pending_pushes: timedelta(seconds=30),
    notification_service.delete_expired_notifications: timedelta(hours=6),
    account_delivery.requeue_pending_codes: timedelta(seconds=30),
    email_notices.requeue_pending_notices: timedelta(minutes=5),
    account_tasks.delete_expired_account_rows: timedelta(minutes=10),
    billing_tasks.requeue_unfinished_purchases: timedelta(minutes=5),
    view_counting.delete_expired_views: timedelta(hours=1),
    social_tasks.requeue_due_shares: timedelta(minutes=1),
    favorite_tasks.requeue_pending_price_changes: timedelta(minutes=1),
    saved_search_tasks.requeue_matches_and_alerts: timedelta(minutes=1),
    media_tasks.delete_expired_images: timedelta(hours=1),
}
