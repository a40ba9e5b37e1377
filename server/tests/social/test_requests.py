"""What the Facebook, X and Tumblr adapters send."""

import base64
import hmac
from urllib.parse import quote, unquote

import pytest

from tests.social.publishers import (
    POST,
    create_facebook_publisher,
    create_tumblr_publisher,
    create_x_publisher,
)


def compute_oauth1_signature(request):
    """RFC 5849, section 3.4, for a request without query or form parameters."""
    parameters = sorted(request.authorization.parameters.items())
    normalized = "&".join(f"{key}={value}" for key, value in parameters if key != "oauth_signature")
    base_string = "&".join(quote(part, safe="") for part in ("POST", request.url, normalized))
    digest = hmac.digest(b"consumer-secret&token-secret", base_string.encode(), "sha1")
    return base64.b64encode(digest).decode()


def test_facebook_gets_a_link_post(httpserver):
    httpserver.expect_request("/42/feed", method="POST").respond_with_json({"id": "42_1"})

    remote_id = create_facebook_publisher(httpserver.url_for("/")).publish(POST)

    [(request, _response)] = httpserver.log
    assert remote_id == "42_1"
    assert request.form.to_dict() == {
        "message": "Rims & tires\n¥85,000 · Ōsaka",
        "link": POST.link,
        "access_token": "page-token",
    }


def test_x_gets_text_that_ends_with_the_link(httpserver):
    httpserver.expect_request("/2/tweets", "POST").respond_with_json({"data": {"id": "19"}}, 201)

    remote_id = create_x_publisher(httpserver.url_for("/")).publish(POST)

    [(request, _response)] = httpserver.log
    assert remote_id == "19"
    assert request.json == {"text": f"Rims & tires\n¥85,000 · Ōsaka\n{POST.link}"}


def test_tumblr_gets_a_link_block(httpserver):
    reply = {"meta": {"status": 201}, "response": {"id": "77"}}
    httpserver.expect_request("/blog/boltyard/posts", "POST").respond_with_json(reply, 201)

    remote_id = create_tumblr_publisher(httpserver.url_for("/")).publish(POST)

    [(request, _response)] = httpserver.log
    [block] = request.json["content"]
    assert remote_id == "77"
    assert (block["type"], block["url"], block["title"]) == ("link", POST.link, POST.title)
    assert request.user_agent.string == "Boltyard"


@pytest.mark.parametrize(
    ("create_publisher", "path", "reply"),
    [
        (create_x_publisher, "/2/tweets", {"data": {"id": "1"}}),
        (create_tumblr_publisher, "/blog/boltyard/posts", {"response": {"id": 1}}),
    ],
)
def test_the_request_has_a_valid_oauth1_signature(httpserver, create_publisher, path, reply):
    httpserver.expect_request(path).respond_with_json(reply, 201)

    create_publisher(httpserver.url_for("/")).publish(POST)

    [(request, _response)] = httpserver.log
    assert request.authorization["oauth_token"] == "access-token"
    assert unquote(request.authorization["oauth_signature"]) == compute_oauth1_signature(request)
