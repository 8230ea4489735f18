"""A daphne server that scans its connections less often.

daphne visits every connection once a second to remove finished applications, and every two seconds
to check timeouts and send pings. It has no setting for either interval.
"""

from daphne.server import Server, reactor

ADDED_INTERVAL_SECONDS = 4


class InfrequentScanServer(Server):  # type: ignore[misc]
    """Each of daphne's scans ends by scheduling the method of the same name on this class."""

    def application_checker(self) -> None:
        reactor.callLater(ADDED_INTERVAL_SECONDS, super().application_checker)

    def timeout_checker(self) -> None:
        reactor.callLater(ADDED_INTERVAL_SECONDS, super().timeout_checker)
