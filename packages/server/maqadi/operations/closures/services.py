"""Adding and removing closure dates, and telling the riders concerned."""

from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from maqadi.bookings.selectors import filter_riding_subscriptions
from maqadi.common.clock import get_city_date, get_weekday
from maqadi.common.topics import Topic
from maqadi.lines.models import Closure, Line
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users
from maqadi.operations.closures.errors import ClosureDateInvalidError, ClosureExistsError
from maqadi.realtime.services import publish_change, publish_staff_change
from maqadi.trips.services.generation import list_service_dates, sync_scheduled_trips

MAX_CLOSURE_DAY_COUNT = 31
MAX_CLOSURE_LEAD = timedelta(days=365)


@transaction.atomic
def create_closures(
    *, line_id: int | None, first_date: date, last_date: date, reason: str
) -> list[Closure]:
    """Close each date of the inclusive range, for one line or, with None, for all lines."""
    _validate_range(first_date, last_date)
    line = None if line_id is None else Line.objects.get(id=line_id)
    dates = [first_date + timedelta(days=day) for day in range((last_date - first_date).days + 1)]
    results = [
        Closure.objects.get_or_create(line=line, date=day, defaults={"reason": reason})
        for day in dates
    ]
    closures = [closure for closure, is_created in results if is_created]
    if not closures:
        raise ClosureExistsError("Every date of the range is closed.", field="first_date")
    _notify_riders(closures, NotificationType.LINE_CLOSURE, reason)
    _sync_trips(closures[0])
    return closures


@transaction.atomic
def delete_closure(closure_id: int) -> None:
    closures = Closure.objects.select_related("line").select_for_update(of=["self"])
    closure = closures.get(id=closure_id, date__gte=get_city_date())
    _notify_riders([closure], NotificationType.LINE_REOPENED)
    closure.delete()
    _sync_trips(closure)


def _validate_range(first_date: date, last_date: date) -> None:
    today = get_city_date()
    if not today <= first_date <= today + MAX_CLOSURE_LEAD:
        raise ClosureDateInvalidError(
            f"first_date {first_date} must be within {MAX_CLOSURE_LEAD.days} days from today.",
            field="first_date",
        )
    if not 0 <= (last_date - first_date).days < MAX_CLOSURE_DAY_COUNT:
        raise ClosureDateInvalidError(
            f"last_date {last_date} must end a range of 1 to {MAX_CLOSURE_DAY_COUNT} days.",
            field="last_date",
        )


def _sync_trips(first_closure: Closure) -> None:
    """Update the scheduled trips, unless none has been generated for that date yet."""
    if first_closure.date not in list_service_dates():
        return
    if first_closure.line_id:
        sync_scheduled_trips([first_closure.line_id])
    else:
        # Locking the trips of all lines in this transaction would block every trip's start.
        transaction.on_commit(sync_scheduled_trips)


def _notify_riders(
    closures: list[Closure], notification_type: NotificationType, text: str | None = None
) -> None:
    """Send each affected rider one notification for the whole range."""
    first_closure = closures[0]
    line = first_closure.line
    rider_ids = {rider_id for closure in closures for rider_id in _list_affected_rider_ids(closure)}
    notify_users(
        rider_ids,
        notification_type,
        {
            "line_name": line.name if line else None,
            "date": first_closure.date,
            "day_count": (closures[-1].date - first_closure.date).days + 1,
            "text": text,
        },
    )
    publish_change(rider_ids, Topic.SCHEDULE, Topic.TRIPS)
    publish_staff_change(Topic.LINES)


def _list_affected_rider_ids(closure: Closure) -> list[UUID]:
    """Return the riders whose line would run on that date without this closure."""
    other_closures = Closure.objects.filter(date=closure.date).exclude(id=closure.id)
    closed_line_ids = set(other_closures.values_list("line_id", flat=True))
    if None in closed_line_ids:
        return []
    subscriptions = filter_riding_subscriptions(closure.date).filter(
        ~Q(line_id__in=closed_line_ids), line__operating_days__contains=[get_weekday(closure.date)]
    )
    if closure.line_id is not None:
        subscriptions = subscriptions.filter(line_id=closure.line_id)
    return list(subscriptions.values_list("rider_id", flat=True))
