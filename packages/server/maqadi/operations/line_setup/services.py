"""Creating, editing and deactivating lines."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import time, timedelta

from django.db import transaction
from django.db.models import F

from maqadi.common.geometry import Point
from maqadi.common.text import normalize_search_text
from maqadi.common.topics import Topic
from maqadi.lines.models import Direction, Driver, Line, Vehicle
from maqadi.lines.services import generate_seats
from maqadi.lines.times import compute_minute_difference
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users
from maqadi.operations.line_setup.routes import validate_route_shape
from maqadi.operations.line_setup.validation import (
    validate_driver_assignable,
    validate_line,
    validate_line_has_no_riders,
    validate_vehicle_assignable,
)
from maqadi.operations.seating.selectors import filter_seated_requests
from maqadi.realtime.services import publish_change, publish_staff_change
from maqadi.trips.services.generation import sync_scheduled_trips


@dataclass(frozen=True)
class LineDetails:
    neighbourhood: str
    start: Point
    destination_name: str
    destination: Point
    arrival_time: time
    return_time: time
    ends_next_day: bool
    operating_days: list[int]
    driver_id: int
    vehicle_id: int
    capacity: int
    price_iqd: int
    name: str = ""


@transaction.atomic
def create_line(details: LineDetails) -> Line:
    line = Line()
    line.driver, line.vehicle = _lock_assignment(details.driver_id, details.vehicle_id)
    validate_driver_assignable(line)
    validate_vehicle_assignable(line)
    _save_details(line, details)
    propagate_line_changes([line.id])
    return line


@transaction.atomic
def update_line(line_id: int, details: LineDetails) -> None:
    """Save `details`. A deactivated driver or vehicle may stay, but cannot be newly assigned."""
    driver, vehicle = _lock_assignment(details.driver_id, details.vehicle_id)
    line = _lock_line(line_id)
    is_new_driver, is_new_vehicle = driver.id != line.driver_id, vehicle.id != line.vehicle_id
    line.driver, line.vehicle = driver, vehicle
    if is_new_driver:
        validate_driver_assignable(line)
    if is_new_vehicle:
        validate_vehicle_assignable(line)
    offset_minutes = compute_minute_difference(details.arrival_time, line.arrival_time)
    is_retimed = bool(offset_minutes) or details.return_time != line.return_time
    _save_details(line, details)
    if is_retimed:
        _retime_pickups(line, timedelta(minutes=offset_minutes))
    propagate_line_changes([line.id])


@transaction.atomic
def set_line_active(line_id: int, *, is_active: bool) -> None:
    unlocked_line = Line.objects.get(id=line_id)
    _lock_assignment(unlocked_line.driver_id, unlocked_line.vehicle_id)
    line = _lock_line(line_id)
    line.is_active = is_active
    if is_active:
        validate_driver_assignable(line)
        validate_vehicle_assignable(line)
        validate_line(line)
    else:
        validate_line_has_no_riders(line)
    line.save(update_fields=["is_active"])
    propagate_line_changes([line.id])


@transaction.atomic
def save_route(line_id: int, *, direction: Direction, shape: str) -> None:
    """Store the encoded route of one direction; an empty `shape` removes it."""
    validate_route_shape(shape)
    line = _lock_line(line_id)
    if direction == Direction.TO_DEST:
        line.route_to_dest = shape
    else:
        line.route_home = shape
    line.save(update_fields=["route_to_dest", "route_home"])
    _publish_line_changes([line.id])


def propagate_line_changes(line_ids: Collection[int]) -> None:
    """Update the lines' scheduled trips, and the open apps of their riders, drivers and staff."""
    sync_scheduled_trips(line_ids)
    _publish_line_changes(line_ids)


def _publish_line_changes(line_ids: Collection[int]) -> None:
    rows = Line.objects.filter(id__in=line_ids).values_list("driver__user_id", "seats__rider_id")
    user_ids = {user_id for row in rows for user_id in row if user_id}
    publish_change(user_ids, Topic.REQUESTS, Topic.SUBSCRIPTIONS, Topic.SCHEDULE, Topic.TRIPS)
    publish_staff_change(Topic.LINES, Topic.FLEET)


def _lock_assignment(driver_id: int, vehicle_id: int) -> tuple[Driver, Vehicle]:
    """These locks serialize two lines that take the same driver or vehicle."""
    return (
        Driver.objects.select_for_update(no_key=True).get(id=driver_id),
        Vehicle.objects.select_for_update(no_key=True).get(id=vehicle_id),
    )


def _lock_line(line_id: int) -> Line:
    return Line.objects.select_for_update(no_key=True).get(id=line_id)


def _save_details(line: Line, details: LineDetails) -> None:
    has_more_seats = line.id is None or details.capacity > line.capacity
    line.name = details.name or f"{details.neighbourhood} ← {details.destination_name}"
    line.neighbourhood = details.neighbourhood
    line.start_lat, line.start_lng = details.start
    line.destination_name = details.destination_name
    line.destination_lat, line.destination_lng = details.destination
    line.arrival_time = details.arrival_time
    line.return_time = details.return_time
    line.ends_next_day = details.ends_next_day
    line.operating_days = details.operating_days
    line.capacity = details.capacity
    line.price_iqd = details.price_iqd
    line.search_text = normalize_search_text(
        f"{line.name} {line.neighbourhood} {line.destination_name}"
    )
    validate_line(line)
    line.save()
    if has_more_seats:
        generate_seats(line)


def _retime_pickups(line: Line, offset: timedelta) -> None:
    """Move every outbound pickup by `offset`, and tell the riders that their times changed."""
    requests = filter_seated_requests().filter(line=line)
    requests.update(pickup_time=F("pickup_time") + offset)
    for request in requests:
        notify_users(
            [request.rider_id],
            NotificationType.PICKUP_CHANGED,
            {"request_id": request.id, "line_name": line.name},
        )
