from boltyard.accounts.sessions import get_current_user
from boltyard.core.access import Access
from boltyard.core.pagination import PageQuery
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.moderation import actions, history, queue, reports
from boltyard.moderation.schemas import (
    ModerationHistoryPage,
    ModerationHistoryQuery,
    ModerationQueuePage,
    ModerationRequest,
    ReportCreation,
)

REPORT_RATE_LIMIT = "30 per hour;100 per day"
ACTION_RATE_LIMIT = "1000 per hour"

blueprint = ApiBlueprint("moderation", __name__)


@blueprint.add_route("POST", "/reports", access=Access.VERIFIED)
@limiter.limit(REPORT_RATE_LIMIT)
def create_report(json: ReportCreation) -> None:
    reports.create_report(get_current_user(), json)


@blueprint.add_route("GET", "/moderation/queue", access=Access.MODERATOR)
def list_moderation_queue(query: PageQuery) -> ModerationQueuePage:
    return queue.list_queue(query.cursor)


@blueprint.add_route("GET", "/moderation/actions", access=Access.MODERATOR)
def list_moderation_actions(query: ModerationHistoryQuery) -> ModerationHistoryPage:
    return history.list_history(query)


@blueprint.add_route("POST", "/moderation/actions", access=Access.MODERATOR)
@limiter.limit(ACTION_RATE_LIMIT)
def create_moderation_action(json: ModerationRequest) -> None:
    actions.apply_action(get_current_user(), json)
