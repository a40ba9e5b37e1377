"""Periodic removal of expired rows."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from boltyard.accounts.models import (
    ContactBan,
    EmailChangeNotice,
    ThrottleEvent,
    User,
    UserSession,
    VerificationCode,
)
from boltyard.accounts.sessions import end_sessions
from boltyard.accounts.users import delete_unverified_users
from boltyard.core.clock import get_current_time
from boltyard.core.database import db

UNVERIFIED_USER_LIFETIME = timedelta(days=30)


@shared_task
def delete_expired_account_rows() -> None:
    now = get_current_time()
    delete_unverified_users(User.created_at <= now - UNVERIFIED_USER_LIFETIME)
    end_sessions(UserSession.expires_at <= now)
    db.session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= now))
    db.session.execute(delete(ThrottleEvent).where(ThrottleEvent.expires_at <= now))
    db.session.execute(delete(EmailChangeNotice).where(EmailChangeNotice.expires_at <= now))
    db.session.execute(delete(ContactBan).where(ContactBan.expires_at <= now))
    db.session.commit()
