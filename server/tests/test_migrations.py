from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint, inspect

from boltyard.core.database import db


def test_migrated_schema_equals_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_migrated_schema_has_the_check_constraints_of_the_models():
    """Alembic's comparison ignores check constraints."""
    expected_names = {
        constraint.name
        for table in db.metadata.tables.values()
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }

    constraints_by_table = inspect(db.engine).get_multi_check_constraints()

    names = {item["name"] for items in constraints_by_table.values() for item in items}
    assert names == expected_names
