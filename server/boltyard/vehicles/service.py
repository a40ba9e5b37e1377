"""A user's saved vehicles. A user who has any has exactly one selected.

Each change locks the user's row, so that the limit and the single selection hold.
"""

import uuid
from http import HTTPStatus

from sqlalchemy import delete, select, update

from boltyard.accounts.models import User
from boltyard.accounts.signals import account_deleted
from boltyard.accounts.users import lock_user
from boltyard.core.database import db
from boltyard.core.errors import ApiError, NotFoundError
from boltyard.vehicles.catalog import resolve_names
from boltyard.vehicles.models import SavedVehicle
from boltyard.vehicles.names import is_same_name
from boltyard.vehicles.requests import SavedVehicleCreation

MAX_VEHICLE_COUNT = 10


def list_vehicles(user: User) -> list[SavedVehicle]:
    statement = select(SavedVehicle).filter_by(user_id=user.id)
    return list(db.session.scalars(statement.order_by(SavedVehicle.created_at, SavedVehicle.id)))


def load_vehicle(vehicle_id: uuid.UUID, user: User) -> SavedVehicle:
    lock_user(user)
    vehicle = db.session.get(SavedVehicle, vehicle_id)
    if vehicle is None or vehicle.user_id != user.id:
        raise NotFoundError("SavedVehicle", vehicle_id)
    return vehicle


def find_duplicate(vehicle: SavedVehicle) -> SavedVehicle | None:
    return db.session.scalar(
        select(SavedVehicle)
        .filter_by(user_id=vehicle.user_id, year=vehicle.year)
        .where(is_same_name(SavedVehicle.make, vehicle.make))
        .where(is_same_name(SavedVehicle.model, vehicle.model))
    )


def save_vehicle(user: User, creation: SavedVehicleCreation) -> None:
    """Add the vehicle unless it is already saved, and select it."""
    lock_user(user)
    [(make, model)] = resolve_names([(creation.make, creation.model)])
    vehicle = SavedVehicle(user_id=user.id, year=creation.year, make=make, model=model)
    duplicate = find_duplicate(vehicle)
    if duplicate is None and len(list_vehicles(user)) >= MAX_VEHICLE_COUNT:
        message = f"User {user.id} already has {MAX_VEHICLE_COUNT} saved vehicles"
        raise ApiError(HTTPStatus.CONFLICT, "vehicle_limit_reached", message)
    select_vehicle(duplicate or vehicle)


def select_vehicle(vehicle: SavedVehicle) -> None:
    deselection = update(SavedVehicle).filter_by(user_id=vehicle.user_id).values(is_selected=False)
    db.session.execute(deselection)
    vehicle.is_selected = True
    db.session.add(vehicle)
    db.session.commit()


def delete_vehicle(vehicle: SavedVehicle, user: User) -> None:
    """If it was selected, the newest remaining vehicle is."""
    db.session.delete(vehicle)
    remaining_vehicles = list_vehicles(user)
    if vehicle.is_selected and remaining_vehicles:
        remaining_vehicles[-1].is_selected = True
    db.session.commit()


@account_deleted.connect
def delete_user_vehicles(_sender: object, user: User) -> None:
    db.session.execute(delete(SavedVehicle).filter_by(user_id=user.id))
