from datetime import time

import pytest
from hypothesis import given
from hypothesis import strategies as st
from rest_framework.exceptions import ValidationError

from maqadi.common.fields import (
    MAX_INTEGER,
    BoundedTextField,
    PointField,
    TimeOfDayField,
    WeekdaysField,
    WholeNumberField,
)


@given(st.integers(0, MAX_INTEGER), st.sampled_from(["", ",", "٬", " "]))
def test_whole_number_accepts_thousands_separators(number, separator):
    assert WholeNumberField().run_validation(f"{number:,}".replace(",", separator)) == number


@pytest.mark.parametrize("text", ["75,5", "75.000", "75.5"])
def test_whole_number_refuses_an_ambiguous_separator(text):
    with pytest.raises(ValidationError):
        WholeNumberField().run_validation(text)


def test_time_of_day_accepts_arabic_digits():
    assert TimeOfDayField().run_validation("٠٧:٣٠") == time(7, 30)


def test_text_of_only_direction_marks_is_blank():
    with pytest.raises(ValidationError, match="blank"):
        BoundedTextField(10).run_validation("\u200f \u200e")


def test_weekdays_are_sorted_and_distinct():
    assert WeekdaysField().run_validation([4, 0, 4]) == [0, 4]


def test_point_refuses_nan():
    assert not PointField(data={"lat": float("nan"), "lng": 44}).is_valid()
