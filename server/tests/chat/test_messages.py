import pytest

from boltyard.chat.models import Conversation
from boltyard.core.database import db
from tests.chat.members import ChatMember
from tests.client import get_error_code, get_field_errors
from tests.concurrency import run_concurrently
from tests.factories.listings import ListingFactory
from tests.factories.media import upload_photo


def register_push_token(member):
    member.client.post("/me/push-tokens", json={"token": "seller-phone", "platform": "ios"})


def test_opening_a_chat_creates_no_conversation(buyer, listing):
    conversation = buyer.client.get(f"/listings/{listing.id}/conversation").json

    assert conversation["id"] == buyer.conversation_id
    assert conversation["lastSequence"] == 0
    assert conversation["counterpart"]["id"] == str(listing.seller_id)
    assert db.session.query(Conversation).count() == 0


def test_first_message_gives_the_seller_an_unread_conversation(buyer, seller):
    buyer.send("Is it available?")

    [conversation] = seller.list_inbox()
    assert conversation["unreadCount"] == 1
    assert conversation["lastMessage"]["text"] == "Is it available?"


def test_first_message_sends_the_seller_a_push(buyer, seller, outbox):
    register_push_token(seller)

    buyer.send("Is it available?")

    [push] = outbox.list_messages("push")
    assert push.body.startswith("Dani R. · Mesh wheels\nIs it available?\n")
    assert f'"targetId": "{buyer.conversation_id}"' in push.body


def test_ten_concurrent_resends_make_one_message_and_one_push(app, buyer, seller, outbox):
    register_push_token(seller)

    responses = run_concurrently(app, [lambda: buyer.send(clientId="repeated")] * 10)

    [message] = seller.list_messages()
    assert [response.json for response in responses] == [message] * 10
    assert seller.get_conversation()["unreadCount"] == 1
    assert len(outbox.list_messages("push")) == 1


def test_concurrent_messages_get_consecutive_sequences(app, buyer, seller):
    buyer.send()

    run_concurrently(app, [buyer.send, seller.send] * 5)

    assert [message["sequence"] for message in buyer.list_messages()] == list(range(1, 12))
    assert [member.get_conversation()["unreadCount"] for member in (buyer, seller)] == [5, 6]


def test_resend_succeeds_after_a_block(buyer, seller):
    message = buyer.send(clientId="repeated").json
    seller.block(buyer)

    assert buyer.send(clientId="repeated").json == message


def test_both_members_can_use_the_same_client_id(buyer, seller):
    buyer.send(clientId="1")
    seller.send(clientId="1")

    assert len(buyer.list_messages()) == 2


def test_client_id_of_another_conversation_is_refused(buyer):
    buyer.send(clientId="1")
    other_chat = ChatMember(buyer.user, buyer.client, f"{ListingFactory().id}_{buyer.id}")

    assert get_error_code(other_chat.send(clientId="1")) == "client_id_conflict"


@pytest.mark.parametrize("text", ['<b>"50%" & {amount}</b>', "純正 🛞\nline 2", "x" * 2000])
def test_text_is_stored_as_written(buyer, seller, text):
    buyer.send(text)

    assert seller.list_messages()[0]["text"] == text


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        (" \n ", "Write a message"),
        (None, "Write a message"),
        ("x" * 2001, "Use at most 2,000 characters"),
        ("a\x00b", "Text must not contain the NUL character"),
    ],
)
def test_invalid_text_is_refused_at_the_field(buyer, text, expected_error):
    assert get_field_errors(buyer.send(text)) == {"text": expected_error}


def test_refused_first_message_creates_no_conversation(buyer, seller):
    foreign_photo = upload_photo(seller.client)

    response = buyer.send(imageId=foreign_photo["id"])

    assert get_error_code(response) == "images_missing"
    assert seller.list_inbox() == []


def test_message_over_the_rate_limit_is_refused_with_a_delay(buyer):
    statuses = {buyer.send().status_code for _ in range(60)}

    error = buyer.send().json["error"]

    assert statuses == {201}
    assert error["code"] == "rate_limit_exceeded"
    assert 1 <= error["retryAfterSeconds"] <= 60


def test_history_pages_return_each_message_once_while_new_ones_arrive(buyer):
    for _ in range(35):
        buyer.send()
    first_page = buyer.client.get(f"{buyer.path}/messages").json
    buyer.send()

    second_page = buyer.client.get(f"{buyer.path}/messages?cursor={first_page['nextCursor']}").json

    sequences = [message["sequence"] for message in first_page["items"] + second_page["items"]]
    assert sequences == list(range(35, 0, -1))
    assert second_page["nextCursor"] is None


def test_missed_messages_report_that_more_follow(buyer, monkeypatch):
    monkeypatch.setattr("boltyard.chat.messages.MISSED_PAGE_SIZE", 2)
    for _ in range(4):
        buyer.send()

    page = buyer.client.get(f"{buyer.path}/missed-messages?afterSequence=1").json

    assert [message["sequence"] for message in page["items"]] == [2, 3]
    assert page["hasMore"]


def test_photo_is_served_privately_to_the_other_member(buyer, seller):
    image = buyer.send(None, imageId=upload_photo(buyer.client)["id"]).json["image"]

    response = seller.client.get(image["url"])

    assert response.mimetype == "image/jpeg"
    assert response.cache_control.private


def test_photo_is_served_to_nobody_else(buyer, outsider, guest_client):
    upload = upload_photo(buyer.client)
    image = buyer.send(None, imageId=upload["id"]).json["image"]

    assert outsider.client.get(image["thumbnailUrl"]).status_code == 404
    assert guest_client.get(image["url"]).status_code == 401
    assert guest_client.get(upload["url"]).status_code == 404


def test_message_costs_eleven_statements(buyer, count_queries):
    buyer.send()

    assert count_queries(buyer.send) == 11
