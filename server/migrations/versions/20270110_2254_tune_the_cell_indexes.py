"""Index featured listings by cell, and reorder the columns of the other cell indexes."""

import sqlalchemy as sa
from alembic import op

revision = "4d5f8737c058"
down_revision = "608968d23907"


def upgrade() -> None:
    op.drop_index("ix_listings_cell_price")
    op.create_index(
        "ix_listings_cell_price",
        "listings",
        [
            "currency",
            sa.literal_column("left(geohash, 3)"),
            "price_cents",
            "id",
            "lat",
            "lng",
            "category",
        ],
        postgresql_include=["geohash"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_cell_featured",
        "listings",
        [
            sa.literal_column("left(geohash, 3)"),
            "featured_until",
            "created_at",
            "id",
            "lat",
            "lng",
            "category",
            "price_cents",
        ],
        postgresql_include=["geohash"],
        postgresql_where=sa.text("status = 'active' AND featured_until IS NOT NULL"),
    )
    op.drop_index("ix_listings_cell_newest")
    op.create_index(
        "ix_listings_cell_newest",
        "listings",
        [
            sa.literal_column("left(geohash, 3)"),
            "created_at",
            "id",
            "lat",
            "lng",
            "category",
            "price_cents",
        ],
        postgresql_include=["featured_until", "geohash", "currency"],
        postgresql_where=sa.text("status = 'active'"),
    )
