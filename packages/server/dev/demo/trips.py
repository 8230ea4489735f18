"""The demo's trips: the last working day, today up to the current time, and the coming days."""

from datetime import date, timedelta

from dev.demo.lines import get_demo_line
from dev.simulator.fleet import FLEET_LINE_NAMES, advance_fleet, advance_trip
from maqadi.common.clock import get_city_date, get_current_time
from maqadi.lines.models import Direction, Line
from maqadi.trips.services.generation import (
    apply_line_assignment,
    build_trip,
    sync_scheduled_trips,
)
from maqadi.trips.timetable import is_operating_date


def seed_trips() -> None:
    first_line = get_demo_line(1)
    earlier_dates = (get_city_date() - timedelta(days=offset) for offset in range(1, 8))
    create_past_trips(
        first_line, next(day for day in earlier_dates if is_operating_date(first_line, day))
    )
    for line in Line.objects.filter(name__in=FLEET_LINE_NAMES).order_by("id"):
        create_past_trips(line, get_city_date())
    sync_scheduled_trips()
    advance_fleet()


def create_past_trips(line: Line, service_date: date) -> None:
    """Create the legs that have already ended, which the generation job leaves out."""
    for direction in Direction.values:
        trip = build_trip(line, service_date, direction)
        if is_operating_date(line, service_date) and trip.planned_end_at < get_current_time():
            apply_line_assignment(trip, line)
            trip.save()
            advance_trip(trip)
