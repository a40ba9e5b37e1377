"""Push tokens and their pending pushes are deleted with the sessions."""

import uuid

from sqlalchemy import Text, cast, delete, select, update

from boltyard.accounts.models import User
from boltyard.accounts.signals import account_deleted
from boltyard.core.database import db
from boltyard.notifications.models import MutedCategory, Notification, PendingPush
from boltyard.notifications.schemas import NotificationTarget


def replace_titles(user_id: uuid.UUID, target: NotificationTarget, title: str) -> None:
    """Replace the title of the user's notifications and pending pushes about `target`."""
    key = {"user_id": user_id, "target_type": target.type, "target_id": target.id}
    notification_ids = select(cast(Notification.id, Text)).filter_by(**key)
    is_about_target = PendingPush.data["notificationId"].astext.in_(notification_ids)
    db.session.execute(update(Notification).filter_by(**key).values(title=title))
    db.session.execute(update(PendingPush).where(is_about_target).values(title=title))


@account_deleted.connect
def delete_notifications(_sender: object, user: User) -> None:
    db.session.execute(delete(Notification).filter_by(user_id=user.id))
    db.session.execute(delete(MutedCategory).filter_by(user_id=user.id))
