"""Demo accounts. dev/README.md at the repository root lists the logins."""

from dataclasses import dataclass
from datetime import timedelta

from werkzeug.security import generate_password_hash

from boltyard.accounts.models import BusinessType, Role, User
from boltyard.core.clock import get_current_time
from boltyard.core.database import db

PASSWORD = "boltyard-demo"


@dataclass(frozen=True)
class DemoUser:
    display_name: str
    phone: str
    account_age_days: int
    business_name: str | None = None
    business_type: BusinessType | None = None
    role: Role = Role.USER


# Each key is the local part of the user's example.com address.
DEMO_USERS = {
    "buyer": DemoUser("Jordan Lee", "+13105550181", 95),
    "seller": DemoUser("Marco Reyes", "+13105550182", 780),
    "business": DemoUser(
        "Dana Whitfield", "+13105550183", 1130, "South Bay Performance", BusinessType.SHOP
    ),
    "moderator": DemoUser("Sam Okafor", "+13105550184", 1300, role=Role.MODERATOR),
    "tess": DemoUser("Tess Nguyen", "+16265550185", 410),
    "andre": DemoUser("Andre Coleman", "+15625550186", 230),
    "luis": DemoUser(
        "Luis Ortega", "+18185550187", 960, "Sun Valley Auto Salvage", BusinessType.SALVAGE_YARD
    ),
    "kenji": DemoUser("Kenji Mori", "+819055500188", 640, "Mori Garage", BusinessType.WORKSHOP),
    "lena": DemoUser("Lena Hoffmann", "+4915228817386", 520),
    "oliver": DemoUser("Oliver Hart", "+447700900190", 350),
}


def build_user(key: str, demo_user: DemoUser, password_hash: str) -> User:
    return User(
        email=f"{key}@example.com",
        email_verified=True,
        password_hash=password_hash,
        phone=demo_user.phone,
        phone_verified=True,
        profile_completed=True,
        display_name=demo_user.display_name,
        business_name=demo_user.business_name,
        business_type=demo_user.business_type,
        role=demo_user.role,
        created_at=get_current_time() - timedelta(days=demo_user.account_age_days),
    )


def seed_users() -> dict[str, User]:
    """Add the demo users to the current transaction and return them by their DEMO_USERS key."""
    password_hash = generate_password_hash(PASSWORD)
    users = {key: build_user(key, user, password_hash) for key, user in DEMO_USERS.items()}
    db.session.add_all(users.values())
    db.session.flush()
    return users
