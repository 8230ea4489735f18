"""Near, arrived, the countdown, no-show, boarding and drop-off."""

import pytest

from tests.trips.support import FIRST_STOP, list_notification_types


def test_near_button_and_position_notify_once(running, riders):
    running.mark(riders[0], "near")
    running.mark(riders[0], "near")
    running.send_position(FIRST_STOP)

    assert list_notification_types(riders[0]).count("driver_near") == 1


def test_near_is_not_repeated_after_an_undone_skip(running, riders):
    running.mark(riders[0], "near")
    running.skip(riders[0])
    running.undo_skip(riders[0])

    running.mark(riders[0], "near")

    assert list_notification_types(riders[0]).count("driver_near") == 1


def test_second_arrived_keeps_the_countdown_deadline(running, riders, set_time):
    running.mark(riders[0], "arrived")
    set_time("2027-01-10T07:02")

    running.mark(riders[0], "arrived")

    assert running.get_progress(riders[0])["countdownEndsAt"] == "2027-01-10T04:03:00+00:00"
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
    running, riders, set_time, arrival_time, marking_time, expected_status_code
):
    set_time(f"2027-01-10T{arrival_time}")
    running.mark(riders[0], "arrived")
    set_time(f"2027-01-10T{marking_time}")

    assert running.mark(riders[0], "no_show").status_code == expected_status_code


def test_no_show_needs_an_arrival(running, riders, set_time):
    set_time("2027-01-10T08:00")

    assert running.mark(riders[0], "no_show").json()["code"] == "no_show_too_early"


def test_no_show_notifies_and_can_be_corrected(running, riders, set_time):
    running.mark(riders[0], "arrived")
    set_time("2027-01-10T07:16")
    running.mark(riders[0], "no_show")

    running.mark(riders[0], "boarded")

    assert list_notification_types(riders[0])[-1] == "no_show"
    assert running.list_statuses()[0] == "boarded"


def test_drop_off_needs_boarding(running, riders):
    assert running.mark(riders[0], "dropped_off").json()["code"] == "pickup_transition_invalid"


def test_pickup_cannot_be_marked_before_the_start(outbound, riders):
    assert outbound.mark(riders[0], "arrived").json()["code"] == "trip_not_running"


def test_trip_home_meets_at_the_destination_and_drops_off_in_reverse(home, riders, line):
    view = home.get_driver_view()

    assert home.list_rider_ids() == [str(rider.id) for rider in reversed(riders)]
    assert [pickup["point"] for pickup in view["pickups"]] == [view["destination"]] * 3


def test_one_arrived_starts_everyones_countdown_on_the_trip_home(home, riders):
    home.start()

    home.mark(riders[0], "arrived")

    assert home.list_statuses() == ["arrived"] * 3


def test_timeline_lists_events_in_order(running, riders, set_time):
    running.mark(riders[0], "arrived")
    set_time("2027-01-10T07:01")
    running.mark(riders[0], "boarded")

    assert running.get_staff_view()["pickups"][0]["events"] == [
        {"kind": "arrived", "at": "2027-01-10T07:00:00+03:00"},
        {"kind": "boarded", "at": "2027-01-10T07:01:00+03:00"},
    ]
