"""Positions: filtering, near detection, ETA, lateness, staleness and Redis faults."""

from unittest import mock

import pytest
from redis import ConnectionError as RedisConnectionError
from redis import Redis

from maqadi.common.redis import build_redis_key, get_redis_client
from maqadi.notifications.models import Notification
from maqadi.trips.live.tracker import PositionReport, TripTracker
from maqadi.trips.selectors.traces import list_trace_points
from maqadi.trips.services import traces
from tests.helpers import list_push_types
from tests.trips.support import DISTANT_POINT, FIRST_STOP, THIRD_STOP, drive_south


def test_out_of_order_position_is_dropped_and_near_is_pushed_once(running_trip, riders, set_time):
    set_time("2027-01-10T07:00:46")

    for lat, recorded_time in [(33.3230, "00:40"), (33.3260, "00:05"), (33.3228, "00:45")]:
        running_trip.send_position(
            (lat, 44.3450), recordedAt=f"2027-01-10T07:{recorded_time}+03:00"
        )

    running_trip.end_trip()
    assert [point.lat for point in list_trace_points(running_trip.trip)] == [33.3230, 33.3228]
    assert list_push_types(riders[0]) == ["trip_started", "driver_near"]


def test_near_notification_carries_the_eta(running_trip, riders):
    running_trip.send_position((33.3230, 44.3450))

    payload = Notification.objects.get(type="driver_near").payload
    assert payload["eta_minutes"] == running_trip.get_progress(riders[0])["etaMinutes"] > 0


def test_trip_without_recent_positions_is_stale_and_has_no_eta(running_trip, riders, set_time):
    set_time("2027-01-10T07:10")
    running_trip.send_position(DISTANT_POINT)
    set_time("2027-01-10T07:12")

    progress = running_trip.get_progress(riders[0])

    assert (progress["isStale"], progress["etaMinutes"]) == (True, None)
    assert progress["position"]["updatedAt"] == "2027-01-10T04:10:00+00:00"
    assert running_trip.get_staff_view()["exception"] == "stale"


def test_standing_vehicle_is_late_with_a_finite_eta(running_trip, riders, set_time):
    for minute in range(30, 41):
        set_time(f"2027-01-10T07:{minute}")
        running_trip.send_position(DISTANT_POINT)

    progress = running_trip.get_progress(riders[0])

    assert (progress["pickupStatus"], progress["isLate"]) == ("waiting", True)
    assert 0 < progress["etaMinutes"] < 60
    assert running_trip.get_staff_view()["exception"] == "late"


def test_eta_counts_the_stops_before_the_riders(running_trip, riders):
    running_trip.send_position(DISTANT_POINT)

    first, third = running_trip.get_progress(riders[0]), running_trip.get_progress(riders[2])

    assert (first["stopsBefore"], third["stopsBefore"]) == (0, 2)
    assert first["etaMinutes"] < third["etaMinutes"]


def test_eta_refers_to_the_drop_off_after_boarding(running_trip, riders):
    running_trip.send_position(FIRST_STOP)

    running_trip.mark_pickup(riders[0], "boarded")

    boarded, last_waiting = (
        running_trip.get_progress(riders[0]),
        running_trip.get_progress(riders[2]),
    )
    assert boarded["etaMinutes"] > last_waiting["etaMinutes"]


def test_passed_stop_leaves_the_eta_but_stays_unresolved(running_trip, riders, set_time):
    drive_south(running_trip, set_time, FIRST_STOP[0], 6)

    progress = running_trip.get_progress(riders[0])

    assert (progress["isPassed"], progress["etaMinutes"]) == (True, None)
    assert progress["pickupStatus"] == "near"
    assert running_trip.get_progress(riders[1])["stopsBefore"] == 0


@pytest.mark.parametrize(
    ("point", "fields"), [(THIRD_STOP, {}), ((33.3419, 44.3450), {"accuracy": 900})]
)
def test_impossible_or_inaccurate_position_is_dropped(
    running_trip, riders, set_time, point, fields
):
    running_trip.send_position(DISTANT_POINT)
    set_time("2027-01-10T07:00:05")

    running_trip.send_position(point, **fields)

    assert running_trip.get_progress(riders[0])["position"]["lat"] == DISTANT_POINT[0]


def test_tracking_recovers_after_a_bad_first_fix(running_trip, riders, set_time):
    running_trip.send_position((48.85, 2.35))

    drive_south(running_trip, set_time, DISTANT_POINT[0], 3)

    assert running_trip.get_progress(riders[0])["position"]["lng"] == 44.3450


def test_future_recorded_time_does_not_block_later_positions(running_trip, riders, set_time):
    running_trip.send_position(DISTANT_POINT, recordedAt="2030-01-01T00:00:00Z")
    set_time("2027-01-10T07:00:05")

    running_trip.send_position((33.3418, 44.3450))

    assert running_trip.get_progress(riders[0])["position"]["lat"] == 33.3418


@pytest.mark.parametrize(("now", "expected_lat"), [("00:05", DISTANT_POINT[0]), ("00:30", 33.3418)])
@pytest.mark.parametrize("recorded_at", ["2027-01-10T03:00:00Z", "0001-01-02T00:00:00Z"])
def test_tracking_restarts_after_the_phone_clock_is_set_back(
    running_trip, riders, set_time, recorded_at, now, expected_lat
):
    running_trip.send_position(DISTANT_POINT)
    set_time(f"2027-01-10T07:{now}")

    running_trip.send_position((33.3418, 44.3450), recordedAt=recorded_at)

    assert running_trip.get_progress(riders[0])["position"]["lat"] == expected_lat


def test_position_needs_no_sql_once_the_plan_is_loaded(
    running_trip, riders, set_time, django_assert_num_queries
):
    running_trip.send_position(DISTANT_POINT)
    set_time("2027-01-10T07:00:05")
    tracker = TripTracker(running_trip.trip.id, running_trip.driver.id)

    with django_assert_num_queries(0):
        tracker.add_position(PositionReport(33.3418, 44.3450))

    assert running_trip.get_progress(riders[0])["position"]["lat"] == 33.3418


def test_tracking_continues_after_redis_loses_its_data(running_trip, riders):
    running_trip.send_position(DISTANT_POINT)
    get_redis_client().delete(*get_redis_client().keys(build_redis_key("trip", "*")))

    running_trip.send_position(DISTANT_POINT)

    assert running_trip.get_progress(riders[0])["etaMinutes"] > 0


def test_saved_position_is_shown_while_redis_is_down(running_trip, riders):
    running_trip.send_position(DISTANT_POINT)
    traces.save_running_trip_positions()

    with mock.patch.object(Redis, "mget", side_effect=RedisConnectionError):
        progress = running_trip.get_progress(riders[0])

    assert progress["position"]["lat"] == DISTANT_POINT[0]
