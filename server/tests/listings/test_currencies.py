from babel.numbers import get_currency_precision


def test_minor_units_keep_their_meaning_after_a_babel_upgrade():
    """Stored prices and the app depend on these values, which have changed between releases."""
    expected_exponents = {"COP": 0, "HUF": 0, "IDR": 0, "ISK": 0, "PKR": 2, "RSD": 2, "TWD": 2}

    exponents = {currency: get_currency_precision(currency) for currency in expected_exponents}

    assert exponents == expected_exponents
