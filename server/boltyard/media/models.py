import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from boltyard.core.database import Entity


class ImageVariant(StrEnum):
    LARGE = "large"
    THUMBNAIL = "thumbnail"


class ImageVisibility(StrEnum):
    PUBLIC = "public"
    # Served only through a route of the feature that attached the image.
    PRIVATE = "private"


class Image(Entity):
    """An uploaded photo, stored as one JPEG file per ImageVariant."""

    __tablename__ = "images"
    __table_args__ = (
        Index(
            "ix_images_expires_at", "expires_at", postgresql_where=text("expires_at IS NOT NULL")
        ),
        CheckConstraint("width > 0 AND height > 0", name="dimensions_positive"),
        CheckConstraint("is_attached OR expires_at IS NOT NULL", name="unattached_expires"),
    )

    # NULL for the operator's own images.
    uploader_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The directory of the variant files, relative to the media_url setting.
    storage_path: Mapped[str]
    # Pixel dimensions of the large variant.
    width: Mapped[int]
    height: Mapped[int]
    visibility: Mapped[ImageVisibility] = mapped_column(default=ImageVisibility.PUBLIC)
    is_attached: Mapped[bool] = mapped_column(default=False)
    # After this time the image is no longer served, and beat deletes its row and files.
    expires_at: Mapped[datetime | None]
