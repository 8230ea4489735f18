"""Replacing a trip's driver or vehicle."""

import pytest

from maqadi.notifications.models import Notification
from tests.lines.factories import DriverFactory, VehicleFactory
from tests.trips.factories import TripFactory
from tests.trips.support import DISTANT_POINT, THIRD_STOP, list_notification_types


@pytest.fixture
def driver(db):
    return DriverFactory()


@pytest.fixture
def vehicle(db):
    return VehicleFactory()


def test_riders_get_the_new_plate(outbound_trip, riders, driver, vehicle):
    outbound_trip.substitute_driver(driver, vehicle)

    notification = Notification.objects.get(user=riders[0], type="trip_substituted")
    assert notification.payload["plate"] == vehicle.plate


def test_substitute_is_notified(outbound_trip, driver, vehicle):
    outbound_trip.substitute_driver(driver, vehicle)

    assert list_notification_types(driver.user) == ["trip_assigned"]


def test_running_trip_keeps_its_pickups_and_last_position(running_trip, riders, driver, vehicle):
    running_trip.mark_pickup(riders[0], "boarded")
    running_trip.send_position(DISTANT_POINT)

    running_trip.substitute_driver(driver, vehicle)

    running_trip.driver = driver.user
    assert running_trip.get_driver_view()["handoverPoint"]["lat"] == DISTANT_POINT[0]
    assert running_trip.list_statuses() == ["boarded", "waiting", "waiting"]


def test_substitutes_first_position_is_not_an_impossible_jump(
    running_trip, riders, driver, vehicle
):
    running_trip.send_position(DISTANT_POINT)
    running_trip.substitute_driver(driver, vehicle)

    running_trip.driver = driver.user
    running_trip.send_position(THIRD_STOP)

    assert running_trip.get_progress(riders[0])["position"]["lat"] == THIRD_STOP[0]


def test_replaced_driver_loses_the_trip(running_trip, driver, vehicle):
    running_trip.substitute_driver(driver, vehicle)

    assert running_trip.send_position(DISTANT_POINT).status_code == 404


@pytest.mark.parametrize("includes_other_trip", [True, False])
def test_other_trip_of_the_day_is_optional(
    outbound_trip, home_trip, driver, vehicle, includes_other_trip
):
    outbound_trip.substitute_driver(driver, vehicle, includesOtherTrip=includes_other_trip)

    assert home_trip.get_staff_view()["isSubstituted"] is includes_other_trip


def test_unverified_driver_is_refused(outbound_trip, vehicle):
    error = outbound_trip.substitute_driver(DriverFactory(is_verified=False), vehicle).json()

    assert (error["code"], error["field"]) == ("substitute_unavailable", "driverId")


def test_vehicle_with_too_few_seats_is_refused(outbound_trip, driver):
    error = outbound_trip.substitute_driver(driver, VehicleFactory(seat_count=2)).json()

    assert error["code"] == "substitute_too_small"


def test_driver_with_an_overlapping_trip_is_refused(outbound_trip, vehicle):
    error = outbound_trip.substitute_driver(TripFactory().driver, vehicle).json()

    assert (error["code"], error["field"]) == ("substitute_busy", "driverId")
