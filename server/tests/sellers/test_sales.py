from tests.client import get_field_errors
from tests.factories.listings import ListingFactory


def mark_sold(client, listing, buyer):
    return client.post(f"/listings/{listing.id}/mark-sold", json={"buyerId": str(buyer.id)})


def test_the_buyers_are_the_users_who_wrote_about_the_listing(client, listing, start_conversation):
    buyer = start_conversation(listing)

    response = client.get(f"/listings/{listing.id}/buyers")

    assert [item["id"] for item in response.json["items"]] == [str(buyer.id)]


def test_only_the_seller_sees_the_buyers(client):
    assert client.get(f"/listings/{ListingFactory().id}/buyers").status_code == 403


def test_the_named_buyer_appears_in_my_listings(client, listing, start_conversation):
    buyer = start_conversation(listing)

    mark_sold(client, listing, buyer)

    [item] = client.get("/me/listings?status=sold").json["items"]
    assert item["buyerName"] == buyer.display_name


def test_the_public_listing_does_not_name_the_buyer(
    client, guest_client, listing, start_conversation
):
    buyer = start_conversation(listing)

    mark_sold(client, listing, buyer)

    assert str(buyer.id) not in guest_client.get(f"/listings/{listing.id}").text


def test_a_user_who_wrote_about_another_listing_cannot_be_named(
    client, user, listing, start_conversation
):
    other_buyer = start_conversation(ListingFactory(seller=user))

    response = mark_sold(client, listing, other_buyer)

    assert "buyerId" in get_field_errors(response)
    assert listing.status == "active"


def test_relist_clears_the_buyer(client, listing, start_conversation):
    mark_sold(client, listing, start_conversation(listing))

    client.post(f"/listings/{listing.id}/relist")

    assert (listing.status, listing.buyer_id) == ("active", None)
