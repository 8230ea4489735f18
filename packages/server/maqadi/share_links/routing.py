"""WebSocket routes of share links."""

from typing import Any

from django.urls import path

from maqadi.share_links.consumers import FamilyConsumer

websocket_urlpatterns: list[Any] = [
    path("ws/family", FamilyConsumer.as_asgi()),  # type: ignore[arg-type]
]
