"""Random sequences of booking actions never break the seat and money invariants."""

from contextlib import suppress
from datetime import timedelta
from functools import partial

import pytest
from django.db import transaction
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from maqadi.bookings.models import (
    Payment,
    SeatRequest,
    Subscription,
)
from maqadi.bookings.services.requests import cancel_request
from maqadi.bookings.services.review import reject_request
from maqadi.common.clock import get_city_date
from maqadi.common.errors import ApiError
from maqadi.lines.models import Seat
from maqadi.operations.leaving.services import leave_line
from maqadi.operations.seating.services import move_rider
from tests.accounts.factories import RiderFactory
from tests.bookings import steps
from tests.lines.factories import LineFactory

RIDER_COUNT = 3
SEAT_COUNT = 2
rider_indexes = st.integers(0, RIDER_COUNT - 1)
seat_numbers = st.integers(1, SEAT_COUNT)
# Chosen to land inside and just past a session, a hold, the renewal window and a month.
durations = st.sampled_from(
    [timedelta(minutes=10), *(timedelta(days) for days in (3, 1, 25, 7)), timedelta(minutes=20)]
)


class BookingMachine(RuleBasedStateMachine):
    """Three riders compete for two seats. A refusal is a valid outcome of any action."""

    def __init__(self, time_machine, renewal_result, initial_delay):
        super().__init__()
        self.savepoint_id = transaction.savepoint()
        self.time_machine = time_machine
        self.renewal_result = renewal_result
        self.initial_delay = initial_delay
        time_machine.move_to("2027-01-10T20:55:00+00:00", tick=False)
        self.line = LineFactory(capacity=SEAT_COUNT)
        self.riders = RiderFactory.create_batch(RIDER_COUNT)
        self.confirmed_payment_ids = set()
        self.left_request_ids = set()

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    def apply_to_latest_request(self, rider_index, action):
        if request := self.riders[rider_index].seat_requests.order_by("id").last():
            with suppress(ApiError):
                action(request)

    def deliver_result(self, payment, is_successful):
        steps.deliver_result(payment, is_successful)
        if is_successful:
            self.confirmed_payment_ids.add(payment.id)

    @initialize()
    def start_near_deadlines(self):
        """Start on a month's last evening, with payments due for a renewal and a hold."""
        self.request_and_assign(0, 1)
        self.pay_or_renew(0, True)
        self.advance_time(timedelta(30), True)
        self.pay_or_renew(0, False)
        self.pay_or_renew(0, self.renewal_result)
        self.request_and_assign(1, 2)
        self.pay_or_renew(1, False)
        self.pay_or_renew(1, None)
        self.advance_time(self.initial_delay, True)

    @rule(rider_index=rider_indexes, seat_number=st.none() | seat_numbers)
    def request_and_assign(self, rider_index, seat_number):
        with suppress(ApiError):
            steps.create_request(self.riders[rider_index])
        if seat_number:
            self.apply_to_latest_request(
                rider_index, lambda request: steps.assign_request(request, self.line, seat_number)
            )

    @rule(rider_index=rider_indexes, is_rejection=st.booleans())
    def cancel_or_reject(self, rider_index, is_rejection):
        action = (lambda request: reject_request(request, "-")) if is_rejection else cancel_request
        self.apply_to_latest_request(rider_index, action)

    @rule(rider_index=rider_indexes, is_successful=st.sampled_from([True, None, False]))
    def pay_or_renew(self, rider_index, is_successful):
        def open_session_and_deliver(request):
            payment = steps.open_session(request)
            if is_successful is not None:
                self.deliver_result(payment, is_successful)

        self.apply_to_latest_request(rider_index, open_session_and_deliver)

    @rule(payment_index=st.integers(0, 20), is_successful=st.booleans())
    def deliver_late_or_repeated_webhook(self, payment_index, is_successful):
        if payments := list(Payment.objects.order_by("-id")):
            self.deliver_result(payments[payment_index % len(payments)], is_successful)

    @rule(rider_index=rider_indexes)
    def leave_rider_line(self, rider_index):
        if subscription := self.riders[rider_index].subscriptions.filter(status="active").first():
            with suppress(ApiError):
                leave_line(subscription)
                self.left_request_ids.add(subscription.request_id)

    @rule(rider_index=rider_indexes, seat_number=seat_numbers)
    def move_rider_seat(self, rider_index, seat_number):
        self.apply_to_latest_request(
            rider_index, partial(move_rider, line_id=self.line.id, seat_number=seat_number)
        )

    @rule(duration=durations, runs_jobs=st.booleans())
    def advance_time(self, duration, runs_jobs):
        self.time_machine.shift(duration)
        if runs_jobs:
            steps.run_booking_jobs()

    @invariant()
    def check_seat_has_one_holder(self):
        holds = SeatRequest.objects.filter(status="awaiting_payment")
        periods = Subscription.objects.filter(status__in=["active", "pending_activation"])
        claims = {*holds.values_list("seat", "rider"), *periods.values_list("seat", "rider")}
        assert claims == set(Seat.objects.exclude(status="free").values_list("id", "rider"))

    @invariant()
    def check_paid_rider_keeps_the_seat(self):
        for payment in Payment.objects.filter(
            status="succeeded", refund_reason="", end_date__gt=get_city_date()
        ).exclude(subscription__request__in=self.left_request_ids):
            subscription = payment.subscription
            assert subscription.status == "active"
            assert (subscription.seat.status, subscription.seat.rider) == (
                "taken",
                subscription.rider,
            )

    @invariant()
    def check_money_is_applied_or_flagged(self):
        payments = Payment.objects.filter(status="succeeded")
        assert set(payments.values_list("id", flat=True)) == self.confirmed_payment_ids
        applied = payments.filter(refund_reason="")
        paid = Subscription.objects.filter(status__in=["active", "expired", "left"])
        assert sorted(applied.values_list("subscription", "start_date", "end_date")) == sorted(
            paid.values_list("id", "start_date", "end_date")
        )


@pytest.mark.django_db
@pytest.mark.parametrize("renewal_result", [None, True], ids=["renewal open", "renewal paid"])
@pytest.mark.parametrize("initial_delay", [timedelta(minutes=10), timedelta(3)], ids=str)
def test_random_sequences_keep_the_invariants(time_machine, renewal_result, initial_delay):
    run_state_machine_as_test(
        lambda: BookingMachine(time_machine, renewal_result, initial_delay),
        settings=settings(
            max_examples=10, stateful_step_count=25, suppress_health_check=list(HealthCheck)
        ),
    )
