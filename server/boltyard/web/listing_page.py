"""The public page of a listing."""

from babel.dates import format_date
from babel.numbers import format_decimal
from flask import Response

from boltyard.listings.models import Category, Listing, ListingStatus, WheelPieces
from boltyard.listings.presentation import LOCALE, build_public_url, format_price
from boltyard.listings.schemas import ListingDetail
from boltyard.web.app_links import build_app_url
from boltyard.web.pages import render_page

CATEGORY_LABELS = {
    Category.OEM: "OEM",
    Category.OEM_JDM: "OEM JDM",
    Category.AFTERMARKET: "Aftermarket",
    Category.WHEELS: "Wheels",
    Category.CUSTOM: "Custom",
    Category.CAR_AUDIO: "Car audio",
    Category.VEHICLES: "Vehicles",
}
WHEEL_PIECES_LABELS = {
    WheelPieces.ONE: "1-piece",
    WheelPieces.TWO: "2-piece",
    WheelPieces.THREE: "3-piece",
}


def format_mileage(listing: Listing) -> str | None:
    if listing.vehicle_mileage is None:
        return None
    return f"{format_decimal(listing.vehicle_mileage, locale=LOCALE)} {listing.mileage_unit}"


def list_specifications(listing: Listing) -> dict[str, object]:
    values = {
        "Year": listing.vehicle_year,
        "Make": listing.vehicle_make,
        "Model": listing.vehicle_model,
        "Mileage": format_mileage(listing),
        "Gearbox": listing.transmission and listing.transmission.capitalize(),
        "Build": listing.wheel_pieces and WHEEL_PIECES_LABELS[listing.wheel_pieces],
        "Diameter": listing.wheel_diameter and f'{listing.wheel_diameter:g}"',
        "Width": listing.wheel_width and f'{listing.wheel_width:g}"',
        "Offset": None if listing.wheel_offset is None else f"{listing.wheel_offset:+}",
        "Bolt pattern": " / ".join(listing.bolt_patterns).replace("x", "×"),
        "Quantity": listing.wheel_quantity,
        "Condition": listing.condition and listing.condition.capitalize(),
        "Brand": listing.brand,
        "Part number": listing.part_number,
        "Category": CATEGORY_LABELS[listing.category],
        "Listed": format_date(listing.created_at, locale=LOCALE),
    }
    return {label: value for label, value in values.items() if value}


def render_listing_page(listing: Listing) -> Response:
    """The templates get the API's public view of the listing, never the row."""
    detail = ListingDetail.model_validate(listing)
    if listing.status is ListingStatus.SOLD:
        return render_page("sold.html", title=detail.title, photo_url=detail.thumbnail_url)
    return render_page(
        "listing.html",
        listing=detail,
        price=format_price(listing),
        specifications=list_specifications(listing),
        public_url=build_public_url(listing.id),
        app_url=build_app_url(f"listings/{listing.id}"),
    )
