"""Demo reports and decisions, which fill the moderator's queue and history."""

import tomllib
from collections.abc import Mapping
from datetime import timedelta

import time_machine
from pydantic import BaseModel

from boltyard.accounts.models import User
from boltyard.core.clock import get_current_time
from boltyard.core.database import Entity
from boltyard.listings.content import read_content
from boltyard.listings.models import Listing
from boltyard.listings.requests import ListingCreation
from boltyard.listings.service import create_listing
from boltyard.moderation.actions import apply_action
from boltyard.moderation.models import ModerationActionType, ReportReason, ReportTargetType
from boltyard.moderation.reports import create_report
from boltyard.moderation.schemas import ModerationRequest, ReportCreation
from boltyard.reviews.models import Review
from dev.seed.listings import SEED_DIRECTORY, upload_photos
from dev.seed.social import suspend_sharing

DATA_PATH = SEED_DIRECTORY / "moderation.toml"
SUBWOOFER_SUBJECT = "twelve-inch-subwoofer-box"


class DemoEvent(BaseModel):
    age_minutes: int
    by: str
    target_type: ReportTargetType
    target: str
    action: ModerationActionType | None = None
    reason: ReportReason = ReportReason.OTHER
    text: str = ""


def publish_prohibited_listing(original: Listing) -> Listing:
    fields = dict(read_content(original)) | {
        "title": "Subwoofer, serial number removed",
        "description": "Works fine. No receipt and no questions, cash tonight.",
        "image_ids": upload_photos(SUBWOOFER_SUBJECT, original.seller),
    }
    with suspend_sharing(), time_machine.travel(get_current_time() - timedelta(hours=3)):
        return create_listing(original.seller, ListingCreation(**fields))


def seed_event(event: DemoEvent, user: User, target: Entity) -> None:
    key = {"target_type": event.target_type, "target_id": target.id}
    with time_machine.travel(get_current_time() - timedelta(minutes=event.age_minutes)):
        if event.action:
            apply_action(user, ModerationRequest(type=event.action, reason=event.text, **key))
        else:
            create_report(user, ReportCreation(reason=event.reason, note=event.text, **key))


def seed_moderation(
    users: dict[str, User], listings: dict[str, Listing], reviews: dict[str, Review]
) -> None:
    prohibited_listing = publish_prohibited_listing(listings[SUBWOOFER_SUBJECT])
    targets: dict[ReportTargetType, Mapping[str, Entity]] = {
        ReportTargetType.LISTING: listings | {"subwoofer-without-serial": prohibited_listing},
        ReportTargetType.REVIEW: reviews,
        ReportTargetType.USER: users,
    }
    data = tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))
    for event in map(DemoEvent.model_validate, data["events"]):
        seed_event(event, users[event.by], targets[event.target_type][event.target])
