"""The database refuses what the services never write."""

from datetime import date

import pytest
from django.db import IntegrityError

from tests.bookings.factories import (
    AssignedRequestFactory,
    PaymentFactory,
    SeatRequestFactory,
    SubscriptionFactory,
)


def test_rider_has_one_open_request(held_request, rider):
    with pytest.raises(IntegrityError, match="one_open_request_per_rider"):
        SeatRequestFactory(rider=rider)


def test_seat_has_one_hold(held_request):
    with pytest.raises(IntegrityError, match="one_hold_per_seat"):
        AssignedRequestFactory(line=held_request.line, seat=held_request.seat)


def test_riders_paid_periods_do_not_overlap(subscription, rider):
    with pytest.raises(IntegrityError, match="rider_periods_do_not_overlap"):
        SubscriptionFactory(rider=rider, start_date=date(2027, 2, 9))


def test_seats_paid_periods_do_not_overlap(subscription):
    with pytest.raises(IntegrityError, match="seat_periods_do_not_overlap"):
        SubscriptionFactory(line=subscription.line, seat=subscription.seat)


def test_subscription_has_one_open_session(db):
    payment = PaymentFactory(status="created")

    with pytest.raises(IntegrityError, match="one_open_session_per_subscription"):
        PaymentFactory(subscription=payment.subscription, status="created")
