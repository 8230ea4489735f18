"""Endpoints of refunds."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.pagination import extend_list_schema
from maqadi.common.topics import Topic
from maqadi.operations.refunds.selectors import filter_refunds
from maqadi.operations.refunds.serializers import RefundQuerySerializer, RefundSerializer
from maqadi.operations.refunds.services import settle_refund


class RefundListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        RefundSerializer,
        operation_id="listRefunds",
        tags=[Topic.PAYMENTS],
        parameters=[RefundQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        refunds = filter_refunds(**self.parse_query(RefundQuerySerializer))
        return self.paginate(refunds, RefundSerializer)


class RefundSettlementView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="settleRefund", tags=[Topic.PAYMENTS], request=None, responses={204: None}
    )
    def post(self, request: Request, payment_id: int) -> Response:
        settle_refund(payment_id, self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
