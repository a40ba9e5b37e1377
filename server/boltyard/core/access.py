"""The access level that each route and socket event requires."""

import uuid
from enum import StrEnum
from http import HTTPStatus

from flask_login import current_user

from boltyard.core.errors import ApiError


class Access(StrEnum):
    PUBLIC = "public"
    SIGNED_IN = "signed_in"
    VERIFIED = "verified"
    MODERATOR = "moderator"


def get_viewer_id() -> uuid.UUID | None:
    """None for a guest, and outside a request."""
    return current_user.id if current_user and current_user.is_authenticated else None


def require_access(access: Access) -> None:
    if access is Access.PUBLIC:
        return
    if not current_user.is_authenticated:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED,
            "authentication_required",
            "The bearer token is missing, invalid or expired",
        )
    if access is Access.VERIFIED and not current_user.is_verified:
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "verification_required",
            "The account needs a verified e-mail address and a verified phone number",
        )
    if access is Access.MODERATOR and not current_user.is_moderator:
        raise ApiError(HTTPStatus.FORBIDDEN, "moderator_required", "The role must be moderator")
