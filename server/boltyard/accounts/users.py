"""Lookup, locking and removal of user rows.

Several unverified sign-ups can share an e-mail address, each with its own password and code. None
affects another until one proves the address; that claim deletes the rest.
"""

from collections.abc import Sequence
from http import HTTPStatus

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.exc import IntegrityError

from boltyard.accounts.contact_bans import require_unbanned
from boltyard.accounts.models import User, UserSession
from boltyard.accounts.sessions import end_sessions
from boltyard.core.database import db
from boltyard.core.errors import ApiError


class EmailTakenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.CONFLICT,
            "email_taken",
            "Another account has verified this e-mail address",
            {"email": "This address already has an account. Sign in or reset your password"},
        )


def lock_users(condition: ColumnElement[bool]) -> Sequence[User]:
    """Reload the matching users and lock them until the transaction ends."""
    statement = select(User).where(condition).order_by(User.id).with_for_update(key_share=True)
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def lock_user(user: User) -> None:
    if not lock_users((User.id == user.id) & User.deleted_at.is_(None)):
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, "authentication_required", f"User {user.id} was deleted"
        )


def find_email_owner(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email, User.email_verified))


def find_phone_owner(phone: str) -> User | None:
    return db.session.scalar(select(User).where(User.phone == phone, User.phone_verified))


def list_users_by_email(email: str, max_count: int) -> Sequence[User]:
    """Return the address's verified owner or, without one, its newest unverified sign-ups."""
    if owner := find_email_owner(email):
        return [owner]
    statement = select(User).filter_by(email=email).order_by(User.created_at.desc())
    return db.session.scalars(statement.limit(max_count)).all()


def require_available_email(email: str) -> None:
    if find_email_owner(email):
        raise EmailTakenError
    require_unbanned("email", email)


def require_verified_email(user: User) -> None:
    """An unverified sign-up holds no phone or profile, so the address's owner inherits none."""
    if not user.email_verified:
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "verification_required",
            "The account needs a verified e-mail address",
        )


def delete_unverified_users(condition: ColumnElement[bool]) -> None:
    is_unverified = ~User.email_verified & User.deleted_at.is_(None)
    user_ids = [user.id for user in lock_users(condition & is_unverified)]
    end_sessions(UserSession.user_id.in_(user_ids))
    db.session.execute(delete(User).where(User.id.in_(user_ids)))


def claim_email(user: User, email: str) -> None:
    """Make `user` the owner of `email`. The caller has locked `user`."""
    require_available_email(email)
    user.email = email
    user.email_verified = True
    try:
        db.session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    delete_unverified_users(User.email == email)
