from tests.factories.media import upload_photo

PART_FIELDS = {
    "title": "BC Racing coilovers",
    "category": "aftermarket",
    "priceType": "fixed",
    "priceCents": 85_000,
    "currency": "USD",
    "placeName": "Torrance, CA",
    "lat": 33.84,
    "lng": -118.34,
}
VEHICLE_FIELDS = {
    "category": "vehicles",
    "vehicleYear": 1995,
    "vehicleMake": "Nissan",
    "vehicleModel": "240SX",
}


def build_listing_body(client, **fields):
    image_ids = fields["imageIds"] if "imageIds" in fields else [upload_photo(client)["id"]]
    return PART_FIELDS | fields | {"imageIds": image_ids}


def post_listing(client, **fields):
    return client.post("/listings", json=build_listing_body(client, **fields))


def publish_listing(client, **fields):
    response = post_listing(client, **fields)
    assert response.status_code == 201, response.text
    return response.json
