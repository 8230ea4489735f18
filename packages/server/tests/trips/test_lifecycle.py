"""Starting, ending, cancelling and reopening trips, and the timeouts."""

import pytest

from maqadi.common.clock import get_current_time
from maqadi.operations.leaving.services import end_all_bookings
from maqadi.trips.models import Trip
from maqadi.trips.services.lifecycle import close_timed_out_trips, finish_trip, reopen_trip
from maqadi.trips.timetable import build_today_filter
from tests.lines.factories import ClosureFactory
from tests.trips.factories import TripFactory
from tests.trips.support import list_notification_types


def test_repeated_start_notifies_riders_once(running_trip, riders):
    assert running_trip.start_trip().json()["status"] == "running"
    assert list_notification_types(riders[0]) == ["trip_started"]


def test_tomorrows_trip_cannot_start(outbound_trip, line):
    outbound_trip.trip = line.trips.filter(service_date="2027-01-11").first()

    assert outbound_trip.start_trip().json()["code"] == "trip_not_today"


def test_trip_without_riders_cannot_start(outbound_trip, riders):
    for rider in riders:
        outbound_trip.skip_ride(rider)

    assert outbound_trip.start_trip().json()["code"] == "trip_has_no_riders"


def test_started_trip_keeps_its_stored_pickups(running_trip, riders):
    riders[0].seat_requests.update(pickup_note="مكان آخر")

    assert running_trip.get_driver_view()["pickups"][0]["note"] == "شارع 14 رمضان"


def test_end_drops_off_boarded_riders_and_marks_no_one_absent(running_trip, riders):
    running_trip.mark_pickup(riders[0], "boarded")
    running_trip.mark_pickup(riders[1], "arrived")

    running_trip.end_trip()

    assert running_trip.list_statuses() == ["dropped_off", "arrived", "waiting"]


def test_end_of_the_trip_home_drops_off_no_one(home_trip, riders):
    home_trip.start_trip()
    home_trip.mark_pickup(riders[2], "boarded")

    home_trip.end_trip()

    assert home_trip.list_statuses()[0] == "boarded"


def test_leaving_withdraws_only_a_rider_who_has_not_boarded(running_trip, riders):
    running_trip.mark_pickup(riders[0], "boarded")

    running_trip.call(end_all_bookings, riders[0])
    running_trip.call(end_all_bookings, riders[1])

    assert running_trip.list_statuses() == ["boarded", "left", "waiting"]
    assert running_trip.get_progress(riders[0])["pickupStatus"] == "boarded"
    assert running_trip.get_rider_view(riders[1])["code"] == "not_found"


def test_cancellation_notifies_riders_and_the_driver(outbound_trip, riders):
    outbound_trip.post_as_staff("cancel", {"note": "عطل في المركبة"})

    assert list_notification_types(riders[0]) == ["trip_cancelled"]
    assert list_notification_types(outbound_trip.driver) == ["trip_cancelled"]


def test_finished_trip_cannot_be_cancelled(running_trip):
    running_trip.end_trip()

    assert running_trip.post_as_staff("cancel", {"note": "عطل"}).json()["code"] == "trip_ended"


def test_reopening_a_mistaken_end_puts_riders_back_on_board(running_trip, riders):
    running_trip.mark_pickup(riders[0], "boarded")
    running_trip.end_trip()

    assert running_trip.post_as_staff("reopen").json()["status"] == "running"
    assert running_trip.list_statuses() == ["boarded", "waiting", "waiting"]


def test_yesterdays_trip_cannot_be_reopened(running_trip, set_time):
    running_trip.post_as_staff("finish")
    set_time("2027-01-11T07:00")

    assert running_trip.post_as_staff("reopen").json()["code"] == "trip_not_reopenable"


@pytest.mark.parametrize(("now", "expected"), [("09:59", "running"), ("10:00", "finished")])
def test_running_trip_finishes_three_hours_after_its_start(running_trip, set_time, now, expected):
    set_time(f"2027-01-10T{now}")

    close_timed_out_trips()

    assert running_trip.get_staff_view()["status"] == expected


def test_unstarted_trip_is_cancelled_without_a_notification(outbound_trip, riders, set_time):
    set_time("2027-01-10T10:15")

    close_timed_out_trips()

    assert outbound_trip.get_staff_view()["cancelReason"] == "not_started"
    assert list_notification_types(riders[0]) == []


def test_reopened_trip_gets_a_new_timeout(outbound_trip, set_time):
    set_time("2027-01-10T10:15")
    close_timed_out_trips()
    outbound_trip.post_as_staff("reopen")

    close_timed_out_trips()

    assert outbound_trip.get_staff_view()["status"] == "scheduled"


@pytest.fixture
def night_trip(db, set_time):
    """A trip that was planned for 23:30 and ended at 00:10."""
    set_time("2027-01-10T23:30")
    trip = TripFactory(is_running=True, planned_start_at=get_current_time())
    set_time("2027-01-11T00:10")
    finish_trip(trip.id)
    return trip


def test_trip_ended_just_after_midnight_can_be_reopened(night_trip):
    assert reopen_trip(night_trip.id).trip.status == "running"


@pytest.mark.parametrize(("now", "expected_count"), [("00:15", 1), ("02:31", 0)])
def test_trip_ended_after_midnight_is_listed_until_its_timeout(
    night_trip, set_time, now, expected_count
):
    set_time(f"2027-01-11T{now}")

    assert Trip.objects.filter(build_today_filter()).count() == expected_count


def test_cancelled_trip_cannot_be_reopened_on_a_closure_date(outbound_trip):
    outbound_trip.post_as_staff("cancel", {"note": "عطل"})
    ClosureFactory(date=outbound_trip.trip.service_date)

    assert outbound_trip.post_as_staff("reopen").json()["code"] == "trip_not_reopenable"
