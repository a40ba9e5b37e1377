"""Filing of reports, by users and from the operator's term list."""

from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from boltyard.accounts.models import User
from boltyard.chat.access import load_member
from boltyard.chat.models import Message
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.listings.models import Listing
from boltyard.listings.signals import listing_published, listing_updated
from boltyard.moderation.models import (
    MAX_NOTE_LENGTH,
    Report,
    ReportReason,
    ReportTargetType,
    TargetKey,
)
from boltyard.moderation.schemas import ModerationTargetState, ReportCreation
from boltyard.moderation.targets import describe_target, is_owned_by
from boltyard.moderation.terms import find_flagged_terms
from boltyard.reviews.models import Review
from boltyard.reviews.signals import review_published

QUOTED_MESSAGE_COUNT = 5


def insert_report(key: TargetKey, **values: object) -> None:
    """The table's unique indexes discard a repeated report."""
    db.session.execute(insert(Report).values(**key._asdict(), **values).on_conflict_do_nothing())


def list_quoted_messages(creation: ReportCreation, reporter: User) -> list[str]:
    """Return the reported user's latest texts, oldest first. The reporter must be a member."""
    if creation.conversation_id is None:
        return []
    conversation = load_member(creation.conversation_id, reporter).conversation
    statement = (
        select(Message.text)
        .filter_by(conversation_id=conversation.id, sender_id=creation.target_id)
        .where(Message.text.is_not(None))
        .order_by(Message.sequence.desc())
        .limit(QUOTED_MESSAGE_COUNT)
    )
    return [text for text in reversed(db.session.scalars(statement).all()) if text]


def create_report(reporter: User, creation: ReportCreation) -> None:
    target = describe_target(creation.target_key)
    if target.state is not ModerationTargetState.PUBLIC:
        raise NotFoundError(target.type.capitalize(), target.id)
    if is_owned_by(target, reporter):
        message = f"A user cannot report their own {target.type}"
        raise ApiError(HTTPStatus.FORBIDDEN, "own_content", message)
    insert_report(
        creation.target_key,
        reporter_id=reporter.id,
        reason=creation.reason,
        note=creation.note,
        quoted_messages=list_quoted_messages(creation, reporter),
    )
    db.session.commit()


def report_flagged_terms(key: TargetKey, *texts: str | None) -> None:
    if terms := find_flagged_terms(*texts):
        note = ", ".join(terms)[:MAX_NOTE_LENGTH]
        insert_report(key, reason=ReportReason.FLAGGED_TERM, note=note)


@listing_published.connect
@listing_updated.connect
def check_listing_terms(listing: Listing, **_arguments: object) -> None:
    report_flagged_terms(
        TargetKey(ReportTargetType.LISTING, listing.id),
        listing.title,
        listing.description,
        listing.place_name,
        listing.vehicle_make,
        listing.vehicle_model,
        *listing.tags,
    )


@review_published.connect
def check_review_terms(review: Review) -> None:
    report_flagged_terms(TargetKey(ReportTargetType.REVIEW, review.id), review.text)
