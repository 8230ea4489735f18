"""Factories for trips and pickups, and riders who have a paid period and a schedule."""

from datetime import time, timedelta

import factory

from maqadi.common.clock import get_city_date, get_current_time
from maqadi.lines.models import Direction
from maqadi.schedules.services import create_initial_schedule
from maqadi.trips.models import Pickup, Trip, TripStatus
from maqadi.trips.timetable import compute_leg_times
from tests.accounts.factories import RiderFactory
from tests.bookings.factories import SubscriptionFactory
from tests.lines.factories import LineFactory


def compute_trip_times(trip):
    return compute_leg_times(trip.line, trip.service_date, trip.direction)


class TripFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Trip

    class Params:
        is_running = factory.Trait(
            status=TripStatus.RUNNING, started_at=factory.LazyFunction(get_current_time)
        )

    line = factory.SubFactory(LineFactory)
    service_date = factory.LazyFunction(get_city_date)
    direction = Direction.TO_DEST
    driver = factory.SelfAttribute("line.driver")
    vehicle = factory.SelfAttribute("line.vehicle")
    planned_start_at = factory.LazyAttribute(lambda trip: compute_trip_times(trip)[0])
    planned_end_at = factory.LazyAttribute(lambda trip: compute_trip_times(trip)[1])
    rider_count = 1


class PickupFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Pickup

    trip = factory.SubFactory(TripFactory, is_running=True)
    rider = factory.SubFactory(RiderFactory)
    seat_number = 1
    stop_lat = 33.3150
    stop_lng = 44.3450
    stop_at = factory.SelfAttribute("trip.planned_start_at")


def create_riding_rider(line, pickup_time=time(7, 15), point=(33.3150, 44.3450), **period):
    """Return a rider whose paid period began a week ago, with the line's own schedule."""
    subscription = SubscriptionFactory(
        line=line,
        request__pickup_time=pickup_time,
        request__pickup_lat=point[0],
        request__pickup_lng=point[1],
        **{"start_date": get_city_date() - timedelta(days=7), **period},
    )
    create_initial_schedule(
        subscription.rider,
        arrival_time=line.arrival_time,
        return_time=line.return_time,
        ends_next_day=line.ends_next_day,
        operating_days=line.operating_days,
        is_shift=line.ends_next_day,
    )
    return subscription.rider
