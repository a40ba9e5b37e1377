"""Tests one listing against the Criteria of many searches, with one query per set of conditions.

Each named parameter of the conditions is replaced by a column of a record set, which holds one
row of parameter values per search. The conditions themselves are search's own.
"""

import uuid
from collections import defaultdict
from collections.abc import Mapping
from functools import lru_cache
from typing import Any, TypeVar

from pydantic_core import to_json
from sqlalchemy import (
    BindParameter,
    Integer,
    Numeric,
    Select,
    Text,
    cast,
    column,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.sql import visitors
from sqlalchemy.types import NullType, TypeEngine

from boltyard.core.database import db
from boltyard.listings.models import Listing
from boltyard.search.criteria import Conditions, Criteria

Key = TypeVar("Key")


@lru_cache(maxsize=1024)
def list_named_parameters(conditions: Conditions) -> list[BindParameter[Any]]:
    """A constant in a condition is also a BindParameter, but one that has a value."""
    elements = (element for condition in conditions for element in visitors.iterate(condition))
    parameters = (element for element in elements if isinstance(element, BindParameter))
    return list({item.key: item for item in parameters if item.required}.values())


def get_used_parameters(criteria: Criteria) -> dict[str, Any]:
    parameters = list_named_parameters(criteria.conditions)
    return {parameter.key: criteria.parameters[parameter.key] for parameter in parameters}


def choose_column_type(parameter: BindParameter[Any], value: Any) -> TypeEngine[Any]:
    """NUMERIC holds any number, so that one search's value cannot overflow and fail the batch."""
    if type(value) in (int, float):
        return Numeric()
    return literal(value).type if isinstance(parameter.type, NullType) else parameter.type


def select_matching_indexes(
    listing_id: uuid.UUID, conditions: Conditions, rows: list[dict[str, Any]]
) -> Select[int]:
    columns = [
        column(parameter.key, choose_column_type(parameter, rows[0][parameter.key]))
        for parameter in list_named_parameters(conditions)
    ]
    records = (
        func.jsonb_to_recordset(cast(literal(to_json(rows).decode(), Text), JSONB))
        .table_valued(column("row_index", Integer), *columns)
        .render_derived("searches", with_types=True)
    )

    def replace_parameter(element: Any, **_options: Any) -> Any:
        return records.c.get(element.key) if isinstance(element, BindParameter) else None

    return (
        select(records.c.row_index)
        .join_from(records, Listing, Listing.id == listing_id)
        .where(*(visitors.replacement_traverse(item, {}, replace_parameter) for item in conditions))
    )


def find_matching_keys(listing_id: uuid.UUID, criteria_by_key: Mapping[Key, Criteria]) -> list[Key]:
    """Return the keys of the criteria that select the listing."""
    rows_by_conditions: dict[Conditions, list[dict[str, Any]]] = defaultdict(list)
    for index, criteria in enumerate(criteria_by_key.values()):
        row = {"row_index": index, **get_used_parameters(criteria)}
        rows_by_conditions[criteria.conditions].append(row)
    keys = list(criteria_by_key)
    return [
        keys[index]
        for conditions, rows in rows_by_conditions.items()
        for index in db.session.scalars(select_matching_indexes(listing_id, conditions, rows))
    ]
