"""The ASGI application. The `serve` command imports it after Django is set up."""

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from maqadi.config.request_limiter import RequestLimiter
from maqadi.config.routing import websocket_application

application = ProtocolTypeRouter(
    {"http": RequestLimiter(get_asgi_application()), "websocket": websocket_application}
)
