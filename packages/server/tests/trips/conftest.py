"""A Sunday morning with one line, three riders and its generated trips."""

from datetime import time

import pytest

from maqadi.lines.models import Direction
from maqadi.trips.services.generation import sync_scheduled_trips
from tests.accounts.factories import StaffFactory
from tests.lines.factories import LineFactory
from tests.trips.factories import create_riding_rider
from tests.trips.support import FIRST_STOP, SECOND_STOP, THIRD_STOP, TripClient


@pytest.fixture
def line(db, set_time):
    set_time("2027-01-10T07:00")
    return LineFactory()


@pytest.fixture
def riders(line):
    return [
        create_riding_rider(line, time(7, 15), FIRST_STOP),
        create_riding_rider(line, time(7, 25), SECOND_STOP),
        create_riding_rider(line, time(7, 35), THIRD_STOP),
    ]


@pytest.fixture
def create_trip_client(line, riders, create_client, django_capture_on_commit_callbacks):
    sync_scheduled_trips()
    staff = StaffFactory()

    def create_for_direction(direction):
        trip = line.trips.get(service_date="2027-01-10", direction=direction)
        return TripClient(trip, staff, create_client, django_capture_on_commit_callbacks)

    return create_for_direction


@pytest.fixture
def outbound_trip(create_trip_client):
    return create_trip_client(Direction.TO_DEST)


@pytest.fixture
def home_trip(create_trip_client):
    return create_trip_client(Direction.HOME)


@pytest.fixture
def running_trip(outbound_trip):
    assert outbound_trip.start_trip().status_code == 200
    return outbound_trip
