"""The changes to an account that need its password."""

from boltyard.accounts import credentials, deletion
from boltyard.accounts.routes import VERIFICATION_RATE_LIMIT
from boltyard.accounts.schemas import (
    CodeSentResponse,
    EmailChange,
    PasswordChange,
    PasswordConfirmation,
    PhoneChange,
)
from boltyard.accounts.sessions import get_current_session, get_current_user
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint

PASSWORD_CHANGE_RATE_LIMIT = "30/hour"

blueprint = ApiBlueprint("account_settings", __name__)


@blueprint.add_route("PUT", "/me/password")
@limiter.limit(PASSWORD_CHANGE_RATE_LIMIT)
def change_password(json: PasswordChange) -> None:
    """Set a new password and end every other session."""
    credentials.change_password(get_current_session(), json.password, json.new_password)


@blueprint.add_route("POST", "/me/email-change")
@limiter.limit(VERIFICATION_RATE_LIMIT)
def request_email_change(json: EmailChange) -> CodeSentResponse:
    """Send a code to the new address. POST /me/email-verification/confirm makes the change."""
    wait_seconds = credentials.send_email_change_code(get_current_user(), json.email, json.password)
    return CodeSentResponse(destination=json.email, resend_after_seconds=wait_seconds)


@blueprint.add_route("POST", "/me/phone-change")
@limiter.limit(VERIFICATION_RATE_LIMIT)
def request_phone_change(json: PhoneChange) -> CodeSentResponse:
    """Send a code to the new number. POST /me/phone-verification/confirm makes the change."""
    wait_seconds = credentials.send_phone_change_code(get_current_user(), json.phone, json.password)
    return CodeSentResponse(destination=json.phone, resend_after_seconds=wait_seconds)


@blueprint.add_route("DELETE", "/me")
def delete_me(json: PasswordConfirmation) -> None:
    """Delete the account and end all its sessions. This cannot be undone."""
    deletion.delete_account(get_current_user(), json.password)
