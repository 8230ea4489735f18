"""A line's seats with their holders."""

from dataclasses import dataclass

from django.db.models import Exists, Max, Min, OuterRef, Q, QuerySet

from maqadi.bookings.models import RequestStatus, SeatRequest, Subscription, SubscriptionStatus
from maqadi.lines.models import Line
from maqadi.lines.selectors import filter_offered_seats
from maqadi.schedules.models import ScheduleDay
from maqadi.schedules.selectors import list_schedule_differences

SEATED_SUBSCRIPTION_STATUSES = (SubscriptionStatus.ACTIVE, SubscriptionStatus.PENDING_ACTIVATION)


@dataclass(frozen=True)
class SeatHolder:
    request: SeatRequest
    schedule_differences: list[ScheduleDay]


@dataclass(frozen=True)
class PlannedSeat:
    number: int
    status: str
    holder: SeatHolder | None


def filter_seated_requests() -> QuerySet[SeatRequest]:
    """Return the requests whose rider holds or has paid their seat at present."""
    subscriptions = Subscription.objects.filter(
        request=OuterRef("id"), status__in=SEATED_SUBSCRIPTION_STATUSES
    )
    return SeatRequest.objects.filter(
        Q(status=RequestStatus.AWAITING_PAYMENT)
        | Q(Exists(subscriptions), status=RequestStatus.ACTIVE)
    )


def list_planned_seats(line: Line) -> list[PlannedSeat]:
    is_paid = Q(subscriptions__status=SubscriptionStatus.ACTIVE)
    requests = (
        filter_seated_requests()
        .filter(line=line)
        .select_related("rider")
        .annotate(
            paid_start_date=Min("subscriptions__start_date", filter=is_paid),
            paid_end_date=Max("subscriptions__end_date", filter=is_paid),
        )
    )
    paid_rider_ids = [item.rider_id for item in requests if item.status == RequestStatus.ACTIVE]
    differences = list_schedule_differences(line, paid_rider_ids)
    holders = {
        request.seat_id: SeatHolder(request, differences.get(request.rider_id, []))
        for request in requests
    }
    return [
        PlannedSeat(seat.number, seat.status, holders.get(seat.id))
        for seat in filter_offered_seats().filter(line=line)
    ]
