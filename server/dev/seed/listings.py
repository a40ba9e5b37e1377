"""Demo listings. The files in photos/ are computer renders made for this project."""

import tomllib
import uuid
from datetime import timedelta
from pathlib import Path
from typing import Any

from pydantic import BaseModel, ConfigDict

from boltyard.accounts.models import User
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.listings.models import Listing, ListingViewCount
from boltyard.listings.requests import ListingCreation
from boltyard.listings.service import create_listing
from boltyard.media.service import create_image

SEED_DIRECTORY = Path(__file__).parent
DATA_PATH = SEED_DIRECTORY / "listings.toml"
PHOTO_DIRECTORY = SEED_DIRECTORY / "photos"


class DemoListing(BaseModel):
    """The extra fields are those of ListingCreation."""

    model_config = ConfigDict(extra="allow")

    seller: str
    place: str
    age_hours: float
    view_count: int
    featured_days: int | None = None
    photos: str | None = None
    donor: str | None = None


def upload_photos(subject: str, seller: User) -> list[uuid.UUID]:
    image_ids = []
    for path in sorted(PHOTO_DIRECTORY.glob(f"{subject}-?.jpg")):
        with path.open("rb") as stream:
            image_ids.append(create_image(stream, seller.id).id)
    return image_ids


def set_history(listing: Listing, demo_listing: DemoListing) -> None:
    now = get_current_time()
    listing.created_at = listing.updated_at = now - timedelta(hours=demo_listing.age_hours)
    listing.view_counter = ListingViewCount(view_count=demo_listing.view_count)
    if demo_listing.featured_days is not None:
        listing.featured_until = now + timedelta(days=demo_listing.featured_days)


def seed_listing(
    subject: str, demo_listing: DemoListing, seller: User, shared_fields: dict[str, Any]
) -> Listing:
    fields = shared_fields | (demo_listing.model_extra or {})
    image_ids = upload_photos(demo_listing.photos or subject, seller)
    creation = ListingCreation(image_ids=image_ids, **fields)
    listing = create_listing(seller, creation)
    set_history(listing, demo_listing)
    db.session.commit()
    return listing


def seed_listings(users: dict[str, User]) -> dict[str, Listing]:
    """Publish the demo listings and return them by subject, their key in listings.toml."""
    data = tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))
    listings: dict[str, Listing] = {}
    for subject, values in data["listings"].items():
        demo_listing = DemoListing.model_validate(values)
        seller, place = users[demo_listing.seller], data["places"][demo_listing.place]
        donor_id = listings[demo_listing.donor].id if demo_listing.donor else None
        fields = place | {"donor_listing_id": donor_id}
        listings[subject] = seed_listing(subject, demo_listing, seller, fields)
    return listings
