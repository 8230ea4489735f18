"""One trip as staff see it, with the actions that it allows."""

from dataclasses import dataclass

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from maqadi.lines.models import Closure
from maqadi.trips.models import (
    CALENDAR_CANCEL_REASONS,
    OPEN_TRIP_STATUSES,
    Trip,
    TripStatus,
)
from maqadi.trips.selectors.driver import TripDetail, build_trip_details
from maqadi.trips.selectors.exceptions import find_trip_exception
from maqadi.trips.selectors.pickups import LoadedTrip, filter_trips, load_trip_pickups
from maqadi.trips.timetable import is_operating_date, is_trip_today


@dataclass(frozen=True)
class StaffTrip(TripDetail):
    exception: str | None
    can_reopen: bool
    other_trip_id: int | None

    @property
    def is_substituted(self) -> bool:
        return self.trip.is_driver_substituted or self.trip.is_vehicle_substituted


def can_reopen_trip(trip: Trip) -> bool:
    return (
        trip.status not in OPEN_TRIP_STATUSES
        and trip.cancel_reason not in CALENDAR_CANCEL_REASONS
        and is_trip_today(trip)
        and (trip.started_at is not None or not is_line_closed(trip))
    )


def is_line_closed(trip: Trip) -> bool:
    closures = Closure.objects.filter(Q(line=trip.line) | Q(line=None), date=trip.service_date)
    return not is_operating_date(trip.line, trip.service_date) or closures.exists()


def filter_other_leg(trip: Trip) -> QuerySet[Trip]:
    """Return the line's other trip of the same service date, if it has not started."""
    return Trip.objects.filter(
        line_id=trip.line_id, service_date=trip.service_date, status=TripStatus.SCHEDULED
    ).exclude(id=trip.id)


def load_staff_trip(trip_id: int) -> LoadedTrip:
    trip = get_object_or_404(filter_trips(), id=trip_id)
    return LoadedTrip(trip, load_trip_pickups(trip))


def build_staff_trip(loaded_trip: LoadedTrip) -> StaffTrip:
    (detail,) = build_trip_details([loaded_trip], include_withdrawn=True)
    trip = detail.trip
    return StaffTrip(
        trip=trip,
        pickups=detail.pickups,
        progress=detail.progress,
        exception=find_trip_exception(trip, detail.progress),
        can_reopen=can_reopen_trip(trip),
        other_trip_id=filter_other_leg(trip).values_list("id", flat=True).first(),
    )
