"""Fills an empty database with demo data: `python -m dev.seed`."""

from sqlalchemy import select

from boltyard.accounts.models import User
from boltyard.core.database import db
from dev.seed.alerts import seed_alerts
from dev.seed.conversations import seed_conversations
from dev.seed.listings import seed_listings
from dev.seed.moderation import seed_moderation
from dev.seed.reviews import seed_reviews
from dev.seed.social import suspend_sharing
from dev.seed.transaction import open_outer_transaction
from dev.seed.users import seed_users
from dev.seed.vehicles import seed_vehicles


def seed_database() -> None:
    if db.session.scalar(select(User.id).limit(1)) is not None:
        return
    users = seed_users()
    with suspend_sharing():
        listings = seed_listings(users)
    seed_vehicles(users, listings)
    seed_conversations(users, listings)
    reviews = seed_reviews(users, listings)
    seed_moderation(users, listings, reviews)
    seed_alerts(users["buyer"], listings)
    print(f"Seeded {len(users)} users and {len(listings)} listings")


if __name__ == "__main__":
    # Imported here, because the import creates the development application.
    from dev.app import app

    with app.app_context(), open_outer_transaction():
        seed_database()
