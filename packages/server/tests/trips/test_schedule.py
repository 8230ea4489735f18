"""Editing the weekly schedule, shift mode, and skipping one date."""

import pytest

from tests.accounts.factories import RiderFactory
from tests.lines.factories import ClosureFactory

TUESDAY = 2
DAY_BODY = {"isEnabled": True, "arrivalTime": "09:00", "returnTime": "13:00"}
SHIFT_BODY = {"startTime": "20:00", "endTime": "08:00", "endsNextDay": True, "weekdays": [0, 1]}


@pytest.fixture
def client(riders, create_client):
    return create_client(riders[0])


def index_days(response):
    return {day["weekday"]: day for day in response.json()["days"]}


def test_first_schedule_has_the_operating_days_from_saturday(client):
    days = client.get("/schedule").json()["days"]

    assert [day["weekday"] for day in days] == [6, 0, 1, 2, 3, 4, 5]
    assert [day["isEnabled"] for day in days] == [False, True, True, True, True, True, False]


def test_editing_tuesday_leaves_the_other_days_unchanged(client):
    before = index_days(client.get("/schedule"))

    after = index_days(client.put(f"/schedule/days/{TUESDAY}", DAY_BODY))

    assert [weekday for weekday in after if after[weekday] != before[weekday]] == [TUESDAY]
    assert after[TUESDAY]["differsFromLine"] is True


@pytest.mark.parametrize(
    ("weekday", "changes", "expected_code"),
    [
        (TUESDAY, {"returnTime": "09:00"}, "return_not_after_arrival"),
        (5, {}, "day_not_operating"),
        (7, {}, "not_found"),
    ],
)
def test_invalid_day_is_refused(client, weekday, changes, expected_code):
    response = client.put(f"/schedule/days/{weekday}", DAY_BODY | changes)

    assert response.json()["code"] == expected_code


def test_night_shift_overwrites_all_days(client):
    schedule = client.put("/schedule/shift", SHIFT_BODY).json()

    assert schedule["mode"] == "shift"
    assert {(day["arrivalTime"], day["endsNextDay"]) for day in schedule["days"]} == {
        ("20:00", True)
    }
    assert [day["weekday"] for day in schedule["days"] if day["isEnabled"]] == [0, 1]


def test_night_shift_needs_the_next_day_switch(client):
    error = client.put("/schedule/shift", SHIFT_BODY | {"endsNextDay": False}).json()

    assert (error["code"], error["field"]) == ("return_not_after_arrival", "endTime")


def test_editing_a_day_ends_shift_mode(client):
    client.put("/schedule/shift", SHIFT_BODY)

    assert client.put(f"/schedule/days/{TUESDAY}", DAY_BODY).json()["mode"] == "weekly"


def test_rider_without_a_paid_period_cannot_edit(db, create_client):
    response = create_client(RiderFactory()).put(f"/schedule/days/{TUESDAY}", DAY_BODY)

    assert response.json()["code"] == "schedule_missing"


def test_disabled_day_removes_the_pickup(outbound_trip, riders, client):
    client.put("/schedule/days/0", DAY_BODY | {"isEnabled": False})

    assert outbound_trip.list_rider_ids() == [str(rider.id) for rider in riders[1:]]


def test_skip_affects_only_its_direction(outbound_trip, home_trip, riders):
    outbound_trip.skip_ride(riders[0])

    assert str(riders[0].id) not in outbound_trip.list_rider_ids()
    assert str(riders[0].id) in home_trip.list_rider_ids()


def test_skip_of_the_first_rider_moves_the_planned_start(outbound_trip, riders):
    outbound_trip.skip_ride(riders[0])

    outbound_trip.trip.refresh_from_db()
    assert outbound_trip.trip.planned_start_at.isoformat() == "2027-01-10T04:25:00+00:00"


def test_skip_withdraws_a_waiting_rider_from_a_running_trip(running_trip, riders):
    running_trip.skip_ride(riders[1])

    assert running_trip.list_statuses() == ["waiting", "skipped", "waiting"]


def test_undo_restores_a_rider_who_skipped_before_the_start(outbound_trip, riders):
    outbound_trip.skip_ride(riders[1])
    outbound_trip.start_trip()

    outbound_trip.undo_skip(riders[1])

    assert outbound_trip.list_statuses() == ["waiting"] * 3


def test_boarded_rider_cannot_skip(running_trip, riders):
    running_trip.mark_pickup(riders[0], "boarded")

    assert running_trip.skip_ride(riders[0]).json()["code"] == "ride_not_changeable"


@pytest.mark.parametrize("date", ["2027-01-07", "2027-01-15", "2027-06-01", "9999-12-31"])
def test_date_without_a_coming_ride_cannot_be_skipped(client, date):
    response = client.post("/schedule/skips", {"date": date, "directions": ["home"]})

    assert response.json()["code"] == "ride_not_changeable"


def test_upcoming_days_show_skips_closures_and_days_off(client):
    ClosureFactory(date="2027-01-12")

    body = {"date": "2027-01-11", "directions": ["to_dest", "home"]}
    upcoming = client.post("/schedule/skips", body).json()["upcoming"]

    expected_states = ["riding", "skipped", "closed", "riding", "riding", "off"]
    assert [day["state"] for day in upcoming[:6]] == expected_states
