import pytest

from tests.chat.members import ChatMember
from tests.client import get_error_code
from tests.concurrency import run_concurrently


def agree_on_price(buyer, seller):
    seller.answer_offer(buyer.make_offer().json["offer"]["id"], "accept")


@pytest.fixture
def reserved_listing(buyer, seller, listing):
    agree_on_price(buyer, seller)
    seller.reserve()
    return listing


def test_accepted_offer_lets_only_the_seller_reserve(buyer, seller):
    agree_on_price(buyer, seller)

    assert seller.get_conversation()["canReserve"]
    assert not buyer.get_conversation()["canReserve"]
    assert get_error_code(buyer.reserve()) == "seller_required"


def test_reservation_needs_an_accepted_offer(buyer, seller):
    buyer.make_offer()

    assert get_error_code(seller.reserve()) == "accepted_offer_required"


def test_reserved_listing_stays_in_the_feed_and_says_so(reserved_listing, guest_client):
    [card] = guest_client.get("/listings").json["items"]

    assert card["isReserved"]
    assert guest_client.get(f"/listings/{reserved_listing.id}").json["isReserved"]


@pytest.mark.usefixtures("reserved_listing")
def test_repeated_reservation_tells_the_buyer_once(buyer, seller):
    assert seller.reserve().status_code == 204

    assert [message["kind"] for message in buyer.list_messages(2)] == ["listing_reserved"]
    assert buyer.get_conversation()["isReservedForBuyer"]


def test_concurrent_reservations_have_one_winner(app, buyer, seller, outsider, listing):
    conversation_id = f"{listing.id}_{outsider.id}"
    other_buyer = ChatMember(outsider.user, outsider.client, conversation_id)
    other_seller = ChatMember(seller.user, seller.client, conversation_id)
    agree_on_price(buyer, seller)
    agree_on_price(other_buyer, other_seller)

    responses = run_concurrently(app, [seller.reserve, other_seller.reserve])

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_release_ends_the_reservation(buyer, seller, reserved_listing):
    seller.client.delete(f"/listings/{reserved_listing.id}/reservation")

    conversation = buyer.get_conversation()
    assert "isReserved" not in conversation["listing"]
    assert conversation["lastMessage"]["kind"] == "listing_released"


def test_block_does_not_prevent_a_release(buyer, seller, reserved_listing):
    buyer.block(seller)

    seller.client.delete(f"/listings/{reserved_listing.id}/reservation")

    assert not reserved_listing.is_reserved


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/mark-sold"), ("DELETE", "")])
def test_status_change_ends_the_reservation(seller, reserved_listing, method, suffix):
    seller.client.open(f"/listings/{reserved_listing.id}{suffix}", method=method)

    assert not reserved_listing.is_reserved
