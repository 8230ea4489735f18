"""Queries on riders' schedules."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from maqadi.lines.models import Line
from maqadi.schedules.models import ScheduleDay


def list_schedule_differences(
    line: Line, rider_ids: Iterable[UUID]
) -> dict[UUID, list[ScheduleDay]]:
    """Return, by rider id, the enabled operating days whose times differ from the line's."""
    days = ScheduleDay.objects.filter(
        rider_id__in=list(rider_ids), is_enabled=True, weekday__in=line.operating_days
    )
    differences: dict[UUID, list[ScheduleDay]] = defaultdict(list)
    for day in days.order_by("weekday"):
        if day.differs_from_line(line):
            differences[day.rider_id].append(day)
    return dict(differences)
