"""Listing and settling refunds."""

from tests.accounts.factories import StaffFactory
from tests.bookings.factories import PaymentFactory
from tests.helpers import list_notification_types
from tests.operations.helpers import list_values


def settle_refund(client, payment):
    return client.post(f"/staff/refunds/{payment.id}/settlement")


def test_only_flagged_payments_are_listed(staff_client):
    PaymentFactory()
    payment = PaymentFactory(refund_reason="seat_released")

    assert list_values(staff_client.get("/staff/refunds"), "id") == [payment.id]


def test_settled_refund_leaves_the_open_list(staff_client):
    settle_refund(staff_client, PaymentFactory(refund_reason="seat_released"))

    assert list_values(staff_client.get("/staff/refunds"), "id") == []


def test_repeated_settlement_keeps_the_first_record(staff_client, staff, create_client):
    payment = PaymentFactory(refund_reason="seat_released")

    settle_refund(staff_client, payment)
    settle_refund(create_client(StaffFactory(full_name="نور سعد")), payment)

    response = staff_client.get("/staff/refunds", {"isSettled": True})
    assert list_values(response, "settledByName") == [staff.full_name]
    assert list_notification_types(payment.subscription.rider) == ["refund_settled"]


def test_applied_payment_cannot_be_settled(staff_client):
    assert settle_refund(staff_client, PaymentFactory()).status_code == 404
