"""Periodic trip work. Every task is idempotent."""

from maqadi.common.periodic import periodic_task
from maqadi.trips.services import generation, lifecycle, traces


@periodic_task(interval_seconds=60)
def generate_trips() -> None:
    generation.sync_outdated_lines()


@periodic_task(interval_seconds=60 * 60)
def sync_all_trips() -> None:
    """Covers the payments that arrived while no worker ran."""
    generation.sync_scheduled_trips()


@periodic_task(interval_seconds=60)
def close_timed_out_trips() -> None:
    lifecycle.close_timed_out_trips()


@periodic_task(interval_seconds=30)
def save_running_trip_positions() -> None:
    traces.save_running_trip_positions()


@periodic_task(interval_seconds=5 * 60)
def process_ended_traces() -> None:
    traces.process_ended_traces()


@periodic_task(interval_seconds=60 * 60)
def purge_old_traces() -> None:
    traces.purge_old_traces()
