"""The family socket: what a link receives, and when it closes."""

import pytest
from asgiref.sync import sync_to_async

from maqadi.operations.leaving.services import end_all_bookings
from maqadi.realtime.groups import CloseCode
from maqadi.share_links import consumers
from maqadi.share_links.models import ShareLink
from maqadi.share_links.selectors import find_link_by_token
from maqadi.share_links.services import create_share_link, revoke_share_links
from tests.helpers import SOCKET_TIMEOUT_SECONDS, receive_close_code, receive_message
from tests.lines.factories import DriverFactory, VehicleFactory
from tests.trips.support import DISTANT_POINT

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def link(running_trip, riders):
    running_trip.send_position(DISTANT_POINT)
    return create_share_link(riders[0], running_trip.trip.id)


@pytest.fixture
async def socket(link, open_socket):
    communicator = await open_socket("/ws/family", token=link.token)
    await receive_message(communicator, "ready")
    return communicator


def revoke_all_links():
    revoke_share_links(ShareLink.objects.all())


async def assert_closes_without_message(socket, close_code):
    output = await socket.receive_output(SOCKET_TIMEOUT_SECONDS)
    assert output == {"type": "websocket.close", "code": close_code}


async def test_snapshot_holds_only_the_allowed_fields(
    link, line, running_trip, riders, open_socket
):
    rider_progress = await sync_to_async(running_trip.get_progress)(riders[0])

    socket = await open_socket("/ws/family", token=link.token)

    assert await receive_message(socket, "family_progress") == {
        "type": "family_progress",
        "tripStatus": "running",
        "pickupStatus": "waiting",
        "position": {
            "lat": DISTANT_POINT[0],
            "lng": DISTANT_POINT[1],
            "updatedAt": "2027-01-10T04:00:00+00:00",
        },
        "etaMinutes": rider_progress["etaMinutes"],
        "driverFirstName": "حيدر",
        "plate": line.vehicle.plate,
        "staleAt": "2027-01-10T04:01:30+00:00",
        "serverTime": "2027-01-10T04:00:00+00:00",
    }


async def test_positions_are_forwarded(socket, running_trip, set_time):
    set_time("2027-01-10T07:00:30")

    await sync_to_async(running_trip.send_position)((33.3410, 44.3450))

    assert (await receive_message(socket, "family_progress"))["position"]["lat"] == 33.3410


async def test_substitution_changes_the_name_and_plate(socket, running_trip):
    driver = await sync_to_async(DriverFactory)(display_name="سجاد عادل")
    vehicle = await sync_to_async(VehicleFactory)(plate="22 B 777")

    await sync_to_async(running_trip.substitute_driver)(driver, vehicle)

    message = await receive_message(socket, "family_progress")
    assert (message["driverFirstName"], message["plate"]) == ("سجاد", "22 B 777")


async def test_revocation_closes_an_open_socket(socket):
    await sync_to_async(revoke_all_links)()

    await assert_closes_without_message(socket, CloseCode.ACCESS_ENDED)


async def test_closed_socket_receives_no_later_position(socket, running_trip, set_time):
    await sync_to_async(revoke_all_links)()
    await receive_close_code(socket)
    set_time("2027-01-10T07:00:30")

    await sync_to_async(running_trip.send_position)((33.3410, 44.3450))

    assert await socket.receive_nothing()


async def test_revoked_link_receives_nothing(link, open_socket):
    await sync_to_async(revoke_all_links)()

    socket = await open_socket("/ws/family", token=link.token)

    await assert_closes_without_message(socket, CloseCode.TOKEN_INVALID)


async def test_link_revoked_while_connecting_receives_nothing(link, open_socket, monkeypatch):
    def find_then_revoke(token):
        found_link = find_link_by_token(token)
        revoke_all_links()
        return found_link

    monkeypatch.setattr(consumers, "find_link_by_token", find_then_revoke)

    socket = await open_socket("/ws/family", token=link.token)

    await assert_closes_without_message(socket, CloseCode.TOKEN_INVALID)


async def test_end_of_the_trip_closes_an_open_socket(socket, running_trip):
    await sync_to_async(running_trip.end_trip)()

    await assert_closes_without_message(socket, CloseCode.ACCESS_ENDED)


async def test_end_of_the_trip_reports_the_dropoff_before_closing(socket, running_trip, riders):
    await sync_to_async(running_trip.mark_pickup)(riders[0], "boarded")
    await receive_message(socket, "family_progress")

    await sync_to_async(running_trip.end_trip)()

    message = await receive_message(socket, "family_progress")
    assert (message["pickupStatus"], message["position"]) == ("dropped_off", None)
    await assert_closes_without_message(socket, CloseCode.ACCESS_ENDED)


async def test_link_of_a_cancelled_trip_receives_nothing(link, running_trip, open_socket):
    await sync_to_async(running_trip.post_as_staff)("cancel", {"note": "عطل"})

    socket = await open_socket("/ws/family", token=link.token)

    await assert_closes_without_message(socket, CloseCode.TOKEN_INVALID)


async def test_session_token_is_not_a_link(link, riders, open_socket):
    socket = await open_socket("/ws/family", user=riders[0])

    await assert_closes_without_message(socket, CloseCode.TOKEN_INVALID)


async def test_link_is_not_a_session_token(link, open_socket):
    socket = await open_socket(f"/ws/trips/{link.trip_id}", token=link.token)

    await assert_closes_without_message(socket, CloseCode.TOKEN_INVALID)


async def test_socket_is_read_only(socket, link):
    await socket.send_json_to({"type": "position", "tripId": link.trip_id, "lat": 33, "lng": 44})

    await assert_closes_without_message(socket, CloseCode.INVALID_MESSAGE)


@pytest.mark.parametrize("pickup_status", ["dropped_off", "skipped", "no_show", "left"])
async def test_trip_is_hidden_once_the_ride_is_over(
    pickup_status, link, running_trip, riders, set_time, open_socket
):
    def end_ride():
        if pickup_status == "dropped_off":
            running_trip.mark_pickup(riders[0], "boarded")
            running_trip.mark_pickup(riders[0], "dropped_off")
        elif pickup_status == "no_show":
            running_trip.mark_pickup(riders[0], "arrived")
            set_time("2027-01-10T07:20")
            running_trip.mark_pickup(riders[0], "no_show")
        elif pickup_status == "skipped":
            running_trip.skip_ride(riders[0])
        else:
            end_all_bookings(riders[0])

    await sync_to_async(end_ride)()

    socket = await open_socket("/ws/family", token=link.token)

    message = await receive_message(socket, "family_progress")
    assert message["pickupStatus"] == pickup_status
    assert not any(message[key] for key in ("position", "etaMinutes", "driverFirstName", "plate"))
