"""A moderator's decisions. Each one resolves the target's open reports and enters the history."""

import uuid
from http import HTTPStatus

from sqlalchemy import update

from boltyard.accounts.models import User
from boltyard.accounts.signals import account_deleted
from boltyard.core.database import db
from boltyard.core.errors import ApiError
from boltyard.core.transactions import acquire_advisory_lock
from boltyard.listings.signals import listings_deleted
from boltyard.moderation.models import (
    ModerationAction,
    ModerationActionType,
    Report,
    ReportStatus,
    ReportTargetType,
    TargetKey,
)
from boltyard.moderation.restrictions import RESTRICTION_SETTERS
from boltyard.moderation.schemas import (
    RESTRICTING_ACTION_TYPES,
    ModerationRequest,
    ModerationTarget,
    ModerationTargetState,
)
from boltyard.moderation.targets import describe_target, is_owned_by

# The action, other than Dismiss, that applies to a target in each state.
CONTENT_ACTION_TYPES = {
    ModerationTargetState.PUBLIC: ModerationActionType.HIDE,
    ModerationTargetState.RESTRICTED: ModerationActionType.RESTORE,
}
USER_ACTION_TYPES = {
    ModerationTargetState.PUBLIC: ModerationActionType.SUSPEND,
    ModerationTargetState.RESTRICTED: ModerationActionType.REINSTATE,
}


class InapplicableActionError(ApiError):
    def __init__(self, action_type: ModerationActionType, target: ModerationTarget) -> None:
        message = f"Action {action_type} does not apply to {target.state} {target.type} {target.id}"
        super().__init__(HTTPStatus.CONFLICT, "action_not_applicable", message)


def lock_target(key: TargetKey) -> ModerationTarget:
    """Wait for any other moderator's decision on this target, then describe it."""
    acquire_advisory_lock(f"moderation:{key.target_id}")
    return describe_target(key)


def resolve_reports(key: TargetKey) -> int:
    """Return the number of reports that were open."""
    statement = (
        update(Report)
        .where(Report.build_target_condition(key), Report.status == ReportStatus.OPEN)
        .values(status=ReportStatus.RESOLVED)
    )
    return len(db.session.scalars(statement.returning(Report.id)).all())


def end_action_in_effect(key: TargetKey) -> None:
    statement = update(ModerationAction).where(
        ModerationAction.build_target_condition(key), ModerationAction.is_in_effect
    )
    db.session.execute(statement.values(is_in_effect=False))


def dismiss_reports(request: ModerationRequest, target: ModerationTarget) -> None:
    if not resolve_reports(request.target_key):
        raise InapplicableActionError(request.type, target)


def change_restriction(request: ModerationRequest, target: ModerationTarget) -> None:
    is_user = target.type is ReportTargetType.USER
    action_types = USER_ACTION_TYPES if is_user else CONTENT_ACTION_TYPES
    if request.type is not action_types.get(target.state):
        raise InapplicableActionError(request.type, target)
    reason = request.reason if request.type in RESTRICTING_ACTION_TYPES else None
    RESTRICTION_SETTERS[target.type](target.id, reason)
    end_action_in_effect(request.target_key)
    resolve_reports(request.target_key)


def apply_action(moderator: User, request: ModerationRequest) -> None:
    target = lock_target(request.target_key)
    if is_owned_by(target, moderator):
        message = f"A moderator cannot decide on their own {target.type}"
        raise ApiError(HTTPStatus.FORBIDDEN, "own_content", message)
    if request.type is ModerationActionType.DISMISS:
        dismiss_reports(request, target)
    else:
        change_restriction(request, target)
    is_in_effect = request.type in RESTRICTING_ACTION_TYPES
    db.session.add(
        ModerationAction(**dict(request), moderator_id=moderator.id, is_in_effect=is_in_effect)
    )
    db.session.commit()


@listings_deleted.connect
def end_hides_of_deleted_listings(_sender: object, listing_ids: list[uuid.UUID]) -> None:
    statement = update(ModerationAction).where(
        ModerationAction.target_type == ReportTargetType.LISTING,
        ModerationAction.target_id.in_(listing_ids),
        ModerationAction.is_in_effect,
    )
    db.session.execute(statement.values(is_in_effect=False))


@account_deleted.connect
def end_suspension_of_deleted_account(_sender: object, user: User) -> None:
    end_action_in_effect(TargetKey(ReportTargetType.USER, user.id))
