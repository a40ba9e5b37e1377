"""Who may call each route. A route can have several entries, one for each kind of object."""

from tests.authorization.routes import accounts, chat, listings, public, saved_items, trust

ROUTES = [
    *accounts.ROUTES,
    *chat.ROUTES,
    *listings.ROUTES,
    *public.ROUTES,
    *saved_items.ROUTES,
    *trust.ROUTES,
]
