from sqlalchemy import select

from boltyard.core.pagination import fetch_newest_page
from boltyard.moderation.models import ModerationAction
from boltyard.moderation.schemas import (
    ModerationHistoryItem,
    ModerationHistoryPage,
    ModerationHistoryQuery,
    ModerationTarget,
)
from boltyard.moderation.targets import describe_targets


def build_item(action: ModerationAction, target: ModerationTarget) -> ModerationHistoryItem:
    return ModerationHistoryItem(
        id=action.id,
        type=action.type,
        reason=action.reason,
        is_in_effect=action.is_in_effect,
        moderator_name=action.moderator.display_name,
        target=target,
        created_at=action.created_at,
    )


def list_history(query: ModerationHistoryQuery) -> ModerationHistoryPage:
    statement = select(ModerationAction)
    if query.is_in_effect:
        statement = statement.where(ModerationAction.is_in_effect)
    actions, next_cursor = fetch_newest_page(
        statement, ModerationAction.created_at, ModerationAction.id, query.cursor
    )
    targets = describe_targets([action.target_key for action in actions])
    items = [build_item(action, targets[action.target_key]) for action in actions]
    return ModerationHistoryPage(items=items, next_cursor=next_cursor)
