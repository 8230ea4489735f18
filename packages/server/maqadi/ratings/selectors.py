"""Read queries for the rating offer and for staff's view of ratings."""

from typing import Any

from django.db.models import Expression, F, FloatField, Q, QuerySet, Sum, TextChoices
from django.db.models.functions import Cast, Coalesce, TruncDate

from maqadi.accounts.models import Role, User
from maqadi.bookings.models import Subscription, SubscriptionStatus
from maqadi.common.clock import get_city_date
from maqadi.ratings.models import CRITERIA, Rating, RatingTotal


class RatingGrouping(TextChoices):
    LINE = "line"
    DRIVER = "driver"


def filter_ratable_subscriptions(rider: User) -> QuerySet[Subscription]:
    """Return the subscriptions that started and have ended, whether or not the expiry job ran."""
    has_ended = Q(
        status__in=(SubscriptionStatus.ACTIVE, SubscriptionStatus.EXPIRED),
        end_date__lte=get_city_date(),
    )
    was_left_after_start = Q(status=SubscriptionStatus.LEFT, start_date__lte=TruncDate("left_at"))
    return rider.subscriptions.filter(has_ended | was_left_after_start)


def find_subscription_to_rate(rider: User) -> Subscription | None:
    """Return the latest ended subscription unless it is rated or skipped. One query."""
    subscription = (
        filter_ratable_subscriptions(rider)
        .select_related("line__driver", "rating", "rating_skip")
        .order_by("-start_date", "-id")
        .first()
    )
    if hasattr(subscription, "rating") or hasattr(subscription, "rating_skip"):
        return None
    return subscription


def filter_visible_ratings(user: User) -> QuerySet[Rating]:
    """Return every rating for a staff `user`, and the user's own ratings otherwise."""
    if user.role == Role.STAFF:
        return Rating.objects.all()
    return Rating.objects.filter(subscription__rider=user)


def filter_ratings(**scope: int) -> QuerySet[Rating]:
    """Return ratings, newest first. `scope` can hold a `line_id` and a `driver_id`."""
    return Rating.objects.filter(**scope).select_related("subscription__rider", "line", "driver")


def compute_averages(**scope: int) -> dict[str, Any]:
    """Return the count and the averages of the ratings in `scope`, which are 0 without any."""
    return RatingTotal.objects.filter(**scope).aggregate(**_build_aggregates())


def filter_group_averages(group: str) -> QuerySet[RatingTotal, Any]:
    """Return one row of averages for each rated line or driver, lowest average first."""
    name_field = "line__name" if group == RatingGrouping.LINE else "driver__display_name"
    return (
        RatingTotal.objects.values(group_id=F(f"{group}_id"), name=F(name_field))
        .annotate(**_build_aggregates())
        .order_by(F("overall_average").asc(), "group_id")
    )


def _build_aggregates() -> dict[str, Any]:
    star_total = F("punctuality") + F("conduct") + F("cleanliness")
    return {
        "total_rating_count": Sum("rating_count", default=0),
        "overall_average": _build_average(Sum(star_total)) / len(CRITERIA),
        **{f"{criterion}_average": _build_average(Sum(criterion)) for criterion in CRITERIA},
    }


def _build_average(star_sum: Sum) -> Expression:
    return Coalesce(Cast(star_sum, FloatField()) / Sum("rating_count"), 0.0)
