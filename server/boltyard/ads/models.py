import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from boltyard.core.database import Entity
from boltyard.media.models import Image

MAX_HEADLINE_LENGTH = 60
MAX_ACTION_LABEL_LENGTH = 12


class Banner(Entity):
    """An advertisement of the operator, shown between the cards of Browse."""

    __tablename__ = "banners"
    __table_args__ = (
        CheckConstraint(
            f"char_length(headline) BETWEEN 1 AND {MAX_HEADLINE_LENGTH}", name="headline_length"
        ),
        CheckConstraint(
            f"char_length(action_label) BETWEEN 1 AND {MAX_ACTION_LABEL_LENGTH}",
            name="action_label_length",
        ),
        CheckConstraint("starts_with(url, 'https://')", name="url_scheme"),
        CheckConstraint("ends_at > starts_at", name="period_order"),
    )

    headline: Mapped[str]
    action_label: Mapped[str]
    url: Mapped[str]
    image_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("images.id", ondelete="SET NULL"))
    starts_at: Mapped[datetime]
    # Exclusive. NULL for a banner that runs until it is removed.
    ends_at: Mapped[datetime | None]
    is_hidden: Mapped[bool] = mapped_column(default=False)

    image: Mapped[Image | None] = relationship()
