"""Which vehicles a part fits, as its seller claims. No claim never means "does not fit"."""

import uuid

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, exists, func, or_, select

from boltyard.core.database import db
from boltyard.listings.attribute_fields import FitmentEntry
from boltyard.listings.models import Listing, ListingFitment
from boltyard.vehicles.catalog import resolve_names
from boltyard.vehicles.models import SavedVehicle
from boltyard.vehicles.names import NameExpression, build_series_key, is_same_name


def build_fit_condition(
    year: SQLColumnExpression[int], make: NameExpression, model: NameExpression
) -> ColumnElement[bool]:
    """A part for a Corolla does not fit a Corolla Cross, but one for a 3 Series fits a 328i."""
    model_keys = [func.normalize_name(model), build_series_key(make, model)]
    has_entry = exists().where(
        ListingFitment.listing_id == Listing.id,
        is_same_name(ListingFitment.make, make),
        func.normalize_name(ListingFitment.model).in_(model_keys),
        func.coalesce(ListingFitment.first_year, year) <= year,
        func.coalesce(ListingFitment.last_year, year) >= year,
    )
    return or_(Listing.is_universal, has_entry.correlate_except(ListingFitment))


FITS_SELECTED_VEHICLE = (
    exists()
    .where(
        SavedVehicle.user_id == bindparam("viewer_id"),
        SavedVehicle.is_selected,
        build_fit_condition(SavedVehicle.year, SavedVehicle.make, SavedVehicle.model),
    )
    .correlate(Listing)
)


def fits_selected_vehicle(listing: Listing, viewer_id: uuid.UUID) -> bool:
    if not listing.is_universal and not listing.fitments:
        return False
    statement = select(Listing.id).where(Listing.id == listing.id, FITS_SELECTED_VEHICLE)
    return db.session.scalar(statement, {"viewer_id": viewer_id}) is not None


def build_fitments(entries: list[FitmentEntry]) -> list[ListingFitment]:
    """Names get the catalog's spelling, and a repeated entry is dropped."""
    if not entries:
        return []
    names = resolve_names([(entry.make, entry.model) for entry in entries])
    rows = dict.fromkeys(
        (make, model, entry.first_year, entry.last_year)
        for (make, model), entry in zip(names, entries, strict=True)
    )
    return [
        ListingFitment(position=position, make=make, model=model, first_year=first, last_year=last)
        for position, (make, model, first, last) in enumerate(rows)
    ]
