"""Near, arrived, the countdown, no-show, boarding and drop-off."""

import pytest

from tests.trips.support import FIRST_STOP, list_notification_types


def test_near_button_and_position_notify_once(running_trip, riders):
    running_trip.mark_pickup(riders[0], "near")
    running_trip.mark_pickup(riders[0], "near")
    running_trip.send_position(FIRST_STOP)

    assert list_notification_types(riders[0]).count("driver_near") == 1


def test_near_is_not_repeated_after_an_undone_skip(running_trip, riders):
    running_trip.mark_pickup(riders[0], "near")
    running_trip.skip_ride(riders[0])
    running_trip.undo_skip(riders[0])

    running_trip.mark_pickup(riders[0], "near")

    assert list_notification_types(riders[0]).count("driver_near") == 1


def test_second_arrived_keeps_the_countdown_deadline(running_trip, riders, set_time):
    running_trip.mark_pickup(riders[0], "arrived")
    set_time("2027-01-10T07:02")

    running_trip.mark_pickup(riders[0], "arrived")

    assert running_trip.get_progress(riders[0])["countdownEndsAt"] == "2027-01-10T04:03:00+00:00"
    assert list_notification_types(riders[0]).count("driver_arrived") == 1


@pytest.mark.parametrize(
    ("arrival_time", "marking_time", "expected_status_code"),
    [
        ("07:05", "07:14", 409),
        ("07:05", "07:15", 200),
        ("07:20", "07:22:59", 409),
        ("07:20", "07:23", 200),
    ],
)
def test_no_show_waits_for_the_deadline_and_the_planned_time(
    running_trip, riders, set_time, arrival_time, marking_time, expected_status_code
):
    set_time(f"2027-01-10T{arrival_time}")
    running_trip.mark_pickup(riders[0], "arrived")
    set_time(f"2027-01-10T{marking_time}")

    assert running_trip.mark_pickup(riders[0], "no_show").status_code == expected_status_code


def test_no_show_needs_an_arrival(running_trip, riders, set_time):
    set_time("2027-01-10T08:00")

    assert running_trip.mark_pickup(riders[0], "no_show").json()["code"] == "no_show_too_early"


@pytest.fixture
def no_show_rider(running_trip, riders, set_time):
    running_trip.mark_pickup(riders[0], "arrived")
    set_time("2027-01-10T07:16")
    running_trip.mark_pickup(riders[0], "no_show")
    return riders[0]


def test_no_show_notifies_the_rider(no_show_rider):
    assert list_notification_types(no_show_rider)[-1] == "no_show"


def test_no_show_can_be_corrected_to_boarded(running_trip, no_show_rider):
    running_trip.mark_pickup(no_show_rider, "boarded")

    assert running_trip.list_statuses()[0] == "boarded"


def test_drop_off_needs_boarding(running_trip, riders):
    assert (
        running_trip.mark_pickup(riders[0], "dropped_off").json()["code"]
        == "pickup_transition_invalid"
    )


def test_pickup_cannot_be_marked_before_the_start(outbound_trip, riders):
    assert outbound_trip.mark_pickup(riders[0], "arrived").json()["code"] == "trip_not_running"


def test_trip_home_has_one_pickup_at_the_destination(home_trip):
    view = home_trip.get_driver_view()

    assert [pickup["point"] for pickup in view["pickups"]] == [view["destination"]] * 3


def test_trip_home_drops_off_in_reverse_order(home_trip, riders):
    assert home_trip.list_rider_ids() == [str(rider.id) for rider in reversed(riders)]


def test_one_arrived_starts_everyones_countdown_on_the_trip_home(home_trip, riders):
    home_trip.start_trip()

    home_trip.mark_pickup(riders[0], "arrived")

    assert home_trip.list_statuses() == ["arrived"] * 3


def test_timeline_lists_events_in_order(running_trip, riders, set_time):
    running_trip.mark_pickup(riders[0], "arrived")
    set_time("2027-01-10T07:01")
    running_trip.mark_pickup(riders[0], "boarded")

    assert running_trip.get_staff_view()["pickups"][0]["events"] == [
        {"kind": "arrived", "at": "2027-01-10T07:00:00+03:00"},
        {"kind": "boarded", "at": "2027-01-10T07:01:00+03:00"},
    ]
