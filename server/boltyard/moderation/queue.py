"""The open reports, grouped by target. The target with the newest report comes first."""

import uuid
from collections import Counter, defaultdict
from collections.abc import Sequence

from sqlalchemy import Select, func, literal_column, select, true
from sqlalchemy.orm import InstrumentedAttribute, aliased

from boltyard.core.database import db
from boltyard.core.pagination import fetch_newest_page
from boltyard.moderation.models import Report, ReportReason
from boltyard.moderation.schemas import ModerationQueueItem, ModerationQueuePage
from boltyard.moderation.targets import describe_targets

LATEST_REPORT_COUNT = 5
# A literal, so that a prepared statement can use the partial indexes.
OPEN_STATUS = literal_column("'open'", Report.status.type)


def select_open_report_ids(target_id: InstrumentedAttribute[uuid.UUID]) -> Select[uuid.UUID]:
    """A correlated subquery, newest first. With a limit, it reads only the start of an index."""
    report = aliased(Report)
    return (
        select(report.id)
        .where(report.status == OPEN_STATUS, report.target_id == target_id)
        .order_by(report.created_at.desc(), report.id.desc())
    )


def fetch_newest_reports(cursor: str | None) -> tuple[Sequence[Report], str | None]:
    """Return a page of the reports that are the newest open one of their target."""
    newest_id = select_open_report_ids(Report.target_id).limit(1).scalar_subquery()
    statement = select(Report).where(Report.status == OPEN_STATUS, Report.id == newest_id)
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
    newest = aliased(Report)
    latest = select_open_report_ids(newest.target_id).limit(LATEST_REPORT_COUNT).lateral()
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
            id=report.target_id,
            target=targets[report.target_key],
            report_count=reason_counts[report.target_id].total(),
            reasons=[reason for reason, _ in reason_counts[report.target_id].most_common()],
            latest_reports=latest_reports[report.target_id],
            last_reported_at=report.created_at,
        )
        for report in reports
    ]
    return ModerationQueuePage(items=items, next_cursor=next_cursor)
