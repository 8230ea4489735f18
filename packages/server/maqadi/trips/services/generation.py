"""Creates the coming days' trips and keeps unstarted ones in step with lines and closures."""

from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet, prefetch_related_objects

from maqadi.bookings.models import Payment
from maqadi.common.clock import get_city_date, get_current_time
from maqadi.common.topics import Topic
from maqadi.lines.models import Closure, Direction, Line
from maqadi.realtime.services import publish_change, publish_staff_change
from maqadi.trips.models import CALENDAR_CANCEL_REASONS, Trip, TripCancelReason, TripStatus
from maqadi.trips.selectors.pickups import build_pickups
from maqadi.trips.selectors.stops import load_stops, set_planned_fields
from maqadi.trips.services.announcements import list_driver_user_ids, publish_trip_progress
from maqadi.trips.timetable import TRIP_TIMEOUT, compute_leg_times, is_operating_date

# Yesterday's night shift rides home today; a pickup before midnight belongs to the next date.
SERVICE_DAY_OFFSETS = range(-1, 3)
LINE_BATCH_SIZE = 50
# Longer than the interval of `sync_outdated_lines`, so that a late run misses no payment.
RECENT_PAYMENT_AGE = timedelta(minutes=5)

VISIBLE_STATE_FIELDS = ("status", "cancel_reason", "cancel_note", "driver_id", "vehicle_id")
PLANNED_FIELDS = ("planned_start_at", "planned_end_at", "rider_count")
SYNCED_FIELDS = (*VISIBLE_STATE_FIELDS, *PLANNED_FIELDS)

ClosureReasons = dict[tuple[int | None, date], str]


def sync_scheduled_trips(line_ids: Iterable[int] | None = None) -> None:
    """Create and update the unstarted trips of `line_ids`, or of all lines. Idempotent.

    Substitutions and cancellations by staff are kept. No notification is sent.
    """
    all_line_ids = Line.objects.values_list("id", flat=True)
    ordered_ids = sorted(set(all_line_ids if line_ids is None else line_ids))
    for offset in range(0, len(ordered_ids), LINE_BATCH_SIZE):
        sync_line_batch(ordered_ids[offset : offset + LINE_BATCH_SIZE])


def sync_outdated_lines() -> None:
    """Sync the lines that lack a trip or got a payment; every other change syncs its own trips."""
    missing_trips = build_missing_trips(Line.objects.all(), list_service_dates())
    payments = Payment.objects.filter(paid_at__gte=get_current_time() - RECENT_PAYMENT_AGE)
    paid_line_ids = payments.values_list("subscription__line_id", flat=True)
    sync_scheduled_trips([*(trip.line_id for trip in missing_trips), *paid_line_ids])


def list_service_dates() -> list[date]:
    today = get_city_date()
    return [today + timedelta(days=offset) for offset in SERVICE_DAY_OFFSETS]


@transaction.atomic(savepoint=False)
def sync_line_batch(line_ids: Sequence[int]) -> None:
    dates = list_service_dates()
    missing_trips = build_missing_trips(Line.objects.filter(id__in=line_ids), dates)
    Trip.objects.bulk_create(missing_trips, ignore_conflicts=True)
    unstarted_trips = Trip.objects.filter(
        Q(status=TripStatus.SCHEDULED) | Q(cancel_reason__in=CALENDAR_CANCEL_REASONS),
        line_id__in=line_ids,
        service_date__in=dates,
    )
    trips = list(unstarted_trips.select_for_update(no_key=True).order_by("id"))
    if not trips:
        return
    # Read after the lock: a line or closure that was committed while waiting must not be reverted.
    attach_relations(trips)
    closures = Closure.objects.filter(Q(line_id__in=line_ids) | Q(line=None), date__in=dates)
    closure_reasons = {(closure.line_id, closure.date): closure.reason for closure in closures}
    update_unstarted_trips(trips, closure_reasons)


def attach_relations(trips: Sequence[Trip]) -> None:
    """Load each trip's line, driver and vehicle; a line's trips share their instances."""
    lines = Line.objects.select_related("driver", "vehicle").in_bulk(
        {trip.line_id for trip in trips}
    )
    for trip in trips:
        trip.line = lines[trip.line_id]
        if trip.driver_id == trip.line.driver_id:
            trip.driver = trip.line.driver
        if trip.vehicle_id == trip.line.vehicle_id:
            trip.vehicle = trip.line.vehicle
    prefetch_related_objects(trips, "driver", "vehicle")


def build_missing_trips(lines: QuerySet[Line], dates: Sequence[date]) -> list[Trip]:
    """Return the unsaved legs of `lines` on `dates`, except those that would have timed out."""
    active_lines = list(lines.filter(is_active=True).order_by("id"))
    existing_legs = set(
        Trip.objects.filter(line__in=active_lines, service_date__in=dates).values_list(
            "line_id", "service_date", "direction"
        )
    )
    oldest_start_at = get_current_time() - TRIP_TIMEOUT
    directions = Direction.values
    return [
        build_trip(line, service_date, direction)
        for line in active_lines
        for service_date in dates
        if is_operating_date(line, service_date)
        for direction in directions
        if (line.id, service_date, direction) not in existing_legs
        and compute_leg_times(line, service_date, direction)[0] > oldest_start_at
    ]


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
    stops_by_trip = load_stops(trips)
    changed_trips = []
    user_ids: set[UUID] = set()
    for trip in trips:
        stops = stops_by_trip[trip.id]
        previous_values = read_fields(trip, SYNCED_FIELDS)
        previous_state = read_fields(trip, VISIBLE_STATE_FIELDS)
        previous_driver_ids = list_driver_user_ids(trip)
        # A trip that was just created has no driver or rider count yet, and no sockets.
        is_new = not (trip.driver_id or trip.rider_count)
        set_planned_fields(trip, stops)
        apply_calendar(trip, closure_reasons)
        apply_line_assignment(trip, trip.line)
        if read_fields(trip, SYNCED_FIELDS) == previous_values:
            continue
        changed_trips.append(trip)
        user_ids.update(previous_driver_ids, list_driver_user_ids(trip))
        user_ids.update(stop.rider_id for stop in stops)
        if not is_new and read_fields(trip, VISIBLE_STATE_FIELDS) != previous_state:
            publish_trip_progress(trip, build_pickups(trip, stops))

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
