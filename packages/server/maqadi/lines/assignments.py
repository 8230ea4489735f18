"""When a line occupies its driver and vehicle, and whether two lines overlap."""

from maqadi.lines.models import Line
from maqadi.lines.times import MINUTES_PER_DAY, convert_to_minutes

# A leg occupies this long before the arrival time, or after the return time.
LEG_DURATION_MINUTES = 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY


def compute_leg_starts(line: Line) -> list[int]:
    """Return the start of every leg in minutes since Sunday 00:00."""
    outbound_start = convert_to_minutes(line.arrival_time) - LEG_DURATION_MINUTES
    home_start = convert_to_minutes(line.return_time) + line.ends_next_day * MINUTES_PER_DAY
    return [
        weekday * MINUTES_PER_DAY + leg_start
        for weekday in line.operating_days
        for leg_start in (outbound_start, home_start)
    ]


def have_overlapping_legs(first_line: Line, second_line: Line) -> bool:
    gaps = (
        (first_start - second_start) % MINUTES_PER_WEEK
        for first_start in compute_leg_starts(first_line)
        for second_start in compute_leg_starts(second_line)
    )
    return any(min(gap, MINUTES_PER_WEEK - gap) < LEG_DURATION_MINUTES for gap in gaps)
