"""Demo conversations, written through the chat's own services at times in the past."""

import tomllib
import uuid
from datetime import timedelta

import time_machine
from pydantic import BaseModel

from boltyard.accounts.models import User
from boltyard.chat.access import ConversationKey, load_member
from boltyard.chat.messages import mark_conversation_read, send_message
from boltyard.chat.models import ConversationRole
from boltyard.chat.offers import counter_offer, find_latest_offer, make_offer
from boltyard.chat.requests import MAX_SEQUENCE, MessageCreation, OfferCreation
from boltyard.core.clock import get_current_time
from boltyard.listings.models import Listing
from boltyard.media.service import create_image
from boltyard.sellers.sales import mark_sold
from dev.seed.listings import PHOTO_DIRECTORY, SEED_DIRECTORY

DATA_PATH = SEED_DIRECTORY / "conversations.toml"
STEP_INTERVAL = timedelta(minutes=4)


class DemoStep(BaseModel):
    by: ConversationRole
    text: str | None = None
    photo: str | None = None
    offer_cents: int | None = None
    read: bool = False


class DemoConversation(BaseModel):
    listing: str
    buyer: str
    age_hours: float
    is_sold: bool = False
    steps: list[DemoStep]


def upload_photo(file_name: str, user: User) -> uuid.UUID:
    with (PHOTO_DIRECTORY / file_name).open("rb") as stream:
        return create_image(stream, user.id).id


def send_offer(conversation_id: str, user: User, amount_cents: int) -> None:
    creation = OfferCreation(client_id=uuid.uuid4().hex, amount_cents=amount_cents)
    if offer := find_latest_offer(load_member(conversation_id, user).conversation):
        counter_offer(offer.id, user, creation)
    else:
        make_offer(conversation_id, user, creation)


def run_step(conversation_id: str, user: User, step: DemoStep) -> None:
    if step.offer_cents:
        send_offer(conversation_id, user, step.offer_cents)
    elif not step.read:
        image_id = upload_photo(step.photo, user) if step.photo else None
        creation = MessageCreation(client_id=uuid.uuid4().hex, text=step.text, image_id=image_id)
        send_message(conversation_id, user, creation)
    mark_conversation_read(conversation_id, user, MAX_SEQUENCE)


def seed_conversation(demo: DemoConversation, listing: Listing, buyer: User) -> None:
    members = {ConversationRole.BUYER: buyer, ConversationRole.SELLER: listing.seller}
    age = timedelta(hours=demo.age_hours) + STEP_INTERVAL * len(demo.steps)
    with time_machine.travel(get_current_time() - age) as clock:
        for step in demo.steps:
            clock.shift(STEP_INTERVAL)
            run_step(str(ConversationKey(listing.id, buyer.id)), members[step.by], step)
        if demo.is_sold:
            mark_sold(listing, buyer.id)


def seed_conversations(users: dict[str, User], listings: dict[str, Listing]) -> None:
    data = tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))
    for demo in map(DemoConversation.model_validate, data["conversations"]):
        seed_conversation(demo, listings[demo.listing], users[demo.buyer])
