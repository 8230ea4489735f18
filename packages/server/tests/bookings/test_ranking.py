"""The lines that the review offers for a request."""

from datetime import time

import pytest

from tests.bookings.factories import AssignedRequestFactory
from tests.lines.factories import LineFactory


@pytest.fixture
def list_candidates(staff_client, seat_request):
    return lambda **query: staff_client.get(
        f"/staff/requests/{seat_request.id}/lines", query
    ).json()


def test_lines_rank_by_distance_and_time(list_candidates):
    elsewhere = LineFactory(destination_lat=33.37)
    earlier = LineFactory(arrival_time=time(7, 45))
    exact = LineFactory()

    assert [row["line"]["id"] for row in list_candidates()] == [exact.id, earlier.id, elsewhere.id]


def test_candidate_shows_its_figures(list_candidates):
    LineFactory(start_lat=33.3160, arrival_time=time(7, 45), return_time=time(15, 0))

    expected = {
        "startDistanceMeters": 111,
        "destinationDistanceMeters": 0,
        "arrivalDifferenceMinutes": -15,
        "returnDifferenceMinutes": 30,
        "suggestedPickupTime": "07:11",
    }
    assert list_candidates()[0].items() >= expected.items()


def test_full_and_inactive_lines_are_not_candidates(list_candidates):
    AssignedRequestFactory(line=LineFactory(capacity=1))
    LineFactory(is_active=False)

    assert list_candidates() == []


def test_search_narrows_the_candidates_in_any_spelling(list_candidates):
    LineFactory(search_text="المنصور")
    expected = LineFactory(search_text="الاعظميه")

    assert [row["line"]["id"] for row in list_candidates(search="الأعظمية")] == [expected.id]


def test_search_matches_words_in_any_order(list_candidates):
    expected = LineFactory(search_text="المنصور ← جامعه بغداد")

    assert [row["line"]["id"] for row in list_candidates(search="بغداد المنصور")] == [expected.id]


def test_ten_candidates_take_four_queries(list_candidates, django_assert_num_queries):
    LineFactory.create_batch(12)

    with django_assert_num_queries(4):
        assert len(list_candidates()) == 10


def test_time_difference_wraps_at_midnight(list_candidates, seat_request):
    seat_request.arrival_time, seat_request.return_time = time(23, 50), time(8)
    seat_request.save()
    lines = [
        LineFactory(arrival_time=time(22), return_time=time(8), ends_next_day=True),
        LineFactory(arrival_time=time(0, 10), return_time=time(8)),
    ]

    assert [row["line"]["id"] for row in list_candidates()] == [lines[1].id, lines[0].id]
