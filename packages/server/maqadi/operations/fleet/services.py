"""Saving, verifying and deactivating drivers and vehicles."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import IntegrityError, transaction
from django.db.models import Q

from maqadi.accounts.models import Role, User
from maqadi.accounts.services import rename_user
from maqadi.common.errors import ApiError, FieldInvalidError
from maqadi.common.topics import Topic
from maqadi.lines.models import Driver, Line, Vehicle
from maqadi.operations.fleet.errors import PlateInUseError, SeatCountBelowCapacityError
from maqadi.operations.fleet.selectors import build_plate_key
from maqadi.operations.line_setup.services import propagate_line_changes
from maqadi.operations.sessions.services import revoke_session
from maqadi.operations.staff_accounts.errors import PhoneInUseError
from maqadi.operations.staff_accounts.services import create_work_account, set_account_active
from maqadi.realtime.services import publish_staff_change
from maqadi.trips.models import OPEN_TRIP_STATUSES, Trip


@transaction.atomic
def create_driver(*, phone: str, full_name: str, is_verified: bool) -> Driver:
    user = create_work_account(phone=phone, full_name=full_name, role=Role.DRIVER)
    return Driver.objects.create(user=user, display_name=user.full_name, is_verified=is_verified)


@transaction.atomic
def update_driver(driver_id: int, *, phone: str, full_name: str, is_verified: bool) -> None:
    driver = _lock_driver(driver_id)
    if phone != driver.user.phone:
        _change_phone(driver.user, phone)
    rename_user(driver.user, full_name)
    driver.display_name = driver.user.full_name
    driver.is_verified = is_verified
    driver.save()
    _propagate_fleet_change(Q(driver=driver))


@transaction.atomic
def set_driver_active(driver_id: int, *, is_active: bool) -> None:
    driver = _lock_driver(driver_id)
    driver.is_active = is_active
    driver.save(update_fields=["is_active"])
    set_account_active(driver.user, is_active=is_active)
    _propagate_fleet_change(Q(driver=driver))


@transaction.atomic
def save_vehicle(
    vehicle_id: int | None, *, plate: str, model: str, colour: str, seat_count: int
) -> Vehicle:
    """Update the vehicle, or create one when `vehicle_id` is None."""
    vehicle = Vehicle() if vehicle_id is None else _lock_vehicle(vehicle_id)
    if vehicle.id and vehicle.lines.filter(is_active=True, capacity__gt=seat_count).exists():
        raise SeatCountBelowCapacityError(
            f"seat_count {seat_count} is below the capacity of a line of vehicle {vehicle.id}.",
            field="seat_count",
        )
    vehicle.plate_key = build_plate_key(plate)
    if not vehicle.plate_key:
        raise FieldInvalidError("plate has no letter or digit.", field="plate")
    vehicle.plate = " ".join(plate.split())
    vehicle.model = model
    vehicle.colour = colour
    vehicle.seat_count = seat_count
    with _translate_conflict(PlateInUseError("Another vehicle has this plate.", field="plate")):
        vehicle.save()
    _propagate_fleet_change(Q(vehicle=vehicle))
    return vehicle


@transaction.atomic
def set_vehicle_active(vehicle_id: int, *, is_active: bool) -> None:
    vehicle = _lock_vehicle(vehicle_id)
    vehicle.is_active = is_active
    vehicle.save(update_fields=["is_active"])
    _propagate_fleet_change(Q(vehicle=vehicle))


def _lock_driver(driver_id: int) -> Driver:
    """Lock the driver's row and its user's row."""
    return Driver.objects.select_related("user").select_for_update(no_key=True).get(id=driver_id)


def _lock_vehicle(vehicle_id: int) -> Vehicle:
    return Vehicle.objects.select_for_update(no_key=True).get(id=vehicle_id)


def _change_phone(user: User, phone: str) -> None:
    user.phone = phone
    with _translate_conflict(PhoneInUseError("phone belongs to another account.", field="phone")):
        user.save(update_fields=["phone"])
    revoke_session(user)


@contextmanager
def _translate_conflict(error: ApiError) -> Iterator[None]:
    try:
        yield
    except IntegrityError as cause:
        raise error from cause


def _propagate_fleet_change(assignment: Q) -> None:
    """Update the lines that the driver or vehicle serves, as a substitute too."""
    own_line_ids = Line.objects.filter(assignment).values_list("id", flat=True)
    open_trips = Trip.objects.filter(assignment, status__in=OPEN_TRIP_STATUSES)
    propagate_line_changes({*own_line_ids, *open_trips.values_list("line_id", flat=True)})
    publish_staff_change(Topic.FLEET)
