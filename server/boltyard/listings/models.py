import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from boltyard.accounts.models import User
from boltyard.core.clock import get_current_time
from boltyard.core.database import Base, Entity
from boltyard.listings.constraints import LISTING_CHECKS
from boltyard.media.models import Image


class Category(StrEnum):
    OEM = "oem"
    OEM_JDM = "oem_jdm"
    AFTERMARKET = "aftermarket"
    WHEELS = "wheels"
    CUSTOM = "custom"
    CAR_AUDIO = "car_audio"
    VEHICLES = "vehicles"


# Every listing of a category is found by these words. "Car" would mostly find audio parts.
CATEGORY_KEYWORDS = {
    Category.OEM: "OEM",
    Category.OEM_JDM: "OEM JDM",
    Category.AFTERMARKET: "aftermarket",
    Category.WHEELS: "wheels",
    Category.CUSTOM: "custom",
    Category.CAR_AUDIO: "audio",
    Category.VEHICLES: "vehicles",
}


class WheelPieces(StrEnum):
    ONE = "one"
    TWO = "two"
    THREE = "three"


class MileageUnit(StrEnum):
    KM = "km"
    MI = "mi"


class Transmission(StrEnum):
    MANUAL = "manual"
    AUTOMATIC = "automatic"


class PartCondition(StrEnum):
    NEW = "new"
    USED = "used"
    REBUILT = "rebuilt"
    DAMAGED = "damaged"


class PriceType(StrEnum):
    FIXED = "fixed"
    NEGOTIABLE = "negotiable"
    FREE = "free"


class ListingStatus(StrEnum):
    ACTIVE = "active"
    SOLD = "sold"
    HIDDEN = "hidden"
    DELETED = "deleted"


PUBLIC_STATUSES = (ListingStatus.ACTIVE, ListingStatus.SOLD)


class SocialShareStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class ListingImage(Base):
    __tablename__ = "listing_images"
    __table_args__ = (
        # Deferred, so that one transaction can swap two positions.
        UniqueConstraint("listing_id", "position", deferrable=True, initially="DEFERRED"),
        CheckConstraint("position BETWEEN 0 AND 9", name="position_range"),
    )

    image_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("images.id", ondelete="CASCADE"), primary_key=True
    )
    listing_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("listings.id", ondelete="CASCADE"))
    # The image at position 0 is the cover.
    position: Mapped[int]

    image: Mapped[Image] = relationship(lazy="joined", innerjoin=True)


class ListingFitment(Base):
    """Vehicles that a part fits. A null year leaves that end of the range open."""

    __tablename__ = "listing_fitments"
    __table_args__ = (
        CheckConstraint("position BETWEEN 0 AND 19", name="position_range"),
        CheckConstraint("first_year <= last_year", name="year_order"),
    )

    listing_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    make: Mapped[str]
    model: Mapped[str]
    first_year: Mapped[int | None]
    last_year: Mapped[int | None]


class ListingViewCount(Base):
    """Separate from `listings`, whose index-only scans slow down when its rows are rewritten."""

    __tablename__ = "listing_view_counts"
    __table_args__ = (CheckConstraint("view_count >= 0", name="view_count_range"),)

    listing_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True
    )
    view_count: Mapped[int]


class ListingView(Base):
    """A counted view, kept until its day ends."""

    __tablename__ = "listing_views"

    # Of the day, listing and viewer together, so that rows cannot be linked to one viewer.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    day: Mapped[date]


class Listing(Entity):
    __tablename__ = "listings"
    __table_args__ = (
        Index(
            "uq_listings_idempotency_key",
            "seller_id",
            "idempotency_key",
            unique=True,
            postgresql_where=text("idempotency_key IS NOT NULL"),
        ),
        Index(
            "ix_listings_reserved_for_user_id",
            "reserved_for_user_id",
            postgresql_where=text("reserved_for_user_id IS NOT NULL"),
        ),
        Index(
            "ix_listings_donor_listing_id",
            "donor_listing_id",
            postgresql_where=text("donor_listing_id IS NOT NULL"),
        ),
        Index("ix_listings_seller_id_created_at", "seller_id", "created_at"),
        Index("ix_listings_buyer_id", "buyer_id", postgresql_where=text("buyer_id IS NOT NULL")),
        *(CheckConstraint(condition, name=name) for name, condition in LISTING_CHECKS.items()),
    )

    seller_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    # Set by Mark Sold, if the seller names the buyer.
    buyer_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    idempotency_key: Mapped[str | None]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[Category]
    wheel_pieces: Mapped[WheelPieces | None]
    # Diameter and width are in inches, and the offset is in millimeters.
    wheel_diameter: Mapped[float | None]
    wheel_width: Mapped[float | None]
    wheel_offset: Mapped[int | None]
    wheel_quantity: Mapped[int | None]
    bolt_patterns: Mapped[list[str]] = mapped_column(default=list, server_default="{}")
    condition: Mapped[PartCondition | None]
    brand: Mapped[str | None]
    part_number: Mapped[str | None]
    will_ship: Mapped[bool] = mapped_column(server_default=false())
    is_universal: Mapped[bool] = mapped_column(server_default=false())
    # The seller's own vehicle from which this part comes.
    donor_listing_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("listings.id", ondelete="SET NULL")
    )
    vehicle_year: Mapped[int | None]
    vehicle_make: Mapped[str | None]
    vehicle_model: Mapped[str | None]
    vehicle_mileage: Mapped[int | None]
    mileage_unit: Mapped[MileageUnit | None]
    transmission: Mapped[Transmission | None]
    is_part_out: Mapped[bool] = mapped_column(server_default=false())
    price_type: Mapped[PriceType]
    # Minor units of `currency`; JPY has none, so 85000 is ¥85,000.
    price_cents: Mapped[int]
    currency: Mapped[str]
    youtube_video_id: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(default=list)
    place_name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # The C collation orders by byte, so that a prefix is one index range.
    geohash: Mapped[str] = mapped_column(Text(collation="C"))
    keywords: Mapped[list[str]]
    status: Mapped[ListingStatus] = mapped_column(default=ListingStatus.ACTIVE)
    # The status to which Restore returns the listing.
    status_before_hide: Mapped[ListingStatus | None]
    # Null if only the seller's suspension hides the listing.
    hide_reason: Mapped[str | None]
    reserved_for_user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    featured_until: Mapped[datetime | None]
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    social_share_status: Mapped[SocialShareStatus] = mapped_column(
        default=SocialShareStatus.PENDING
    )
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    seller: Mapped[User] = relationship(foreign_keys=seller_id)
    listing_images: Mapped[list[ListingImage]] = relationship(
        order_by=ListingImage.position, cascade="all, delete-orphan"
    )
    fitments: Mapped[list[ListingFitment]] = relationship(
        order_by=ListingFitment.position, cascade="all, delete-orphan"
    )
    donor_listing: Mapped["Listing | None"] = relationship(remote_side="Listing.id")
    view_counter: Mapped[ListingViewCount | None] = relationship(cascade="all, delete-orphan")

    @property
    def images(self) -> list[Image]:
        return [listing_image.image for listing_image in self.listing_images]

    @property
    def image_ids(self) -> list[uuid.UUID]:
        return [listing_image.image_id for listing_image in self.listing_images]

    @property
    def cover_image_id(self) -> uuid.UUID | None:
        """None once the images of a deleted listing have expired."""
        return next(iter(self.image_ids), None)

    @property
    def view_count(self) -> int:
        return self.view_counter.view_count if self.view_counter else 0

    @property
    def is_featured(self) -> bool:
        return (
            self.status is ListingStatus.ACTIVE
            and self.featured_until is not None
            and self.featured_until > get_current_time()
        )

    @property
    def shows_parts(self) -> bool:
        return self.is_part_out and self.status in PUBLIC_STATUSES

    @property
    def public_donor(self) -> "Listing | None":
        donor = self.donor_listing
        return donor if donor is not None and donor.shows_parts else None

    @property
    def searchable_texts(self) -> list[str | None]:
        return [
            self.title,
            *self.tags,
            CATEGORY_KEYWORDS[self.category],
            self.vehicle_make,
            self.vehicle_model,
            self.brand,
            self.part_number,
            *self.bolt_patterns,
            *(name for fitment in self.fitments for name in (fitment.make, fitment.model)),
        ]

    @property
    def is_reserved(self) -> bool:
        return self.reserved_for_user_id is not None

    @property
    def is_business_seller(self) -> bool:
        return self.seller.is_business
