"""Index fitment and wheel sizes."""

import sqlalchemy as sa
from alembic import op

revision = "7e4c90de3828"
down_revision = "c5e7c70b5ffd"


def upgrade() -> None:
    op.create_index(
        "ix_listing_fitments_vehicle",
        "listing_fitments",
        [sa.literal_column("normalize_name(make)"), sa.literal_column("normalize_name(model)")],
        unique=False,
        postgresql_include=["make", "model", "first_year", "last_year", "listing_id"],
    )
    op.create_index(
        "ix_listings_cell_wheels",
        "listings",
        [sa.literal_column("left(geohash, 3)"), "created_at", "id", "lat", "lng"],
        unique=False,
        postgresql_include=[
            "featured_until",
            "geohash",
            "wheel_pieces",
            "bolt_patterns",
            "wheel_diameter",
            "wheel_width",
            "wheel_offset",
        ],
        postgresql_where=sa.text("status = 'active' AND category = 'wheels'"),
    )
