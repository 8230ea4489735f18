"""Keeps the demo's lines occupied, however long ago they were seeded."""

from django.db import transaction
from django.db.models import Q

from dev.demo.booking_rows import BookingRows
from dev.demo.bookings import NAMED_RIDERS
from dev.demo.people import DEMO_LOGINS, GENERATED_RIDER_PHONE_PREFIX
from maqadi.bookings.models import RequestStatus, SeatRequest, SubscriptionStatus
from maqadi.bookings.selectors import has_open_booking
from maqadi.bookings.tasks import expire_subscriptions
from maqadi.common.clock import get_city_date
from maqadi.lines.models import SeatStatus
from maqadi.trips.services.generation import sync_scheduled_trips


@transaction.atomic
def renew_demo_subscriptions() -> None:
    """Pay a month from today for each seeded rider whose subscription has run out."""
    expire_subscriptions()
    paid_login_keys = {login_key for login_key, _ in NAMED_RIDERS.values()}
    phones = [login.phone for login in DEMO_LOGINS if login.key in paid_login_keys]
    requests = SeatRequest.objects.filter(
        Q(rider__phone__in=phones) | Q(rider__phone__startswith=GENERATED_RIDER_PHONE_PREFIX),
        status=RequestStatus.ACTIVE,
        seat__status=SeatStatus.FREE,
    ).exclude(subscriptions__status=SubscriptionStatus.LEFT)
    rows = BookingRows()
    for request in requests.order_by("seat", "id").distinct("seat"):
        if request.seat and not has_open_booking(request.rider):
            seat = rows.get_seat(request.seat.line, request.seat.number)
            seat.rider, seat.status = request.rider, SeatStatus.TAKEN
            rows.add_month(request, seat, get_city_date())
    rows.save()
    sync_scheduled_trips()
