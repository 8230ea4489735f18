"""A socket's tracker keeps a copy of the trip's state, which must never override Redis."""

from unittest import mock

import pytest
from asgiref.sync import sync_to_async
from redis import RedisError

from maqadi.common.redis import build_redis_key, get_redis_client
from maqadi.trips.live import store
from maqadi.trips.live import tracker as tracker_module
from maqadi.trips.live.tracker import PositionReport, TripTracker
from tests.lines.factories import DriverFactory
from tests.trips.support import DISTANT_POINT, FIRST_STOP

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("open_socket")]

NEXT_REPORT = PositionReport(33.3418, 44.3450)


@pytest.fixture
def tracker(running_trip, set_time):
    """A tracker whose last position, 5 s ago, was DISTANT_POINT."""
    trip_tracker = TripTracker(running_trip.trip.id, running_trip.driver.id)
    trip_tracker.add_position(PositionReport(*DISTANT_POINT))
    set_time("2027-01-10T07:00:05")
    return trip_tracker


def read_last_lat(tracker):
    return store.read_live_values(tracker.trip_id).last_position.lat


async def test_next_position_needs_no_thread(tracker, monkeypatch):
    monkeypatch.setattr(tracker_module, "run_database_call", None)

    await tracker.add_position_async(NEXT_REPORT)

    assert read_last_lat(tracker) == NEXT_REPORT.lat


async def test_next_position_finds_near_riders(tracker, riders, set_time):
    set_time("2027-01-10T07:04")

    assert await tracker.add_position_async(PositionReport(*FIRST_STOP)) == [riders[0].id]


async def test_position_older_than_an_http_position_is_dropped(tracker, running_trip):
    await sync_to_async(running_trip.send_position)((33.3417, 44.3450))

    await tracker.add_position_async(NEXT_REPORT)

    assert read_last_lat(tracker) == 33.3417


async def test_position_after_a_skip_uses_the_new_plan(tracker, running_trip, riders, set_time):
    await sync_to_async(running_trip.skip_ride)(riders[0])
    set_time("2027-01-10T07:04")

    assert await tracker.add_position_async(PositionReport(*FIRST_STOP)) == []
    assert read_last_lat(tracker) == FIRST_STOP[0]


@pytest.mark.parametrize(
    "change_trip",
    [
        lambda client: client.end_trip(),
        lambda client: client.post_as_staff("cancel", {"note": "عطل"}),
        lambda client: client.substitute_driver(DriverFactory(), client.trip.vehicle),
    ],
    ids=["end", "cancel", "substitution"],
)
async def test_position_after_losing_the_trip_is_ignored(tracker, running_trip, change_trip):
    assert (await sync_to_async(change_trip)(running_trip)).status_code == 200

    await tracker.add_position_async(NEXT_REPORT)

    assert read_last_lat(tracker) == DISTANT_POINT[0]


def test_position_that_races_the_end_of_the_trip_is_ignored(tracker, running_trip, monkeypatch):
    write_update = tracker_module.write_update

    def end_trip_and_write(update):
        running_trip.end_trip()
        return write_update(update)

    monkeypatch.setattr(tracker_module, "write_update", end_trip_and_write)

    tracker.add_position(NEXT_REPORT)

    assert read_last_lat(tracker) == DISTANT_POINT[0]


async def test_position_is_stored_after_redis_loses_its_data(tracker):
    get_redis_client().delete(*get_redis_client().keys(build_redis_key("trip", "*")))

    await tracker.add_position_async(NEXT_REPORT)

    assert read_last_lat(tracker) == NEXT_REPORT.lat


@pytest.mark.parametrize("error", [RedisError, TimeoutError])
async def test_position_is_stored_after_a_failed_write(tracker, async_redis, error):
    with mock.patch.object(async_redis, "execute_command", side_effect=error):
        await tracker.add_position_async(NEXT_REPORT)

    assert read_last_lat(tracker) == NEXT_REPORT.lat


async def test_position_is_stored_once_after_a_lost_reply(tracker, monkeypatch, set_time):
    write_update_async = tracker_module.write_update_async

    async def write_and_time_out(update):
        await write_update_async(update)
        set_time("2027-01-10T07:00:06")
        return False

    monkeypatch.setattr(tracker_module, "write_update_async", write_and_time_out)

    await tracker.add_position_async(NEXT_REPORT)

    trace_rows = store.pop_trace_rows([tracker.trip_id])[tracker.trip_id]
    assert [row[0] for row in trace_rows] == [DISTANT_POINT[0], NEXT_REPORT.lat]
