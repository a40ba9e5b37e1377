"""Push tokens and their pending pushes are deleted with the sessions."""

import uuid
from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import Text, Uuid, cast, column, delete, update, values

from boltyard.accounts.models import User
from boltyard.accounts.signals import account_deleted
from boltyard.core.database import db
from boltyard.notifications.models import MutedCategory, Notification, PendingPush


class TitleChange(NamedTuple):
    user_id: uuid.UUID
    conversation_id: str
    title: str


def replace_titles(changes: Iterable[TitleChange]) -> None:
    """Retitle each user's notifications and pending pushes about the conversation."""
    if not (rows := list(changes)):
        return
    change = values(column("user_id", Uuid), column("id", Text), column("title", Text), name="new")
    change = change.data(rows)
    retitled = (
        update(Notification)
        .filter_by(user_id=change.c.user_id, target_id=change.c.id)
        .values(title=change.c.title)
        .returning(Notification.id, Notification.title)
        .cte()
    )
    is_retitled = PendingPush.data["notificationId"].astext == cast(retitled.c.id, Text)
    statement = update(PendingPush).where(is_retitled).values(title=retitled.c.title)
    db.session.execute(statement.execution_options(synchronize_session=False))


@account_deleted.connect
def delete_notifications(_sender: object, user: User) -> None:
    db.session.execute(delete(Notification).filter_by(user_id=user.id))
    db.session.execute(delete(MutedCategory).filter_by(user_id=user.id))
