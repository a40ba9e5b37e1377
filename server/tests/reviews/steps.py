from boltyard.core.database import db

REVIEW_TEXT = "Exactly as described, and well packed."


def post_review(client, listing, stars=5, text=REVIEW_TEXT):
    return client.post(f"/listings/{listing.id}/reviews", json={"stars": stars, "text": text})


def write_review(client, listing, **fields):
    response = post_review(client, listing, **fields)
    assert response.status_code == 201, response.text
    return response.json


def get_rating(listing):
    db.session.refresh(listing)
    return listing.rating_sum, listing.rating_count
