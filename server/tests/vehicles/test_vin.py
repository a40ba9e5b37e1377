import logging

import pytest

from tests.client import get_field_errors

ACCORD_VIN = "1HGCM82633A004352"


def decode_vin(client, vin):
    return client.post("/vehicles/vin-decoding", json={"vin": vin})


@pytest.mark.parametrize(
    ("vin", "expected"),
    [
        (ACCORD_VIN, (2003, "Honda", "Accord")),
        (" 1hgcm826-33a oo4352 ", (2003, "Honda", "Accord")),
        ("JN1AS44D0SW000001", (1995, "Nissan", "240SX")),
        ("JF1ZCAC10D1600001", (2013, "Subaru", "BRZ")),
        ("WP0ZZZ00ZZS000001", (None, "Porsche", None)),
        ("ZZZZZZZZZZZZZZZZZ", (None, None, None)),
    ],
)
def test_vin_gives_what_it_encodes(client, vin, expected):
    body = decode_vin(client, vin).json

    assert (body["year"], body["make"], body["model"]) == expected


@pytest.mark.parametrize(
    ("vin", "message"),
    [
        ("S14-012345", "A VIN has 17 characters, and this has 9"),
        ("1HGCM82633A00435?", "A VIN has only letters and digits"),
        ("1HGCM82633A004353", "This VIN has a typo. Check each character"),
    ],
)
def test_malformed_vin_gets_a_message_at_the_field(client, vin, message):
    assert get_field_errors(decode_vin(client, vin)) == {"vin": message}


@pytest.mark.parametrize("vin", [ACCORD_VIN, f"{ACCORD_VIN}1"])
def test_vin_is_neither_logged_nor_returned(client, caplog, vin):
    with caplog.at_level(logging.DEBUG):
        response = decode_vin(client, vin)

    assert vin not in caplog.text + response.text
