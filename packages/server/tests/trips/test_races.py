"""A driver gets at most one running trip, whichever two requests arrive together."""

import threading
from contextlib import suppress
from functools import partial

import pytest

from maqadi.trips.services import lifecycle, substitution
from tests.helpers import run_concurrently
from tests.lines.factories import VehicleFactory
from tests.trips.factories import TripFactory

pytestmark = pytest.mark.django_db(transaction=True)

BARRIER_TIMEOUT_SECONDS = 1


@pytest.fixture
def post_concurrently(monkeypatch, create_client):
    """Hold each request after its check until the other has checked too, unless a lock stops it."""
    barrier = threading.Barrier(2, timeout=BARRIER_TIMEOUT_SECONDS)

    def check_and_wait(check, *args):
        check(*args)
        with suppress(threading.BrokenBarrierError):
            barrier.wait()

    def post_requests(*requests):
        for module, name in [
            (lifecycle, "require_no_running_trip"),
            (substitution, "require_free_substitutes"),
        ]:
            monkeypatch.setattr(module, name, partial(check_and_wait, getattr(module, name)))
        calls = [partial(create_client(user).post, *args) for user, *args in requests]
        return sorted(response.status_code for response in run_concurrently(*calls))

    return post_requests


def build_start_request(trip_client):
    return trip_client.driver, f"/driver/trips/{trip_client.trip.id}/start"


def test_starts_of_two_trips_start_one(outbound_trip, home_trip, post_concurrently):
    assert post_concurrently(
        build_start_request(outbound_trip), build_start_request(home_trip)
    ) == [200, 409]


def test_start_and_reopening_leave_one_trip_running(running_trip, home_trip, post_concurrently):
    running_trip.end_trip()
    reopening = (running_trip.staff, f"/staff/trips/{running_trip.trip.id}/reopen")

    assert post_concurrently(build_start_request(home_trip), reopening) == [200, 409]


def test_start_and_substitution_leave_one_trip_running(outbound_trip, home_trip, post_concurrently):
    outbound_trip.post_as_staff("cancel", {"note": "عطل"})
    body = {"driverId": home_trip.trip.driver_id, "vehicleId": VehicleFactory().id}
    path = f"/staff/trips/{TripFactory(is_running=True).id}/substitution"

    assert post_concurrently(build_start_request(home_trip), (home_trip.staff, path, body)) == [
        200,
        409,
    ]
