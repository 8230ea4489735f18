"""Starting, ending, cancelling and reopening trips, and the timeouts."""

import pytest

from maqadi.operations.leaving.services import end_all_bookings
from maqadi.trips.services.lifecycle import close_timed_out_trips
from tests.helpers import run_concurrently
from tests.trips.support import list_notification_types


def test_repeated_start_notifies_riders_once(running, riders):
    assert running.start().json()["status"] == "running"
    assert list_notification_types(riders[0]) == ["trip_started"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_starts_of_two_trips_start_one(outbound, home, create_client):
    clients = {leg: create_client(leg.driver) for leg in (outbound, home)}

    responses = run_concurrently(
        lambda: clients[outbound].post(f"/driver/trips/{outbound.trip.id}/start"),
        lambda: clients[home].post(f"/driver/trips/{home.trip.id}/start"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_tomorrows_trip_cannot_start(outbound, line):
    outbound.trip = line.trips.filter(service_date="2027-01-11").first()

    assert outbound.start().json()["code"] == "trip_not_today"


def test_trip_without_riders_cannot_start(outbound, riders):
    for rider in riders:
        outbound.skip(rider)

    assert outbound.start().json()["code"] == "trip_has_no_riders"


def test_started_trip_keeps_its_stored_pickups(running, riders):
    riders[0].seat_requests.update(pickup_note="مكان آخر")

    assert running.get_driver_view()["pickups"][0]["note"] == "شارع 14 رمضان"


def test_end_drops_off_boarded_riders_and_marks_no_one_absent(running, riders):
    running.mark(riders[0], "boarded")
    running.mark(riders[1], "arrived")

    running.end()

    assert running.list_statuses() == ["dropped_off", "arrived", "waiting"]


def test_end_of_the_trip_home_drops_off_no_one(home, riders):
    home.start()
    home.mark(riders[2], "boarded")

    home.end()

    assert home.list_statuses()[0] == "boarded"


def test_leaving_withdraws_only_a_rider_who_has_not_boarded(running, riders):
    running.mark(riders[0], "boarded")

    running.call(end_all_bookings, riders[0])
    running.call(end_all_bookings, riders[1])

    assert running.list_statuses() == ["boarded", "left", "waiting"]
    assert running.get_progress(riders[0])["pickupStatus"] == "boarded"
    assert running.get_rider_view(riders[1])["code"] == "not_found"


def test_cancellation_notifies_riders_and_the_driver(outbound, riders):
    outbound.post_as_staff("cancel", {"note": "عطل في المركبة"})

    assert list_notification_types(riders[0]) == ["trip_cancelled"]
    assert list_notification_types(outbound.driver) == ["trip_cancelled"]


def test_finished_trip_cannot_be_cancelled(running):
    running.end()

    assert running.post_as_staff("cancel", {"note": "عطل"}).json()["code"] == "trip_ended"


def test_reopening_a_mistaken_end_puts_riders_back_on_board(running, riders):
    running.mark(riders[0], "boarded")
    running.end()

    assert running.post_as_staff("reopen").json()["status"] == "running"
    assert running.list_statuses() == ["boarded", "waiting", "waiting"]


def test_yesterdays_trip_cannot_be_reopened(running, set_time):
    running.post_as_staff("finish")
    set_time("2027-01-11T07:00")

    assert running.post_as_staff("reopen").json()["code"] == "trip_not_reopenable"


@pytest.mark.parametrize(("now", "expected"), [("09:59", "running"), ("10:00", "finished")])
def test_forgotten_trip_finishes_three_hours_after_its_start(running, set_time, now, expected):
    set_time(f"2027-01-10T{now}")

    close_timed_out_trips()

    assert running.get_staff_view()["status"] == expected


def test_unstarted_trip_is_cancelled_without_a_notification(outbound, riders, set_time):
    set_time("2027-01-10T10:15")

    close_timed_out_trips()

    assert outbound.get_staff_view()["cancelReason"] == "not_started"
    assert list_notification_types(riders[0]) == []


def test_reopened_trip_gets_a_new_timeout(outbound, set_time):
    set_time("2027-01-10T10:15")
    close_timed_out_trips()
    outbound.post_as_staff("reopen")

    close_timed_out_trips()

    assert outbound.get_staff_view()["status"] == "scheduled"
