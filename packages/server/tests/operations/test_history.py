"""The record of who changed what and when."""

import pytest
from django.apps import apps

from tests.bookings.factories import PaymentFactory, SubscriptionFactory
from tests.emergencies.factories import create_emergency
from tests.lines.factories import DriverFactory, LineFactory
from tests.operations.helpers import build_line_body, edit_line, set_active

# The history context lasts until its transaction ends, so each request must commit.
pytestmark = pytest.mark.django_db(transaction=True)


def list_entries(client, subject, record_id):
    query = {"subject": subject, "recordId": record_id}
    return client.get("/staff/history", query).json()["results"]


def list_changes(client, subject, record_id):
    return [
        (change["field"], change["previousValue"], change["value"])
        for entry in list_entries(client, subject, record_id)
        for change in entry["changes"]
    ]


def edit_pickup(client, request_id, *, lat=33.31, pickup_time="07:10", pickup_note="قرب الجامع"):
    body = {
        "pickup": {"lat": lat, "lng": 44.35},
        "pickupTime": pickup_time,
        "pickupNote": pickup_note,
    }
    assert client.put(f"/staff/requests/{request_id}/pickup", body).status_code == 204


def test_entry_names_the_staff_member_and_the_time(staff_client, staff):
    line_id = staff_client.post("/staff/lines", build_line_body()).json()["id"]

    (entry,) = list_entries(staff_client, "line", line_id)

    assert (entry["staffName"], entry["changes"]) == (staff.full_name, [])
    assert entry["changedAt"] == "2027-01-10T06:00:00+03:00"


def test_price_and_driver_changes_are_recorded_latest_first(staff_client):
    line, driver = LineFactory(), DriverFactory(display_name="سجاد عادل")

    edit_line(staff_client, line, priceIqd=80_000)
    edit_line(staff_client, line, priceIqd=80_000, driverId=driver.id)

    assert list_changes(staff_client, "line", line.id) == [
        ("driver_id", "حيدر كريم", "سجاد عادل"),
        ("price_iqd", "75000", "80000"),
    ]


def test_move_records_both_seats_and_omits_the_riders_own_payment(staff_client):
    subscription = SubscriptionFactory()
    body = {"lineId": subscription.line_id, "seatNumber": 5}

    staff_client.post(f"/staff/requests/{subscription.request_id}/move", body)

    entries = list_entries(staff_client, "line", subscription.line_id)
    assert [entry["seatNumber"] for entry in entries] == [5, 1]
    assert list_changes(staff_client, "line", subscription.line_id) == [
        ("rider_id", None, "زهراء علي"),
        ("rider_id", "زهراء علي", None),
    ]


def test_pickup_edit_is_recorded(staff_client):
    request_id = SubscriptionFactory().request_id
    edit_pickup(staff_client, request_id)

    edit_pickup(staff_client, request_id, lat=33.32, pickup_time="07:20", pickup_note="")

    assert list_changes(staff_client, "pickup", request_id)[:3] == [
        ("pickup_lat", "33.31", "33.32"),
        ("pickup_time", "07:10:00", "07:20:00"),
        ("pickup_note", "قرب الجامع", ""),
    ]


def test_account_deletion_clears_only_that_riders_pickup_history(staff_client, create_client):
    subscription, other_subscription = SubscriptionFactory.create_batch(2)
    edit_pickup(staff_client, subscription.request_id)

    create_client(subscription.rider).post("/me/deletion")

    events = apps.get_model("operations.PickupEvent").objects.all()
    assert {event.pgh_obj_id for event in events} == {other_subscription.request_id}


def test_driver_phone_change_is_recorded(staff_client):
    driver = DriverFactory()
    body = {"phone": "07705550001", "fullName": driver.display_name, "isVerified": True}

    staff_client.put(f"/staff/drivers/{driver.id}", body)

    expected_changes = [("phone", driver.user.phone, "+9647705550001")]
    assert list_changes(staff_client, "driver", driver.id) == expected_changes


@pytest.mark.parametrize("subject", ["driver", "vehicle"])
def test_deactivation_is_recorded(staff_client, subject):
    record_id = getattr(LineFactory(), f"{subject}_id")

    set_active(staff_client, f"/staff/{subject}s/{record_id}", False)

    assert list_changes(staff_client, subject, record_id) == [("is_active", "true", "false")]


def test_refund_settlement_is_recorded(staff_client):
    payment = PaymentFactory(refund_reason="seat_released")

    staff_client.post(f"/staff/refunds/{payment.id}/settlement")

    ((field, _, _),) = list_changes(staff_client, "refund", payment.id)
    assert field == "refund_settled_at"


def test_emergency_acknowledgement_is_recorded(staff_client):
    emergency = create_emergency()

    staff_client.post(f"/staff/emergencies/{emergency.id}/acknowledge")

    expected_changes = [("status", "open", "acknowledged")]
    assert list_changes(staff_client, "emergency", emergency.id) == expected_changes


@pytest.mark.parametrize("subject", ["line", "emergency"])
@pytest.mark.parametrize("record_id", ["999999", "abc", "9" * 30])
def test_unknown_record_is_not_found(staff_client, subject, record_id):
    response = staff_client.get("/staff/history", {"subject": subject, "recordId": record_id})

    assert response.status_code == 404
