"""The ASGI application. The `serve` command imports it after Django is set up."""

from channels.routing import ProtocolTypeRouter

from maqadi.config.http_handler import SingleThreadCallHandler
from maqadi.config.request_limiter import RequestLimiter
from maqadi.config.routing import websocket_application

application = ProtocolTypeRouter(
    {"http": RequestLimiter(SingleThreadCallHandler()), "websocket": websocket_application}
)
