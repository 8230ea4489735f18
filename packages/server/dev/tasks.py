"""Periodic work that exists only in development."""

from django.conf import settings

from dev.simulator.fleet import advance_fleet
from maqadi.common.periodic import periodic_task


@periodic_task(interval_seconds=10)
def advance_demo_fleet() -> None:
    # Tests run the periodic tasks eagerly, and expect the trips to stay as they left them.
    if not getattr(settings, "CELERY_TASK_ALWAYS_EAGER", False):
        advance_fleet()
