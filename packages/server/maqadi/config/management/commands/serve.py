"""Serves HTTP and WebSockets with daphne, with the limits that the server needs."""

import gc
import os
from argparse import ArgumentParser
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from django.utils.module_loading import import_string

from maqadi.config.asgi import application
from maqadi.config.daphne_limits import install_body_limit
from maqadi.config.daphne_scans import InfrequentScanServer
from maqadi.config.daphne_sockets import install_direct_writes

LISTEN_BACKLOG = 2048
# Consumers refuse much smaller client messages themselves.
MAX_WEBSOCKET_BYTES = 32 * 1024
# Pings only find dead clients; the consumers' heartbeats keep proxies and clients connected.
PING_INTERVAL_SECONDS = 120
# Only this process pools connections: a prefork worker would rebuild its pool for each task.
POOL_OPTIONS = {"min_size": 2, "max_size": 12, "timeout": 10, "reconnect_timeout": 5}
# A collection stalls every request and socket. Young ones stay at a few milliseconds, and full
# ones, which visit the objects of every open socket, are rare.
GC_THRESHOLDS = (2_000, 3, 100)


class Command(BaseCommand):
    help = __doc__

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--host", default="127.0.0.1")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument(
            "--behind-proxy",
            action="store_true",
            help="trust X-Forwarded-For and X-Forwarded-Proto, which the proxy must overwrite",
        )

    def handle(self, *args: Any, host: str, port: int, behind_proxy: bool, **options: Any) -> None:
        for adapter_path in (settings.SMS_SENDER, settings.PUSH_SENDER, settings.PAYMENT_GATEWAY):
            import_string(adapter_path)
        settings.DATABASES["default"]["OPTIONS"]["pool"] = POOL_OPTIONS
        install_body_limit()
        install_direct_writes()
        server = InfrequentScanServer(
            application,
            endpoints=[f"tcp:port={port}:interface={host}:backlog={LISTEN_BACKLOG}"],
            proxy_forwarded_address_header="X-Forwarded-For" if behind_proxy else None,
            proxy_forwarded_proto_header="X-Forwarded-Proto" if behind_proxy else None,
            ping_interval=PING_INTERVAL_SECONDS,
            websocket_max_message_size=MAX_WEBSOCKET_BYTES,
            websocket_max_frame_size=MAX_WEBSOCKET_BYTES,
        )
        gc.freeze()
        gc.set_threshold(*GC_THRESHOLDS)
        self.stdout.write(f"Serving on http://{host}:{port}")
        self.stdout.flush()
        server.run()
        if server.abort_start:
            raise CommandError(f"Cannot listen on {host}:{port}")
        # A normal exit joins the request threads, which may be waiting for a lock or a provider.
        # PostgreSQL rolls back their transactions.
        os._exit(0)
