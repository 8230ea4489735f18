"""The rules that a line must satisfy. The caller holds its driver's, vehicle's and own locks."""

from django.db.models import Q

from maqadi.bookings.services.requests import validate_trip_distance
from maqadi.common.ride_times import validate_ride_times
from maqadi.lines.assignments import have_overlapping_legs
from maqadi.lines.models import Line, SeatStatus
from maqadi.operations.line_setup import errors
from maqadi.trips.models import OPEN_TRIP_STATUSES


def validate_line(line: Line) -> None:
    validate_ride_times(line.arrival_time, line.return_time, line.ends_next_day)
    validate_trip_distance(line.start_point, line.destination_point)
    if line.capacity > line.vehicle.seat_count:
        raise errors.CapacityExceedsVehicleError(
            f"capacity {line.capacity} exceeds the vehicle's {line.vehicle.seat_count} seats.",
            field="capacity",
        )
    if line.id and line.seats.filter(~Q(status=SeatStatus.FREE), number__gt=line.capacity).exists():
        raise errors.CapacityDropsSeatError(
            f"capacity {line.capacity} would drop a held or taken seat.", field="capacity"
        )
    if line.is_active:
        _validate_overlap(line)


def validate_line_has_no_riders(line: Line) -> None:
    """A rider without a seat can still have a trip: the last paid night's trip home."""
    has_occupied_seat = line.seats.exclude(status=SeatStatus.FREE).exists()
    ridden_trips = line.trips.filter(status__in=OPEN_TRIP_STATUSES, rider_count__gt=0)
    if has_occupied_seat or ridden_trips.exists():
        raise errors.LineHasRidersError(
            f"Line {line.id} has an occupied seat or a trip with riders."
        )


def validate_driver_assignable(line: Line) -> None:
    if not line.driver.is_assignable:
        raise errors.DriverNotAssignableError(
            f"Driver {line.driver_id} is not verified and active.", field="driver_id"
        )


def validate_vehicle_assignable(line: Line) -> None:
    if not line.vehicle.is_active:
        raise errors.VehicleNotAssignableError(
            f"Vehicle {line.vehicle_id} is not active.", field="vehicle_id"
        )


def _validate_overlap(line: Line) -> None:
    other_lines = Line.objects.filter(
        Q(driver=line.driver) | Q(vehicle=line.vehicle), is_active=True
    ).exclude(id=line.id or 0)
    for other_line in other_lines.order_by("id"):
        if not have_overlapping_legs(line, other_line):
            continue
        if other_line.driver_id == line.driver_id:
            raise errors.DriverAssignmentOverlapError(
                f"Driver {line.driver_id} serves line {other_line.id} at the same time.",
                field="driver_id",
            )
        raise errors.VehicleAssignmentOverlapError(
            f"Vehicle {line.vehicle_id} serves line {other_line.id} at the same time.",
            field="vehicle_id",
        )
