from unittest import mock

import pytest
from daphne import server as daphne_server
from twisted.internet.task import Clock

from maqadi.config import daphne_scans


@pytest.fixture
def clock(monkeypatch):
    manual_clock = Clock()
    for module in (daphne_server, daphne_scans):
        monkeypatch.setattr(module, "reactor", manual_clock)
    return manual_clock


@pytest.mark.parametrize(
    ("scan_name", "expected_count"), [("application_checker", 12), ("timeout_checker", 10)]
)
def test_scan_count_in_a_minute(clock, scan_name, expected_count):
    server = daphne_scans.InfrequentScanServer(None, endpoints=["unused"])
    server.connections = mock.MagicMock()

    getattr(server, scan_name)()
    clock.pump([1] * 60)

    assert len(server.connections.method_calls) == expected_count
