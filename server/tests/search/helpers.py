LOS_ANGELES = {"lat": 34.05, "lng": -118.24}


def get_json(client, path, **parameters):
    response = client.get(path, query_string=parameters)
    assert response.status_code == 200, response.text
    return response.json


def get_page(client, **parameters):
    return get_json(client, "/listings", **parameters)


def list_item_ids(body):
    return [item["id"] for item in body["items"]]


def search_ids(client, **parameters):
    """The ids of all pages, in order."""
    page = get_page(client, **parameters)
    listing_ids = list_item_ids(page)
    while page["nextCursor"]:
        page = get_page(client, **parameters | {"cursor": page["nextCursor"]})
        listing_ids += list_item_ids(page)
    return listing_ids


def list_ids(*listings):
    return [str(listing.id) for listing in listings]
