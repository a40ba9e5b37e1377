import uuid

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from boltyard.core.database import Entity


class SavedVehicle(Entity):
    """A vehicle in "My Garage". Listings are compared with the selected one."""

    __tablename__ = "saved_vehicles"
    __table_args__ = (
        Index(
            "uq_saved_vehicles_selected",
            "user_id",
            unique=True,
            postgresql_where=text("is_selected"),
        ),
        CheckConstraint("year >= 1900", name="year_range"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    year: Mapped[int]
    make: Mapped[str]
    model: Mapped[str]
    is_selected: Mapped[bool] = mapped_column(default=False)
