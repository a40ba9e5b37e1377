from datetime import timedelta

import pytest

from boltyard.ads import service
from boltyard.core.clock import get_current_time
from boltyard.core.database import db
from tests.factories.media import encode_photo

REQUIRED_OPTIONS = ["--headline", "Corner balancing", "--action-label", "Book"]
REQUIRED_OPTIONS += ["--url", "https://shop.example/book"]


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["banner", *arguments])


@pytest.fixture
def add_banner(run_command):
    """Return a function that runs `banner add`. An option given again replaces its default."""
    return lambda *options: run_command("add", *REQUIRED_OPTIONS, *options)


@pytest.fixture
def image_path(tmp_path):
    path = tmp_path / "banner.jpg"
    path.write_bytes(encode_photo())
    return str(path)


def fetch_banners(client):
    return client.get("/banners").json["items"]


def format_day(day_offset):
    return f"{get_current_time() + timedelta(days=day_offset):%Y-%m-%d}"


def test_a_guest_gets_an_added_banner(guest_client, add_banner):
    banner_id = add_banner().output.strip()

    assert fetch_banners(guest_client) == [
        {
            "id": banner_id,
            "headline": "Corner balancing",
            "actionLabel": "Book",
            "url": "https://shop.example/book",
            "imageUrl": None,
        }
    ]


def test_the_image_outlives_an_unattached_upload(
    guest_client, add_banner, image_path, time_machine
):
    add_banner("--image", image_path)
    time_machine.move_to(get_current_time() + timedelta(days=30))

    [banner] = fetch_banners(guest_client)

    assert guest_client.get(banner["imageUrl"]).mimetype == "image/jpeg"


@pytest.mark.parametrize(
    ("start_offset", "end_offset", "expected_count"), [(-2, 0, 0), (0, 1, 1), (1, 2, 0)]
)
def test_a_banner_is_listed_only_during_its_period(
    guest_client, add_banner, start_offset, end_offset, expected_count
):
    add_banner("--starts-at", format_day(start_offset), "--ends-at", format_day(end_offset))

    assert len(fetch_banners(guest_client)) == expected_count


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--url", "http://shop.example"),
        ("--url", "javascript:void(0)"),
        ("--headline", " "),
        ("--headline", "x" * 61),
        ("--action-label", "x" * 13),
        ("--ends-at", "2020-01-01"),
    ],
)
def test_an_invalid_option_is_named(add_banner, option, value):
    result = add_banner(option, value)

    assert result.output.startswith(f"Error: {option}: ")
    assert service.list_banners() == []


def test_a_file_that_is_no_image_adds_nothing(add_banner):
    result = add_banner("--image", __file__)

    assert result.output.startswith("Error: ")
    assert service.list_banners() == []


def test_list_shows_a_banner_that_has_not_started(run_command, add_banner):
    banner_id = add_banner("--starts-at", "2999-01-01").output.strip()

    output = run_command("list").output

    assert output.startswith(f"{banner_id}\tinactive\t2999-01-01 00:00 UTC to no end\t")


def test_remove_deletes_the_banner_and_its_image(guest_client, run_command, add_banner, image_path):
    add_banner("--image", image_path)
    [banner] = fetch_banners(guest_client)

    run_command("remove", banner["id"])

    assert fetch_banners(guest_client) == []
    assert guest_client.get(banner["imageUrl"]).status_code == 404


@pytest.mark.parametrize(("states", "expected_count"), [([True], 0), ([True, False], 1)])
def test_a_hidden_banner_is_not_listed_until_it_is_restored(
    guest_client, add_banner, states, expected_count
):
    add_banner()
    [banner] = service.list_banners()

    for is_hidden in states:
        service.set_banner_hidden(banner, is_hidden)
        db.session.commit()

    assert len(fetch_banners(guest_client)) == expected_count
