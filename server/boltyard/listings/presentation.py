"""How a listing is written outside the app: on web pages, in posts and in notifications."""

import uuid
from decimal import Decimal

from babel.numbers import format_currency, get_currency_precision

from boltyard.core.settings import get_settings
from boltyard.listings.models import Listing, PriceType

LOCALE = "en_US"
WHOLE_AMOUNT_PATTERN = "¤#,##0"


def build_public_url(listing_id: uuid.UUID) -> str:
    return f"{get_settings().public_url}/public/listings/{listing_id}"


def format_money(minor_units: int, currency: str) -> str:
    """Like the app, omit the decimals of a whole amount."""
    amount = Decimal(minor_units).scaleb(-get_currency_precision(currency))
    if amount % 1:
        return format_currency(amount, currency, locale=LOCALE)
    return format_currency(amount, currency, WHOLE_AMOUNT_PATTERN, LOCALE, currency_digits=False)


def format_price(listing: Listing) -> str:
    if listing.price_type is PriceType.FREE:
        return "Free"
    return format_money(listing.price_cents, listing.currency)
