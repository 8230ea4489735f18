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


def test_riders_get_the_new_plate_and_the_substitute_gets_the_trip(
    outbound, riders, driver, vehicle
):
    outbound.substitute(driver, vehicle)

    notification = Notification.objects.get(user=riders[0], type="trip_substituted")
    assert notification.payload["plate"] == vehicle.plate
    assert list_notification_types(driver.user) == ["trip_assigned"]


def test_running_trip_keeps_its_pickups_and_last_position(running, riders, driver, vehicle):
    running.mark(riders[0], "boarded")
    running.send_position(DISTANT_POINT)

    running.substitute(driver, vehicle)

    running.driver = driver.user
    assert running.get_driver_view()["handoverPoint"]["lat"] == DISTANT_POINT[0]
    assert running.list_statuses() == ["boarded", "waiting", "waiting"]


def test_substitutes_first_position_is_not_an_impossible_jump(running, riders, driver, vehicle):
    running.send_position(DISTANT_POINT)
    running.substitute(driver, vehicle)

    running.driver = driver.user
    running.send_position(THIRD_STOP)

    assert running.get_progress(riders[0])["position"]["lat"] == THIRD_STOP[0]


def test_replaced_driver_loses_the_trip(running, driver, vehicle):
    running.substitute(driver, vehicle)

    assert running.send_position(DISTANT_POINT).status_code == 404


@pytest.mark.parametrize("includes_other_trip", [True, False])
def test_other_trip_of_the_day_is_optional(outbound, home, driver, vehicle, includes_other_trip):
    outbound.substitute(driver, vehicle, includesOtherTrip=includes_other_trip)

    assert home.get_staff_view()["isSubstituted"] is includes_other_trip


def test_unverified_driver_is_refused(outbound, vehicle):
    error = outbound.substitute(DriverFactory(is_verified=False), vehicle).json()

    assert (error["code"], error["field"]) == ("substitute_unavailable", "driverId")


def test_vehicle_with_too_few_seats_is_refused(outbound, driver):
    error = outbound.substitute(driver, VehicleFactory(seat_count=2)).json()

    assert error["code"] == "substitute_too_small"


def test_driver_with_an_overlapping_trip_is_refused(outbound, vehicle):
    error = outbound.substitute(TripFactory().driver, vehicle).json()

    assert (error["code"], error["field"]) == ("substitute_busy", "driverId")
