"""The gateway's webhook: verification, activation, repeats and the refund flag."""

from datetime import date

import pytest

from dev.gateway.fake import SIGNATURE_HEADER, build_webhook
from maqadi.bookings.gateway import GatewayResult
from maqadi.bookings.services.requests import cancel_request
from tests.accounts.factories import RiderFactory
from tests.bookings.steps import (
    assign_request,
    create_request,
    open_session,
    pay_month,
    reload_row,
    run_booking_jobs,
)
from tests.helpers import list_notification_types


@pytest.fixture
def payment(held_request):
    return open_session(held_request, date(2027, 1, 12))


@pytest.fixture
def post_webhook(client):
    def post(payment, is_successful=True, headers=None, **changes):
        values = {"session_id": payment.gateway_session_id, "amount_iqd": payment.amount_iqd}
        result = GatewayResult(**values | changes, is_successful=is_successful)
        body, signed_headers = build_webhook(result)
        response = client.post(
            "/payments/webhook", body, "application/json", headers=headers or signed_headers
        )
        return response.status_code

    return post


def test_success_activates_the_subscription_with_the_payments_dates(payment, post_webhook):
    assert post_webhook(payment) == 200

    subscription = reload_row(payment.subscription)
    assert (subscription.status, subscription.request.status) == ("active", "active")
    assert (subscription.start_date, subscription.end_date) == (
        date(2027, 1, 12),
        date(2027, 2, 12),
    )
    assert subscription.seat.status == "taken"


def test_success_creates_the_schedule_on_the_operating_days(payment, post_webhook, rider):
    post_webhook(payment)

    assert {day.weekday for day in rider.schedule_days.filter(is_enabled=True)} == {0, 1, 2, 3, 4}


def test_return_page_alone_activates_nothing(payment, client):
    assert client.get("/payments/return").status_code == 200
    assert reload_row(payment.subscription).status == "pending_activation"


def test_failure_keeps_the_subscription_pending_and_the_seat_held(payment, post_webhook, rider):
    post_webhook(payment, is_successful=False)

    subscription = reload_row(payment.subscription)
    assert (reload_row(payment).status, subscription.status) == ("failed", "pending_activation")
    assert subscription.seat.status == "held"
    assert list_notification_types(rider)[-1] == "payment_failed"


@pytest.mark.parametrize(
    "changes",
    [
        {"headers": {SIGNATURE_HEADER: "0" * 64}},
        {"headers": {SIGNATURE_HEADER: "é"}},
        {"headers": {"X-Other": "1"}},
        {"session_id": "unknown"},
        {"amount_iqd": 1},
    ],
)
def test_mismatching_webhook_is_refused(payment, post_webhook, changes):
    assert post_webhook(payment, **changes) == 400
    assert reload_row(payment).status == "created"


def test_repeated_failure_and_success_activate_one_month(held_request, post_webhook, rider):
    failed_payment = open_session(held_request)
    status_codes = [post_webhook(failed_payment, is_successful=False)]
    payment = open_session(held_request)
    status_codes.append(post_webhook(payment))

    status_codes += [post_webhook(failed_payment, is_successful=False), post_webhook(payment)]

    assert status_codes == [200] * 4
    subscription = rider.subscriptions.get()
    assert (subscription.status, subscription.end_date) == ("active", date(2027, 2, 10))
    assert list_notification_types(rider) == [
        "seat_assigned",
        "payment_failed",
        "payment_succeeded",
    ]


def test_success_is_final(payment, post_webhook):
    post_webhook(payment)
    post_webhook(payment, is_successful=False)

    assert reload_row(payment).status == "succeeded"


def test_success_after_a_failure_counts(payment, post_webhook):
    post_webhook(payment, is_successful=False)
    post_webhook(payment)

    assert reload_row(payment.subscription).status == "active"


def test_success_after_the_session_expired_counts(payment, post_webhook, set_time):
    set_time("2027-01-10T10:00")
    run_booking_jobs()

    post_webhook(payment)

    assert reload_row(payment.subscription).status == "active"


def test_late_success_evicts_nobody_and_is_flagged(payment, post_webhook, line, staff, set_time):
    set_time("2027-01-13T09:00")
    run_booking_jobs()
    other_subscription = pay_month(assign_request(create_request(RiderFactory()), line))

    assert post_webhook(payment) == 200

    assert line.seats.get(number=4).rider == other_subscription.rider
    payment = reload_row(payment)
    assert (payment.status, payment.refund_reason) == ("succeeded", "seat_released")
    assert list_notification_types(payment.subscription.rider)[-1] == "refund_flagged"
    assert list_notification_types(staff) == ["refund_required"]


def test_success_for_a_cancelled_request_is_flagged(payment, held_request, post_webhook):
    cancel_request(held_request)

    post_webhook(payment)

    assert reload_row(payment).refund_reason == "request_closed"


def test_second_success_for_one_period_is_flagged(payment, held_request, post_webhook):
    post_webhook(payment, is_successful=False)
    subscription = pay_month(held_request, date(2027, 1, 20))

    post_webhook(payment)

    assert reload_row(payment).refund_reason == "period_already_paid"
    assert reload_row(subscription).start_date == date(2027, 1, 20)
