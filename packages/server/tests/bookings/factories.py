"""Factories for requests, subscriptions and payments. They keep the seat's holder consistent."""

from datetime import time, timedelta

import factory

from maqadi.bookings.models import (
    DestinationType,
    Payment,
    PaymentStatus,
    RequestStatus,
    ScheduleMode,
    SeatRequest,
    Subscription,
    SubscriptionStatus,
)
from maqadi.bookings.periods import HOLD_DURATION, compute_end_date
from maqadi.bookings.services.seats import hold_seat, take_seat
from maqadi.common.clock import get_city_date, get_current_time
from maqadi.lines.models import SeatStatus
from tests.accounts.factories import RiderFactory
from tests.lines.factories import LineFactory


def find_first_free_seat(booking):
    return booking.line.seats.filter(status=SeatStatus.FREE).earliest("number")


class SeatRequestFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SeatRequest
        skip_postgeneration_save = True

    rider = factory.SubFactory(RiderFactory)
    start_lat = 33.3150
    start_lng = 44.3450
    start_label = "المنصور"
    destination_lat = 33.2730
    destination_lng = 44.3790
    destination_type = DestinationType.UNIVERSITY
    destination_name = "جامعة بغداد"
    arrival_time = time(8, 0)
    return_time = time(14, 30)
    schedule_mode = ScheduleMode.WEEKLY


class AssignedRequestFactory(SeatRequestFactory):
    status = RequestStatus.AWAITING_PAYMENT
    line = factory.SubFactory(LineFactory)
    seat = factory.LazyAttribute(find_first_free_seat)
    pickup_lat = factory.SelfAttribute("start_lat")
    pickup_lng = factory.SelfAttribute("start_lng")
    pickup_note = "شارع 14 رمضان"
    pickup_time = time(7, 15)
    reviewed_at = factory.LazyFunction(get_current_time)
    assigned_at = factory.LazyFunction(get_current_time)
    hold_expires_at = factory.LazyAttribute(lambda request: request.assigned_at + HOLD_DURATION)

    @factory.post_generation
    def with_hold(self, create, extracted, **kwargs):
        if self.status == RequestStatus.AWAITING_PAYMENT:
            hold_seat(self.seat, self.rider_id)


class SubscriptionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Subscription
        skip_postgeneration_save = True

    rider = factory.SubFactory(RiderFactory)
    line = factory.SubFactory(LineFactory)
    seat = factory.LazyAttribute(find_first_free_seat)
    request = factory.SubFactory(
        AssignedRequestFactory,
        status=RequestStatus.ACTIVE,
        rider=factory.SelfAttribute("..rider"),
        line=factory.SelfAttribute("..line"),
        seat=factory.SelfAttribute("..seat"),
        hold_expires_at=None,
        activated_at=factory.LazyFunction(get_current_time),
    )
    status = SubscriptionStatus.ACTIVE
    start_date = factory.LazyFunction(get_city_date)
    end_date = factory.LazyAttribute(lambda period: compute_end_date(period.start_date))

    @factory.post_generation
    def with_seat(self, create, extracted, **kwargs):
        if self.status == SubscriptionStatus.ACTIVE:
            take_seat(self.seat, self.rider_id)


class PaymentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Payment

    subscription = factory.SubFactory(SubscriptionFactory)
    status = PaymentStatus.SUCCEEDED
    amount_iqd = factory.SelfAttribute("subscription.line.price_iqd")
    start_date = factory.SelfAttribute("subscription.start_date")
    end_date = factory.SelfAttribute("subscription.end_date")
    notice_accepted_at = factory.LazyFunction(get_current_time)
    gateway_session_id = factory.Sequence(lambda index: f"session-{index}")
    gateway_url = "https://gateway.example/checkout"
    expires_at = factory.LazyFunction(lambda: get_current_time() + timedelta(minutes=15))
    paid_at = factory.LazyAttribute(
        lambda payment: get_current_time() if payment.status == PaymentStatus.SUCCEEDED else None
    )
