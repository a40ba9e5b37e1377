"""Which notifications a user receives. A muted category creates neither a row nor a push."""

import uuid

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from boltyard.core.database import db
from boltyard.notifications.models import MutedCategory, NotificationCategory, NotificationType
from boltyard.notifications.schemas import NotificationPreferenceChanges, NotificationPreferences

# A type that is absent cannot be muted.
CATEGORIES_BY_TYPE = {
    NotificationType.MESSAGE: NotificationCategory.MESSAGES,
    NotificationType.OFFER: NotificationCategory.MESSAGES,
    NotificationType.REVIEW: NotificationCategory.REVIEWS,
    NotificationType.PRICE_DROP: NotificationCategory.PRICE_DROPS,
    NotificationType.SAVED_SEARCH_MATCH: NotificationCategory.SAVED_SEARCHES,
}
MUTED_CATEGORIES_STATEMENT = select(MutedCategory.category).filter_by(user_id=bindparam("user_id"))


def get_muted_categories(user_id: uuid.UUID) -> set[NotificationCategory]:
    return set(db.session.scalars(MUTED_CATEGORIES_STATEMENT, {"user_id": user_id}))


def is_muted(user_id: uuid.UUID, notification_type: NotificationType) -> bool:
    return CATEGORIES_BY_TYPE.get(notification_type) in get_muted_categories(user_id)


def get_preferences(user_id: uuid.UUID) -> NotificationPreferences:
    muted_categories = get_muted_categories(user_id)
    return NotificationPreferences.model_validate(
        {category.value: category not in muted_categories for category in NotificationCategory}
    )


def update_preferences(user_id: uuid.UUID, changes: NotificationPreferenceChanges) -> None:
    for name, is_enabled in changes.model_dump(exclude_none=True).items():
        key = {"user_id": user_id, "category": NotificationCategory(name)}
        if is_enabled:
            db.session.execute(delete(MutedCategory).filter_by(**key))
        else:
            db.session.execute(insert(MutedCategory).values(key).on_conflict_do_nothing())
    db.session.commit()
