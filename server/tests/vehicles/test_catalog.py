import pytest

from tests.search.helpers import get_json


def list_suggestions(client, **parameters):
    return get_json(client, "/vehicles/suggestions", **parameters)["items"]


def list_names(client, **parameters):
    return [(item["make"], item["model"]) for item in list_suggestions(client, **parameters)]


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"q": "nis"}, ("Nissan", None)),
        ({"q": "Citroën"}, ("Citroen", None)),
        ({"q": "ponti"}, ("Pontiac", None)),
        ({"q": "nissan 240sx"}, ("Nissan", "240SX")),
        ({"q": "Nissan 240 SX"}, ("Nissan", "240SX")),
        ({"q": "rx7"}, ("Mazda", "RX-7")),
        ({"make": "MAZDA", "q": "miata"}, ("Mazda", "MX-5")),
        ({"make": "honda", "q": "ek9"}, ("Honda", "Civic")),
        ({"q": "JZA80"}, ("Toyota", "Supra")),
    ],
)
def test_first_suggestion_completes_the_text(guest_client, parameters, expected):
    assert list_names(guest_client, **parameters)[0] == expected


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        ("s14", ("Nissan", "240SX", 1995, 1998)),
        ("S14", ("Nissan", "Silvia", 1993, 2000)),
        ("FD3S", ("Mazda", "RX-7", 1992, 2002)),
        ("e46", ("BMW", "M3", 2000, 2006)),
    ],
)
def test_chassis_code_suggests_the_model_and_its_years(guest_client, code, expected):
    items = list_suggestions(guest_client, q=code)

    assert expected in [(i["make"], i["model"], i["firstYear"], i["lastYear"]) for i in items]


def test_make_limits_the_suggestions_to_its_models(guest_client):
    assert {make for make, _ in list_names(guest_client, make="subaru")} == {"Subaru"}


def test_unknown_make_has_no_suggestions(guest_client):
    assert list_names(guest_client, make="Homebuilt") == []


def test_well_known_models_precede_obscure_ones(guest_client):
    assert ("Ford", "Mustang") in list_names(guest_client, make="Ford")[:10]
