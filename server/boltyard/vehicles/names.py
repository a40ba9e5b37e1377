"""Makes and models are compared by PostgreSQL's `normalize_name` function, everywhere.

It ignores case, accents, spaces and punctuation, so `nissan 240sx` equals `Nissan 240 SX`.
"""

from collections.abc import Iterable

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Text, bindparam, func, select

from boltyard.core.database import db

NameExpression = SQLColumnExpression[str] | SQLColumnExpression[str | None] | str

NAME = func.unnest(bindparam("names", type_=ARRAY(Text))).column_valued("name")
KEYS_STATEMENT = select(NAME, func.normalize_name(NAME))


def is_same_name(first: NameExpression, second: NameExpression) -> ColumnElement[bool]:
    return func.normalize_name(first) == func.normalize_name(second)


def fetch_name_keys(names: Iterable[str]) -> dict[str, str]:
    """Map each name to its normalized form."""
    return dict(db.session.connection().execute(KEYS_STATEMENT, {"names": list(names)}).all())
