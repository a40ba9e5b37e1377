from functools import partial

from tests.concurrency import run_concurrently


def post_purchase(client, listing, product_id="featured_7_days"):
    return client.post(f"/listings/{listing.id}/feature-purchases", json={"productId": product_id})


def create_purchase(client, listing, product_id="featured_7_days"):
    response = post_purchase(client, listing, product_id)
    assert response.status_code == 201, response.text
    return response.json


def build_transaction_id(purchase, product_id=None):
    return f"paid.{product_id or purchase['productId']}.{purchase['id']}"


def build_receipt_request(purchase, transaction_id=None):
    body = {"store": "app_store", "transactionId": transaction_id or build_transaction_id(purchase)}
    return {"path": f"/feature-purchases/{purchase['id']}/receipt", "json": body}


def submit_receipt(client, purchase, transaction_id=None):
    return client.post(**build_receipt_request(purchase, transaction_id))


def post_concurrently(client, requests):
    app = client.application
    actions = [partial(app.test_client().use_token(client.token).post, **each) for each in requests]
    return run_concurrently(app, actions)
