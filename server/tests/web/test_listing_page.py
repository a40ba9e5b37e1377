import uuid

import pytest

from boltyard.listings.models import ListingStatus
from tests.factories.listings import ListingFactory


def get_page(client, listing):
    return client.get(f"/public/listings/{listing.id}")


def test_the_page_shows_every_photo(guest_client):
    listing = ListingFactory(image_count=3)

    html = get_page(guest_client, listing).text

    for image_id in listing.image_ids:
        assert f'src="https://boltyard.example/images/{image_id}/large.jpg"' in html


def test_the_page_has_open_graph_tags(guest_client):
    listing = ListingFactory()

    html = get_page(guest_client, listing).text

    for name, expected in {
        "title": "Spare part",
        "description": "$250 · Torrance, CA",
        "url": f"https://boltyard.example/public/listings/{listing.id}",
        "image": f"https://boltyard.example/images/{listing.cover_image_id}/large.jpg",
    }.items():
        assert f'<meta property="og:{name}" content="{expected}" />' in html


def test_the_page_links_to_the_listing_in_the_app(guest_client):
    listing = ListingFactory()

    assert f'href="boltyard://listings/{listing.id}"' in get_page(guest_client, listing).text


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"price_cents": 125_050}, "$1,250.50"),
        ({"price_cents": 85_000, "currency": "JPY"}, "¥85,000"),
        ({"price_cents": 1_250, "currency": "KWD"}, "KWD1.250"),
        ({"price_cents": 9_900, "currency": "CAD"}, "CA$99"),
        ({"free": True}, "Free"),
    ],
)
def test_the_price_uses_the_minor_units_of_its_currency(guest_client, fields, expected):
    assert f'content="{expected} · ' in get_page(guest_client, ListingFactory(**fields)).text


def test_a_mileage_of_zero_is_shown(guest_client):
    listing = ListingFactory(vehicle=True, vehicle_mileage=0, mileage_unit="km")

    assert "<dd>0 km</dd>" in get_page(guest_client, listing).text


@pytest.mark.parametrize("status", [ListingStatus.ACTIVE, ListingStatus.SOLD])
def test_seller_text_stays_text(guest_client, status):
    markup = '"><b>{{ 7 * 7 }}</b>'
    listing = ListingFactory(
        title=markup,
        description=markup,
        place_name=markup,
        tags=[markup],
        seller__display_name=markup,
        status=status,
    )

    html = get_page(guest_client, listing).text

    assert "<b>" not in html
    assert "&#34;&gt;&lt;b&gt;{{ 7 * 7 }}" in html


def test_the_page_has_no_contact_details_or_coordinates(guest_client):
    listing = ListingFactory()

    html = get_page(guest_client, listing).text

    for private_value in (listing.seller.email, listing.seller.phone, str(listing.lng)):
        assert private_value not in html


def test_the_policy_allows_no_script(guest_client):
    policy = get_page(guest_client, ListingFactory()).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none';")
    assert "script-src" not in policy


def test_a_sold_listing_withholds_its_price_area_and_description(guest_client):
    listing = ListingFactory(status=ListingStatus.SOLD, description="Call after six")

    html = get_page(guest_client, listing).text

    assert "This one has sold" in html
    for withheld_text in ("$250", "Torrance", "Call after six"):
        assert withheld_text not in html


@pytest.mark.parametrize("status", [ListingStatus.HIDDEN, ListingStatus.DELETED])
def test_a_removed_listing_looks_like_an_unknown_one_even_to_its_seller(client, user, status):
    response = get_page(client, ListingFactory(seller=user, status=status))

    assert response.status_code == 404
    assert response.text == client.get(f"/public/listings/{uuid.uuid4()}").text


def test_a_truncated_link_gets_the_unavailable_page(guest_client):
    response = guest_client.get("/public/listings/3f2a")

    assert response.status_code == 404
    assert "This listing isn’t available" in response.text
