from boltyard.core.database import db
from boltyard.listings.signals import listing_published
from tests.factories.listings import ListingFactory

URL = "/me/saved-searches"
TORRANCE_AREA = {"lat": 33.84, "lng": -118.34, "radiusKm": 50, "placeName": "Torrance, CA"}


def post_search(client, area=None, **filters):
    return client.post(URL, json={"name": "Wheels", "filters": filters, "area": area})


def save_search(client, area=None, **filters):
    response = post_search(client, area, **filters)
    assert response.status_code == 200, response.text
    return response.json


def list_searches(client):
    return client.get(URL).json["items"]


def list_match_counts(client):
    return [search["newMatchCount"] for search in list_searches(client)]


def publish_listing(**fields):
    listing = ListingFactory(**fields)
    listing_published.send(listing)
    db.session.commit()
    return listing
