"""The vocabulary table, and the indexes that search adds to the listings table."""

from sqlalchemy import Grouping, Index, Text, func, literal_column, text
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Mapped, mapped_column

from boltyard.core.database import Base
from boltyard.listings.models import Listing, ListingFitment

# A cell of this geohash prefix length is 156 km high.
CELL_PRECISION = 3

# These use SQL literals, because an index matches only the constants of its own definition.
CELL = func.left(Listing.geohash, literal_column(str(CELL_PRECISION)), type_=Text)
IS_ACTIVE = Listing.status == literal_column("'active'")
IS_FREE = Listing.price_cents == literal_column("0")


class VocabularyEntry(Base):
    """A keyword of at least one active listing. A trigger on `listings` maintains the rows."""

    __tablename__ = "vocabulary"

    # The C collation orders by byte, so that a prefix is one index range.
    keyword: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # How a seller wrote the word. NULL for fragments and joined forms, which are never suggested.
    spelling: Mapped[str | None]
    listing_count: Mapped[int]


# As trailing key columns, these are tested inside an index page, before any table row is read.
FILTER_COLUMNS = (Listing.lat, Listing.lng, Listing.category)
NEWEST_COLUMNS = (Listing.created_at, Listing.id, *FILTER_COLUMNS, Listing.price_cents)
PRICE_COLUMNS = (Listing.price_cents, Listing.id, *FILTER_COLUMNS)
WAS_EVER_FEATURED = text("status = 'active' AND featured_until IS NOT NULL")

Index(
    "ix_listings_featured",
    Listing.featured_until,
    *NEWEST_COLUMNS,
    postgresql_where=WAS_EVER_FEATURED,
)
Index(
    "ix_listings_cell_featured",
    CELL,
    Listing.featured_until,
    *NEWEST_COLUMNS,
    postgresql_include=["geohash"],
    postgresql_where=WAS_EVER_FEATURED,
)
Index(
    "ix_listings_newest",
    *NEWEST_COLUMNS,
    postgresql_include=["featured_until"],
    postgresql_where=IS_ACTIVE,
)
Index(
    "ix_listings_cell_newest",
    CELL,
    *NEWEST_COLUMNS,
    postgresql_include=["featured_until", "geohash", "currency"],
    postgresql_where=IS_ACTIVE,
)
Index("ix_listings_price", Listing.currency, *PRICE_COLUMNS, postgresql_where=IS_ACTIVE)
# With the cell first, the planner would also choose this index for the newest sort.
Index(
    "ix_listings_cell_price",
    Listing.currency,
    CELL,
    *PRICE_COLUMNS,
    postgresql_include=["geohash"],
    postgresql_where=IS_ACTIVE,
)
Index(
    "ix_listings_cell_wheels",
    CELL,
    Listing.created_at,
    Listing.id,
    Listing.lat,
    Listing.lng,
    postgresql_include=[
        "featured_until",
        "geohash",
        "wheel_pieces",
        "bolt_patterns",
        "wheel_diameter",
        "wheel_width",
        "wheel_offset",
    ],
    postgresql_where=text("status = 'active' AND category = 'wheels'"),
)
Index(
    "ix_listing_fitments_vehicle",
    func.normalize_name(ListingFitment.make),
    func.normalize_name(ListingFitment.model),
    postgresql_include=["make", "model", "first_year", "last_year", "listing_id"],
)
Index(
    "ix_listings_make",
    func.normalize_name(Listing.vehicle_make),
    Listing.created_at,
    Listing.id,
    postgresql_where=text("status = 'active' AND vehicle_make IS NOT NULL"),
)
Index(
    "ix_listings_keywords",
    Listing.keywords,
    Grouping(array([CELL])),
    postgresql_using="gin",
    postgresql_with={"fastupdate": "off"},
    postgresql_where=IS_ACTIVE,
)
