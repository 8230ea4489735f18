"""Fixtures of the booking tests. Time starts on Sunday 10 January 2027 at 09:00."""

import pytest

from tests.accounts.factories import RiderFactory, StaffFactory
from tests.bookings.steps import assign, pay, submit
from tests.lines.factories import LineFactory


@pytest.fixture(autouse=True)
def _start_clock(set_time):
    set_time("2027-01-10T09:00")


@pytest.fixture
def rider(db):
    return RiderFactory()


@pytest.fixture
def staff(db):
    return StaffFactory()


@pytest.fixture
def line(db):
    return LineFactory()


@pytest.fixture
def rider_client(create_client, rider):
    return create_client(rider)


@pytest.fixture
def staff_client(create_client, staff):
    return create_client(staff)


@pytest.fixture
def held_request(rider, line):
    """Holds seat 4 until 13 January 09:00."""
    return assign(submit(rider), line)


@pytest.fixture
def subscription(held_request):
    """Seat 4, paid from 10 January until 10 February."""
    return pay(held_request)
