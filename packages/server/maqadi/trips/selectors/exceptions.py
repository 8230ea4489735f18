"""Which trips need staff's attention. The database classifies them, so that it can also page."""

from datetime import datetime, timedelta
from typing import Any

from django.db import models
from django.db.models import Case, F, Q, QuerySet, Value, When

from maqadi.common.clock import get_current_time
from maqadi.common.lookups import build_id_filter
from maqadi.trips.live.messages import TripProgress
from maqadi.trips.live.store import (
    LATE_AFTER_SECONDS,
    STALE_AFTER_SECONDS,
    read_last_positions,
    read_late_trip_ids,
)
from maqadi.trips.models import OPEN_TRIP_STATUSES, Trip, TripStatus

# A trip counts as not ended once it has run this much longer than planned.
NOT_ENDED_MARGIN = timedelta(minutes=30)


class TripException(models.TextChoices):
    """In the order in which Today lists them."""

    NOT_STARTED = "not_started"
    UNASSIGNED = "unassigned"
    STALE = "stale"
    LATE = "late"
    NOT_ENDED = "not_ended"


def find_stale_trip_ids(now: datetime) -> list[int]:
    """PostgreSQL's copy of a position lags, so Redis confirms each trip that looks stale."""
    deadline = now - timedelta(seconds=STALE_AFTER_SECONDS)
    stale_trips = Trip.objects.filter(
        Q(last_at__lte=deadline) | Q(last_at=None, started_at__lte=deadline),
        status=TripStatus.RUNNING,
    )
    trip_ids = list(stale_trips.values_list("id", flat=True))
    positions = read_last_positions(trip_ids)
    return [
        trip_id
        for trip_id in trip_ids
        if trip_id not in positions or positions[trip_id].updated_at <= deadline
    ]


def annotate_exception(trips: QuerySet[Trip]) -> QuerySet[Any]:
    """Add `exception`: the first TripException that applies, or null."""
    now = get_current_time()
    stale_ids, late_ids = find_stale_trip_ids(now), read_late_trip_ids(now.timestamp())
    return trips.annotate(exception=build_exception_case(stale_ids, late_ids))


def find_trip_exception(trip: Trip, progress: TripProgress) -> str | None:
    if trip.status not in OPEN_TRIP_STATUSES:
        return None
    stale_ids = [trip.id] if progress["isStale"] else []
    late_ids = [trip.id] if progress["isLate"] else []
    trips = Trip.objects.filter(id=trip.id)
    exception: str | None = trips.values_list(build_exception_case(stale_ids, late_ids)).get()[0]
    return exception


def build_exception_case(stale_trip_ids: list[int], late_trip_ids: list[int]) -> Case:
    now = get_current_time()
    is_scheduled, is_running = Q(status=TripStatus.SCHEDULED), Q(status=TripStatus.RUNNING)
    end_deadline = now - NOT_ENDED_MARGIN
    planned_duration = F("planned_end_at") - F("planned_start_at")
    conditions = {
        TripException.UNASSIGNED: is_scheduled & (Q(driver=None) | Q(vehicle=None)),
        TripException.NOT_STARTED: is_scheduled
        & Q(planned_start_at__lt=now - timedelta(seconds=LATE_AFTER_SECONDS)),
        TripException.NOT_ENDED: is_running
        & Q(planned_end_at__lt=end_deadline, started_at__lt=end_deadline - planned_duration),
        TripException.STALE: build_id_filter("id", stale_trip_ids),
        TripException.LATE: is_running & build_id_filter("id", late_trip_ids),
    }
    cases = [When(condition, then=Value(name.value)) for name, condition in conditions.items()]
    return Case(*cases)
