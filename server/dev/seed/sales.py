"""The demo seller's sold listing."""

from boltyard.listings.models import Listing
from boltyard.sellers.sales import mark_sold


def seed_sales(listings: dict[str, Listing]) -> None:
    mark_sold(listings["titanium-shift-knob"], buyer_id=None)
