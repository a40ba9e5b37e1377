from boltyard.listings import part_outs
from boltyard.listings.models import ListingStatus
from tests.client import get_field_errors
from tests.factories.listings import ListingFactory
from tests.listings.payloads import post_listing, publish_listing
from tests.search.helpers import get_json, list_ids, list_item_ids


def test_part_links_back_to_its_vehicle(client, donor):
    part = publish_listing(client, donorListingId=str(donor.id))

    assert part["publicDonor"]["id"] == str(donor.id)


def test_vehicle_lists_parts_for_sale_before_sold_ones(guest_client, donor):
    parts = [
        ListingFactory(seller=donor.seller, donor_listing=donor, status=status)
        for status in (ListingStatus.ACTIVE, ListingStatus.SOLD, ListingStatus.DELETED)
    ]

    body = get_json(guest_client, f"/listings/{donor.id}/parts")

    assert list_item_ids(body) == list_ids(*parts[:2])


def test_part_cannot_link_to_another_sellers_vehicle(client):
    donor = ListingFactory(vehicle=True, is_part_out=True)

    assert "donorListingId" in get_field_errors(post_listing(client, donorListingId=str(donor.id)))


def test_part_cannot_link_to_a_vehicle_that_is_sold_whole(client, user):
    donor = ListingFactory(seller=user, vehicle=True)

    assert "donorListingId" in get_field_errors(post_listing(client, donorListingId=str(donor.id)))


def test_part_above_the_limit_is_refused(client, donor, monkeypatch):
    monkeypatch.setattr(part_outs, "MAX_PART_COUNT", 1)
    publish_listing(client, donorListingId=str(donor.id))

    assert "donorListingId" in get_field_errors(post_listing(client, donorListingId=str(donor.id)))


def test_part_of_a_deleted_vehicle_stays_editable_without_its_link(client, donor):
    part = publish_listing(client, donorListingId=str(donor.id))
    client.delete(f"/listings/{donor.id}")

    response = client.patch(f"/listings/{part['id']}", json={"title": "Another title"})

    assert response.json["publicDonor"] is None


def test_part_edited_while_its_vehicle_is_not_parted_out_keeps_its_link(client, donor):
    part = publish_listing(client, donorListingId=str(donor.id))
    client.patch(f"/listings/{donor.id}", json={"isPartOut": False})
    client.patch(f"/listings/{part['id']}", json={"title": "Another title"})

    client.patch(f"/listings/{donor.id}", json={"isPartOut": True})

    assert list_item_ids(get_json(client, f"/listings/{donor.id}/parts")) == [part["id"]]
