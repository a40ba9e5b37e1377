import pytest

from boltyard.listings.models import ListingStatus
from boltyard.listings.service import Price
from boltyard.listings.signals import listing_updated
from tests.client import get_error_code, get_field_errors
from tests.factories.listings import ListingFactory
from tests.factories.media import upload_photo
from tests.listings.payloads import VEHICLE_FIELDS, publish_listing


def patch_listing(client, listing_id, **changes):
    return client.patch(f"/listings/{listing_id}", json=changes)


def test_omitted_fields_keep_their_values(client):
    listing = publish_listing(
        client, **VEHICLE_FIELDS, priceCents=125_050, youtubeUrl="youtu.be/abcdefghijk"
    )

    updated = patch_listing(client, listing["id"], title="A new title").json

    assert updated == listing | {
        "title": "A new title",
        "updatedAt": updated["updatedAt"],
        "socialShareStatus": "sent",
    }


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"category": "wheels"}, "wheelPieces"),
        ({"priceType": "fixed"}, "priceCents"),
        ({"title": None}, "title"),
        ({"imageIds": []}, "imageIds"),
    ],
)
def test_rules_apply_to_the_merged_result(client, user, changes, field_name):
    listing = ListingFactory(seller=user, free=True)

    assert list(get_field_errors(patch_listing(client, listing.id, **changes))) == [field_name]


def test_category_change_clears_the_previous_category_fields(client, user):
    listing = ListingFactory(seller=user, vehicle=True, vehicle_mileage=10, mileage_unit="km")

    patch_listing(client, listing.id, category="oem")

    assert (listing.vehicle_year, listing.vehicle_mileage, listing.mileage_unit) == (None,) * 3


@pytest.mark.parametrize("url", [None, ""])
def test_empty_youtube_url_removes_the_video(client, user, url):
    listing = ListingFactory(seller=user, youtube_video_id="abcdefghijk")

    assert patch_listing(client, listing.id, youtubeUrl=url).json["youtubeVideoId"] is None


def test_title_change_replaces_the_keywords(client, user):
    listing = ListingFactory(seller=user, title="Turbo")

    patch_listing(client, listing.id, title="Intercooler")

    assert listing.keywords == ["aftermarket", "intercooler"]


def test_images_can_be_added_removed_and_reordered_at_once(client, user):
    listing = ListingFactory(seller=user, image_count=3)
    first_id, _, third_id = map(str, listing.image_ids)
    image_ids = [third_id, upload_photo(client)["id"], first_id]

    patch_listing(client, listing.id, imageIds=image_ids)

    assert list(map(str, listing.image_ids)) == image_ids


def test_removed_image_is_no_longer_served(client):
    listing = publish_listing(client)

    patch_listing(client, listing["id"], imageIds=[upload_photo(client)["id"]])

    assert client.get(listing["coverUrl"]).status_code == 404


def test_update_signal_carries_the_previous_price(client, user):
    listing = ListingFactory(seller=user, price_cents=900)
    events = []

    def record_event(sender, previous_price):
        events.append((sender.price_cents, previous_price))

    with listing_updated.connected_to(record_event):
        patch_listing(client, listing.id, priceCents=700)

    assert events == [(700, Price(900, "USD"))]


def test_hidden_listing_cannot_be_edited(client, user):
    listing = ListingFactory(seller=user, status=ListingStatus.HIDDEN)

    response = patch_listing(client, listing.id, title="A new title")

    assert (response.status_code, get_error_code(response)) == (409, "listing_hidden")
