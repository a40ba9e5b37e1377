"""Base classes and field types of the API's request and response bodies."""

import re
import unicodedata
from typing import Annotated, Any

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic.alias_generators import to_camel

LONE_SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")
# Consecutive combining marks, as in Unicode's stream-safe format. NFC sorts them in quadratic time.
MAX_MARK_COUNT = 30


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        extra="forbid",
    )


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def replace_error_message(message: str) -> WrapValidator:
    """Report a failed type or range with `message`. A validator's own message is kept."""

    def validate(value: Any, handler: ValidatorFunctionWrapHandler) -> Any:
        try:
            return handler(value)
        except ValidationError as error:
            if error.errors()[0]["type"] == "value_error":
                raise
            raise ValueError(message) from error

    return WrapValidator(validate)


def has_excess_marks(text: str) -> bool:
    categories = "".join(unicodedata.category(character)[0] for character in text)
    return "M" * (MAX_MARK_COUNT + 1) in categories


def normalize_multiline_text(value: Any) -> Any:
    """Compose to NFC, trim, unify line breaks, and reject what PostgreSQL cannot store."""
    if not isinstance(value, str):
        return value
    if "\x00" in value:
        raise ValueError("Text must not contain the NUL character")
    if LONE_SURROGATE_PATTERN.search(value):
        raise ValueError("Text must not contain an incomplete character")
    if not value.isascii() and has_excess_marks(value):
        raise ValueError(f"Use at most {MAX_MARK_COUNT} accents on one letter")
    return "\n".join(unicodedata.normalize("NFC", value).strip().splitlines())


def normalize_single_line_text(value: Any) -> Any:
    text = normalize_multiline_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


# Every free-text request field uses one of these, with a Field(max_length=...).
SingleLineText = Annotated[str, BeforeValidator(normalize_single_line_text)]
MultilineText = Annotated[str, BeforeValidator(normalize_multiline_text)]
