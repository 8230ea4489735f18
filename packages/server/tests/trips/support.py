"""Drives one trip through the API as its driver, its riders and staff."""

from django.db import connection

from maqadi.notifications.models import Notification

FIRST_STOP = (33.3150, 44.3450)
SECOND_STOP = (33.3000, 44.3550)
THIRD_STOP = (33.2850, 44.3650)
# About 3 km north of the first stop.
DISTANT_POINT = (33.3420, 44.3450)


def list_notification_types(user):
    notifications = Notification.objects.filter(user=user).order_by("id")
    return list(notifications.values_list("type", flat=True))


def drive_south(trip_client, set_time, start_lat, step_count):
    """Send a position every 10 s, each about 110 m south of the previous one."""
    for index in range(step_count):
        set_time(f"2027-01-10T07:{10 + index // 6}:{index % 6}0")
        trip_client.send_position((start_lat - index * 0.001, 44.3450))


class TripClient:
    """Runs each write's commit callbacks, so that tests need no real transaction."""

    def __init__(self, trip, staff, create_client, capture_commit_callbacks):
        self.trip = trip
        self.staff = staff
        self.driver = trip.driver.user
        self.create_client = create_client
        self.capture_commit_callbacks = capture_commit_callbacks

    def call(self, function, *args):
        if not connection.in_atomic_block:
            return function(*args)
        with self.capture_commit_callbacks(execute=True):
            return function(*args)

    def post(self, user, path, body=None):
        return self.call(self.create_client(user).post, path, body)

    def post_as_driver(self, action, body=None):
        return self.post(self.driver, f"/driver/trips/{self.trip.id}/{action}", body)

    def post_as_staff(self, action, body=None):
        return self.post(self.staff, f"/staff/trips/{self.trip.id}/{action}", body)

    def start_trip(self):
        return self.post_as_driver("start")

    def end_trip(self):
        return self.post_as_driver("end")

    def mark_pickup(self, rider, kind):
        return self.post_as_driver(f"pickups/{rider.id}", {"kind": kind})

    def send_position(self, point, **fields):
        return self.post_as_driver("positions", {"lat": point[0], "lng": point[1], **fields})

    def skip_ride(self, rider, path="/schedule/skips"):
        body = {"date": str(self.trip.service_date), "directions": [self.trip.direction]}
        return self.post(rider, path, body)

    def undo_skip(self, rider):
        return self.skip_ride(rider, "/schedule/skips/undo")

    def substitute_driver(self, driver, vehicle, **fields):
        body = {"driverId": driver.id, "vehicleId": vehicle.id, **fields}
        return self.post_as_staff("substitution", body)

    def get_rider_view(self, rider):
        return self.create_client(rider).get(f"/trips/{self.trip.id}").json()

    def get_progress(self, rider):
        return self.get_rider_view(rider)["progress"]

    def get_driver_view(self):
        return self.create_client(self.driver).get(f"/driver/trips/{self.trip.id}").json()

    def get_staff_view(self):
        return self.create_client(self.staff).get(f"/staff/trips/{self.trip.id}").json()

    def list_rider_ids(self):
        return [pickup["riderId"] for pickup in self.get_driver_view()["pickups"]]

    def list_statuses(self):
        return [pickup["status"] for pickup in self.get_staff_view()["pickups"]]
