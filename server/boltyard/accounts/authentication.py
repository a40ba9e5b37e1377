"""Sign-up, sign-in, sign-out and password reset."""

from http import HTTPStatus

from sqlalchemy import ColumnElement

from boltyard.accounts.codes import ExpiredCodeError, consume_code, discard_codes, issue_code
from boltyard.accounts.hashing import hash_password, verify_password
from boltyard.accounts.limits import list_password_reset_limits, list_sign_in_limits
from boltyard.accounts.models import CodePurpose, User, UserSession
from boltyard.accounts.schemas import CurrentUser, SessionResponse, SignUpResponse
from boltyard.accounts.sessions import create_session_token, end_sessions
from boltyard.accounts.throttling import delete_events, get_wait_seconds, record_event
from boltyard.accounts.users import (
    claim_email,
    list_users_by_email,
    lock_users,
    require_available_email,
)
from boltyard.accounts.verification import issue_verification_code
from boltyard.core.connections import release_connection
from boltyard.core.database import db
from boltyard.core.errors import ApiError

# Bounds the password hashes that one sign-in checks for an address that nobody has verified.
MAX_SIGN_IN_CANDIDATE_COUNT = 5


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED, "invalid_credentials", "The email or password is incorrect"
        )


def require_unsuspended(user: User) -> None:
    if user.is_suspended:
        raise ApiError(HTTPStatus.FORBIDDEN, "account_suspended", f"User {user.id} is suspended")


def start_session(user: User) -> SessionResponse:
    """Every way of signing in passes through here."""
    require_unsuspended(user)
    return SessionResponse(token=create_session_token(user), user=CurrentUser.model_validate(user))


def sign_up(email: str, password: str) -> SignUpResponse:
    require_available_email(email)
    release_connection()
    user = User(email=email, password_hash=hash_password(password))
    db.session.add(user)
    session = start_session(user)
    wait_seconds = issue_verification_code(user, CodePurpose.EMAIL_VERIFICATION, email)
    db.session.commit()
    return SignUpResponse(token=session.token, user=session.user, resend_after_seconds=wait_seconds)


def authenticate_user(email: str, password: str) -> User:
    """Return the user, locked, so that a concurrent password reset also ends the new session."""
    candidates = list_users_by_email(email, MAX_SIGN_IN_CANDIDATE_COUNT)
    release_connection()
    for user in candidates:
        is_unchanged = (User.id == user.id) & (User.password_hash == user.password_hash)
        if verify_password(user.password_hash, password) and lock_users(is_unchanged):
            return user
    raise InvalidCredentialsError


def authenticate_within_limits(email: str, password: str) -> User:
    """The attempt counts as failed until the caller commits, so parallel guesses all count."""
    events = record_event(list_sign_in_limits(email))
    db.session.commit()
    user = authenticate_user(email, password)
    delete_events(events)
    return user


def sign_in(email: str, password: str) -> SessionResponse:
    session = start_session(authenticate_within_limits(email, password))
    db.session.commit()
    return session


def sign_out(session: UserSession) -> None:
    end_sessions(UserSession.id == session.id)
    db.session.commit()


def lock_password_reset_user(email: str) -> User | None:
    """Return the address's verified owner or, without one, its oldest sign-up.

    The oldest stays the same between request and confirmation, whoever signs up meanwhile.
    """
    users = lock_users(User.email == email)
    return min(users, key=lambda user: (not user.email_verified, user.created_at), default=None)


def send_password_reset_code(email: str) -> int:
    """Return the seconds until the code may be resent, whether or not `email` has an account."""
    user = lock_password_reset_user(email)
    limits = list_password_reset_limits(email)
    record_event(limits)
    if user is not None:
        issue_code(user, CodePurpose.PASSWORD_RESET, email)
    wait_seconds = max(map(get_wait_seconds, limits))
    db.session.commit()
    return wait_seconds


def replace_password(user: User, password: str, *session_conditions: ColumnElement[bool]) -> None:
    """Set the password, and revoke the user's codes and matching sessions."""
    user.password_hash = hash_password(password)
    end_sessions(UserSession.user_id == user.id, *session_conditions)
    discard_codes(user)


def reset_password(email: str, code: str, password: str) -> SessionResponse:
    user = lock_password_reset_user(email)
    if user is None:
        raise ExpiredCodeError
    proven_email = consume_code(user, CodePurpose.PASSWORD_RESET, code)
    if not user.email_verified:
        claim_email(user, proven_email)
    replace_password(user, password)
    session = start_session(user)
    db.session.commit()
    return session
