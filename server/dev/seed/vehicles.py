"""The demo buyer's garage, and the sold part of the vehicle that is being parted out."""

from boltyard.accounts.models import User
from boltyard.listings.models import Listing
from boltyard.sellers.sales import mark_sold
from boltyard.vehicles.requests import SavedVehicleCreation
from boltyard.vehicles.service import save_vehicle


def seed_vehicles(users: dict[str, User], listings: dict[str, Listing]) -> None:
    save_vehicle(users["buyer"], SavedVehicleCreation(year=1994, make="Mazda", model="MX-5"))
    save_vehicle(users["buyer"], SavedVehicleCreation(year=1995, make="Nissan", model="240SX"))
    mark_sold(listings["civic-amplifier"], buyer_id=None)
