"""The rider's payment endpoints."""

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.bookings.models import Subscription
from maqadi.bookings.selectors import filter_payments, filter_receipts
from maqadi.bookings.serializers.payments import (
    CheckoutPaymentSerializer,
    NewPaymentSerializer,
    PaymentSerializer,
    PaymentTermsSerializer,
)
from maqadi.bookings.services.checkout import prepare_payment, start_payment
from maqadi.bookings.views.requests import OwnRequestView
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic


class PaymentTermsView(OwnRequestView):
    @extend_schema(
        operation_id="preparePayment",
        description="Creates the pending subscription of a first month or a renewal. Idempotent.",
        tags=[Topic.PAYMENTS],
        request=None,
        responses=PaymentTermsSerializer,
    )
    def put(self, request: Request, request_id: int) -> Response:
        terms = prepare_payment(self.get_own_request(request_id))
        return Response(serialize_object(PaymentTermsSerializer, terms))


class PaymentListView(RoleView):
    allowed_roles = (Role.RIDER,)

    @extend_list_schema(PaymentSerializer, operation_id="listReceipts", tags=[Topic.PAYMENTS])
    def get(self, request: Request) -> Response:
        return self.paginate(filter_receipts(self.user), PaymentSerializer)

    @extend_schema(
        operation_id="startPayment",
        description="Opens a gateway session, or returns the one that is already open.",
        tags=[Topic.PAYMENTS],
        request=NewPaymentSerializer,
        responses=CheckoutPaymentSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.parse_body(NewPaymentSerializer)
        subscription = get_object_or_404(Subscription, id=body["subscription_id"], rider=self.user)
        payment = start_payment(subscription, body["start_date"], body["accepts_no_refund"])
        return Response(serialize_object(CheckoutPaymentSerializer, payment))


class PaymentDetailView(RoleView):
    allowed_roles = (Role.RIDER,)

    @extend_schema(
        operation_id="getPayment", tags=[Topic.PAYMENTS], responses=CheckoutPaymentSerializer
    )
    def get(self, request: Request, payment_id: int) -> Response:
        payment = get_object_or_404(filter_payments(), id=payment_id, subscription__rider=self.user)
        return Response(serialize_object(CheckoutPaymentSerializer, payment))
