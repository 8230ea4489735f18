"""The webhook to which the payment gateway reports a session's result."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.bookings.gateway import get_payment_gateway
from maqadi.bookings.services.results import record_gateway_result
from maqadi.common.views import PublicView


class PaymentWebhookView(PublicView):
    """The gateway adapter authenticates the caller by the body's signature."""

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        record_gateway_result(get_payment_gateway().parse_webhook(request.body, request.headers))
        return Response()
