"""Add the search indexes and the vocabulary."""

import sqlalchemy as sa
from alembic import op

revision = "3a931569cb54"
down_revision = "b72d26371ec8"

# Removes case, accents, character width, spaces and punctuation from a make or model.
CREATE_NORMALIZE_NAME = r"""
CREATE FUNCTION normalize_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
    SELECT regexp_replace(
        lower(normalize(name, NFKD)), '[\u0300-\u036f[:space:][:punct:]]', '', 'g'
    )
$$
"""

# Rows are locked in keyword order, so that concurrent listings cannot deadlock.
CREATE_UPDATE_VOCABULARY = """
CREATE FUNCTION update_vocabulary() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO vocabulary (keyword, listing_count)
    SELECT keyword, sum(change)
    FROM (
        SELECT unnest(NEW.keywords), 1 WHERE NEW.status = 'active'
        UNION ALL
        SELECT unnest(OLD.keywords), -1 WHERE OLD.status = 'active'
    ) AS changes (keyword, change)
    GROUP BY keyword
    HAVING sum(change) <> 0
    ORDER BY keyword
    ON CONFLICT (keyword)
    DO UPDATE SET listing_count = vocabulary.listing_count + excluded.listing_count;

    DELETE FROM vocabulary WHERE keyword = ANY (OLD.keywords) AND listing_count <= 0;
    RETURN NULL;
END
$$
"""

CREATE_TRIGGER = """
CREATE TRIGGER update_vocabulary AFTER INSERT OR DELETE OR UPDATE OF keywords, status ON listings
FOR EACH ROW EXECUTE FUNCTION update_vocabulary()
"""

FILL_VOCABULARY = """
INSERT INTO vocabulary (keyword, listing_count)
SELECT keyword, count(*) FROM listings, unnest(keywords) AS keyword
WHERE status = 'active' GROUP BY keyword
"""


def upgrade() -> None:
    op.execute(CREATE_NORMALIZE_NAME)
    op.create_table(
        "vocabulary",
        sa.Column("keyword", sa.Text(collation="C"), nullable=False),
        sa.Column("spelling", sa.Text(), nullable=True),
        sa.Column("listing_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("keyword", name=op.f("pk_vocabulary")),
    )
    op.execute(FILL_VOCABULARY)
    op.execute(CREATE_UPDATE_VOCABULARY)
    op.execute(CREATE_TRIGGER)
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
        postgresql_include=["featured_until", "geohash"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_cell_price",
        "listings",
        [
            sa.literal_column("left(geohash, 3)"),
            "currency",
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
        "ix_listings_featured",
        "listings",
        ["featured_until", "created_at", "id", "lat", "lng", "category", "price_cents"],
        postgresql_where=sa.text("status = 'active' AND featured_until IS NOT NULL"),
    )
    op.create_index(
        "ix_listings_keywords",
        "listings",
        ["keywords", sa.literal_column("(ARRAY[left(geohash, 3)])")],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_make",
        "listings",
        [sa.literal_column("normalize_name(vehicle_make)"), "created_at", "id"],
        postgresql_where=sa.text("status = 'active' AND vehicle_make IS NOT NULL"),
    )
    op.create_index(
        "ix_listings_newest",
        "listings",
        ["created_at", "id", "lat", "lng", "category", "price_cents"],
        postgresql_include=["featured_until"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_price",
        "listings",
        ["currency", "price_cents", "id", "lat", "lng", "category"],
        postgresql_where=sa.text("status = 'active'"),
    )
