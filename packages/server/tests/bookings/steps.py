"""Steps of the booking flow that the tests share, each through the real service."""

from datetime import time

from maqadi.bookings import tasks
from maqadi.bookings.gateway import GatewayResult
from maqadi.bookings.services import results
from maqadi.bookings.services.checkout import prepare_payment, start_payment
from maqadi.bookings.services.requests import RequestDetails, submit_request
from maqadi.bookings.services.review import SeatAssignment, assign_seat
from maqadi.common.geometry import Point

DETAILS = RequestDetails(
    start=Point(33.3150, 44.3450),
    start_label="المنصور",
    destination=Point(33.2730, 44.3790),
    destination_type="university",
    destination_name="جامعة بغداد",
    arrival_time=time(8, 0),
    return_time=time(14, 30),
    ends_next_day=False,
    schedule_mode="weekly",
)


def create_request(rider):
    return submit_request(rider, DETAILS)


def assign_request(request, line, seat_number=4):
    assign_seat(request, SeatAssignment(line.id, seat_number, DETAILS.start, time(7, 15)))
    return reload_row(request)


def open_session(request, start_date=None):
    terms = prepare_payment(request)
    return start_payment(terms.subscription, start_date or terms.earliest_start_date, True)


def deliver_result(payment, is_successful=True):
    result = GatewayResult(payment.gateway_session_id, payment.amount_iqd, is_successful)
    results.record_gateway_result(result)
    return reload_row(payment)


def pay_month(request, start_date=None):
    """Pay the first month or the renewal of `request` and return its subscription."""
    return deliver_result(open_session(request, start_date)).subscription


def run_booking_jobs():
    tasks.enforce_payment_deadlines()
    tasks.expire_subscriptions()
    tasks.send_renewal_reminders()


def reload_row(instance):
    return type(instance).objects.get(pk=instance.pk)
