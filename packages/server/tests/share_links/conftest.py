"""The fixtures of the trips' tests: one line with three riders, on a Sunday morning."""

import gc

import pytest

from tests.trips.conftest import create_trip_client, line, outbound_trip, riders, running_trip

__all__ = ["create_trip_client", "line", "outbound_trip", "riders", "running_trip"]


@pytest.fixture(scope="session", autouse=True)
def _close_abandoned_connections(django_db_setup):
    """Channels' test communicator keeps pool threads from closing their database connections."""
    yield
    gc.collect()
