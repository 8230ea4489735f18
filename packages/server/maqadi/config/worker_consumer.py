"""A Celery consumer that reconnects to the broker every second.

Celery's delay between attempts grows to 30 seconds and has no setting, so a worker stays idle long
after Redis is back.
"""

import logging
from typing import Any

from celery.worker.consumer import Consumer
from celery.worker.state import maybe_shutdown

logger = logging.getLogger(__name__)

RECONNECT_INTERVAL_SECONDS = 1


class ReconnectingConsumer(Consumer):
    def ensure_connected(self, conn: Any) -> Any:
        return conn.ensure_connection(
            errback=lambda error, _: logger.warning("The broker is unavailable: %r", error),
            interval_start=RECONNECT_INTERVAL_SECONDS,
            interval_step=0,
            callback=maybe_shutdown,
        )
