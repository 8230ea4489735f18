"""A night shift's last trip home, which runs on the end date, after the period has expired."""

from datetime import date, time

import pytest

from maqadi.bookings.services.endings import expire_subscriptions
from maqadi.operations.account_deletion.services import delete_account
from maqadi.trips.models import Trip
from maqadi.trips.selectors.pickups import load_trip_pickups
from maqadi.trips.services.generation import sync_scheduled_trips
from tests.bookings.factories import SubscriptionFactory
from tests.lines.factories import LineFactory
from tests.operations.helpers import get_error, set_active
from tests.trips.factories import create_riding_rider

THURSDAY = date(2027, 1, 14)
END_DATE = date(2027, 1, 15)


@pytest.fixture
def line(staff, set_time):
    set_time("2027-01-15T03:00")
    return LineFactory(arrival_time=time(20), return_time=time(8), ends_next_day=True)


@pytest.fixture
def rider(line):
    rider = create_riding_rider(line, time(19, 15), end_date=END_DATE)
    sync_scheduled_trips()
    return rider


def list_rider_ids(line):
    trip = Trip.objects.get(line=line, service_date=THURSDAY, direction="home")
    return [pickup.rider_id for pickup in load_trip_pickups(trip)]


def test_schedule_of_a_following_line_keeps_the_trip(line, rider):
    SubscriptionFactory(rider=rider, line__operating_days=[5, 6], start_date=END_DATE)

    expire_subscriptions()

    assert list_rider_ids(line) == [rider.id]


def test_deleted_account_leaves_the_trip(line, rider):
    expire_subscriptions()

    delete_account(rider)

    assert list_rider_ids(line) == []


def test_line_cannot_be_deactivated_before_the_trip(staff_client, line, rider):
    expire_subscriptions()

    response = set_active(staff_client, f"/staff/lines/{line.id}", False)

    assert get_error(response)[0] == "line_has_riders"
