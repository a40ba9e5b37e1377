"""The demo buyer's favorites and saved searches, with a price drop and new matches."""

from sqlalchemy import delete

from boltyard.accounts.models import User
from boltyard.core.database import db
from boltyard.favorites.models import Favorite
from boltyard.favorites.tasks import update_lowest_prices
from boltyard.listings.models import Listing
from boltyard.saved_searches.alerts import select_due_searches, send_alert
from boltyard.saved_searches.matching import store_matches
from boltyard.saved_searches.models import PendingListingMatch
from boltyard.saved_searches.schemas import SavedSearchCreation
from boltyard.saved_searches.service import build_saved_search

# How far each listing's price has dropped since the buyer added it.
PRICE_DROPS_CENTS = {
    "round-tail-lights": 0,
    "drilled-brake-rotor-and-caliper": 0,
    "bronze-six-spoke-wheels": 0,
    "coilover-set": 7_000,
}
AREA = {"lat": 33.84, "lng": -118.34, "radiusKm": 50, "placeName": "Torrance, CA"}
WHEEL_FILTERS = {"category": "wheels", "maxPriceCents": 250_000, "currency": "USD"}
SAVED_SEARCHES = [
    {"name": "bride seats", "filters": {"q": "bride seats"}, "area": AREA, "isMuted": True},
    {"name": "sr20det", "filters": {"q": "sr20det"}},
    {"name": "Wheels", "filters": WHEEL_FILTERS, "area": AREA},
]


def seed_favorites(buyer: User, listings: dict[str, Listing]) -> None:
    for subject, drop_cents in PRICE_DROPS_CENTS.items():
        listing = listings[subject]
        favorite = Favorite(user_id=buyer.id, listing_id=listing.id, currency=listing.currency)
        favorite.lowest_price_cents = listing.price_cents + drop_cents
        db.session.add(favorite)
        update_lowest_prices(listing)


def seed_saved_searches(buyer: User, listings: dict[str, Listing]) -> None:
    """Do the worker's part too, so that the counts show at the first launch."""
    for values in SAVED_SEARCHES:
        db.session.add(build_saved_search(buyer.id, SavedSearchCreation.model_validate(values)))
    for listing in listings.values():
        store_matches(listing)
    db.session.execute(delete(PendingListingMatch))
    for search in db.session.scalars(select_due_searches()).all():
        send_alert(search)


def seed_alerts(buyer: User, listings: dict[str, Listing]) -> None:
    seed_favorites(buyer, listings)
    seed_saved_searches(buyer, listings)
    db.session.commit()
