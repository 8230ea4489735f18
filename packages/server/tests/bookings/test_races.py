"""Concurrent booking changes, each on its own database connection."""

import threading
from contextlib import suppress
from functools import partial

import pytest
from django.db import connection

from maqadi.bookings.models import Payment, SeatRequest
from maqadi.bookings.services.holds import release_expired_holds
from maqadi.bookings.services.requests import cancel_request
from maqadi.common.errors import ApiError
from maqadi.lines.models import Seat
from maqadi.notifications.models import Notification
from maqadi.operations.account_deletion.services import delete_account
from maqadi.operations.leaving.services import leave_line
from maqadi.operations.line_setup.services import set_line_active
from maqadi.operations.seating.services import move_rider
from tests.bookings.factories import SeatRequestFactory
from tests.bookings.steps import (
    assign_request,
    create_request,
    deliver_result,
    open_session,
    reload_row,
)
from tests.helpers import list_push_types, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)

RENDEZVOUS_TIMEOUT_SECONDS = 0.5


def run_race(*functions):
    """Return each function's HTTP status, after trying to make all of them write at once.

    Each thread waits for the others before its first write. Without a lock they all get there
    with stale reads; with one, the others are still blocked and the wait times out.
    """
    barrier = threading.Barrier(len(functions), timeout=RENDEZVOUS_TIMEOUT_SECONDS)

    def run_function(function):
        has_written = False

        def wait_before_first_write(execute, sql, *arguments):
            nonlocal has_written
            if not has_written and sql.startswith(("INSERT", "UPDATE")):
                has_written = True
                with suppress(threading.BrokenBarrierError):
                    barrier.wait()
            return execute(sql, *arguments)

        try:
            with connection.execute_wrapper(wait_before_first_write):
                function()
        except ApiError as error:
            return error.status_code
        return 200

    return sorted(run_concurrently(*(partial(run_function, item) for item in functions)))


def test_one_seat_for_two_requests_gets_one_holder(line):
    requests = SeatRequestFactory.create_batch(2)

    status_codes = run_race(*(partial(assign_request, request, line) for request in requests))

    assert status_codes == [200, 409]
    holder = SeatRequest.objects.get(status="awaiting_payment").rider
    assert line.seats.get(number=4).rider == holder
    assert sorted(list_push_types(request.rider) for request in requests) == [[], ["seat_assigned"]]


def test_two_seats_for_one_request_hold_one(rider, line):
    request = create_request(rider)

    status_codes = run_race(
        partial(assign_request, request, line, 4), partial(assign_request, request, line, 5)
    )

    assert status_codes == [200, 409]
    assert line.seats.filter(rider=rider).count() == 1


def test_double_submission_creates_one_request(rider):
    assert run_race(partial(create_request, rider), partial(create_request, rider)) == [200, 409]


def test_double_tap_on_pay_opens_one_session(held_request):
    status_codes = run_race(*[partial(open_session, held_request)] * 2)

    assert (status_codes, Payment.objects.count()) == ([200, 200], 1)


def test_simultaneous_webhooks_notify_once(held_request, rider):
    run_race(*[partial(deliver_result, open_session(held_request))] * 2)

    assert list_push_types(rider) == ["seat_assigned", "payment_succeeded"]


@pytest.mark.parametrize("release", [cancel_request, lambda request: release_expired_holds()])
def test_payment_during_a_release_is_applied_or_flagged(held_request, set_time, release):
    payment = open_session(held_request)
    set_time("2027-01-13T09:00")

    run_race(partial(deliver_result, payment), partial(release, held_request))

    payment = reload_row(payment)
    outcome = (
        payment.subscription.status,
        payment.subscription.seat.status,
        bool(payment.refund_reason),
        Notification.objects.filter(type="payment_succeeded").exists(),
    )
    assert outcome in [("active", "taken", False, True), ("cancelled", "free", True, False)]
    assert (reload_row(held_request).status == "active") is not bool(payment.refund_reason)
    assert not (outcome[3] and Notification.objects.filter(type="hold_expired").exists())


def test_move_during_leaving_keeps_no_seat(subscription, line):
    move = partial(move_rider, subscription.request, line_id=line.id, seat_number=5)

    run_race(move, partial(leave_line, subscription))

    assert not Seat.objects.exclude(rider=None).exists()


def test_assignment_and_deactivation_exclude_each_other(rider, line):
    deactivate = partial(set_line_active, line.id, is_active=False)

    assert run_race(partial(assign_request, create_request(rider), line), deactivate) == [200, 409]


def test_payment_during_a_deletion_is_recorded_and_keeps_no_seat(held_request, rider):
    payment = open_session(held_request)

    run_race(partial(deliver_result, payment), partial(delete_account, rider))

    assert (reload_row(payment).status, reload_row(held_request.seat).status) == (
        "succeeded",
        "free",
    )
