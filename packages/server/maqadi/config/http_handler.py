"""Django's ASGI handler, with the middleware and the view of a request in one thread call.

All views and two middleware classes are synchronous. The stock handler builds an asynchronous
chain around them, which crosses between the event loop and the thread several times a request.
"""

from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest
from django.http.response import HttpResponseBase


class SingleThreadCallHandler(ASGIHandler):
    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)
