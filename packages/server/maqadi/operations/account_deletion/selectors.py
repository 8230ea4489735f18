"""What a rider would lose by deleting the account."""

from dataclasses import dataclass

from django.db.models import Sum

from maqadi.accounts.models import User
from maqadi.bookings.models import Subscription
from maqadi.bookings.selectors import (
    filter_flagged_payments,
    filter_paid_periods,
    find_open_request,
)
from maqadi.emergencies.selectors import filter_unclosed_emergencies


@dataclass(frozen=True)
class DeletionPreview:
    lost_periods: list[Subscription]
    has_open_request: bool
    pending_refund_iqd: int
    has_unclosed_emergency: bool


def has_unclosed_emergency(rider: User) -> bool:
    return filter_unclosed_emergencies().filter(reporter=rider).exists()


def get_deletion_preview(rider: User) -> DeletionPreview:
    refunds = filter_flagged_payments().filter(subscription__rider=rider, refund_settled_at=None)
    return DeletionPreview(
        lost_periods=list(filter_paid_periods(rider)),
        has_open_request=find_open_request(rider) is not None,
        pending_refund_iqd=refunds.aggregate(total=Sum("amount_iqd", default=0))["total"],
        has_unclosed_emergency=has_unclosed_emergency(rider),
    )
