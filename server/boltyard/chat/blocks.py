"""A block stops messages, offers and typing events in both directions."""

import uuid
from http import HTTPStatus

from sqlalchemy import Uuid, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from boltyard.accounts.models import User
from boltyard.chat.limits import BLOCK_LIMITS
from boltyard.chat.models import Block
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.core.pagination import fetch_newest_page
from boltyard.core.rate_limits import enforce_rate_limits

USER_PAIR = [bindparam("first", type_=Uuid), bindparam("second", type_=Uuid)]
BLOCKER_IDS_STATEMENT = select(Block.blocker_id).where(
    Block.blocker_id.in_(USER_PAIR), Block.blocked_id.in_(USER_PAIR)
)


def block_user(blocker_id: uuid.UUID, blocked_id: uuid.UUID) -> None:
    if blocker_id == blocked_id:
        raise ApiError(HTTPStatus.CONFLICT, "own_account", "A user cannot block their own account")
    if db.session.get(User, blocked_id) is None:
        raise NotFoundError("User", blocked_id)
    enforce_rate_limits(BLOCK_LIMITS, "blocks", blocker_id)
    statement = insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id)
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()


def unblock_user(blocker_id: uuid.UUID, blocked_id: uuid.UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
    db.session.commit()


def list_blocked_users(blocker_id: uuid.UUID, cursor: str | None) -> tuple[list[User], str | None]:
    statement = select(Block).filter_by(blocker_id=blocker_id)
    blocks, next_cursor = fetch_newest_page(statement, Block.created_at, Block.id, cursor)
    return [block.blocked for block in blocks], next_cursor


def get_blocker_ids(first_id: uuid.UUID, second_id: uuid.UUID) -> set[uuid.UUID]:
    """Return those of the two users who have blocked the other."""
    return set(db.session.scalars(BLOCKER_IDS_STATEMENT, {"first": first_id, "second": second_id}))


def list_blocked_party_ids(user_id: uuid.UUID) -> list[uuid.UUID]:
    """Return the users whom `user_id` has blocked, and those who have blocked `user_id`."""
    blocked_ids = select(Block.blocked_id).filter_by(blocker_id=user_id)
    blocker_ids = select(Block.blocker_id).filter_by(blocked_id=user_id)
    return list(db.session.scalars(blocked_ids.union(blocker_ids)))
