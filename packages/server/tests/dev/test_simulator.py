"""The demo's trips and the dev panel's simulated drive."""

from datetime import timedelta

import pytest

from dev.demo import seed_demo_data
from dev.demo.people import get_demo_user
from maqadi.common.clock import get_current_time
from maqadi.trips.models import Pickup

pytestmark = pytest.mark.django_db(transaction=True)

MAX_STEP_COUNT = 300


def step_drive(client, set_time):
    set_time((get_current_time() + timedelta(seconds=5)).isoformat())
    return client.post("/dev/simulator/step").json()


def test_demo_morning_has_each_common_exception(set_time, create_client):
    set_time("2027-01-10T07:20")
    seed_demo_data()

    rows = create_client(get_demo_user("staff")).get("/staff/trips").json()["results"]

    assert {row["exception"] for row in rows} == {None, "not_started", "stale", "late"}


@pytest.mark.parametrize(
    ("now", "direction"), [("2027-01-15T23:40", "to_dest"), ("2027-01-12T00:20", "home")]
)
def test_automatic_drive_drops_everyone_off_at_any_hour(set_time, create_client, now, direction):
    set_time(now)
    seed_demo_data()
    client = create_client()

    state = client.post("/dev/simulator/start", {"direction": direction}).json()
    for _ in range(MAX_STEP_COUNT):
        if state["isActive"]:
            state = step_drive(client, set_time)

    pickups = Pickup.objects.filter(trip_id=state["tripId"])
    assert state["tripStatus"] == "finished"
    assert {pickup.status for pickup in pickups} == {"dropped_off"}


def test_vehicle_only_drive_offers_the_trip_to_the_driver(set_time, create_client):
    set_time("2027-01-16T16:00")
    seed_demo_data()

    state = create_client().post("/dev/simulator/start", {"mode": "vehicle_only"}).json()

    response = create_client(get_demo_user("driver")).post(f"/driver/trips/{state['tripId']}/start")
    assert response.json()["progress"]["isLate"] is False
