"""Demo reviews, written through the service so that ratings and notifications follow."""

import tomllib

import time_machine

from boltyard.accounts.models import User
from boltyard.core.clock import get_current_time
from boltyard.listings.models import Listing
from boltyard.reviews.models import Review
from boltyard.reviews.schemas import ReviewCreation
from boltyard.reviews.service import create_review
from dev.seed.listings import SEED_DIRECTORY

DATA_PATH = SEED_DIRECTORY / "reviews.toml"


def seed_review(listing: Listing, author: User, creation: ReviewCreation) -> Review:
    now = get_current_time()
    with time_machine.travel(now - (now - listing.updated_at) / 2):
        return create_review(listing.id, author, creation)


def seed_reviews(users: dict[str, User], listings: dict[str, Listing]) -> dict[str, Review]:
    """Return the reviews by their key in reviews.toml."""
    data = tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))
    return {
        key: seed_review(
            listings[values["listing"]],
            users[values["author"]],
            ReviewCreation(stars=values["stars"], text=values["text"]),
        )
        for key, values in data["reviews"].items()
    }
