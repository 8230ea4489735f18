"""Fixtures of the booking tests. Time starts on Sunday 10 January 2027 at 09:00."""

import pytest

from tests.accounts.factories import RiderFactory
from tests.bookings.steps import assign_request, create_request, pay_month, run_booking_jobs
from tests.lines.factories import LineFactory


@pytest.fixture(autouse=True)
def _start_clock(set_time):
    set_time("2027-01-10T09:00")


@pytest.fixture
def rider(db):
    return RiderFactory()


@pytest.fixture
def line(db):
    return LineFactory()


@pytest.fixture
def rider_client(create_client, rider):
    return create_client(rider)


@pytest.fixture
def held_request(rider, line):
    """Holds seat 4 until 13 January 09:00."""
    return assign_request(create_request(rider), line)


@pytest.fixture
def subscription(held_request):
    """Seat 4, paid from 10 January until 10 February."""
    return pay_month(held_request)


@pytest.fixture
def run_jobs_at(set_time):
    def run_jobs(*times):
        for now in times:
            set_time(now)
            run_booking_jobs()

    return run_jobs


@pytest.fixture
def seat_request(rider):
    return create_request(rider)
