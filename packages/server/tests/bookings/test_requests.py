"""Submitting, listing and cancelling requests."""

import pytest

from maqadi.bookings.models import SeatRequest
from tests.bookings.factories import AssignedRequestFactory, SeatRequestFactory
from tests.bookings.steps import create_request, open_session, reload_row

BODY = {
    "start": {"lat": 33.3150, "lng": 44.3450},
    "startLabel": "المنصور",
    "destination": {"lat": 33.2730, "lng": 44.3790},
    "destinationType": "university",
    "destinationName": "جامعة بغداد",
    "arrivalTime": "08:00",
    "returnTime": "14:30",
    "endsNextDay": False,
    "scheduleMode": "weekly",
}
NIGHT_TIMES = {"arrivalTime": "20:00", "returnTime": "08:00"}


def test_submitted_request_echoes_its_details(rider_client):
    response = rider_client.post("/requests", BODY)

    assert response.status_code == 201
    assert response.json().items() >= (BODY | {"status": "submitted", "assignment": None}).items()


def test_night_shift_is_accepted_with_the_next_day_switch(rider_client):
    body = BODY | NIGHT_TIMES | {"scheduleMode": "shift", "endsNextDay": True}

    assert rider_client.post("/requests", body).status_code == 201


@pytest.mark.parametrize(
    ("changes", "code", "field"),
    [
        ({"returnTime": "07:00"}, "return_not_after_arrival", "returnTime"),
        ({"returnTime": "08:00"}, "return_not_after_arrival", "returnTime"),
        (NIGHT_TIMES | {"scheduleMode": "shift"}, "return_not_after_arrival", "returnTime"),
        (NIGHT_TIMES | {"endsNextDay": True}, "next_day_requires_shift", "endsNextDay"),
        ({"scheduleMode": "shift", "endsNextDay": True}, "ride_too_long", "returnTime"),
        ({"destination": {"lat": 33.3194, "lng": 44.3450}}, "points_too_close", "destination"),
        ({"start": None}, "field_required", "start"),
        ({"startLabel": " "}, "field_required", "startLabel"),
        ({"destinationName": "ج" * 81}, "field_too_long", "destinationName"),
    ],
)
def test_invalid_request_is_refused_and_not_saved(rider_client, changes, code, field):
    response = rider_client.post("/requests", BODY | changes)

    assert response.status_code == 400
    assert (response.json()["code"], response.json()["field"]) == (code, field)
    assert not SeatRequest.objects.exists()


def test_second_open_request_is_refused(rider, rider_client):
    create_request(rider)

    assert rider_client.post("/requests", BODY).json()["code"] == "request_already_open"


def test_eligibility_names_the_open_request(rider, rider_client):
    request = create_request(rider)

    eligibility = rider_client.get("/requests/eligibility").json()

    assert (eligibility["blocker"], eligibility["openRequestId"]) == ("open_request", request.id)


def test_eligibility_names_the_day_from_which_a_paid_rider_can_request(subscription, rider_client):
    assert rider_client.get("/requests/eligibility").json() == {
        "blocker": "paid_period",
        "openRequestId": None,
        "paidUntilDate": "2027-02-10",
        "allowedFromDate": "2027-01-27",
    }


@pytest.mark.parametrize(("now", "expected"), [("2027-01-26T23:59", 409), ("2027-01-27", 201)])
def test_paid_rider_can_request_only_in_the_last_14_days(
    subscription, rider_client, set_time, now, expected
):
    set_time(now)

    assert rider_client.post("/requests", BODY).status_code == expected


def test_cancelling_frees_the_held_seat(held_request, rider_client):
    response = rider_client.post(f"/requests/{held_request.id}/cancel")

    assert response.json()["status"] == "cancelled"
    assert reload_row(held_request.seat).status == "free"


def test_cancelling_ends_the_pending_subscription_and_its_session(held_request, rider_client):
    payment = open_session(held_request)

    rider_client.post(f"/requests/{held_request.id}/cancel")

    assert (reload_row(payment).status, reload_row(payment.subscription).status) == (
        "expired",
        "cancelled",
    )


def test_repeated_cancellation_succeeds(held_request, rider_client):
    rider_client.post(f"/requests/{held_request.id}/cancel")

    assert rider_client.post(f"/requests/{held_request.id}/cancel").status_code == 200


def test_paid_request_cannot_be_cancelled(subscription, rider_client):
    response = rider_client.post(f"/requests/{subscription.request_id}/cancel")

    assert response.json()["code"] == "request_status_changed"
    assert reload_row(subscription.seat).status == "taken"


def test_paid_request_shows_its_subscription_status(subscription, rider_client):
    rider_client.post(f"/subscriptions/{subscription.id}/leave")

    request = rider_client.get(f"/requests/{subscription.request_id}").json()

    assert (request["status"], request["subscriptionStatus"]) == ("active", "left")


@pytest.mark.parametrize(
    ("method", "suffix"), [("get", ""), ("post", "/cancel"), ("put", "/pending-subscription")]
)
def test_another_riders_request_is_not_found(rider_client, method, suffix):
    request = AssignedRequestFactory()

    assert getattr(rider_client, method)(f"/requests/{request.id}{suffix}").status_code == 404


def test_list_holds_own_requests_newest_first(rider, rider_client):
    closed_requests = SeatRequestFactory.create_batch(3, rider=rider, status="cancelled")
    open_request = AssignedRequestFactory(rider=rider)
    SeatRequestFactory()

    rows = rider_client.get("/requests").json()["results"]

    expected = [open_request, *reversed(closed_requests)]
    assert [row["id"] for row in rows] == [request.id for request in expected]


def test_list_takes_two_queries(rider, rider_client, django_assert_num_queries):
    AssignedRequestFactory.create_batch(3, rider=rider, status="active")

    with django_assert_num_queries(2):
        rider_client.get("/requests")
