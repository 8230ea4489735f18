"""Periodic work of the emergencies app."""

from maqadi.common.periodic import periodic_task
from maqadi.emergencies.alerts import send_due_alerts


@periodic_task(interval_seconds=5)
def send_emergency_alerts() -> None:
    send_due_alerts()
