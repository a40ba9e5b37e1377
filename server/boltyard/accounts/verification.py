"""Proof of the e-mail address and phone number, at sign-up and when they change."""

from http import HTTPStatus

from sqlalchemy.exc import IntegrityError

from boltyard.accounts.codes import consume_code, discard_codes, issue_code
from boltyard.accounts.contact_bans import require_unbanned
from boltyard.accounts.email_notices import add_email_change_notice
from boltyard.accounts.limits import list_verification_limits
from boltyard.accounts.models import CodePurpose, User
from boltyard.accounts.throttling import get_wait_seconds, record_event
from boltyard.accounts.users import (
    claim_email,
    find_phone_owner,
    lock_user,
    lock_users,
    require_available_email,
    require_verified_email,
)
from boltyard.core.database import db
from boltyard.core.errors import ApiError


class AlreadyVerifiedError(ApiError):
    def __init__(self, field_name: str) -> None:
        super().__init__(
            HTTPStatus.CONFLICT, "already_verified", f"The account's {field_name} is verified"
        )


class PhoneTakenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.CONFLICT,
            "phone_taken",
            "Another account has verified this phone number",
            {"phone": "This number already has an account. Sign in or use another number"},
        )


def issue_verification_code(user: User, purpose: CodePurpose, destination: str) -> int:
    """Issue a code within the send limits, and return the seconds until it may be resent."""
    limits = list_verification_limits(user, purpose, destination)
    record_event(limits)
    issue_code(user, purpose, destination)
    return max(map(get_wait_seconds, limits))


def send_email_code(user: User, corrected_email: str | None) -> int:
    lock_user(user)
    if user.email_verified:
        raise AlreadyVerifiedError("email")
    if corrected_email is not None and corrected_email != user.email:
        require_available_email(corrected_email)
        discard_codes(user)
        user.email = corrected_email
    wait_seconds = issue_verification_code(user, CodePurpose.EMAIL_VERIFICATION, user.email)
    db.session.commit()
    return wait_seconds


def confirm_email(user: User, code: str) -> None:
    lock_users(User.email == user.email)
    lock_user(user)
    proven_email = consume_code(user, CodePurpose.EMAIL_VERIFICATION, code)
    if user.email_verified:
        add_email_change_notice(user, user.email)
    claim_email(user, proven_email)
    # A reset code that went to the previous address ends with it.
    discard_codes(user)
    db.session.commit()


def send_phone_code(user: User, phone: str) -> int:
    lock_user(user)
    require_verified_email(user)
    if user.phone_verified:
        raise AlreadyVerifiedError("phone")
    if find_phone_owner(phone):
        raise PhoneTakenError
    require_unbanned("phone", phone)
    user.phone = phone
    wait_seconds = issue_verification_code(user, CodePurpose.PHONE_VERIFICATION, phone)
    db.session.commit()
    return wait_seconds


def confirm_phone(user: User, code: str) -> None:
    lock_user(user)
    proven_phone = consume_code(user, CodePurpose.PHONE_VERIFICATION, code)
    require_unbanned("phone", proven_phone)
    user.phone = proven_phone
    user.phone_verified = True
    try:
        db.session.commit()
    except IntegrityError as error:
        raise PhoneTakenError from error
