"""create listings and images"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "b9f4bc6b679c"
down_revision = "bb0606b202d9"


def upgrade() -> None:
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("storage_path", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column(
            "visibility", sa.Enum("public", "private", name="imagevisibility"), nullable=False
        ),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "is_attached OR expires_at IS NOT NULL", name=op.f("ck_images_unattached_expires")
        ),
        sa.CheckConstraint("width > 0 AND height > 0", name=op.f("ck_images_dimensions_positive")),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_images_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_index(
        "ix_images_expires_at",
        "images",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_images_uploader_id"), "images", ["uploader_id"], unique=False)
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "oem",
                "oem_jdm",
                "aftermarket",
                "wheels",
                "custom",
                "car_audio",
                "vehicles",
                name="category",
            ),
            nullable=False,
        ),
        sa.Column(
            "wheel_pieces", sa.Enum("one", "two", "three", name="wheelpieces"), nullable=True
        ),
        sa.Column("vehicle_year", sa.Integer(), nullable=True),
        sa.Column("vehicle_make", sa.Text(), nullable=True),
        sa.Column("vehicle_model", sa.Text(), nullable=True),
        sa.Column("vehicle_mileage", sa.Integer(), nullable=True),
        sa.Column("mileage_unit", sa.Enum("km", "mi", name="mileageunit"), nullable=True),
        sa.Column(
            "price_type", sa.Enum("fixed", "negotiable", "free", name="pricetype"), nullable=False
        ),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("youtube_video_id", sa.Text(), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("place_name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("geohash", sa.Text(collation="C"), nullable=False),
        sa.Column("keywords", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "sold", "hidden", "deleted", name="listingstatus"),
            nullable=False,
        ),
        sa.Column("featured_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column(
            "social_share_status",
            sa.Enum("pending", "sent", "failed", name="socialsharestatus"),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(category = 'wheels') = (wheel_pieces IS NOT NULL)",
            name=op.f("ck_listings_wheel_fields"),
        ),
        sa.CheckConstraint(
            "CASE WHEN category = 'vehicles'"
            " THEN num_nulls(vehicle_year, vehicle_make, vehicle_model) = 0"
            " ELSE num_nonnulls(vehicle_year, vehicle_make, vehicle_model, vehicle_mileage) = 0"
            " END",
            name=op.f("ck_listings_vehicle_fields"),
        ),
        sa.CheckConstraint(
            "CASE WHEN price_type = 'free' THEN price_cents = 0"
            " ELSE price_cents BETWEEN 1 AND 100000000 END",
            name=op.f("ck_listings_price_range"),
        ),
        sa.CheckConstraint("currency ~ '^[A-Z]{3}$'", name=op.f("ck_listings_currency_format")),
        sa.CheckConstraint(
            "youtube_video_id ~ '^[A-Za-z0-9_-]{11}$'",
            name=op.f("ck_listings_youtube_video_id_format"),
        ),
        sa.CheckConstraint(
            "(vehicle_mileage IS NULL) = (mileage_unit IS NULL)",
            name=op.f("ck_listings_mileage_fields_together"),
        ),
        sa.CheckConstraint("cardinality(tags) <= 10", name=op.f("ck_listings_tag_count")),
        sa.CheckConstraint(
            "char_length(description) <= 5000", name=op.f("ck_listings_description_length")
        ),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 5 AND 80", name=op.f("ck_listings_title_length")
        ),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
            name=op.f("ck_listings_coordinate_range"),
        ),
        sa.CheckConstraint(
            "rating_sum BETWEEN rating_count AND 5 * rating_count",
            name=op.f("ck_listings_rating_range"),
        ),
        sa.CheckConstraint(
            "scale(lat::numeric) <= 2 AND scale(lng::numeric) <= 2",
            name=op.f("ck_listings_coordinates_rounded"),
        ),
        sa.CheckConstraint(
            "vehicle_mileage BETWEEN 0 AND 2000000", name=op.f("ck_listings_vehicle_mileage_range")
        ),
        sa.CheckConstraint("vehicle_year >= 1900", name=op.f("ck_listings_vehicle_year_range")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_listings_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
    )
    op.create_index(
        "ix_listings_seller_id_created_at", "listings", ["seller_id", "created_at"], unique=False
    )
    op.create_index(
        "uq_listings_idempotency_key",
        "listings",
        ["seller_id", "idempotency_key"],
        unique=True,
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.create_table(
        "listing_images",
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "position BETWEEN 0 AND 9", name=op.f("ck_listing_images_position_range")
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_listing_images_image_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_listing_images_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("image_id", name=op.f("pk_listing_images")),
        sa.UniqueConstraint(
            "listing_id",
            "position",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_listing_images_listing_id_position"),
        ),
    )
    op.create_table(
        "listing_view_counts",
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("view_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("view_count >= 0", name=op.f("ck_listing_view_counts_view_count_range")),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_listing_view_counts_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("listing_id", name=op.f("pk_listing_view_counts")),
    )
