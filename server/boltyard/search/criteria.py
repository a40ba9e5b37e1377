"""SQL conditions, kept apart from their values.

Building a statement costs more than running it. Conditions are therefore module constants with
named parameters, and scans.py builds one statement for each combination of them.
"""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import ColumnElement

Condition = ColumnElement[bool]
Conditions = tuple[Condition, ...]


@dataclass(frozen=True)
class Criteria:
    """Run as `db.session.execute(statement.where(*criteria.conditions), criteria.parameters)`."""

    conditions: Conditions = ()
    parameters: Mapping[str, Any] = field(default_factory=dict)

    def __and__(self, other: "Criteria") -> "Criteria":
        return Criteria(self.conditions + other.conditions, {**self.parameters, **other.parameters})


def bind_conditions(*conditions: Condition, **parameters: Any) -> Criteria:
    return Criteria(conditions, parameters)
