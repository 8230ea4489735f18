"""Who can read and write a trip over HTTP."""

import json

import pytest

from maqadi.trips.selectors.access import filter_user_trips, find_running_trip
from tests.lines.factories import DriverFactory, LineFactory
from tests.trips.factories import create_riding_rider
from tests.trips.support import DISTANT_POINT, SECOND_STOP


def test_rider_of_another_line_gets_not_found(running_trip):
    other_rider = create_riding_rider(LineFactory())

    assert running_trip.get_rider_view(other_rider)["code"] == "not_found"
    assert not filter_user_trips(other_rider).filter(id=running_trip.trip.id).exists()


@pytest.mark.parametrize("action", ["start", "end", "positions", "pickups/{rider_id}"])
def test_another_driver_gets_not_found(running_trip, riders, action):
    running_trip.driver = DriverFactory().user
    body = {"kind": "near", "lat": 33.3, "lng": 44.3}

    assert (
        running_trip.post_as_driver(action.format(rider_id=riders[0].id), body).status_code == 404
    )


def test_unverified_driver_cannot_start(outbound_trip, line):
    line.driver.is_verified = False
    line.driver.save()

    assert outbound_trip.start_trip().status_code == 404


def test_rider_sees_nothing_of_another_rider(running_trip, riders):
    running_trip.send_position(DISTANT_POINT)

    body = json.dumps(running_trip.get_rider_view(riders[0]), ensure_ascii=False)

    assert str(riders[1].id) not in body
    assert riders[1].phone not in body
    assert str(SECOND_STOP[1]) not in body


def test_rider_gets_the_drivers_phone_only_while_the_trip_runs(outbound_trip, riders):
    phones = []
    for change_status in (lambda: None, outbound_trip.start_trip, outbound_trip.end_trip):
        change_status()
        phones.append(outbound_trip.get_rider_view(riders[0])["driver"]["phone"])

    assert phones == [None, outbound_trip.driver.phone, None]


def test_rider_who_skipped_gets_no_position(running_trip, riders):
    running_trip.send_position(DISTANT_POINT)

    running_trip.skip_ride(riders[0])

    assert running_trip.get_progress(riders[0])["position"] is None


def test_running_trip_is_found_for_its_rider_and_driver(running_trip, riders):
    assert (
        find_running_trip(riders[0]) == find_running_trip(running_trip.driver) == running_trip.trip
    )


def test_driver_list_has_a_fixed_query_count(
    running_trip, create_client, django_assert_num_queries
):
    client = create_client(running_trip.driver)

    with django_assert_num_queries(7):
        days = client.get("/driver/trips").json()

    assert [len(days["today"]), len(days["tomorrow"])] == [2, 2]
