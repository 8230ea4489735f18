"""Payment terms and gateway sessions."""

from datetime import date
from unittest.mock import patch

import pytest

from dev.gateway.fake import FakePaymentGateway
from maqadi.bookings.errors import GatewayUnavailableError, SubscriptionNotPayableError
from maqadi.bookings.models import Payment, Subscription
from maqadi.bookings.services.requests import cancel_request
from maqadi.lines.models import Line
from tests.bookings.factories import PaymentFactory, SubscriptionFactory
from tests.bookings.steps import assign_request, create_request, deliver_result, open_session


@pytest.fixture
def get_terms(rider_client, held_request):
    return lambda: rider_client.put(f"/requests/{held_request.id}/pending-subscription").json()


@pytest.fixture
def post_payment(rider_client, get_terms):
    def post(**changes):
        body = {
            "subscriptionId": get_terms()["subscriptionId"],
            "startDate": "2027-01-12",
            "acceptsNoRefund": True,
        }
        return rider_client.post("/payments", body | changes).json()

    return post


def test_one_pending_subscription_is_reused(get_terms):
    assert get_terms()["subscriptionId"] == get_terms()["subscriptionId"]
    assert Subscription.objects.get().status == "pending_activation"


def test_start_days_follow_the_city_date(rider, rider_client, line, set_time):
    set_time("2027-01-30T21:30:00Z")
    request = assign_request(create_request(rider), line)

    terms = rider_client.put(f"/requests/{request.id}/pending-subscription").json()

    assert (terms["earliestStartDate"], terms["latestStartDate"]) == ("2027-01-31", "2027-02-14")


def test_unassigned_request_cannot_be_paid(rider, rider_client):
    response = rider_client.put(f"/requests/{create_request(rider).id}/pending-subscription")

    assert response.json()["code"] == "subscription_not_payable"


def test_server_sets_the_amount_and_the_end_date(post_payment):
    payment = post_payment(amountIqd=1, endDate="2030-01-01")

    assert (payment["amountIqd"], payment["endDate"]) == (75_000, "2027-02-12")


@pytest.mark.parametrize(
    ("changes", "code"),
    [
        ({"acceptsNoRefund": False}, "notice_not_accepted"),
        ({"startDate": "2027-01-09"}, "start_date_invalid"),
        ({"startDate": "2027-01-25"}, "start_date_invalid"),
        ({"startDate": "9999-12-31"}, "start_date_invalid"),
    ],
)
def test_invalid_payment_opens_no_session(post_payment, changes, code):
    assert post_payment(**changes)["code"] == code
    assert not Payment.objects.exists()


def test_paying_again_reopens_the_session(post_payment):
    assert post_payment() == post_payment(startDate="2027-01-20")


def test_open_session_locks_the_start_day(post_payment, get_terms):
    post_payment()

    terms = get_terms()

    assert (terms["earliestStartDate"], terms["latestStartDate"]) == ("2027-01-12", "2027-01-12")


def test_expired_session_is_replaced_before_the_job_runs(post_payment, set_time):
    post_payment()
    set_time("2027-01-10T09:15")

    post_payment()

    statuses = Payment.objects.order_by("id").values_list("status", flat=True)
    assert list(statuses) == ["expired", "created"]


def test_retry_after_a_failure_can_choose_another_day(held_request, post_payment):
    deliver_result(open_session(held_request), is_successful=False)

    assert post_payment(startDate="2027-01-20")["startDate"] == "2027-01-20"


def test_price_change_does_not_alter_an_open_session(post_payment, get_terms):
    post_payment()
    Line.objects.update(price_iqd=90_000)

    assert get_terms()["amountIqd"] == post_payment()["amountIqd"] == 75_000


def test_gateway_outage_saves_no_payment(post_payment):
    with patch.object(
        FakePaymentGateway, "create_session", side_effect=GatewayUnavailableError("")
    ):
        assert post_payment()["code"] == "gateway_unavailable"
    assert not Payment.objects.exists()


def test_cancellation_during_the_gateway_call_drops_the_session(held_request):
    create_session = FakePaymentGateway.create_session

    def cancel_then_create_session(*arguments):
        cancel_request(held_request)
        return create_session(*arguments)

    with (
        patch.object(FakePaymentGateway, "create_session", cancel_then_create_session),
        pytest.raises(SubscriptionNotPayableError),
    ):
        open_session(held_request)
    assert not Payment.objects.exists()


def test_another_riders_subscription_cannot_be_paid(post_payment):
    subscription = SubscriptionFactory(status="pending_activation")

    assert post_payment(subscriptionId=subscription.id)["code"] == "not_found"


def test_another_riders_payment_is_not_found(rider_client):
    assert rider_client.get(f"/payments/{PaymentFactory().id}").status_code == 404


def test_receipts_are_own_succeeded_payments(held_request, rider_client):
    deliver_result(open_session(held_request), is_successful=False)
    payment = deliver_result(open_session(held_request, date(2027, 1, 12)))
    PaymentFactory()

    rows = rider_client.get("/payments").json()["results"]

    assert [(row["id"], row["startDate"]) for row in rows] == [(payment.id, "2027-01-12")]


def test_receipts_take_two_queries(subscription, rider_client, django_assert_num_queries):
    PaymentFactory.create_batch(2, subscription=subscription, refund_reason="period_already_paid")

    with django_assert_num_queries(2):
        rider_client.get("/payments")
