"""Makes and models are compared by PostgreSQL's `normalize_name` function, everywhere.

It ignores case, accents, spaces and punctuation, so `nissan 240sx` equals `Nissan 240 SX`.
"""

from collections.abc import Iterable

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Text,
    bindparam,
    case,
    func,
    select,
)

from boltyard.core.database import db

NameExpression = SQLColumnExpression[str] | SQLColumnExpression[str | None] | str

# A normalized engine designation, such as "328i" or "m340i". Its first digit is the series.
BMW_DESIGNATION_PATTERN = "^m?([1-8])[1-6][0-9].*"

NAME = func.unnest(bindparam("names", type_=ARRAY(Text))).column_valued("name")
KEYS_STATEMENT = select(NAME, func.normalize_name(NAME))


def is_same_name(first: NameExpression, second: NameExpression) -> ColumnElement[bool]:
    return func.normalize_name(first) == func.normalize_name(second)


def build_series_key(make: NameExpression, model: NameExpression) -> ColumnElement[str]:
    """A BMW's VIN gives "328i" where the catalog has "3 Series". NULL for any other make."""
    key = func.regexp_replace(func.normalize_name(model), BMW_DESIGNATION_PATTERN, r"\1series")
    return case((func.normalize_name(make) == "bmw", key))


def fetch_name_keys(names: Iterable[str]) -> dict[str, str]:
    """Map each name to its normalized form."""
    return dict(db.session.connection().execute(KEYS_STATEMENT, {"names": list(names)}).all())
