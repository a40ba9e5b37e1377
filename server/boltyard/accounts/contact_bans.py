"""Deleting a suspended account does not free its e-mail address and phone number at once."""

from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import exists, select

from boltyard.accounts.hashing import compute_keyed_hash
from boltyard.accounts.models import ContactBan, User
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.errors import ApiError

BAN_LIFETIME = timedelta(days=365)
FIELD_LABELS = {"email": "address", "phone": "number"}


def hash_contact(contact: str) -> str:
    return compute_keyed_hash("contact_ban", contact)


def ban_verified_contacts(user: User) -> None:
    """An unverified address or number may be a stranger's. The caller commits."""
    expires_at = get_current_time() + BAN_LIFETIME
    if user.email_verified:
        db.session.add(ContactBan(contact_hash=hash_contact(user.email), expires_at=expires_at))
    if user.phone and user.phone_verified:
        db.session.add(ContactBan(contact_hash=hash_contact(user.phone), expires_at=expires_at))


def require_unbanned(field_name: str, contact: str) -> None:
    is_banned = exists().where(
        ContactBan.contact_hash == hash_contact(contact), ContactBan.expires_at > get_current_time()
    )
    if db.session.scalar(select(is_banned)):
        raise ApiError(
            HTTPStatus.CONFLICT,
            "contact_banned",
            f"The {field_name} belonged to an account that was deleted while suspended",
            {field_name: f"This {FIELD_LABELS[field_name]} can’t be used for a Boltyard account"},
        )
