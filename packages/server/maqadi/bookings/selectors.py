"""Reads of requests, subscriptions and payments."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Count, OuterRef, Q, QuerySet, Subquery, TextChoices

from maqadi.accounts.models import User
from maqadi.bookings.models import (
    OPEN_REQUEST_STATUSES,
    WAITING_REQUEST_STATUSES,
    Payment,
    PaymentStatus,
    RequestStatus,
    SeatRequest,
    Subscription,
    SubscriptionStatus,
)
from maqadi.bookings.periods import (
    NEW_REQUEST_WINDOW,
    RENEWAL_WINDOW,
    compute_last_covered_date,
    is_in_renewal_window,
)
from maqadi.common.clock import get_city_date, get_current_time

PAID_STATUSES = (SubscriptionStatus.ACTIVE, SubscriptionStatus.EXPIRED, SubscriptionStatus.LEFT)
SUBSCRIPTION_RELATIONS = ("request", "seat", "line__driver", "line__vehicle")


@dataclass(frozen=True)
class RenewalOffer:
    request_id: int
    subscription_id: int
    # The renewal's first day, which is the end date of the period that it follows.
    start_date: date
    last_date: date


class RequestBlocker(TextChoices):
    OPEN_REQUEST = "open_request"
    PAID_PERIOD = "paid_period"
    RENEWAL_IN_PROGRESS = "renewal_in_progress"


@dataclass(frozen=True)
class RequestEligibility:
    blocker: RequestBlocker | None
    open_request_id: int | None = None
    paid_until_date: date | None = None
    allowed_from_date: date | None = None


@dataclass(frozen=True)
class SubscriptionOverview:
    today: date
    periods: list[Subscription]
    renewal: RenewalOffer | None
    renewal_opens_date: date | None


def filter_requests() -> QuerySet[SeatRequest]:
    """Return requests, newest first, with what SeatRequestSerializer reads."""
    paid_subscriptions = Subscription.objects.filter(
        request=OuterRef("pk"), status__in=PAID_STATUSES
    ).order_by("-start_date")
    return (
        SeatRequest.objects.select_related("line", "seat")
        .annotate(subscription_status=Subquery(paid_subscriptions.values("status")[:1]))
        .order_by("-created_at", "-id")
    )


def filter_payments() -> QuerySet[Payment]:
    """Return payments, newest first, with what PaymentSerializer reads."""
    return Payment.objects.select_related("subscription__line", "subscription__seat").order_by(
        "-created_at", "-id"
    )


def filter_receipts(rider: User) -> QuerySet[Payment]:
    return filter_payments().filter(subscription__rider=rider, status=PaymentStatus.SUCCEEDED)


def filter_flagged_payments() -> QuerySet[Payment]:
    return filter_payments().exclude(refund_reason="")


def filter_open_sessions() -> QuerySet[Payment]:
    """Return the payments that the gateway can still complete."""
    return Payment.objects.filter(status=PaymentStatus.CREATED, expires_at__gt=get_current_time())


def filter_riding_subscriptions(
    service_date: date, last_date: date | None = None
) -> QuerySet[Subscription]:
    """Return the subscriptions that cover `service_date`, or any date from it to `last_date`.

    Expired ones count, so the last paid night keeps its trip home after the expiry job.
    """
    return Subscription.objects.filter(
        status__in=(SubscriptionStatus.ACTIVE, SubscriptionStatus.EXPIRED),
        start_date__lte=last_date or service_date,
        end_date__gt=service_date,
    )


def filter_unended_periods() -> QuerySet[Subscription]:
    """Return all riders' current and prepaid periods in date order, without related rows."""
    return Subscription.objects.filter(
        status=SubscriptionStatus.ACTIVE, end_date__gt=get_city_date()
    ).order_by("start_date")


def filter_paid_periods(rider: User | UUID) -> QuerySet[Subscription]:
    """Return the rider's unended periods, with what SubscriptionSerializer reads."""
    return filter_unended_periods().filter(rider=rider).select_related(*SUBSCRIPTION_RELATIONS)


def find_first_paid_period(rider: User | UUID) -> Subscription | None:
    return filter_unended_periods().filter(rider=rider).first()


def find_last_paid_period(rider: User | UUID) -> Subscription | None:
    return filter_unended_periods().filter(rider=rider).last()


def find_open_request(rider: User | UUID) -> SeatRequest | None:
    return SeatRequest.objects.filter(rider=rider, status__in=OPEN_REQUEST_STATUSES).first()


def count_open_requests() -> dict[str, int]:
    return SeatRequest.objects.filter(status__in=OPEN_REQUEST_STATUSES).aggregate(
        submitted_count=Count("id", filter=Q(status=RequestStatus.SUBMITTED)),
        waiting_count=Count("id", filter=Q(status__in=WAITING_REQUEST_STATUSES)),
        awaiting_payment_count=Count("id", filter=Q(status=RequestStatus.AWAITING_PAYMENT)),
    )


def has_open_session(rider: User) -> bool:
    return filter_open_sessions().filter(subscription__rider=rider).exists()


def has_open_booking(rider: User) -> bool:
    """A renewal's session counts, because it can succeed after the paid period has ended."""
    return bool(find_open_request(rider) or find_last_paid_period(rider) or has_open_session(rider))


def find_renewal_offer(rider: User | UUID) -> RenewalOffer | None:
    """Return the renewal that the rider can pay today, if there is one."""
    last_period = find_last_paid_period(rider)
    if last_period is None or not is_in_renewal_window(last_period.end_date, get_city_date()):
        return None
    if find_open_request(rider):
        return None
    return RenewalOffer(
        request_id=last_period.request_id,
        subscription_id=last_period.id,
        start_date=last_period.end_date,
        last_date=compute_last_covered_date(last_period.end_date),
    )


def get_request_eligibility(rider: User) -> RequestEligibility:
    """Return what, if anything, prevents the rider from submitting a request today."""
    if open_request := find_open_request(rider):
        return RequestEligibility(RequestBlocker.OPEN_REQUEST, open_request_id=open_request.id)
    last_period = find_last_paid_period(rider)
    allowed_from_date = last_period.end_date - NEW_REQUEST_WINDOW if last_period else None
    blocker = None
    if allowed_from_date and get_city_date() < allowed_from_date:
        blocker = RequestBlocker.PAID_PERIOD
    elif has_open_session(rider):
        blocker = RequestBlocker.RENEWAL_IN_PROGRESS
    return RequestEligibility(
        blocker,
        paid_until_date=last_period.end_date if last_period else None,
        allowed_from_date=allowed_from_date,
    )


def get_subscription_overview(rider: User) -> SubscriptionOverview:
    today = get_city_date()
    periods = list(filter_paid_periods(rider))
    opens_date = periods[-1].end_date - RENEWAL_WINDOW if periods else None
    return SubscriptionOverview(
        today=today,
        periods=periods,
        renewal=find_renewal_offer(rider),
        renewal_opens_date=opens_date if opens_date and today < opens_date else None,
    )
