"""Storing, acknowledging and closing emergency reports.

Nothing here locks a user or a line, so a report never waits behind a booking.
"""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404

from maqadi.accounts.models import User
from maqadi.accounts.selectors import list_active_staff_ids
from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point
from maqadi.common.topics import Topic
from maqadi.emergencies.alerts import ALERT_INTERVAL, alert_staff
from maqadi.emergencies.errors import EmergencyAlreadyClosedError, EmergencyNotAcknowledgedError
from maqadi.emergencies.models import Emergency, EmergencyStatus
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users
from maqadi.realtime.services import publish_change, publish_staff_change
from maqadi.trips.models import Trip
from maqadi.trips.selectors.access import filter_user_trips, find_running_trip

# A report time that is older, or in the future, comes from a wrong clock and is replaced.
MAX_REPORT_AGE = timedelta(days=365)


@transaction.atomic
def report_emergency(
    reporter: User,
    *,
    emergency_id: UUID,
    reported_at: datetime,
    trip_id: int | None = None,
    position: Point | None = None,
    accuracy_meters: float | None = None,
) -> Emergency:
    """Store a report and alert staff. A repeat of `emergency_id` can only add the position."""
    now = get_current_time()
    trip = _find_trip(reporter, trip_id)
    emergency, is_created = Emergency.objects.select_for_update(no_key=True).get_or_create(
        id=emergency_id,
        defaults={
            "reporter": reporter,
            "trip": trip,
            "driver_id": trip.driver_id if trip else None,
            "vehicle_id": trip.vehicle_id if trip else None,
            "reported_at": reported_at if now - MAX_REPORT_AGE <= reported_at <= now else now,
            "next_alert_at": now + ALERT_INTERVAL,
        },
    )
    if emergency.reporter_id != reporter.id:
        raise Http404
    if position and emergency.position_lat is None and emergency.status != EmergencyStatus.CLOSED:
        emergency.position_lat, emergency.position_lng = position
        emergency.accuracy_meters = accuracy_meters
        emergency.save(update_fields=["position_lat", "position_lng", "accuracy_meters"])
    _publish_emergency_change(emergency)
    if is_created:
        alert_staff(emergency, list_active_staff_ids())
    return emergency


@transaction.atomic
def acknowledge_emergency(emergency_id: UUID, staff_member: User) -> None:
    """Stop the alerts and tell the reporter. The first acknowledgement stands."""
    emergency = _lock_emergency(emergency_id)
    if emergency.status != EmergencyStatus.OPEN:
        return
    emergency.status = EmergencyStatus.ACKNOWLEDGED
    emergency.acknowledged_at = get_current_time()
    emergency.acknowledged_by = staff_member
    emergency.save()
    notify_users(
        [emergency.reporter_id],
        NotificationType.EMERGENCY_ACKNOWLEDGED,
        {"emergency_id": str(emergency.id)},
    )
    _publish_emergency_change(emergency)


@transaction.atomic
def close_emergency(emergency_id: UUID, staff_member: User, *, note: str) -> None:
    emergency = _lock_emergency(emergency_id)
    if emergency.status == EmergencyStatus.OPEN:
        raise EmergencyNotAcknowledgedError(f"Emergency {emergency_id} is not acknowledged.")
    if emergency.status == EmergencyStatus.CLOSED:
        raise EmergencyAlreadyClosedError(f"Emergency {emergency_id} is already closed.")
    emergency.status = EmergencyStatus.CLOSED
    emergency.closed_at = get_current_time()
    emergency.closed_by = staff_member
    emergency.closing_note = note
    emergency.save()
    _publish_emergency_change(emergency)


def erase_reporter_details(reporter: User) -> None:
    """Remove the positions and notes of `reporter`'s reports; the times and the trip remain."""
    reporter.emergencies.update(
        position_lat=None, position_lng=None, accuracy_meters=None, closing_note=""
    )
    publish_staff_change(Topic.EMERGENCIES)


def _find_trip(reporter: User, trip_id: int | None) -> Trip | None:
    """Return the reporter's trip. A stale or foreign `trip_id` is ignored, never refused."""
    trips = filter_user_trips(reporter).select_related(None)
    named_trip = trips.filter(id=trip_id).first() if trip_id else None
    return named_trip or find_running_trip(reporter)


def _lock_emergency(emergency_id: UUID) -> Emergency:
    return get_object_or_404(Emergency.objects.select_for_update(no_key=True), id=emergency_id)


def _publish_emergency_change(emergency: Emergency) -> None:
    # The trip's group is left out: a driver must not learn of a rider's report.
    publish_change([emergency.reporter_id], Topic.EMERGENCIES)
    publish_staff_change(Topic.EMERGENCIES)
