"""ASGI middleware that queues HTTP requests, so that a burst cannot delay an emergency."""

import asyncio
from typing import Any

MAX_CONCURRENT_REQUESTS = 8
UNLIMITED_PATH_PREFIXES = ("/emergencies", "/staff/emergencies", "/health")


class RequestLimiter:
    def __init__(self, application: Any) -> None:
        self.application = application
        self.semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        if scope["path"].startswith(UNLIMITED_PATH_PREFIXES):
            await self.application(scope, receive, send)
            return
        async with self.semaphore:
            await self.application(scope, receive, send)
