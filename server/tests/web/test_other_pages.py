import uuid

import pytest


@pytest.mark.parametrize("name", ["terms", "privacy"])
def test_a_legal_page_has_the_sections_that_the_app_shows(guest_client, name):
    document = guest_client.get("/legal").json[name]

    html = guest_client.get(f"/legal/{name}").text

    assert f"<h1>{document['title']}</h1>" in html
    assert html.count("<h2>") == len(document["sections"])


def test_a_conversation_link_points_to_the_app(guest_client):
    conversation_id = f"{uuid.uuid4()}_{uuid.uuid4()}"

    html = guest_client.get(f"/public/conversations/{conversation_id}").text

    assert f'href="boltyard://conversations/{conversation_id}"' in html


def test_a_truncated_conversation_link_gets_a_page(guest_client):
    response = guest_client.get(f"/public/conversations/{uuid.uuid4()}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_only_configured_stores_are_linked(guest_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "ios_download_url", "https://store.example/boltyard")

    html = guest_client.get("/public/listings/unknown").text

    assert '<a href="https://store.example/boltyard">App Store</a>' in html
    assert "Google Play" not in html


def test_the_apple_association_names_the_app_and_its_paths(guest_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "ABCDE12345")

    association = guest_client.get("/.well-known/apple-app-site-association").json

    assert association["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.com.boltyard.app"],
            "components": [{"/": "/public/listings/*"}, {"/": "/public/conversations/*"}],
        }
    ]


def test_the_asset_links_name_the_package_and_certificates(guest_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", "aa:01, BB:02")

    [statement] = guest_client.get("/.well-known/assetlinks.json").json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.boltyard.app",
        "sha256_cert_fingerprints": ["AA:01", "BB:02"],
    }


@pytest.mark.parametrize(
    ("name", "expected"),
    [("apple-app-site-association", {"applinks": {"details": []}}), ("assetlinks.json", [])],
)
def test_no_app_is_associated_by_default(guest_client, name, expected):
    assert guest_client.get(f"/.well-known/{name}").json == expected
