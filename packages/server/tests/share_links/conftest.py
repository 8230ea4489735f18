"""The fixtures of the trips' tests: one line with three riders, on a Sunday morning."""

from tests.trips.conftest import create_trip_client, line, outbound, riders, running

__all__ = ["create_trip_client", "line", "outbound", "riders", "running"]
