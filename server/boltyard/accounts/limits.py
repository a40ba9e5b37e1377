"""The limits on code sends and sign-in attempts. docs/limits.md lists them for operators."""

from datetime import timedelta

from boltyard.accounts.models import CodePurpose, User
from boltyard.accounts.throttling import Limit
from boltyard.core.rate_limits import get_client_address

RESEND_INTERVAL = timedelta(seconds=30)
SIGN_IN_WINDOW = timedelta(minutes=15)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def list_send_limits(purpose: CodePurpose, destination: str) -> list[Limit]:
    """One client's share is below the destination's total, so it cannot exhaust the owner's."""
    address = get_client_address()
    return [
        Limit(5, HOUR, (purpose, destination, address)),
        Limit(10, DAY, (purpose, destination, address)),
        Limit(30, DAY, (purpose, destination)),
        Limit(100, HOUR, (purpose, address)),
    ]


def list_verification_limits(user: User, purpose: CodePurpose, destination: str) -> list[Limit]:
    """The resend interval is per destination, so a mistyped one can be corrected at once."""
    return [
        Limit(1, RESEND_INTERVAL, (purpose, user.id, destination)),
        Limit(5, HOUR, (purpose, user.id)),
        Limit(10, DAY, (purpose, user.id)),
        *list_send_limits(purpose, destination),
    ]


def list_password_reset_limits(email: str) -> list[Limit]:
    """No key names the account, so an unknown address behaves like a registered one."""
    return [
        Limit(1, RESEND_INTERVAL, (CodePurpose.PASSWORD_RESET, email, get_client_address())),
        *list_send_limits(CodePurpose.PASSWORD_RESET, email),
    ]


def list_sign_in_limits(email: str) -> list[Limit]:
    """Every key includes the client address, so failures elsewhere never lock the owner out."""
    address = get_client_address()
    return [
        Limit(10, SIGN_IN_WINDOW, ("sign_in", email, address)),
        Limit(100, SIGN_IN_WINDOW, ("sign_in", address)),
    ]


def list_password_confirmation_limits(user: User) -> list[Limit]:
    """Only a session can exhaust this, so it omits the client address."""
    return [Limit(10, SIGN_IN_WINDOW, ("password_confirmation", user.id))]
