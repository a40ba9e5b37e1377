"""Bearer tokens. A token is a JWT that names a session row."""

import uuid
from datetime import timedelta

import jwt
from flask import Request, g
from flask_login import LoginManager, current_user
from sqlalchemy import ColumnElement, bindparam, delete, select

from boltyard.accounts.models import User, UserSession
from boltyard.accounts.signals import sessions_ended
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.core.settings import get_settings

SESSION_LIFETIME = timedelta(days=180)
JWT_ALGORITHM = "HS256"
# Built once, because it runs for every request and socket event.
SESSION_STATEMENT = select(UserSession).filter_by(id=bindparam("id"))

login_manager = LoginManager()
login_manager.session_protection = None


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)


def create_session_token(user: User) -> str:
    """Add a session for `user` to the current transaction and return its bearer token."""
    session = UserSession(user=user, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    claims = {"sub": str(user.id), "sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, load_signing_key(), JWT_ALGORITHM)


def end_sessions(*conditions: ColumnElement[bool]) -> None:
    """Revoke the matching sessions in the current transaction, and send `sessions_ended`."""
    statement = delete(UserSession).where(*conditions).returning(UserSession.id)
    session_ids = db.session.scalars(statement).all()
    if session_ids:
        sessions_ended.send(session_ids=session_ids)


def find_session(token: str) -> UserSession | None:
    try:
        claims = jwt.decode(token, load_signing_key(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    return db.session.scalar(SESSION_STATEMENT, {"id": uuid.UUID(claims["sid"])})


def load_request_user(request: Request) -> User | None:
    token = request.authorization.token if request.authorization else None
    g.user_session = find_session(token) if token else None
    return g.user_session.user if g.user_session else None


login_manager.request_loader(load_request_user)


def get_current_session() -> UserSession:
    """The session of a request whose route requires sign-in."""
    session: UserSession = g.user_session
    return session


def get_current_user() -> User:
    """The user of a request whose route requires sign-in."""
    return get_current_session().user


def find_current_user() -> User | None:
    """The user of a request to a public route, or None for a guest."""
    return get_current_user() if current_user.is_authenticated else None
