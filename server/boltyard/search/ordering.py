"""The sort orders, and the position within one at which a page ends."""

import uuid
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cached_property
from typing import Any

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import (
    ColumnElement,
    FromClause,
    Label,
    SQLColumnExpression,
    bindparam,
    case,
    tuple_,
)

from boltyard.core.pagination import InvalidCursorError
from boltyard.listings.models import Listing
from boltyard.search.area import DISTANCE_KM
from boltyard.search.criteria import Condition, Criteria

EPOCH = datetime.fromtimestamp(0, UTC)
IS_FEATURED = Listing.featured_until > bindparam("now")


class Position(BaseModel):
    """The sort key of a row. Only the fields of the row's SortOrder are set."""

    id: uuid.UUID
    created_at: AwareDatetime | None = None
    featured_until: AwareDatetime | None = None
    price_cents: int | None = Field(default=None, ge=0, lt=2**31)
    distance_km: float | None = None


@dataclass(frozen=True, eq=False)
class SortOrder:
    # Keyed by field of Position, most significant first.
    keys: dict[str, SQLColumnExpression[Any]]
    is_descending: bool

    @cached_property
    def columns(self) -> list[Label[Any]]:
        return [key.label(name) for name, key in self.keys.items()]

    @cached_property
    def is_after_position(self) -> Condition:
        key = tuple_(*self.keys.values())
        position = tuple_(*(bindparam(f"after_{c.name}", type_=c.type) for c in self.columns))
        return key < position if self.is_descending else key > position

    def list_clauses(self, source: FromClause | None = None) -> list[ColumnElement[Any]]:
        """Return the ORDER BY clauses for `listings`, or for a subquery that selects `columns`."""
        columns = self.columns if source is None else [source.c[name] for name in self.keys]
        return [column.desc() if self.is_descending else column.asc() for column in columns]

    def build_keyset_criteria(self, position: Position) -> Criteria:
        parameters = {f"after_{name}": getattr(position, name) for name in self.keys}
        if None in parameters.values():
            raise InvalidCursorError
        return Criteria((self.is_after_position,), parameters)


NEWEST = SortOrder({"created_at": Listing.created_at, "id": Listing.id}, is_descending=True)
FEATURED = SortOrder({"featured_until": Listing.featured_until, **NEWEST.keys}, is_descending=True)
FEATURED_THEN_NEWEST = SortOrder(
    {"featured_until": case((IS_FEATURED, Listing.featured_until), else_=EPOCH), **NEWEST.keys},
    is_descending=True,
)
NEAREST = SortOrder({"distance_km": DISTANCE_KM, "id": Listing.id}, is_descending=False)
PRICE_ASC = SortOrder({"price_cents": Listing.price_cents, "id": Listing.id}, is_descending=False)
PRICE_DESC = SortOrder(PRICE_ASC.keys, is_descending=True)
