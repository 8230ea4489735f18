"""The staff's queue, assignment, notes and rejection."""

import pytest

from tests.bookings.factories import AssignedRequestFactory, SeatRequestFactory
from tests.bookings.steps import reload_row
from tests.helpers import list_notification_types


@pytest.fixture
def post_assignment(staff_client, seat_request, line):
    def post(**changes):
        body = {
            "lineId": line.id,
            "seatNumber": 4,
            "pickup": {"lat": 33.316, "lng": 44.346},
            "pickupTime": "07:18",
            "pickupNote": "أمام الصيدلية",
        }
        return staff_client.post(f"/staff/requests/{seat_request.id}/assign", body | changes)

    return post


def test_queue_lists_waiting_requests_oldest_first_in_two_queries(
    staff_client, django_assert_num_queries
):
    waiting = [SeatRequestFactory(status="under_review"), *SeatRequestFactory.create_batch(2)]
    AssignedRequestFactory()

    with django_assert_num_queries(2):
        rows = staff_client.get("/staff/requests").json()["results"]

    assert [row["id"] for row in rows] == [request.id for request in waiting]


def test_counts_separate_the_queues(staff_client):
    SeatRequestFactory()
    SeatRequestFactory(status="under_review")
    AssignedRequestFactory()

    assert staff_client.get("/staff/requests/counts").json() == {
        "submittedCount": 1,
        "waitingCount": 2,
        "awaitingPaymentCount": 1,
    }


def test_opening_a_request_starts_its_review(staff_client, seat_request):
    response = staff_client.post(f"/staff/requests/{seat_request.id}/review")

    assert response.json()["status"] == "under_review"
    assert response.json()["reviewedAt"] == "2027-01-10T09:00:00+03:00"


def test_opening_an_assigned_request_keeps_its_status(staff_client, held_request):
    response = staff_client.post(f"/staff/requests/{held_request.id}/review")

    assert response.json()["status"] == "awaiting_payment"


def test_assignment_holds_the_seat_for_72_hours(post_assignment, line, rider):
    request = post_assignment().json()

    seat = line.seats.get(number=4)
    assert (seat.status, seat.rider) == ("held", rider)
    assert request["status"] == "awaiting_payment"
    assert request["holdExpiresAt"] == "2027-01-13T09:00:00+03:00"


def test_assignment_stores_the_pickup(post_assignment):
    assert post_assignment().json()["assignment"]["pickup"] == {
        "point": {"lat": 33.316, "lng": 44.346},
        "time": "07:18",
        "note": "أمام الصيدلية",
    }


def test_assignment_notifies_the_rider(post_assignment, rider):
    post_assignment()

    assert list_notification_types(rider) == ["seat_assigned"]


@pytest.mark.parametrize(
    ("changes", "code"),
    [
        ({"seatNumber": 1}, "seat_taken"),
        ({"seatNumber": 12}, "seat_taken"),
        ({"lineId": 999_999}, "line_unavailable"),
        ({"pickupTime": "08:00"}, "pickup_time_invalid"),
        ({"pickupTime": "19:18"}, "pickup_time_invalid"),
    ],
)
def test_invalid_assignment_changes_nothing(post_assignment, seat_request, line, changes, code):
    AssignedRequestFactory(line=line)

    assert post_assignment(**changes).json()["code"] == code
    assert reload_row(seat_request).status == "submitted"


def test_request_cannot_get_a_second_seat(post_assignment):
    post_assignment()

    assert post_assignment(seatNumber=5).json()["code"] == "request_status_changed"


def test_note_keeps_the_request_under_review(staff_client, seat_request, rider):
    response = staff_client.post(f"/staff/requests/{seat_request.id}/note", {"text": "قريباً"})

    assert (response.json()["status"], response.json()["staffNote"]) == ("under_review", "قريباً")
    assert list_notification_types(rider) == ["request_note"]


def test_rejection_frees_the_seat_and_tells_the_reason(staff_client, held_request, rider):
    response = staff_client.post(f"/staff/requests/{held_request.id}/reject", {"text": "بعيد"})

    assert (response.json()["status"], response.json()["staffNote"]) == ("rejected", "بعيد")
    assert reload_row(held_request.seat).status == "free"
    assert list_notification_types(rider)[-1] == "request_rejected"


def test_rejection_needs_a_reason(staff_client, seat_request):
    response = staff_client.post(f"/staff/requests/{seat_request.id}/reject", {"text": ""})

    assert response.json()["code"] == "field_required"
