"""Add fitment, attributes and saved vehicles."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "b238025aa099"
down_revision = "badc1225d3d5"


LISTING_CHECKS = {
    "wheel_size_fields": (
        "category = 'wheels' OR bolt_patterns = '{}'"
        " AND num_nonnulls(wheel_diameter, wheel_width, wheel_offset, wheel_quantity) = 0"
    ),
    "wheel_size_range": (
        "wheel_diameter BETWEEN 10 AND 30 AND wheel_width BETWEEN 3 AND 16"
        " AND wheel_offset BETWEEN -150 AND 150 AND wheel_quantity BETWEEN 1 AND 20"
    ),
    "bolt_pattern_count": "cardinality(bolt_patterns) <= 2",
    "part_fields": (
        "CASE WHEN category = 'vehicles'"
        " THEN num_nonnulls(condition, brand, part_number, donor_listing_id) = 0"
        " AND NOT will_ship AND NOT is_universal"
        " ELSE transmission IS NULL AND NOT is_part_out END"
    ),
}
CONDITION = sa.Enum("new", "used", "rebuilt", "damaged", name="partcondition")
TRANSMISSION = sa.Enum("manual", "automatic", name="transmission")


def upgrade() -> None:
    CONDITION.create(op.get_bind())
    TRANSMISSION.create(op.get_bind())
    op.create_table(
        "saved_vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("is_selected", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("year >= 1900", name=op.f("ck_saved_vehicles_year_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_vehicles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_vehicles")),
    )
    op.create_index(op.f("ix_saved_vehicles_user_id"), "saved_vehicles", ["user_id"], unique=False)
    op.create_index(
        "uq_saved_vehicles_selected",
        "saved_vehicles",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_selected"),
    )
    op.create_table(
        "listing_fitments",
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("first_year", sa.Integer(), nullable=True),
        sa.Column("last_year", sa.Integer(), nullable=True),
        sa.CheckConstraint("first_year <= last_year", name=op.f("ck_listing_fitments_year_order")),
        sa.CheckConstraint(
            "position BETWEEN 0 AND 19", name=op.f("ck_listing_fitments_position_range")
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_listing_fitments_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("listing_id", "position", name=op.f("pk_listing_fitments")),
    )
    op.add_column("listings", sa.Column("wheel_diameter", sa.Double(), nullable=True))
    op.add_column("listings", sa.Column("wheel_width", sa.Double(), nullable=True))
    op.add_column("listings", sa.Column("wheel_offset", sa.Integer(), nullable=True))
    op.add_column("listings", sa.Column("wheel_quantity", sa.Integer(), nullable=True))
    op.add_column(
        "listings",
        sa.Column(
            "bolt_patterns", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
    )
    op.add_column("listings", sa.Column("condition", CONDITION, nullable=True))
    op.add_column("listings", sa.Column("brand", sa.Text(), nullable=True))
    op.add_column("listings", sa.Column("part_number", sa.Text(), nullable=True))
    op.add_column(
        "listings",
        sa.Column("will_ship", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "listings",
        sa.Column("is_universal", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column("listings", sa.Column("donor_listing_id", sa.Uuid(), nullable=True))
    op.add_column("listings", sa.Column("transmission", TRANSMISSION, nullable=True))
    op.add_column(
        "listings",
        sa.Column("is_part_out", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.create_index(
        "ix_listings_donor_listing_id",
        "listings",
        ["donor_listing_id"],
        unique=False,
        postgresql_where=sa.text("donor_listing_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_listings_donor_listing_id"),
        "listings",
        "listings",
        ["donor_listing_id"],
        ["id"],
        ondelete="SET NULL",
    )
    for name, condition in LISTING_CHECKS.items():
        op.create_check_constraint(op.f(f"ck_listings_{name}"), "listings", condition)
