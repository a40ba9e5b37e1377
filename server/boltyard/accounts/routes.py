from http import HTTPStatus

from boltyard.accounts import authentication, profiles, verification
from boltyard.accounts.commands import moderator_commands
from boltyard.accounts.schemas import (
    CodeConfirmation,
    CodeSentResponse,
    CurrentUser,
    EmailVerificationRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    PhoneVerificationRequest,
    ProfileUpdate,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    SignUpResponse,
)
from boltyard.accounts.sessions import get_current_session, get_current_user
from boltyard.core.access import Access
from boltyard.core.rate_limits import get_client_address, limiter
from boltyard.core.routing import ApiBlueprint

# Refused requests send no code, so these limit probing for registered addresses and numbers.
SIGN_UP_RATE_LIMIT = "200/hour"
VERIFICATION_RATE_LIMIT = "30/hour"

blueprint = ApiBlueprint("accounts", __name__, cli_group=None)
blueprint.cli.add_command(moderator_commands)


@blueprint.add_route("POST", "/auth/sign-up", access=Access.PUBLIC, status=HTTPStatus.CREATED)
@limiter.limit(SIGN_UP_RATE_LIMIT, key_func=get_client_address)
def sign_up(json: SignUpRequest) -> SignUpResponse:
    """Create an account and send its e-mail code."""
    return authentication.sign_up(json.email, json.password)


@blueprint.add_route("POST", "/auth/sign-in", access=Access.PUBLIC)
def sign_in(json: SignInRequest) -> SessionResponse:
    return authentication.sign_in(json.email, json.password)


@blueprint.add_route("POST", "/auth/sign-out")
def sign_out() -> None:
    authentication.sign_out(get_current_session())


@blueprint.add_route("POST", "/auth/password-reset", access=Access.PUBLIC)
def request_password_reset(json: PasswordResetRequest) -> CodeSentResponse:
    """Send a reset code. An address without an account gets the same response."""
    wait_seconds = authentication.send_password_reset_code(json.email)
    return CodeSentResponse(destination=json.email, resend_after_seconds=wait_seconds)


@blueprint.add_route("POST", "/auth/password-reset/confirm", access=Access.PUBLIC)
def confirm_password_reset(json: PasswordResetConfirmation) -> SessionResponse:
    """Set a new password, end all earlier sessions and sign in."""
    return authentication.reset_password(json.email, json.code, json.password)


@blueprint.add_route("GET", "/me")
def get_me() -> CurrentUser:
    return CurrentUser.model_validate(get_current_user())


@blueprint.add_route("PATCH", "/me")
def update_me(json: ProfileUpdate) -> CurrentUser:
    """Update the profile. The first displayName completes it."""
    profiles.update_profile(get_current_user(), json)
    return get_me()


@blueprint.add_route("POST", "/me/email-verification")
@limiter.limit(VERIFICATION_RATE_LIMIT)
def request_email_verification(json: EmailVerificationRequest) -> CodeSentResponse:
    """Resend the e-mail code, or correct the address and send a code there."""
    user = get_current_user()
    wait_seconds = verification.send_email_code(user, json.email)
    return CodeSentResponse(destination=user.email, resend_after_seconds=wait_seconds)


@blueprint.add_route("POST", "/me/email-verification/confirm")
def confirm_email_verification(json: CodeConfirmation) -> CurrentUser:
    verification.confirm_email(get_current_user(), json.code)
    return get_me()


@blueprint.add_route("POST", "/me/phone-verification")
@limiter.limit(VERIFICATION_RATE_LIMIT)
def request_phone_verification(json: PhoneVerificationRequest) -> CodeSentResponse:
    """Send or resend the SMS code. Another number replaces a mistyped one."""
    wait_seconds = verification.send_phone_code(get_current_user(), json.phone)
    return CodeSentResponse(destination=json.phone, resend_after_seconds=wait_seconds)


@blueprint.add_route("POST", "/me/phone-verification/confirm")
def confirm_phone_verification(json: CodeConfirmation) -> CurrentUser:
    verification.confirm_phone(get_current_user(), json.code)
    return get_me()
