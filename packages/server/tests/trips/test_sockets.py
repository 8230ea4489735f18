"""The trip socket: who receives what, and when it closes."""

from unittest import mock

import pytest
from asgiref.sync import sync_to_async
from redis import Redis, RedisError

from maqadi.operations.leaving.services import end_all_bookings
from maqadi.realtime.groups import CloseCode
from tests.helpers import SOCKET_TIMEOUT_SECONDS, receive_close_code, receive_message
from tests.lines.factories import DriverFactory, LineFactory
from tests.trips.factories import create_riding_rider
from tests.trips.support import DISTANT_POINT, FIRST_STOP

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def open_trip_socket(running_trip, open_socket):
    async def open_for_user(user, *, waits_until_ready=True):
        socket = await open_socket(f"/ws/trips/{running_trip.trip.id}", user=user)
        if waits_until_ready:
            await receive_message(socket, "ready")
        return socket

    return open_for_user


def build_position(trip_client, point):
    return {"type": "position", "tripId": trip_client.trip.id, "lat": point[0], "lng": point[1]}


async def receive_progress(socket):
    return (await receive_message(socket, "rider_progress"))["progress"]


async def test_snapshot_on_connect_equals_the_http_progress(running_trip, riders, open_trip_socket):
    await sync_to_async(running_trip.send_position)(DISTANT_POINT)

    socket = await open_trip_socket(riders[0], waits_until_ready=False)

    assert await receive_progress(socket) == await sync_to_async(running_trip.get_progress)(
        riders[0]
    )


async def test_each_rider_gets_only_their_own_progress(running_trip, riders, open_trip_socket):
    first_socket, last_socket = await open_trip_socket(riders[0]), await open_trip_socket(riders[2])
    driver_socket = await open_trip_socket(running_trip.driver)

    await driver_socket.send_json_to(build_position(running_trip, DISTANT_POINT))

    first, last = await receive_progress(first_socket), await receive_progress(last_socket)
    assert first["etaMinutes"] < last["etaMinutes"]
    assert "pickups" not in first


async def test_staff_get_every_pickup(running_trip, open_trip_socket):
    staff_socket = await open_trip_socket(running_trip.staff)

    await sync_to_async(running_trip.send_position)(DISTANT_POINT)

    assert len((await receive_message(staff_socket, "trip_progress"))["progress"]["pickups"]) == 3


async def test_position_near_the_pickup_marks_it_near(running_trip, riders, open_trip_socket):
    rider_socket = await open_trip_socket(riders[0])
    driver_socket = await open_trip_socket(running_trip.driver)

    await driver_socket.send_json_to(build_position(running_trip, FIRST_STOP))

    statuses = [(await receive_progress(rider_socket))["pickupStatus"] for _ in range(2)]
    assert statuses == ["waiting", "near"]


@pytest.mark.parametrize(
    "create_user",
    [lambda: create_riding_rider(LineFactory()), lambda: DriverFactory().user],
    ids=["rider", "driver"],
)
async def test_user_of_another_line_receives_nothing(open_trip_socket, create_user):
    socket = await open_trip_socket(await sync_to_async(create_user)(), waits_until_ready=False)

    first_output = await socket.receive_output(SOCKET_TIMEOUT_SECONDS)

    assert (first_output["type"], first_output["code"]) == ("websocket.close", 4403)


async def test_reconnect_discards_a_plan_that_redis_failed_to_delete(
    running_trip, riders, open_trip_socket, set_time
):
    await sync_to_async(running_trip.send_position)(DISTANT_POINT)
    with mock.patch.object(Redis, "delete", side_effect=RedisError):
        await sync_to_async(running_trip.skip_ride)(riders[0])
    set_time("2027-01-10T07:00:05")
    rider_socket = await open_trip_socket(riders[0])
    driver_socket = await open_trip_socket(running_trip.driver)

    await driver_socket.send_json_to(build_position(running_trip, DISTANT_POINT))

    assert (await receive_progress(rider_socket))["position"] is None


async def test_rider_cannot_send_a_position(running_trip, riders, open_trip_socket):
    socket = await open_trip_socket(riders[0])

    await socket.send_json_to(build_position(running_trip, DISTANT_POINT))

    assert await receive_close_code(socket) == CloseCode.INVALID_MESSAGE


@pytest.mark.parametrize(
    "changes", [{"lat": 91}, {"lng": "NaN"}, {"tripId": 0}, {"recordedAt": "soon"}, {"lat": []}]
)
async def test_malformed_position_closes_the_socket(running_trip, open_trip_socket, changes):
    socket = await open_trip_socket(running_trip.driver)

    await socket.send_json_to(build_position(running_trip, DISTANT_POINT) | changes)

    assert await receive_close_code(socket) == CloseCode.INVALID_MESSAGE


async def test_end_of_the_trip_sends_the_status_and_closes(running_trip, riders, open_trip_socket):
    socket = await open_trip_socket(riders[0])

    await sync_to_async(running_trip.end_trip)()

    assert (await receive_progress(socket))["status"] == "finished"
    assert await receive_close_code(socket) == CloseCode.ACCESS_ENDED


async def test_leaving_closes_the_riders_socket(riders, open_trip_socket):
    socket = await open_trip_socket(riders[0])

    await sync_to_async(end_all_bookings)(riders[0])

    assert await receive_close_code(socket) == CloseCode.ACCESS_ENDED


async def test_substitution_closes_the_old_drivers_socket(running_trip, line, open_trip_socket):
    socket = await open_trip_socket(running_trip.driver)

    await sync_to_async(lambda: running_trip.substitute_driver(DriverFactory(), line.vehicle))()

    assert await receive_close_code(socket) == CloseCode.ACCESS_ENDED
