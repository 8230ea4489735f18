"""WebSocket routes of trips."""

from typing import Any

from django.urls import path

from maqadi.trips.consumers import TripConsumer

websocket_urlpatterns: list[Any] = [
    path("ws/trips/<int:trip_id>", TripConsumer.as_asgi()),  # type: ignore[arg-type]
]
