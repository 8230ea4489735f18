"""Drivers and vehicles."""

import pytest

from maqadi.lines.models import Driver
from maqadi.trips.models import Trip
from tests.lines.factories import DriverFactory, LineFactory, VehicleFactory
from tests.operations.helpers import edit_line, get_error, list_values, set_active

pytestmark = pytest.mark.usefixtures("staff")

DRIVER_BODY = {"fullName": "سجاد عادل", "phone": "٠٧٧٠١٢٣٤٥٦٧", "isVerified": False}
VEHICLE_BODY = {"plate": "ب ١٢٣٤٥ بغداد", "model": "كيا", "colour": "فضي", "seatCount": 11}


def test_new_driver_gets_a_driver_account(staff_client):
    response = staff_client.post("/staff/drivers", DRIVER_BODY)

    user = Driver.objects.get(id=response.json()["id"]).user
    assert (user.role, user.phone, user.full_name) == ("driver", "+9647701234567", "سجاد عادل")


def test_verification_makes_a_driver_assignable(staff_client):
    driver_id = staff_client.post("/staff/drivers", DRIVER_BODY).json()["id"]
    query = {"isAssignable": True}
    assert list_values(staff_client.get("/staff/drivers", query), "id") == []

    staff_client.put(f"/staff/drivers/{driver_id}", DRIVER_BODY | {"isVerified": True})

    assert list_values(staff_client.get("/staff/drivers", query), "id") == [driver_id]


def test_new_phone_ends_the_session_of_the_old_one(staff_client, create_client):
    driver = DriverFactory()
    driver_client = create_client(driver.user)

    staff_client.put(f"/staff/drivers/{driver.id}", DRIVER_BODY)

    assert driver_client.get("/notifications").status_code == 401


def test_phone_of_another_account_is_refused(staff_client, staff):
    body = DRIVER_BODY | {"phone": staff.phone}

    response = staff_client.put(f"/staff/drivers/{DriverFactory().id}", body)

    assert get_error(response) == ("phone_in_use", "phone")


def test_deactivated_driver_is_signed_out(staff_client, create_client):
    driver = DriverFactory()
    driver_client = create_client(driver.user)

    set_active(staff_client, f"/staff/drivers/{driver.id}", False)

    assert driver_client.get("/notifications").status_code == 401


@pytest.mark.parametrize("resource", ["driver", "vehicle"])
@pytest.mark.parametrize("is_reactivated", [False, True])
def test_scheduled_trips_follow_activation(staff_client, resource, is_reactivated):
    line = LineFactory()
    resource_id = getattr(line, f"{resource}_id")
    edit_line(staff_client, line)

    set_active(staff_client, f"/staff/{resource}s/{resource_id}", False)
    set_active(staff_client, f"/staff/{resource}s/{resource_id}", is_reactivated)

    expected_id = resource_id if is_reactivated else None
    assert set(Trip.objects.values_list(resource, flat=True)) == {expected_id}


def test_plate_is_stored_as_typed(staff_client):
    assert staff_client.post("/staff/vehicles", VEHICLE_BODY).json()["plate"] == "ب ١٢٣٤٥ بغداد"


def test_plate_in_another_spelling_is_a_duplicate(staff_client):
    staff_client.post("/staff/vehicles", VEHICLE_BODY)

    response = staff_client.post("/staff/vehicles", VEHICLE_BODY | {"plate": "ب-12345بغداد"})

    assert get_error(response) == ("plate_in_use", "plate")


def test_vehicle_is_found_by_part_of_its_plate(staff_client):
    vehicle = VehicleFactory(plate="11 A 24816")
    VehicleFactory(plate="22 B 10000")

    assert list_values(staff_client.get("/staff/vehicles", {"search": "a ٢٤٨"}), "id") == [
        vehicle.id
    ]


def test_vehicle_cannot_shrink_below_its_line(staff_client):
    path = f"/staff/vehicles/{LineFactory().vehicle_id}"

    response = staff_client.put(path, VEHICLE_BODY | {"seatCount": 7})

    assert get_error(response) == ("seat_count_below_capacity", "seatCount")


def test_assignable_drivers_without_a_line_come_first(staff_client):
    assigned_driver = LineFactory().driver
    free_driver = DriverFactory(user__search_text="يوسف")

    response = staff_client.get("/staff/drivers", {"isAssignable": True})

    assert list_values(response, "id") == [free_driver.id, assigned_driver.id]


def test_assignable_vehicles_without_a_line_come_first(staff_client):
    free_vehicle = VehicleFactory()
    assigned_vehicle = LineFactory().vehicle

    response = staff_client.get("/staff/vehicles", {"isAssignable": True})

    assert list_values(response, "id") == [free_vehicle.id, assigned_vehicle.id]
