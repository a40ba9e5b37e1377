from functools import partial

import pytest

from boltyard.core.database import db
from boltyard.listings.models import PriceType
from tests.client import get_error_code, get_field_errors
from tests.concurrency import run_concurrently


@pytest.fixture
def offer_id(buyer):
    return buyer.make_offer().json["offer"]["id"]


def get_offer_status(member):
    return member.get_conversation()["latestOffer"]["status"]


def test_offer_starts_the_conversation(buyer, seller):
    buyer.make_offer(210_000)

    offer = seller.list_inbox()[0]["lastMessage"]["offer"]
    assert (offer["amountCents"], offer["askingPriceCents"]) == (210_000, 240_000)
    assert offer["status"] == "open"


@pytest.mark.parametrize(
    ("currency", "amount_cents", "expected_body"),
    [
        ("USD", 210_000, "Offered $2,100"),
        ("EUR", 1250, "Offered €12.50"),
        ("JPY", 85_000, "Offered ¥85,000"),
    ],
)
def test_notification_states_the_amount(
    buyer, seller, listing, currency, amount_cents, expected_body
):
    listing.currency = currency
    db.session.commit()

    buyer.make_offer(amount_cents)

    assert seller.client.get("/notifications").json["items"][0]["body"] == expected_body


@pytest.mark.parametrize("amount_cents", [0, -5, 100_000_001, 12.5, "100"])
def test_invalid_amount_is_refused(buyer, amount_cents):
    assert list(get_field_errors(buyer.make_offer(amount_cents))) == ["amountCents"]


def test_fixed_price_takes_no_offer(buyer, listing):
    listing.price_type = PriceType.FIXED
    db.session.commit()

    assert not buyer.get_conversation()["canMakeOffer"]
    assert get_error_code(buyer.make_offer()) == "listing_not_negotiable"


def test_concurrent_offers_leave_one_open(app, buyer, seller):
    buyer.send()

    responses = run_concurrently(app, [buyer.make_offer, seller.make_offer] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_resent_offer_returns_the_first(buyer):
    message = buyer.make_offer(clientId="repeated").json

    assert buyer.make_offer(clientId="repeated").json == message


@pytest.mark.parametrize(("action", "status"), [("accept", "accepted"), ("decline", "declined")])
def test_answer_reaches_the_sender_as_a_message(buyer, seller, offer_id, action, status):
    seller.answer_offer(offer_id, action)

    [message] = buyer.list_messages(after_sequence=1)
    assert (message["kind"], message["offer"]["status"]) == (f"offer_{status}", status)


def test_counter_replaces_the_open_offer(buyer, seller, offer_id):
    seller.answer_offer(offer_id, "counter")

    first_offer, second_offer = (message["offer"] for message in buyer.list_messages())
    assert (first_offer["status"], second_offer["status"]) == ("countered", "open")
    assert second_offer["counteredOfferId"] == offer_id


def test_withdrawal_allows_a_new_offer(buyer, offer_id):
    buyer.answer_offer(offer_id, "withdraw")

    assert buyer.make_offer().status_code == 201


@pytest.mark.parametrize("action", ["accept", "decline", "counter"])
def test_sender_cannot_answer(buyer, offer_id, action):
    assert get_error_code(buyer.answer_offer(offer_id, action)) == "offer_action_forbidden"


def test_recipient_cannot_withdraw(seller, offer_id):
    assert get_error_code(seller.answer_offer(offer_id, "withdraw")) == "offer_action_forbidden"


def test_outsider_cannot_answer(outsider, offer_id):
    assert outsider.answer_offer(offer_id, "accept").status_code == 404


def test_block_stops_an_answer(buyer, seller, offer_id):
    buyer.block(seller)

    assert get_error_code(seller.answer_offer(offer_id, "accept")) == "recipient_unavailable"
    assert get_offer_status(buyer) == "open"


def test_concurrent_answers_have_one_winner(app, buyer, seller, offer_id):
    answers = [(seller, "accept"), (seller, "decline"), (seller, "counter"), (buyer, "withdraw")]

    responses = run_concurrently(
        app, [partial(member.answer_offer, offer_id, action) for member, action in answers]
    )

    codes = [get_error_code(response) for response in responses if response.status_code >= 400]
    assert codes == ["offer_not_open"] * 3
    assert len(buyer.list_messages()) == 2


@pytest.mark.usefixtures("offer_id")
@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("POST", "/mark-sold", None),
        ("DELETE", "", None),
        ("PATCH", "", {"priceType": "fixed"}),
        ("PATCH", "", {"currency": "EUR", "priceCents": 200_000}),
    ],
)
def test_offer_closes_when_the_listing_cannot_take_it(buyer, seller, listing, method, suffix, body):
    seller.client.open(f"/listings/{listing.id}{suffix}", method=method, json=body)

    assert get_offer_status(buyer) == "closed"
    assert buyer.list_messages()[-1]["kind"] == "offer_closed"


@pytest.mark.usefixtures("offer_id")
def test_offer_stays_open_after_a_price_change(buyer, seller, listing):
    response = seller.client.patch(f"/listings/{listing.id}", json={"priceCents": 230_000})

    assert response.status_code == 200
    assert get_offer_status(buyer) == "open"


@pytest.mark.usefixtures("offer_id")
def test_closed_offer_does_not_notify_across_a_block(buyer, seller, listing):
    buyer.block(seller)

    seller.client.post(f"/listings/{listing.id}/mark-sold")

    assert get_offer_status(buyer) == "closed"
    assert buyer.client.get("/notifications").json["items"] == []


def test_offer_that_races_a_sale_does_not_stay_open(app, buyer, seller, listing):
    buyer.send()
    mark_sold = partial(seller.client.post, f"/listings/{listing.id}/mark-sold")

    offer_response, _ = run_concurrently(app, [buyer.make_offer, mark_sold])

    assert offer_response.status_code == 409 or get_offer_status(buyer) == "closed"
