import uuid
from datetime import datetime

from pydantic import Field

from boltyard.accounts.fields import (
    BusinessName,
    Code,
    DisplayName,
    EmailAddress,
    NewPassword,
    Password,
    PhoneNumber,
    TermsAcceptance,
)
from boltyard.accounts.models import BusinessType, Role
from boltyard.core.schemas import RequestModel, ResponseModel


class PublicUser(ResponseModel):
    """What anyone may see of a user."""

    id: uuid.UUID
    display_name: str
    avatar_url: str | None
    is_business: bool
    business_name: str | None
    business_type: BusinessType | None
    created_at: datetime


class CurrentUser(PublicUser):
    """What a user sees of their own account."""

    email: str
    email_verified: bool
    phone: str | None
    phone_verified: bool
    profile_completed: bool
    role: Role


class SessionResponse(ResponseModel):
    token: str
    user: CurrentUser


class CodeSentResponse(ResponseModel):
    destination: str = Field(description="The normalized e-mail address or E.164 phone number")
    resend_after_seconds: int


class SignUpResponse(SessionResponse):
    resend_after_seconds: int


class SignUpRequest(RequestModel):
    email: EmailAddress
    password: NewPassword
    accepted_terms: TermsAcceptance


class SignInRequest(RequestModel):
    email: EmailAddress
    password: Password


class PasswordResetRequest(RequestModel):
    email: EmailAddress


class PasswordResetConfirmation(RequestModel):
    email: EmailAddress
    code: Code
    password: NewPassword


class EmailVerificationRequest(RequestModel):
    email: EmailAddress | None = Field(
        default=None, description="Replaces a mistyped address; omit it to resend the code"
    )


class PhoneVerificationRequest(RequestModel):
    phone: PhoneNumber


class CodeConfirmation(RequestModel):
    code: Code


class ProfileUpdate(RequestModel):
    """An omitted field keeps its value. A null or blank businessName ends the business profile."""

    display_name: DisplayName | None = None
    business_name: BusinessName | None = None
    business_type: BusinessType | None = None


class PasswordConfirmation(RequestModel):
    password: Password


class PasswordChange(PasswordConfirmation):
    new_password: NewPassword


class EmailChange(PasswordConfirmation):
    email: EmailAddress


class PhoneChange(PasswordConfirmation):
    phone: PhoneNumber


class AvatarChange(RequestModel):
    image_id: uuid.UUID | None = Field(description="An upload of the user; null removes the avatar")
