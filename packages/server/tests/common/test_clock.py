from datetime import date

from maqadi.common.clock import get_city_date, get_weekday


def test_city_date_changes_at_midnight_in_baghdad(set_time):
    set_time("2027-01-30T21:30:00Z")

    assert get_city_date() == date(2027, 1, 31)


def test_sunday_is_weekday_zero():
    assert get_weekday(date(2027, 1, 10)) == 0
