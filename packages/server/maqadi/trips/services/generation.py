"""Creates the coming days' trips and keeps unstarted ones in step with lines and closures."""

from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from maqadi.common.clock import get_city_date, get_current_time
from maqadi.common.topics import Topic
from maqadi.lines.models import Closure, Direction, Line
from maqadi.realtime.services import publish_change, publish_staff_change
from maqadi.trips.models import CALENDAR_CANCEL_REASONS, Trip, TripCancelReason, TripStatus
from maqadi.trips.selectors.pickups import load_pickups
from maqadi.trips.services.announcements import list_driver_user_ids, publish_trip_progress
from maqadi.trips.services.locking import lock_trips
from maqadi.trips.timetable import TRIP_TIMEOUT, compute_leg_times, is_operating_date

# Yesterday's night shift rides home today; a pickup before midnight belongs to the next date.
SERVICE_DAY_OFFSETS = range(-1, 3)
LINE_BATCH_SIZE = 50

VISIBLE_STATE_FIELDS = ("status", "cancel_reason", "cancel_note", "driver_id", "vehicle_id")
SYNCED_FIELDS = (*VISIBLE_STATE_FIELDS, "planned_start_at", "planned_end_at", "rider_count")

ClosureReasons = dict[tuple[int | None, date], str]


def sync_scheduled_trips(line_ids: Iterable[int] | None = None) -> None:
    """Create and update the unstarted trips of `line_ids`, or of all lines. Idempotent.

    Substitutions and cancellations by staff are kept. No notification is sent.
    """
    all_line_ids = Line.objects.values_list("id", flat=True)
    ordered_ids = sorted(set(all_line_ids if line_ids is None else line_ids))
    for offset in range(0, len(ordered_ids), LINE_BATCH_SIZE):
        sync_line_batch(ordered_ids[offset : offset + LINE_BATCH_SIZE])


@transaction.atomic
def sync_line_batch(line_ids: Sequence[int]) -> None:
    today = get_city_date()
    dates = [today + timedelta(days=offset) for offset in SERVICE_DAY_OFFSETS]
    create_missing_trips(line_ids, dates)
    closures = Closure.objects.filter(Q(line_id__in=line_ids) | Q(line=None), date__in=dates)
    closure_reasons = {(closure.line_id, closure.date): closure.reason for closure in closures}
    trips = lock_trips(
        Trip.objects.filter(
            Q(status=TripStatus.SCHEDULED) | Q(cancel_reason__in=CALENDAR_CANCEL_REASONS),
            line_id__in=line_ids,
            service_date__in=dates,
        )
    )
    update_unstarted_trips(trips, closure_reasons)


def create_missing_trips(line_ids: Sequence[int], dates: Sequence[date]) -> None:
    existing_legs = set(
        Trip.objects.filter(line_id__in=line_ids, service_date__in=dates).values_list(
            "line_id", "service_date", "direction"
        )
    )
    oldest_start_at = get_current_time() - TRIP_TIMEOUT
    trips = [
        build_trip(line, service_date, direction)
        for line in Line.objects.filter(id__in=line_ids).order_by("id")
        for service_date in dates
        for direction in Direction.values
        if is_operating_date(line, service_date)
        and (line.id, service_date, direction) not in existing_legs
    ]
    Trip.objects.bulk_create(
        [trip for trip in trips if trip.planned_start_at > oldest_start_at], ignore_conflicts=True
    )


def build_trip(line: Line, service_date: date, direction: str) -> Trip:
    planned_start_at, planned_end_at = compute_leg_times(line, service_date, direction)
    return Trip(
        line=line,
        service_date=service_date,
        direction=direction,
        planned_start_at=planned_start_at,
        planned_end_at=planned_end_at,
    )


def apply_calendar(trip: Trip, closure_reasons: ClosureReasons) -> None:
    closure_reason = closure_reasons.get(
        (trip.line_id, trip.service_date), closure_reasons.get((None, trip.service_date))
    )
    if not is_operating_date(trip.line, trip.service_date):
        trip.cancel_reason, trip.cancel_note = TripCancelReason.NOT_OPERATING, ""
    elif closure_reason is not None:
        trip.cancel_reason, trip.cancel_note = TripCancelReason.CLOSURE, closure_reason
    else:
        trip.cancel_reason, trip.cancel_note = "", ""
    trip.status = TripStatus.CANCELLED if trip.cancel_reason else TripStatus.SCHEDULED


def apply_line_assignment(trip: Trip, line: Line) -> None:
    """Use the line's driver and vehicle, unless a substitute is still available."""
    if not (trip.is_driver_substituted and trip.driver and trip.driver.is_assignable):
        trip.is_driver_substituted = False
        trip.driver = line.driver if line.driver.is_assignable else None
    if not (trip.is_vehicle_substituted and trip.vehicle and trip.vehicle.is_active):
        trip.is_vehicle_substituted = False
        trip.vehicle = line.vehicle if line.vehicle.is_active else None


def read_fields(trip: Trip, field_names: Sequence[str]) -> tuple[Any, ...]:
    return tuple(getattr(trip, field_name) for field_name in field_names)


def update_unstarted_trips(trips: Sequence[Trip], closure_reasons: ClosureReasons) -> None:
    lines = Line.objects.select_related("driver", "vehicle").in_bulk(
        {trip.line_id for trip in trips}
    )
    previous_values = {trip.id: read_fields(trip, SYNCED_FIELDS) for trip in trips}
    # A trip that was just created has no driver or rider count yet, and no sockets.
    watched_trip_ids = {trip.id for trip in trips if trip.driver_id or trip.rider_count}
    pickups_by_trip = load_pickups(trips)
    changed_trips = []
    user_ids: set[UUID] = set()
    for trip in trips:
        previous_state = read_fields(trip, VISIBLE_STATE_FIELDS)
        previous_driver_ids = list_driver_user_ids(trip)
        apply_calendar(trip, closure_reasons)
        apply_line_assignment(trip, lines[trip.line_id])
        if read_fields(trip, SYNCED_FIELDS) == previous_values[trip.id]:
            continue
        changed_trips.append(trip)
        user_ids.update(previous_driver_ids, list_driver_user_ids(trip))
        user_ids.update(pickup.rider_id for pickup in pickups_by_trip[trip.id])
        if (
            trip.id in watched_trip_ids
            and read_fields(trip, VISIBLE_STATE_FIELDS) != previous_state
        ):
            publish_trip_progress(trip, pickups_by_trip[trip.id])

    if changed_trips:
        save_synced_trips(changed_trips)
        publish_change(list(user_ids), Topic.TRIPS, Topic.SCHEDULE)
        publish_staff_change(Topic.TRIPS)


def save_synced_trips(trips: Sequence[Trip]) -> None:
    # An upsert writes each row's values directly; `bulk_update` builds a CASE for every column.
    Trip.objects.bulk_create(
        trips,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*SYNCED_FIELDS, "is_driver_substituted", "is_vehicle_substituted"],
    )
