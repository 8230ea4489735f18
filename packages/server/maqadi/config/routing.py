"""WebSocket routes of the whole server."""

from typing import Any

from channels.generic.websocket import AsyncWebsocketConsumer
from channels.routing import URLRouter
from django.urls import path, re_path

from maqadi.realtime.consumers import AccountConsumer
from maqadi.share_links import routing as share_link_routing
from maqadi.trips import routing as trip_routing


class UnknownPathConsumer(AsyncWebsocketConsumer):
    channel_layer_alias = "none"

    async def connect(self) -> None:
        await self.close()


websocket_urlpatterns: list[Any] = [
    path("ws/account", AccountConsumer.as_asgi()),  # type: ignore[arg-type]
    *trip_routing.websocket_urlpatterns,
    *share_link_routing.websocket_urlpatterns,
    re_path("", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type]
]
websocket_application = URLRouter(websocket_urlpatterns)
