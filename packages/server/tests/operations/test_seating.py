"""The seat plan, pickups and moving a paid rider."""

from datetime import time

import pytest

from maqadi.bookings.models import Subscription
from maqadi.lines.models import Seat
from maqadi.trips.models import Trip
from maqadi.trips.services.generation import sync_scheduled_trips
from tests.accounts.factories import StaffFactory
from tests.bookings import steps
from tests.bookings.factories import AssignedRequestFactory, SeatRequestFactory
from tests.helpers import list_notification_types, run_concurrently
from tests.lines.factories import LineFactory
from tests.operations.helpers import get_error

PICKUP = {"pickup": {"lat": 33.32, "lng": 44.35}, "pickupTime": "07:05", "pickupNote": "الصيدلية"}


@pytest.fixture
def subscription(staff):
    """A paid month on seat 1, from 10 January to 10 February."""
    return steps.pay_month(AssignedRequestFactory())


def move_rider(client, request, line, seat_number=5, **extra):
    body = {"lineId": line.id, "seatNumber": seat_number, **extra}
    return client.post(f"/staff/requests/{request.id}/move", body)


def list_seats(client, line):
    return client.get(f"/staff/lines/{line.id}/seats").json()


def test_seat_plan_shows_each_holder(staff_client, subscription):
    held_request = AssignedRequestFactory(line=subscription.line)

    taken_seat, held_seat, free_seat, *_ = list_seats(staff_client, subscription.line)

    assert (taken_seat["status"], taken_seat["holder"]["paidEndDate"]) == ("taken", "2027-02-10")
    assert (held_seat["status"], held_seat["holder"]["requestId"]) == ("held", held_request.id)
    assert (free_seat["status"], free_seat["holder"]) == ("free", None)


def test_seat_plan_shows_schedule_differences(staff_client, subscription):
    subscription.rider.schedule_days.filter(weekday=2).update(return_time=time(12, 0))

    holder = list_seats(staff_client, subscription.line)[0]["holder"]

    assert holder["scheduleDifferences"] == [
        {"weekday": 2, "arrivalTime": "08:00", "returnTime": "12:00"}
    ]


def test_edited_pickup_retimes_the_trip_and_tells_the_rider(staff_client, subscription):
    sync_scheduled_trips()

    staff_client.put(f"/staff/requests/{subscription.request_id}/pickup", PICKUP)

    trip = Trip.objects.get(service_date="2027-01-10", direction="to_dest")
    assert trip.planned_start_at.isoformat() == "2027-01-10T04:05:00+00:00"
    assert list_notification_types(subscription.rider)[-1] == "pickup_changed"


def test_pickup_after_the_arrival_is_refused(staff_client, subscription):
    path = f"/staff/requests/{subscription.request_id}/pickup"

    response = staff_client.put(path, PICKUP | {"pickupTime": "08:05"})

    assert get_error(response) == ("pickup_time_invalid", "pickupTime")


def test_request_without_a_seat_has_no_pickup_to_edit(staff_client):
    response = staff_client.put(f"/staff/requests/{SeatRequestFactory().id}/pickup", PICKUP)

    assert get_error(response)[0] == "rider_not_seated"


def test_move_swaps_the_seat_and_tells_the_rider(staff_client, subscription):
    move_rider(staff_client, subscription.request, subscription.line)

    assert list(Seat.objects.exclude(rider=None).values_list("number", "status")) == [(5, "taken")]
    assert list_notification_types(subscription.rider)[-1] == "seat_moved"


@pytest.mark.parametrize("start_renewal", [steps.pay_month, steps.open_session])
def test_move_takes_the_renewal_along_with_unchanged_dates(
    staff_client, subscription, set_time, start_renewal
):
    set_time("2027-02-05T09:00")
    start_renewal(subscription.request)
    periods = Subscription.objects.order_by("id").values_list("start_date", "end_date", "status")
    expected_periods, line = list(periods.all()), LineFactory()

    move_rider(staff_client, subscription.request, line, pickup=PICKUP)

    assert list(periods.filter(line=line, seat__line=line, seat__number=5)) == expected_periods


def test_move_to_another_line_needs_a_pickup(staff_client, subscription):
    response = move_rider(staff_client, subscription.request, LineFactory())

    assert get_error(response) == ("field_required", "pickup")


def test_move_applies_the_operating_days(staff_client, subscription):
    line = LineFactory(operating_days=[0, 1])

    move_rider(staff_client, subscription.request, line, pickup=PICKUP)

    enabled_days = subscription.rider.schedule_days.filter(is_enabled=True)
    assert {day.weekday for day in enabled_days} == {0, 1}


def test_move_enables_the_days_that_only_the_new_line_serves(staff_client, subscription):
    subscription.rider.schedule_days.filter(weekday=0).update(is_enabled=False)
    line = LineFactory(operating_days=[0, 5, 6])

    move_rider(staff_client, subscription.request, line, pickup=PICKUP)

    enabled_days = subscription.rider.schedule_days.filter(is_enabled=True)
    assert {day.weekday for day in enabled_days} == {5, 6}


def test_move_updates_the_trips_of_both_lines(staff_client, subscription):
    line = LineFactory()
    sync_scheduled_trips()

    move_rider(staff_client, subscription.request, line, pickup=PICKUP)

    assert {trip.line for trip in Trip.objects.filter(rider_count=1)} == {line}


def test_move_to_a_held_seat_is_refused(staff_client, subscription):
    held_seat = AssignedRequestFactory(line=subscription.line).seat

    response = move_rider(staff_client, subscription.request, subscription.line, held_seat.number)

    assert get_error(response)[0] == "seat_taken"


def test_move_to_an_inactive_line_is_refused(staff_client, subscription):
    line = LineFactory(is_active=False)

    response = move_rider(staff_client, subscription.request, line, pickup=PICKUP)

    assert get_error(response)[0] == "line_unavailable"


def test_unpaid_rider_cannot_be_moved(staff_client):
    request = AssignedRequestFactory()

    assert get_error(move_rider(staff_client, request, request.line))[0] == "rider_not_seated"


@pytest.mark.django_db(transaction=True)
def test_concurrent_moves_to_one_seat_admit_one_rider(staff_client, subscription, create_client):
    line, other_client = subscription.line, create_client(StaffFactory())
    other_request = steps.pay_month(AssignedRequestFactory(line=line)).request

    responses = run_concurrently(
        lambda: move_rider(staff_client, subscription.request, line),
        lambda: move_rider(other_client, other_request, line),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
