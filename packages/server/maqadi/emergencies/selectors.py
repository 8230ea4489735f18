"""Read queries for emergency reports and the staff badge."""

from dataclasses import dataclass

from django.db.models import Count, F, Q, QuerySet

from maqadi.emergencies.models import Emergency, EmergencyStatus

UNCLOSED_STATUSES = (EmergencyStatus.OPEN, EmergencyStatus.ACKNOWLEDGED)


@dataclass(frozen=True)
class EmergencySummary:
    open_count: int
    acknowledged_count: int
    oldest_open: Emergency | None


def filter_emergencies() -> QuerySet[Emergency]:
    """Return reports, newest first, with what StaffEmergencySerializer reads."""
    return Emergency.objects.select_related(
        "reporter", "trip__line", "driver__user", "vehicle", "acknowledged_by"
    )


def filter_unclosed_emergencies() -> QuerySet[Emergency]:
    """Return the unacknowledged reports, oldest first, followed by the acknowledged ones."""
    return (
        filter_emergencies()
        .filter(status__in=UNCLOSED_STATUSES)
        .order_by(F("acknowledged_at").desc(nulls_first=True), "created_at", "id")
    )


def filter_closed_emergencies() -> QuerySet[Emergency]:
    return filter_emergencies().filter(status=EmergencyStatus.CLOSED)


def get_emergency_summary() -> EmergencySummary:
    emergencies = filter_unclosed_emergencies()
    counts = emergencies.aggregate(
        open_count=Count("id", filter=Q(status=EmergencyStatus.OPEN)),
        acknowledged_count=Count("id", filter=Q(status=EmergencyStatus.ACKNOWLEDGED)),
    )
    return EmergencySummary(
        **counts, oldest_open=emergencies.filter(status=EmergencyStatus.OPEN).first()
    )
