"""Reporting an emergency, and how staff acknowledge and close it."""

import pytest

from maqadi.emergencies.models import Emergency
from maqadi.emergencies.services import acknowledge_emergency
from maqadi.notifications.models import Notification
from tests.accounts.factories import RiderFactory, StaffFactory
from tests.emergencies.factories import (
    POSITION,
    build_report_body,
    create_closed_emergency,
    create_emergency,
)
from tests.helpers import list_push_types
from tests.lines.factories import VehicleFactory
from tests.trips.factories import PickupFactory, TripFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def staff_client(create_client):
    return create_client(StaffFactory())


@pytest.fixture
def pickup():
    return PickupFactory(trip=TripFactory(is_running=True))


def test_rider_without_a_subscription_reports_an_emergency(create_client):
    report = create_client(RiderFactory()).post("/emergencies", build_report_body()).json()

    assert (report["status"], report["position"]) == ("open", POSITION._asdict())


def test_staff_see_the_phone_trip_driver_and_plate(create_client, staff_client, pickup):
    body, trip = build_report_body(), pickup.trip
    create_client(pickup.rider).post("/emergencies", body)

    report = staff_client.get(f"/staff/emergencies/{body['id']}").json()

    assert report["reporter"]["phone"] == pickup.rider.phone
    assert report["trip"] == {"id": trip.id, "lineName": trip.line.name}
    assert report["driver"]["displayName"] == trip.driver.display_name
    assert report["vehicle"]["plate"] == trip.vehicle.plate


def test_report_keeps_its_vehicle_after_a_substitution(pickup):
    original_vehicle = pickup.trip.vehicle
    create_emergency(pickup.rider)

    pickup.trip.vehicle = VehicleFactory()
    pickup.trip.save()

    assert Emergency.objects.get().vehicle == original_vehicle


def test_driver_report_names_the_running_trip(create_client, pickup):
    create_client(pickup.trip.driver.user).post("/emergencies", build_report_body())

    assert Emergency.objects.get().trip == pickup.trip


def test_foreign_trip_id_is_ignored(create_client, pickup):
    create_client(RiderFactory()).post("/emergencies", build_report_body(tripId=pickup.trip_id))

    assert Emergency.objects.get().trip is None


@pytest.mark.parametrize("reported_at", ["2031-01-01T00:00:00Z", "0585-01-01T00:00:00Z"])
def test_report_time_from_a_wrong_clock_is_replaced(create_client, set_time, reported_at):
    set_time("2027-01-10T07:00")
    body = build_report_body(reportedAt=reported_at)

    report = create_client(RiderFactory()).post("/emergencies", body).json()

    assert report["reportedAt"] == report["createdAt"]


@pytest.mark.parametrize(
    "invalid_field",
    [
        {"accuracyMeters": -1},
        {"tripId": "undefined"},
        {"reportedAt": "Invalid Date"},
        {"position": {"lat": None, "lng": 44.3}},
    ],
)
def test_invalid_detail_does_not_refuse_the_report(create_client, invalid_field):
    response = create_client(RiderFactory()).post(
        "/emergencies", build_report_body(**invalid_field)
    )

    assert response.json()["status"] == "open"


def test_driver_is_not_told_of_a_rider_report(create_client, pickup):
    driver_user = pickup.trip.driver.user

    create_emergency(pickup.rider)

    assert not Notification.objects.filter(user=driver_user).exists()
    assert create_client(driver_user).get("/emergencies").json()["results"] == []


def test_report_id_of_another_user_is_not_found(create_client):
    emergency = create_emergency(position=None)

    response = create_client(RiderFactory()).post(
        "/emergencies", build_report_body(id=str(emergency.id))
    )

    assert response.status_code == 404
    assert Emergency.objects.get().position_lat is None


def test_reports_are_not_rate_limited(create_client):
    client = create_client(RiderFactory())

    for _ in range(30):
        client.post("/emergencies", build_report_body())

    assert Emergency.objects.count() == 30


@pytest.mark.django_db(transaction=True)
def test_first_acknowledgement_stands_and_notifies_the_reporter_once(create_client):
    emergency, staff_members = create_emergency(), StaffFactory.create_batch(2)

    for staff_member in staff_members:
        create_client(staff_member).post(f"/staff/emergencies/{emergency.id}/acknowledge")

    assert Emergency.objects.get().acknowledged_by == staff_members[0]
    assert list_push_types(emergency.reporter) == ["emergency_acknowledged"]


def test_closing_note_is_shown_to_staff_only(create_client, staff_client):
    emergency = create_emergency()
    acknowledge_emergency(emergency.id, StaffFactory())

    report = staff_client.post(f"/staff/emergencies/{emergency.id}/close", {"note": "بخير"}).json()

    (own_report,) = create_client(emergency.reporter).get("/emergencies").json()["results"]
    assert (report["closingNote"], own_report["status"]) == ("بخير", "closed")
    assert "closingNote" not in own_report


@pytest.mark.parametrize(
    ("create_report", "expected_code"),
    [
        (create_emergency, "emergency_not_acknowledged"),
        (create_closed_emergency, "emergency_already_closed"),
    ],
)
def test_only_an_acknowledged_report_can_be_closed(staff_client, create_report, expected_code):
    response = staff_client.post(f"/staff/emergencies/{create_report().id}/close", {"note": "تم"})

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


def test_staff_list_puts_the_oldest_unacknowledged_report_first(staff_client):
    acknowledged_id, older_id, newer_id = (create_emergency().id for _ in range(3))
    acknowledge_emergency(acknowledged_id, StaffFactory())
    create_closed_emergency()

    rows = staff_client.get("/staff/emergencies").json()["results"]

    assert [row["id"] for row in rows] == [str(older_id), str(newer_id), str(acknowledged_id)]


def test_summary_names_the_oldest_unacknowledged_report(staff_client):
    acknowledged_id, older_id, _ = (create_emergency().id for _ in range(3))
    acknowledge_emergency(acknowledged_id, StaffFactory())

    summary = staff_client.get("/staff/emergencies/summary").json()

    assert (summary["openCount"], summary["acknowledgedCount"]) == (2, 1)
    assert summary["oldestOpen"]["id"] == str(older_id)


def test_staff_list_uses_two_queries(staff_client, pickup, django_assert_num_queries):
    for _ in range(3):
        create_closed_emergency(pickup.rider)

    with django_assert_num_queries(2):
        rows = staff_client.get("/staff/emergencies", {"isClosed": True}).json()["results"]

    assert len(rows) == 3
