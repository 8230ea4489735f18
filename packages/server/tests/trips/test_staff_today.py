"""Staff's Today: order, filters, counts and the map."""

import pytest

from maqadi.accounts.services import rename_user
from maqadi.trips.selectors.rows import load_trip_rows
from maqadi.trips.serializers.staff import StaffTripRowSerializer
from tests.trips.factories import TripFactory
from tests.trips.support import DISTANT_POINT, FIRST_STOP


@pytest.fixture
def client(outbound_trip, create_client):
    return create_client(outbound_trip.staff)


def list_rows(client, trip_filter="all"):
    return client.get("/staff/trips", {"filter": trip_filter}).json()["results"]


def test_exceptions_come_before_running_and_scheduled_trips(running_trip, client, set_time):
    overdue_trip = TripFactory()
    TripFactory(status="finished")
    set_time("2027-01-10T07:06")
    running_trip.send_position(DISTANT_POINT)

    rows = list_rows(client)

    assert (rows[0]["id"], rows[0]["exception"]) == (overdue_trip.id, "not_started")
    assert [row["status"] for row in rows[1:]] == ["running", "scheduled", "finished"]


def test_counts_equal_the_lengths_of_the_filtered_lists(running_trip, client, set_time):
    set_time("2027-01-10T07:06")

    counts = client.get("/staff/trips/counts").json()

    assert counts == {"all": 2, "attention": 1, "running": 1, "scheduled": 1, "ended": 0}
    assert counts == {name: len(list_rows(client, name)) for name in counts}


def test_trip_that_runs_long_past_its_end_is_not_ended(running_trip, client, set_time):
    set_time("2027-01-10T08:31")

    assert list_rows(client, "attention")[0]["exception"] == "not_ended"


def test_trip_that_started_late_gets_its_whole_duration(outbound_trip, client, set_time):
    set_time("2027-01-10T08:00")
    outbound_trip.start_trip()
    set_time("2027-01-10T09:14")

    assert list_rows(client, "running")[0]["exception"] == "stale"


def test_late_trip_is_on_time_again_after_its_overdue_pickup(
    running_trip, riders, client, set_time
):
    set_time("2027-01-10T07:21")
    running_trip.send_position(FIRST_STOP)
    assert list_rows(client, "running")[0]["exception"] == "late"

    running_trip.mark_pickup(riders[0], "boarded")
    set_time("2027-01-10T07:21:05")
    running_trip.send_position(FIRST_STOP)

    assert list_rows(client, "running")[0]["exception"] is None


def test_trips_without_riders_are_hidden(client):
    empty_trip = TripFactory(rider_count=0)

    assert empty_trip.id not in [row["id"] for row in list_rows(client)]


def test_row_counts_the_boarded_riders(running_trip, riders, client):
    running_trip.mark_pickup(riders[0], "boarded")

    (row,) = list_rows(client, "running")

    assert (row["boardedCount"], row["riderCount"]) == (1, 3)


def test_map_has_the_running_trips_with_a_position(running_trip, client):
    TripFactory(is_running=True)
    running_trip.send_position(DISTANT_POINT)

    (row,) = client.get("/staff/trips/map").json()

    assert row["position"] == {"lat": DISTANT_POINT[0], "lng": DISTANT_POINT[1]}


def test_list_has_a_fixed_query_count(client, django_assert_num_queries):
    TripFactory.create_batch(5, is_running=True)

    with django_assert_num_queries(5):
        assert len(list_rows(client)) == 7


def list_line_ids(client, **query):
    return {row["lineId"] for row in client.get("/staff/trips", query).json()["results"]}


def test_search_matches_the_line_in_any_spelling(client):
    trip = TripFactory(line__search_text="الاعظميه جامعه النهرين")

    assert list_line_ids(client, search="الأعظمية") == {trip.line_id}


def test_search_matches_the_driver(client):
    trip = TripFactory()
    rename_user(trip.driver.user, "أمجد ستار")

    assert list_line_ids(client, search="امجد") == {trip.line_id}


def test_line_filter_hides_other_lines(line, client):
    TripFactory()

    assert list_line_ids(client, lineId=line.id) == {line.id}


def test_tomorrow_follows_today_on_request(line, client):
    rows = client.get("/staff/trips", {"includesTomorrow": True}).json()["results"]

    dates = [row["plannedStartAt"][:10] for row in rows]
    assert dates == ["2027-01-10", "2027-01-10", "2027-01-11", "2027-01-11"]


def test_row_has_exactly_the_fields_of_its_schema(running_trip):
    (row,) = load_trip_rows([(running_trip.trip.id, None)])

    assert row.keys() == StaffTripRowSerializer().fields.keys()


def test_row_gives_its_times_in_city_time(running_trip, client, set_time):
    set_time("2027-01-10T07:06")
    running_trip.send_position(DISTANT_POINT)

    assert list_rows(client, "running")[0]["positionUpdatedAt"] == "2027-01-10T07:06:00+03:00"
