import pytest

from boltyard.core.database import db
from boltyard.notifications.models import NotificationType
from boltyard.notifications.schemas import NotificationTarget
from boltyard.notifications.service import notify_user


@pytest.fixture
def send_notification(user):
    """Return a function that notifies `user` and commits."""

    def send(body="Now $200", notification_type=NotificationType.PRICE_DROP, target_id="1"):
        target = NotificationTarget(type="listing", id=target_id)
        notify_user(user.id, notification_type, target, "Coilovers", body)
        db.session.commit()

    return send
