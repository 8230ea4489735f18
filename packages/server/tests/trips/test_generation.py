"""Trip generation, and how lines, closures and dates decide who is on which trip."""

from datetime import date, time

import pytest
from hypothesis import given
from hypothesis import strategies as st

from maqadi.common.clock import combine_city_time
from maqadi.lines.models import Line
from maqadi.trips.models import Trip
from maqadi.trips.services.generation import sync_outdated_lines, sync_scheduled_trips
from maqadi.trips.timetable import ONE_DAY, compute_stop_time
from tests.bookings.factories import PaymentFactory
from tests.lines.factories import ClosureFactory, DriverFactory, LineFactory
from tests.trips.factories import create_riding_rider


def test_generation_is_idempotent(outbound_trip):
    before = list(Trip.objects.order_by("id").values())

    sync_scheduled_trips()

    assert len(before) == 6
    assert list(Trip.objects.order_by("id").values()) == before


def test_planned_start_is_the_first_pickup_or_the_return_time(outbound_trip, home_trip):
    assert outbound_trip.get_driver_view()["plannedStartAt"] == "2027-01-10T07:15:00+03:00"
    assert home_trip.get_driver_view()["plannedStartAt"] == "2027-01-10T14:30:00+03:00"


def test_closure_cancels_the_trip_with_its_reason(outbound_trip, riders):
    ClosureFactory(date=date(2027, 1, 10), reason="عطلة")

    sync_scheduled_trips()

    view = outbound_trip.get_rider_view(riders[0])
    assert (view["status"], view["cancelReason"], view["cancelNote"]) == (
        "cancelled",
        "closure",
        "عطلة",
    )


def test_deleting_a_closure_restores_the_trip(outbound_trip):
    closure = ClosureFactory(date=date(2027, 1, 10))
    sync_scheduled_trips()

    closure.delete()
    sync_scheduled_trips()

    assert outbound_trip.get_staff_view()["status"] == "scheduled"


def test_sync_keeps_a_cancellation_by_staff(outbound_trip):
    outbound_trip.post_as_staff("cancel", {"note": "عطل"})

    sync_scheduled_trips()

    assert outbound_trip.get_staff_view()["cancelReason"] == "staff"


def test_new_line_driver_replaces_everyone_but_a_substitute(outbound_trip, home_trip, line):
    substitute = DriverFactory()
    outbound_trip.substitute_driver(substitute, line.vehicle)
    line.driver = DriverFactory()
    line.save()

    sync_scheduled_trips([line.id])

    assert outbound_trip.get_staff_view()["driver"]["id"] == substitute.id
    assert home_trip.get_staff_view()["driver"]["id"] == line.driver.id


def test_deactivated_driver_leaves_the_trip_unassigned(outbound_trip, line):
    line.driver.is_active = False
    line.driver.save()

    sync_scheduled_trips([line.id])

    assert outbound_trip.get_staff_view()["exception"] == "unassigned"


def test_removed_operating_day_hides_the_trips(outbound_trip, line, riders, create_client):
    line.operating_days = [1, 2]
    line.save()

    sync_scheduled_trips([line.id])

    assert create_client(riders[0]).get("/trips/today").json() == []


def test_trips_without_riders_are_hidden_from_the_driver(line, create_client):
    sync_scheduled_trips()

    days = create_client(line.driver.user).get("/driver/trips").json()

    assert (days["today"], days["tomorrow"]) == ([], [])


def test_rider_who_paid_after_generation_is_listed_at_once(outbound_trip, line):
    rider = create_riding_rider(line, time(7, 5))

    assert outbound_trip.list_rider_ids()[0] == str(rider.id)


@pytest.mark.django_db
def test_last_paid_night_keeps_its_ride_home(set_time, create_client):
    set_time("2027-01-14T12:00")
    line = LineFactory(
        arrival_time=time(20), return_time=time(8), ends_next_day=True, operating_days=[4, 5]
    )
    rider = create_riding_rider(line, time(19, 20), end_date=date(2027, 1, 15))
    set_time("2027-01-15T07:55")
    sync_scheduled_trips()

    trips = create_client(rider).get("/trips/today").json()

    assert [(trip["serviceDate"], trip["direction"]) for trip in trips] == [("2027-01-14", "home")]


@given(arrival_time=st.times(), pickup_time=st.times())
def test_pickup_is_within_the_day_before_the_arrival(arrival_time, pickup_time):
    service_date = date(2027, 1, 10)
    arrival_at = combine_city_time(service_date, arrival_time)

    stop_at = compute_stop_time(Line(arrival_time=arrival_time), service_date, pickup_time)

    assert arrival_at - ONE_DAY < stop_at <= arrival_at


def test_sync_query_count_does_not_grow_with_lines(outbound_trip, django_assert_max_num_queries):
    for line in LineFactory.create_batch(5):
        create_riding_rider(line)

    with django_assert_max_num_queries(12):
        sync_scheduled_trips()


def test_periodic_sync_creates_the_next_date_after_midnight(outbound_trip, line, set_time):
    set_time("2027-01-11T00:01")

    sync_outdated_lines()

    assert line.trips.get(service_date="2027-01-13", direction="home").rider_count == 3


def test_periodic_sync_counts_a_rider_who_just_paid(outbound_trip, line):
    subscription = create_riding_rider(line).subscriptions.get()
    PaymentFactory(subscription=subscription)

    sync_outdated_lines()

    assert Trip.objects.get(id=outbound_trip.trip.id).rider_count == 4


def test_idle_periodic_sync_loads_no_riders(outbound_trip, django_assert_num_queries):
    with django_assert_num_queries(3):
        sync_outdated_lines()
