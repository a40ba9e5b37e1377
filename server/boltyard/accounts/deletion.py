"""Account deletion. The user's row stays, anonymized, for the conversations and reviews.

Each feature erases its own data in a receiver of `account_deleted`.
"""

from boltyard.accounts.authentication import authenticate_within_limits
from boltyard.accounts.codes import discard_codes
from boltyard.accounts.contact_bans import ban_verified_contacts
from boltyard.accounts.credentials import confirm_password
from boltyard.accounts.models import DELETED_DISPLAY_NAME, Role, User, UserSession
from boltyard.accounts.sessions import end_sessions
from boltyard.accounts.signals import account_deleted
from boltyard.core.clock import get_current_time
from boltyard.core.database import db


def anonymize_user(user: User) -> None:
    """No request can name the empty address or match the empty hash."""
    user.deleted_at = get_current_time()
    user.display_name = DELETED_DISPLAY_NAME
    user.email = user.password_hash = ""
    user.phone = user.business_name = None
    user.business_type = None
    user.email_verified = user.phone_verified = False
    user.role = Role.USER


def erase_account(user: User) -> None:
    """The caller holds the user's row lock."""
    if user.is_suspended:
        ban_verified_contacts(user)
    anonymize_user(user)
    discard_codes(user)
    end_sessions(UserSession.user_id == user.id)
    account_deleted.send(user=user)
    db.session.commit()


def delete_account(user: User, password: str) -> None:
    confirm_password(user, password)
    erase_account(user)


def delete_account_by_email(email: str, password: str) -> User:
    """Needs no session, so it also serves a suspended user. Returns the anonymized user."""
    user = authenticate_within_limits(email, password)
    erase_account(user)
    return user
