"""Creating, editing, listing and deactivating lines."""

from datetime import time

import pytest

from maqadi.lines.models import Line
from maqadi.trips.models import Trip, TripStatus
from tests.accounts.factories import StaffFactory
from tests.bookings import steps
from tests.bookings.factories import AssignedRequestFactory, SubscriptionFactory
from tests.helpers import list_notification_types, run_concurrently
from tests.lines.factories import DriverFactory, LineFactory, VehicleFactory
from tests.operations.helpers import (
    build_line_body,
    edit_line,
    get_error,
    list_values,
    set_active,
)

pytestmark = pytest.mark.usefixtures("staff")


def list_seat_numbers(client, line_id):
    return [seat["number"] for seat in client.get(f"/staff/lines/{line_id}/seats").json()]


def test_new_line_is_named_after_its_ends(staff_client):
    response = staff_client.post("/staff/lines", build_line_body())

    assert (response.status_code, response.json()["name"]) == (201, "المنصور ← جامعة بغداد")


def test_new_line_gets_a_seat_per_capacity(staff_client):
    line_id = staff_client.post("/staff/lines", build_line_body(capacity="٤")).json()["id"]

    assert list_seat_numbers(staff_client, line_id) == [1, 2, 3, 4]


def test_new_line_gets_its_trips_at_once(staff_client):
    staff_client.post("/staff/lines", build_line_body())

    assert Trip.objects.filter(service_date="2027-01-10").count() == 2


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"returnTime": "07:00"}, ("return_not_after_arrival", "returnTime")),
        ({"endsNextDay": True}, ("ride_too_long", "returnTime")),
        ({"destination": {"lat": 33.3151, "lng": 44.3451}}, ("points_too_close", "destination")),
        ({"capacity": 12}, ("capacity_exceeds_vehicle", "capacity")),
        ({"priceIqd": 75}, ("field_invalid", "priceIqd")),
        ({"neighbourhood": "ا" * 81}, ("field_too_long", "neighbourhood")),
    ],
)
def test_invalid_line_is_refused(staff_client, overrides, expected_error):
    response = staff_client.post("/staff/lines", build_line_body(**overrides))

    assert (get_error(response), Line.objects.count()) == (expected_error, 0)


@pytest.mark.parametrize("driver_state", [{"is_verified": False}, {"is_active": False}])
def test_unavailable_driver_cannot_be_assigned(staff_client, driver_state):
    response = edit_line(staff_client, LineFactory(), driverId=DriverFactory(**driver_state).id)

    assert get_error(response) == ("driver_not_assignable", "driverId")


def test_inactive_vehicle_cannot_be_assigned(staff_client):
    body = build_line_body(vehicleId=VehicleFactory(is_active=False).id)

    assert get_error(staff_client.post("/staff/lines", body))[0] == "vehicle_not_assignable"


def test_line_with_a_deactivated_driver_can_still_be_edited(staff_client):
    line = LineFactory(driver__is_active=False)

    assert edit_line(staff_client, line, priceIqd=80_000).json()["priceIqd"] == 80_000


@pytest.mark.parametrize("resource", ["driver", "vehicle"])
def test_overlapping_assignment_is_refused(staff_client, resource):
    shared_id = getattr(LineFactory(), f"{resource}_id")
    body = build_line_body(arrivalTime="08:30", returnTime="17:00", **{f"{resource}Id": shared_id})

    response = staff_client.post("/staff/lines", body)

    assert get_error(response) == (f"{resource}_assignment_overlap", f"{resource}Id")


def test_driver_and_vehicle_can_serve_a_later_line(staff_client):
    body = build_line_body(LineFactory(), arrivalTime="09:00", returnTime="15:30")

    assert staff_client.post("/staff/lines", body).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_lines_cannot_take_one_driver(create_client):
    driver = DriverFactory()
    calls = [(create_client(StaffFactory()), build_line_body(driverId=driver.id)) for _ in range(4)]

    responses = run_concurrently(
        *(
            lambda client=client, body=body: client.post("/staff/lines", body)
            for client, body in calls
        )
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_capacity_cannot_drop_a_held_seat(staff_client):
    line = LineFactory()
    AssignedRequestFactory(line=line, seat=line.seats.get(number=9))

    assert get_error(edit_line(staff_client, line, capacity=8))[0] == "capacity_drops_seat"


def test_reduced_capacity_hides_the_last_seats(staff_client):
    line = LineFactory()

    edit_line(staff_client, line, capacity=2)

    assert list_seat_numbers(staff_client, line.id) == [1, 2]


def test_price_change_keeps_the_amount_of_a_started_payment(staff_client):
    request = AssignedRequestFactory()
    payment = steps.open_session(request)

    edit_line(staff_client, request.line, priceIqd=90_000)

    assert steps.open_session(request) == payment
    assert steps.deliver_result(payment).amount_iqd == 75_000


def test_pickups_move_with_the_arrival_time(staff_client):
    subscription = SubscriptionFactory(request__pickup_time=time(7, 15))

    edit_line(staff_client, subscription.line, arrivalTime="07:30")

    assert steps.reload_row(subscription.request).pickup_time == time(6, 45)
    assert list_notification_types(subscription.rider) == ["pickup_changed"]


def test_changed_return_time_is_told_to_the_riders(staff_client):
    subscription = SubscriptionFactory()

    edit_line(staff_client, subscription.line, returnTime="13:00")

    assert list_notification_types(subscription.rider) == ["pickup_changed"]


def test_raised_capacity_adds_seats(staff_client):
    line = LineFactory(capacity=2)

    edit_line(staff_client, line, capacity=3)

    assert list_seat_numbers(staff_client, line.id) == [1, 2, 3]


def test_new_driver_takes_over_the_scheduled_trips(staff_client):
    line, driver = LineFactory(), DriverFactory()
    edit_line(staff_client, line)

    edit_line(staff_client, line, driverId=driver.id)

    assert {trip.driver for trip in Trip.objects.all()} == {driver}


@pytest.mark.parametrize("booking_factory", [SubscriptionFactory, AssignedRequestFactory])
def test_line_with_a_rider_cannot_be_deactivated(staff_client, booking_factory):
    response = set_active(staff_client, f"/staff/lines/{booking_factory().line_id}", False)

    assert get_error(response)[0] == "line_has_riders"


def test_deactivation_cancels_the_scheduled_trips(staff_client):
    line = LineFactory()
    edit_line(staff_client, line)

    set_active(staff_client, f"/staff/lines/{line.id}", False)

    assert {trip.status for trip in Trip.objects.all()} == {TripStatus.CANCELLED}


def test_reactivation_is_refused_when_the_driver_is_busy(staff_client):
    line = LineFactory(is_active=False, driver=LineFactory().driver)

    response = set_active(staff_client, f"/staff/lines/{line.id}", True)

    assert get_error(response)[0] == "driver_assignment_overlap"


def test_subsets_list_and_count_their_lines(staff_client):
    LineFactory(name="free")
    SubscriptionFactory(line__name="full", line__capacity=1, line__vehicle__is_active=False)
    LineFactory(name="inactive", is_active=False)

    names = {
        subset: list_values(staff_client.get("/staff/lines", {"subset": subset}), "name")
        for subset in ("active", "has_free_seats", "needs_assignment", "inactive")
    }

    assert names == {
        "active": ["free", "full"],
        "has_free_seats": ["free"],
        "needs_assignment": ["full"],
        "inactive": ["inactive"],
    }
    assert staff_client.get("/staff/lines/counts").json() == {
        "activeCount": 2,
        "hasFreeSeatsCount": 1,
        "needsAssignmentCount": 1,
        "inactiveCount": 1,
        "assignableDriverCount": 3,
        "assignableVehicleCount": 2,
    }


def test_line_search_ignores_spelling(staff_client):
    staff_client.post("/staff/lines", build_line_body(neighbourhood="الأعظمية"))
    staff_client.post("/staff/lines", build_line_body())

    response = staff_client.get("/staff/lines", {"search": "جامعه الاعظميه"})

    assert list_values(response, "neighbourhood") == ["الأعظمية"]
