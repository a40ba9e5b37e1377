from datetime import timedelta

import pytest
import time_machine
from limits import parse_many

from boltyard.accounts.models import User
from boltyard.accounts.tasks import delete_expired_account_rows
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from boltyard.listings.models import ListingStatus
from tests.chat.members import ChatMember
from tests.client import get_error_code
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory


@pytest.mark.parametrize("action", [ChatMember.send, ChatMember.make_offer])
def test_unverified_user_cannot_write(buyer, action):
    buyer.user.phone_verified = False
    db.session.commit()

    assert get_error_code(action(buyer)) == "verification_required"


def test_seller_cannot_message_their_own_listing(seller, listing):
    own_chat = ChatMember(seller.user, seller.client, f"{listing.id}_{seller.id}")

    assert get_error_code(own_chat.send()) == "own_listing"


def test_seller_cannot_start_a_conversation(seller):
    assert seller.send().status_code == 404


@pytest.mark.parametrize("suffix", ["", "/messages", "/missed-messages?afterSequence=0"])
def test_outsider_cannot_read(buyer, outsider, suffix):
    buyer.send()

    assert outsider.client.get(f"{outsider.path}{suffix}").status_code == 404


@pytest.mark.parametrize(
    "action",
    [
        ChatMember.send,
        ChatMember.make_offer,
        ChatMember.reserve,
        lambda member: member.mark_read(1),
    ],
)
def test_outsider_cannot_write(buyer, outsider, action):
    buyer.send()

    assert action(outsider).status_code == 404


@pytest.mark.parametrize("conversation_id", ["abc", "a_b", "%00_%00"])
def test_malformed_conversation_id_is_not_found(client, conversation_id):
    assert client.get(f"/conversations/{conversation_id}").status_code == 404


def test_block_stops_both_directions(buyer, seller):
    buyer.send()

    seller.block(buyer)

    assert get_error_code(buyer.send()) == "recipient_unavailable"
    assert get_error_code(seller.send()) == "recipient_blocked"
    assert seller.get_conversation()["sendRestriction"] == "recipient_blocked"


def test_blocked_user_cannot_start_a_conversation(buyer, seller):
    seller.block(buyer)

    assert get_error_code(buyer.make_offer()) == "recipient_unavailable"
    assert seller.list_inbox() == []


def test_unblock_allows_messages_again(buyer, seller):
    seller.block(buyer)

    seller.client.delete(f"/me/blocks/{buyer.id}")

    assert buyer.send().status_code == 201


def test_block_list_names_each_blocked_user_once(buyer, seller):
    seller.block(buyer)
    seller.block(buyer)

    assert [user["id"] for user in seller.client.get("/me/blocks").json["items"]] == [buyer.id]
    assert buyer.client.get("/me/blocks").json["items"] == []


def test_user_cannot_block_their_own_account(buyer):
    assert get_error_code(buyer.block(buyer)) == "own_account"


@pytest.mark.parametrize("status", ["sold", "hidden", "deleted"])
def test_inactive_listing_takes_no_new_conversation(buyer, seller, listing, status):
    listing.status = ListingStatus(status)
    db.session.commit()

    assert buyer.send().status_code in (403, 404)
    assert seller.list_inbox() == []


def test_conversation_about_a_sold_listing_continues(buyer, seller, listing):
    buyer.send()

    seller.client.post(f"/listings/{listing.id}/mark-sold")

    assert buyer.get_conversation()["listing"]["status"] == "sold"
    assert buyer.send().status_code == 201


def test_conversation_about_a_deleted_listing_is_read_only(buyer, seller, listing):
    buyer.send()

    seller.client.delete(f"/listings/{listing.id}")

    assert buyer.list_inbox()[0]["listing"]["status"] == "deleted"
    assert len(buyer.list_messages()) == 1
    assert get_error_code(buyer.send()) == "listing_unavailable"


def test_conversation_with_an_anonymized_user_is_read_only(buyer, seller):
    buyer.send()

    buyer.user.display_name = "Deleted user"
    buyer.user.email_verified = buyer.user.phone_verified = False
    db.session.commit()

    assert seller.list_inbox()[0]["counterpart"]["displayName"] == "Deleted user"
    assert get_error_code(seller.send()) == "recipient_unavailable"


def test_new_conversations_have_their_own_rate_limit(buyer, monkeypatch):
    monkeypatch.setattr("boltyard.chat.limits.NEW_CONVERSATION_LIMITS", parse_many("1 per hour"))
    other_chat = ChatMember(buyer.user, buyer.client, f"{ListingFactory().id}_{buyer.id}")
    buyer.send()

    assert other_chat.send().status_code == 429
    assert buyer.send().status_code == 201


def test_rows_of_an_unverified_user_do_not_prevent_its_deletion(create_client, buyer):
    user = UserFactory(email_verified=False, phone_verified=False)
    member = ChatMember(user, create_client(user), buyer.conversation_id)
    member.block(buyer)
    buyer.block(member)
    member.client.post("/me/push-tokens", json={"token": "phone", "platform": "ios"})
    member.client.patch("/me/notification-preferences", json={"reviews": False})

    with time_machine.travel(get_current_time() + timedelta(days=31)):
        delete_expired_account_rows()

    assert db.session.query(User).filter_by(email_verified=False).count() == 0
