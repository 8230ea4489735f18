"""Arithmetic on times of day, in minutes."""

from datetime import time

MINUTES_PER_DAY = 24 * 60


def convert_to_minutes(time_of_day: time) -> int:
    return time_of_day.hour * 60 + time_of_day.minute


def compute_minute_difference(value: time, reference: time) -> int:
    """Return `value - reference` in minutes, within half a day in either direction."""
    difference = convert_to_minutes(value) - convert_to_minutes(reference)
    half_day = MINUTES_PER_DAY // 2
    return (difference + half_day) % MINUTES_PER_DAY - half_day
