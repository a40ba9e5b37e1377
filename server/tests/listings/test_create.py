import uuid

from sqlalchemy import func, select

from boltyard.core.database import db
from boltyard.geo.geohash import encode_geohash
from boltyard.listings.models import Listing
from boltyard.listings.signals import listing_published
from tests.client import get_error_code, get_field_errors
from tests.concurrency import run_concurrently
from tests.factories.accounts import UserFactory
from tests.factories.media import upload_photo
from tests.listings.payloads import (
    PART_FIELDS,
    VEHICLE_FIELDS,
    build_listing_body,
    post_listing,
    publish_listing,
)


def count_listings():
    return db.session.scalar(select(func.count(Listing.id)))


def test_published_listing_is_readable_by_a_guest(client, guest_client):
    listing = publish_listing(client)

    response = guest_client.get(f"/listings/{listing['id']}")

    assert response.json == listing | {"socialShareStatus": "sent"}
    assert response.json.items() >= (PART_FIELDS | {"status": "active"}).items()


def test_images_keep_their_order_and_the_first_is_the_cover(client):
    images = [upload_photo(client) for _ in range(3)][::-1]

    listing = publish_listing(client, imageIds=[image["id"] for image in images])

    assert listing["images"] == images
    assert listing["coverUrl"] == images[0]["url"]
    assert listing["thumbnailUrl"] == images[0]["thumbnailUrl"]


def test_unverified_user_cannot_publish(create_client):
    client = create_client(UserFactory(phone_verified=False))

    response = post_listing(client, imageIds=[str(uuid.uuid4())])

    assert (response.status_code, get_error_code(response)) == (403, "verification_required")


def test_location_is_rounded_before_it_is_stored(client):
    publish_listing(client, lat=33.835849, lng=-118.340629)

    listing = db.session.scalars(select(Listing)).one()
    assert (listing.lat, listing.lng) == (33.84, -118.34)
    assert listing.geohash == encode_geohash(33.84, -118.34)


def test_keywords_come_from_the_title_tags_make_and_model(client):
    publish_listing(client, title="Clean coupe", tags=["Drift"], **VEHICLE_FIELDS)

    keywords = db.session.scalar(select(Listing.keywords))
    assert set(keywords) >= {"clean", "coupe", "drift", "nissan", "240sx"}


def test_missing_images_are_named_in_the_error(client):
    missing_id = str(uuid.uuid4())

    response = post_listing(client, imageIds=[upload_photo(client)["id"], missing_id])

    assert get_error_code(response) == "images_missing"
    assert list(get_field_errors(response)) == [missing_id]


def test_image_of_another_uploader_cannot_be_attached(client, create_client):
    image = upload_photo(create_client(UserFactory()))

    response = post_listing(client, imageIds=[image["id"]])

    assert get_error_code(response) == "images_missing"


def test_image_of_another_listing_cannot_be_attached(client):
    image = publish_listing(client)["images"][0]

    response = post_listing(client, imageIds=[image["id"]])

    assert get_error_code(response) == "images_missing"


def test_refused_request_leaves_its_images_attachable(client):
    image_id = upload_photo(client)["id"]
    post_listing(client, imageIds=[image_id, str(uuid.uuid4())])

    assert post_listing(client, imageIds=[image_id]).status_code == 201


def test_repeated_submit_publishes_once(client):
    body = build_listing_body(client, idempotencyKey="draft-1")
    published_listings = []

    def record_listing(listing):
        published_listings.append(listing)

    with listing_published.connected_to(record_listing):
        first, second = (client.post("/listings", json=body) for _ in range(2))

    assert first.json["id"] == second.json["id"]
    assert len(published_listings) == count_listings() == 1


def test_repeated_submit_keeps_the_edits_made_in_between(client):
    body = build_listing_body(client, idempotencyKey="draft-1")
    client.post("/listings", json=body)

    response = client.post("/listings", json=body | {"priceCents": 70_000})

    assert (response.json["priceCents"], count_listings()) == (70_000, 1)


def test_concurrent_submits_create_one_listing(app, client):
    body = build_listing_body(client, idempotencyKey="draft-1")

    def submit_listing():
        return app.test_client().use_token(client.token).post("/listings", json=body)

    responses = run_concurrently(app, [submit_listing] * 5)

    assert [response.status_code for response in responses] == [201] * 5
    assert count_listings() == 1


def test_idempotency_keys_are_separate_for_each_seller(client, create_client):
    publish_listing(client, idempotencyKey="draft-1")

    publish_listing(create_client(UserFactory()), idempotencyKey="draft-1")

    assert count_listings() == 2


def test_request_over_the_hourly_limit_is_refused(client):
    body = build_listing_body(client, imageIds=[str(uuid.uuid4())])
    for _ in range(60):
        client.post("/listings", json=body)

    assert post_listing(client).status_code == 429
