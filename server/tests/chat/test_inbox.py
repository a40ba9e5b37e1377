import pytest

from boltyard.chat.service import count_listing_messages, list_listing_buyers
from tests.chat.members import ChatMember
from tests.factories.accounts import UserFactory
from tests.factories.listings import ListingFactory


@pytest.fixture
def create_buyer(create_client):
    def create(listing):
        user = UserFactory()
        return ChatMember(user, create_client(user), f"{listing.id}_{user.id}")

    return create


def list_ids(conversations):
    return [conversation["id"] for conversation in conversations]


def test_inbox_starts_with_the_latest_message(buyer, seller, listing, create_buyer):
    other_buyer = create_buyer(listing)
    buyer.send()
    other_buyer.send()

    seller.send()

    assert list_ids(seller.list_inbox()) == [buyer.conversation_id, other_buyer.conversation_id]


def test_inbox_separates_buying_from_selling(buyer, seller):
    purchase = ChatMember(seller.user, seller.client, f"{ListingFactory().id}_{seller.id}")
    purchase.send()
    buyer.send()

    assert list_ids(seller.list_inbox(role="buyer")) == [purchase.conversation_id]
    assert list_ids(seller.list_inbox(role="seller")) == [buyer.conversation_id]


def test_inbox_pages_return_each_conversation_once(seller, listing, create_buyer):
    buyers = [create_buyer(listing) for _ in range(22)]
    for buyer in buyers:
        buyer.send()

    first_page = seller.client.get("/conversations").json
    conversations = first_page["items"] + seller.list_inbox(cursor=first_page["nextCursor"])

    assert list_ids(conversations) == [buyer.conversation_id for buyer in reversed(buyers)]


def test_inbox_query_count_is_constant(buyer, seller, create_buyer, count_queries):
    buyer.make_offer()
    expected_count = count_queries(seller.list_inbox)

    for _ in range(8):
        create_buyer(ListingFactory(seller=seller.user)).send()

    assert count_queries(seller.list_inbox) == expected_count


def test_unread_count_totals_the_conversations(buyer, seller, listing, create_buyer):
    buyer.send()
    buyer.send()
    create_buyer(listing).send()
    seller.send()

    counts = seller.client.get("/conversations/unread-count").json

    assert counts == {"conversationCount": 2, "messageCount": 3}


def test_read_marker_leaves_later_messages_unread(buyer, seller):
    buyer.send()
    seller.send()
    buyer.send()

    seller.mark_read(1)

    assert seller.get_conversation()["unreadCount"] == 1
    assert buyer.get_conversation()["counterpartReadSequence"] == 1


def test_read_marker_never_moves_back(buyer, seller):
    buyer.send()
    buyer.send()
    seller.mark_read(2)

    seller.mark_read(1)

    assert seller.get_conversation()["readSequence"] == 2


def test_read_marker_does_not_cover_future_messages(buyer, seller):
    buyer.send()
    seller.mark_read(99)

    buyer.send()

    assert seller.get_conversation()["readSequence"] == 1


def test_read_marker_creates_no_conversation(buyer, seller):
    assert buyer.mark_read(1).status_code == 204
    assert seller.list_inbox() == []


def test_reading_a_conversation_reads_its_notifications(buyer, seller):
    buyer.send()
    buyer.make_offer()

    seller.mark_read(2)

    assert [item["isRead"] for item in seller.client.get("/notifications").json["items"]] == [
        True
    ] * 2


def test_messages_are_counted_per_listing(buyer, seller, listing, create_buyer):
    other_listing = ListingFactory()
    buyer.send()
    seller.send()
    create_buyer(listing).send()

    counts = count_listing_messages([listing.id, other_listing.id])

    assert (counts[listing.id], counts[other_listing.id]) == (3, 0)


def test_buyers_of_a_listing_start_with_the_latest_active(buyer, listing, create_buyer):
    other_buyer = create_buyer(listing)
    buyer.send()
    other_buyer.send()

    assert list_listing_buyers(listing.id) == [other_buyer.user, buyer.user]
