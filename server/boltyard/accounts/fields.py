"""Request field types. Their error messages appear at the field in the app."""

import unicodedata
from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from phonenumbers import NumberParseException, PhoneNumberFormat, PhoneNumberType
from pydantic import AfterValidator, Field, StrictBool

from boltyard.core.schemas import SingleLineText

CODE_LENGTH = 6
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_DISPLAY_NAME_LENGTH = 50
MAX_BUSINESS_NAME_LENGTH = 80

# Other types cannot receive an SMS, or bill the sender at a premium rate.
SMS_NUMBER_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


def normalize_email(text: str) -> str:
    """Return the lower-case ASCII form, which every SMTP server accepts."""
    try:
        address = validate_email(
            unicodedata.normalize("NFKC", text), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError as error:
        raise ValueError("Enter an e-mail address like name@example.com") from error
    return str(address.ascii_email).lower()


def normalize_phone(text: str) -> str:
    """Return the E.164 form of a number that includes its country calling code."""
    try:
        number = phonenumbers.parse(text)
    except NumberParseException as error:
        raise ValueError("Enter your number with its country code, like +1 310 555 0123") from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError("That number doesn't look right. Check the country and the digits")
    if phonenumbers.number_type(number) not in SMS_NUMBER_TYPES:
        raise ValueError("Enter a mobile number that can receive texts")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def normalize_code(text: str) -> str:
    code = "".join(unicodedata.normalize("NFKC", text).replace("-", "").split())
    if not (len(code) == CODE_LENGTH and code.isascii() and code.isdigit()):
        raise ValueError(f"Enter the {CODE_LENGTH}-digit code")
    return code


def normalize_password(text: str) -> str:
    """Keyboards encode one accented or full-width character in different ways."""
    return unicodedata.normalize("NFKC", text)


def validate_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters")
    return password


def validate_terms_acceptance(is_accepted: bool) -> bool:
    if not is_accepted:
        raise ValueError("Accept the terms to create your account")
    return is_accepted


def validate_display_name(name: str) -> str:
    if not any(character.isalnum() for character in name):
        raise ValueError("Enter the name that others will see")
    return name


EmailAddress = Annotated[SingleLineText, Field(max_length=254), AfterValidator(normalize_email)]
PhoneNumber = Annotated[SingleLineText, Field(max_length=40), AfterValidator(normalize_phone)]
Code = Annotated[str, Field(max_length=20), AfterValidator(normalize_code)]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), AfterValidator(normalize_password)]
NewPassword = Annotated[Password, AfterValidator(validate_password_length)]
TermsAcceptance = Annotated[StrictBool, AfterValidator(validate_terms_acceptance)]
DisplayName = Annotated[
    SingleLineText, Field(max_length=MAX_DISPLAY_NAME_LENGTH), AfterValidator(validate_display_name)
]
BusinessName = Annotated[SingleLineText, Field(max_length=MAX_BUSINESS_NAME_LENGTH)]
