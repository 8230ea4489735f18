"""Request bodies and readers that the operations tests share."""

from tests.lines.factories import DriverFactory, VehicleFactory


def build_line_body(line=None, **overrides):
    """Return the body that saves LineFactory's values, with the assignment of `line` if given."""
    return {
        "neighbourhood": "المنصور",
        "start": {"lat": 33.3150, "lng": 44.3450},
        "destinationName": "جامعة بغداد",
        "destination": {"lat": 33.2730, "lng": 44.3790},
        "arrivalTime": "08:00",
        "returnTime": "14:30",
        "endsNextDay": False,
        "operatingDays": [0, 1, 2, 3, 4],
        "driverId": line.driver_id if line else DriverFactory().id,
        "vehicleId": line.vehicle_id if line else VehicleFactory().id,
        "capacity": 11,
        "priceIqd": 75_000,
        **overrides,
    }


def edit_line(client, line, **overrides):
    return client.put(f"/staff/lines/{line.id}", build_line_body(line, **overrides))


def set_active(client, path, is_active):
    return client.put(f"{path}/activation", {"isActive": is_active})


def get_error(response):
    return response.json()["code"], response.json()["field"]


def list_values(response, key):
    return [row[key] for row in response.json()["results"]]
