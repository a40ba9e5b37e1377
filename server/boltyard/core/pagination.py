"""Keyset pagination. A cursor is the sort key of a page's last row, as URL-safe base64 JSON."""

import base64
import uuid
from collections.abc import Sequence
from typing import Any, TypeVar

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from boltyard.core.database import db
from boltyard.core.errors import InvalidFieldsError
from boltyard.core.schemas import RequestModel

PAGE_SIZE = 20

Cursor = TypeVar("Cursor", bound=BaseModel)
Item = TypeVar("Item")


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=1000)


class TimeCursor(BaseModel):
    time: AwareDatetime
    id: uuid.UUID


class InvalidCursorError(InvalidFieldsError):
    def __init__(self) -> None:
        super().__init__({"cursor": "Not a nextCursor value of this list"})


def encode_cursor(cursor: BaseModel) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(text: str, cursor_type: type[Cursor]) -> Cursor:
    try:
        return cursor_type.model_validate_json(base64.urlsafe_b64decode(text))
    except ValueError as error:
        raise InvalidCursorError from error


def fetch_newest_page(
    statement: Select[Item],
    time_column: InstrumentedAttribute[Any],
    id_column: InstrumentedAttribute[uuid.UUID],
    cursor_text: str | None,
    page_size: int = PAGE_SIZE,
) -> tuple[Sequence[Item], str | None]:
    """Return one page of entities by descending `time_column`, and the next page's cursor."""
    if cursor_text is not None:
        cursor = decode_cursor(cursor_text, TimeCursor)
        statement = statement.where(
            tuple_(time_column, id_column) < tuple_(literal(cursor.time), literal(cursor.id))
        )
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(page_size + 1)
    items = db.session.scalars(statement).all()
    if len(items) <= page_size:
        return items, None
    last_item = items[page_size - 1]
    next_cursor = TimeCursor(
        time=getattr(last_item, time_column.key), id=getattr(last_item, id_column.key)
    )
    return items[:page_size], encode_cursor(next_cursor)
