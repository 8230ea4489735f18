"""Endpoints of closure dates."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.clock import get_city_date
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_list
from maqadi.common.topics import Topic
from maqadi.lines.models import Closure
from maqadi.operations.closures.serializers import ClosureInputSerializer, ClosureSerializer
from maqadi.operations.closures.services import create_closures, delete_closure
from maqadi.operations.line_scope import LineScopeQuerySerializer, build_scope_filter

WRITE_TOPICS = [Topic.LINES, Topic.TRIPS]


class ClosureListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        ClosureSerializer,
        operation_id="listClosures",
        tags=[Topic.LINES],
        parameters=[LineScopeQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        """The closures from today on, earliest first."""
        scope = build_scope_filter(**self.parse_query(LineScopeQuerySerializer))
        closures = Closure.objects.filter(scope, date__gte=get_city_date()).select_related("line")
        return self.paginate(closures.order_by("date", "id"), ClosureSerializer)

    @extend_schema(
        operation_id="createClosures",
        tags=WRITE_TOPICS,
        request=ClosureInputSerializer,
        responses={201: ClosureSerializer(many=True)},
    )
    def post(self, request: Request) -> Response:
        closures = create_closures(**self.parse_body(ClosureInputSerializer))
        return Response(serialize_list(ClosureSerializer, closures), status.HTTP_201_CREATED)


class ClosureView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(operation_id="deleteClosure", tags=WRITE_TOPICS, responses={204: None})
    def delete(self, request: Request, closure_id: int) -> Response:
        delete_closure(closure_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
