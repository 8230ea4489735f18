"""Django's ASGI handler, with all synchronous work of a request in one call to a reused thread.

All views are synchronous. The stock handler starts a thread for each request, builds a database
wrapper in it, and crosses between it and the event loop for each signal and middleware class.
"""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from typing import IO, Any

from asgiref.sync import sync_to_async
from django.core import signals
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpResponse

# Well above `MAX_CONCURRENT_REQUESTS`, so that a request which bypasses that limit finds a thread.
MAX_THREAD_COUNT = 32


class SingleThreadCallHandler(ASGIHandler):
    def __init__(self) -> None:
        self.load_middleware(is_async=False)
        self.executor = ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix="request")

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        build_response = sync_to_async(
            self._build_response, thread_sensitive=False, executor=self.executor
        )
        await self.send_response(await build_response(scope, body_file), send)

    def _build_response(self, scope: Any, body_file: IO[bytes]) -> Any:
        """Closing the response returns the thread's database connection to the pool."""
        with body_file:
            signals.request_started.send(sender=type(self), scope=scope)
            request, error_response = self.create_request(scope, body_file)
            response: Any = self.get_response(request) if request else error_response
            with closing(response):
                return _buffer_response(response) if response.streaming else response


def _buffer_response(response: Any) -> HttpResponse:
    """Read a static file's response before its file is closed."""
    buffered_response = HttpResponse(response.getvalue(), status=response.status_code)
    # The constructor adds `Content-Type: text/html`, which a cache would copy from a 304.
    buffered_response.headers = response.headers
    return buffered_response
