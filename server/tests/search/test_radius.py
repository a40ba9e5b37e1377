import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import update

from boltyard.core.database import db
from boltyard.geo.geohash import encode_geohash
from boltyard.geo.geometry import compute_distance_km, wrap_longitude
from boltyard.listings.models import Listing
from tests.factories.listings import ListingFactory
from tests.search.helpers import list_ids, search_ids

POINT_COUNT = 24
KM_PER_DEGREE = 111


@pytest.mark.parametrize(
    ("origin", "location", "distance_km"),
    [
        ((51.48, -0.01), (51.48, 0.01), 1.4),
        ((-16.80, 179.99), (-16.80, -179.99), 2.1),
        ((69.65, 18.96), (69.65, 21.40), 94.3),
        ((89.90, 0), (89.90, 180), 22.2),
    ],
)
def test_radius_ends_at_the_great_circle_distance(guest_client, origin, location, distance_km):
    listing = ListingFactory(lat=location[0], lng=location[1])
    center = {"lat": origin[0], "lng": origin[1]}

    assert search_ids(guest_client, **center, radiusKm=distance_km + 0.1) == list_ids(listing)
    assert search_ids(guest_client, **center, radiusKm=distance_km - 0.1) == []


def test_origin_without_a_radius_searches_worldwide(guest_client):
    listing = ListingFactory(lat=35.68, lng=139.69)

    assert search_ids(guest_client, lat=34.05, lng=-118.24) == list_ids(listing)


@pytest.fixture
def listing_ids(user):
    return [listing.id for listing in ListingFactory.create_batch(POINT_COUNT, seller=user)]


def move_listings(locations_by_id):
    rows = [
        {"id": listing_id, "lat": lat, "lng": lng, "geohash": encode_geohash(lat, lng)}
        for listing_id, (lat, lng) in locations_by_id.items()
    ]
    db.session.execute(update(Listing), rows)
    db.session.commit()


def pick_nearby_location(random, lat, lng, radius_km):
    spread = 1.2 * radius_km / KM_PER_DEGREE
    nearby_lat = max(-90, min(90, lat + random.uniform(-spread, spread)))
    # Meridians converge, so a circle at high latitude spans many times its height in longitude.
    nearby_lng = lng + random.uniform(-spread, spread) * random.choice([1, 1, 3, 50])
    return round(nearby_lat, 2), round(wrap_longitude(nearby_lng), 2)


@settings(
    derandomize=True,
    max_examples=80,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    lat=st.floats(-90, 90) | st.sampled_from([-89.5, 0, 78.2, 90]),
    lng=st.floats(-180, 180) | st.sampled_from([-180, -179.9, 0, 179.9]),
    radius_km=st.sampled_from([10, 25, 50, 100, 250]),
    sort=st.sampled_from(["newest", "nearest", "price_asc"]),
    q=st.sampled_from(["", "spare"]),
    random=st.randoms(use_true_random=True),
)
def test_radius_search_equals_brute_force(
    guest_client, listing_ids, lat, lng, radius_km, sort, q, random
):
    locations = {id_: pick_nearby_location(random, lat, lng, radius_km) for id_ in listing_ids}
    move_listings(locations)

    found_ids = search_ids(
        guest_client, lat=lat, lng=lng, radiusKm=radius_km, sort=sort, currency="USD", q=q
    )

    assert sorted(found_ids) == sorted(
        str(listing_id)
        for listing_id, location in locations.items()
        if compute_distance_km(lat, lng, *location) <= radius_km
    )
