"""Which trips belong to a rider or a driver."""

from django.db.models import Exists, OuterRef, Q, QuerySet

from maqadi.accounts.models import Role, User
from maqadi.bookings.models import Subscription, SubscriptionStatus
from maqadi.common.clock import get_city_date
from maqadi.trips.models import ACTIVE_PICKUP_STATUSES, Pickup, Trip, TripStatus
from maqadi.trips.selectors.pickups import filter_trips
from maqadi.trips.timetable import ONE_DAY


def filter_driver_trips(user: User) -> QuerySet[Trip]:
    return filter_trips().filter(
        driver__user=user, driver__is_verified=True, driver__is_active=True
    )


def filter_rider_subscriptions(rider: User) -> QuerySet[Subscription]:
    """Return the periods that entitle `rider` to ride on their dates."""
    return Subscription.objects.filter(
        rider=rider, status__in=[SubscriptionStatus.ACTIVE, SubscriptionStatus.EXPIRED]
    )


def filter_current_subscriptions(rider: User) -> QuerySet[Subscription]:
    """Return the periods that can have an open trip, which includes last night's ride home."""
    return filter_rider_subscriptions(rider).filter(end_date__gte=get_city_date() - ONE_DAY)


def filter_rider_trips(rider: User) -> QuerySet[Trip]:
    """Return the trips that `rider` has a stored pickup on, or a subscription for."""
    subscription = filter_rider_subscriptions(rider).filter(
        line=OuterRef("line"),
        start_date__lte=OuterRef("service_date"),
        end_date__gt=OuterRef("service_date"),
    )
    return filter_trips().filter(
        Q(id__in=Pickup.objects.filter(rider=rider).values("trip_id"))
        | Q(Exists(subscription), started_at__isnull=True)
    )


def filter_user_trips(user: User) -> QuerySet[Trip]:
    return filter_driver_trips(user) if user.role == Role.DRIVER else filter_rider_trips(user)


def find_running_trip(user: User) -> Trip | None:
    """Return the running trip that `user` drives, awaits or rides."""
    trips = Trip.objects.filter(status=TripStatus.RUNNING).order_by("-started_at")
    if user.role == Role.DRIVER:
        return trips.filter(driver__user=user).first()
    return trips.filter(pickups__rider=user, pickups__status__in=ACTIVE_PICKUP_STATUSES).first()
