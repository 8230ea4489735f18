"""Date rules of a paid month."""

import calendar
from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from maqadi.bookings.periods import compute_end_date, find_due_reminder, is_in_renewal_window

END_DATE = date(2027, 2, 10)


@pytest.mark.parametrize(
    ("start_date", "expected"),
    [
        (date(2027, 1, 31), date(2027, 2, 28)),
        (date(2027, 2, 28), date(2027, 3, 28)),
        (date(2028, 1, 31), date(2028, 2, 29)),
        (date(2027, 3, 31), date(2027, 4, 30)),
        (date(2027, 12, 15), date(2028, 1, 15)),
    ],
)
def test_end_date_examples(start_date, expected):
    assert compute_end_date(start_date) == expected


@given(st.dates(date(2000, 1, 1), date(2100, 1, 1)))
def test_end_date_is_the_same_or_last_day_of_the_next_month(start_date):
    end_date = compute_end_date(start_date)

    assert end_date.year * 12 + end_date.month == start_date.year * 12 + start_date.month + 1
    assert end_date.day == min(start_date.day, calendar.monthrange(*end_date.timetuple()[:2])[1])


@pytest.mark.parametrize(("days_left", "expected"), [(8, False), (7, True), (1, True), (0, False)])
def test_renewal_window_is_the_last_seven_days(days_left, expected):
    assert is_in_renewal_window(END_DATE, END_DATE - timedelta(days=days_left)) is expected


@pytest.mark.parametrize(
    ("days_left", "expected"), [(8, None), (7, 7), (4, 7), (3, 3), (2, 3), (1, 1), (0, None)]
)
def test_due_reminder_is_the_latest_one_reached(days_left, expected):
    assert find_due_reminder(END_DATE, END_DATE - timedelta(days=days_left)) == expected
