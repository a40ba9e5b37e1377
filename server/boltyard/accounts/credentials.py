"""Changes of the password, e-mail address and phone number. Each needs the current password.

A new address or number is only the destination of a code, until `verification` confirms it.
"""

from boltyard.accounts.authentication import replace_password
from boltyard.accounts.contact_bans import require_unbanned
from boltyard.accounts.hashing import verify_password
from boltyard.accounts.limits import list_password_confirmation_limits
from boltyard.accounts.models import CodePurpose, User, UserSession
from boltyard.accounts.throttling import delete_events, record_event
from boltyard.accounts.users import (
    find_email_owner,
    find_phone_owner,
    lock_user,
    require_verified_email,
)
from boltyard.accounts.verification import issue_verification_code
from boltyard.core.database import db
from boltyard.core.errors import InvalidFieldsError


def confirm_password(user: User, password: str) -> None:
    """Lock `user` and check the password. Commits the attempt, so call it before any write."""
    events = record_event(list_password_confirmation_limits(user))
    db.session.commit()
    lock_user(user)
    if not verify_password(user.password_hash, password):
        raise InvalidFieldsError({"password": "That password isn't right"})
    delete_events(events)
    # A later refusal, such as a taken address, must not count as a wrong password.
    db.session.commit()
    lock_user(user)


def change_password(session: UserSession, password: str, new_password: str) -> None:
    confirm_password(session.user, password)
    replace_password(session.user, new_password, UserSession.id != session.id)
    db.session.commit()


def require_unowned(owner: User | None, user: User, field_name: str, label: str) -> None:
    if owner is user:
        raise InvalidFieldsError({field_name: f"This is already your {label}"})
    if owner is not None:
        raise InvalidFieldsError({field_name: f"Another account uses this {label}"})


def send_email_change_code(user: User, email: str, password: str) -> int:
    """Return the seconds until the code may be resent."""
    confirm_password(user, password)
    require_verified_email(user)
    require_unowned(find_email_owner(email), user, "email", "address")
    require_unbanned("email", email)
    wait_seconds = issue_verification_code(user, CodePurpose.EMAIL_VERIFICATION, email)
    db.session.commit()
    return wait_seconds


def send_phone_change_code(user: User, phone: str, password: str) -> int:
    """Return the seconds until the code may be resent."""
    confirm_password(user, password)
    require_verified_email(user)
    require_unowned(find_phone_owner(phone), user, "phone", "number")
    require_unbanned("phone", phone)
    wait_seconds = issue_verification_code(user, CodePurpose.PHONE_VERIFICATION, phone)
    db.session.commit()
    return wait_seconds
