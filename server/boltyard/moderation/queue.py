"""The open reports, grouped by target. The target with the newest report comes first."""

import uuid
from collections import Counter, defaultdict
from collections.abc import Sequence

from sqlalchemy import func, literal_column, select, true, tuple_
from sqlalchemy.orm import aliased

from boltyard.core.database import db
from boltyard.core.pagination import fetch_newest_page
from boltyard.moderation.models import Report, ReportReason
from boltyard.moderation.schemas import ModerationQueueItem, ModerationQueuePage
from boltyard.moderation.targets import describe_targets

LATEST_REPORT_COUNT = 5
# A literal, so that a prepared statement can use the partial indexes.
OPEN_STATUS = literal_column("'open'", Report.status.type)


def fetch_newest_reports(cursor: str | None) -> tuple[Sequence[Report], str | None]:
    """Return a page of the reports that are the newest open one of their target."""
    other = aliased(Report)
    newer_reports = select(other.id).where(
        other.status == OPEN_STATUS,
        other.target_id == Report.target_id,
        tuple_(other.created_at, other.id) > tuple_(Report.created_at, Report.id),
    )
    statement = select(Report).where(Report.status == OPEN_STATUS, ~newer_reports.exists())
    return fetch_newest_page(statement, Report.created_at, Report.id, cursor)


def count_reasons(target_ids: list[uuid.UUID]) -> dict[uuid.UUID, Counter[ReportReason]]:
    statement = (
        select(Report.target_id, Report.reason, func.count())
        .where(Report.status == OPEN_STATUS, Report.target_id.in_(target_ids))
        .group_by(Report.target_id, Report.reason)
        .order_by(Report.reason)
    )
    counts: dict[uuid.UUID, Counter[ReportReason]] = defaultdict(Counter)
    for target_id, reason, count in db.session.execute(statement):
        counts[target_id][reason] = count
    return counts


def list_latest_reports(newest_reports: Sequence[Report]) -> dict[uuid.UUID, list[Report]]:
    newest, other = aliased(Report), aliased(Report)
    latest = (
        select(other.id)
        .where(other.status == OPEN_STATUS, other.target_id == newest.target_id)
        .order_by(other.created_at.desc(), other.id.desc())
        .limit(LATEST_REPORT_COUNT)
        .lateral()
    )
    latest_ids = (
        select(latest.c.id)
        .select_from(newest)
        .join(latest, true())
        .where(newest.id.in_([report.id for report in newest_reports]))
    )
    statement = select(Report).where(Report.id.in_(latest_ids)).order_by(Report.created_at.desc())
    reports = defaultdict(list)
    for report in db.session.scalars(statement):
        reports[report.target_id].append(report)
    return reports


def list_queue(cursor: str | None) -> ModerationQueuePage:
    reports, next_cursor = fetch_newest_reports(cursor)
    targets = describe_targets([report.target_key for report in reports])
    reason_counts = count_reasons([report.target_id for report in reports])
    latest_reports = list_latest_reports(reports)
    items = [
        ModerationQueueItem(
            target=targets[report.target_key],
            report_count=reason_counts[report.target_id].total(),
            reasons=[reason for reason, _ in reason_counts[report.target_id].most_common()],
            latest_reports=latest_reports[report.target_id],
            last_reported_at=report.created_at,
        )
        for report in reports
    ]
    return ModerationQueuePage(items=items, next_cursor=next_cursor)
