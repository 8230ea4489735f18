"""The endpoint of a record's change history."""

from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.pagination import PageQuerySerializer, extend_list_schema, slice_page
from maqadi.common.serialization import serialize_list
from maqadi.common.topics import Topic
from maqadi.operations.history.selectors import build_history_entries, filter_staff_events
from maqadi.operations.history.serializers import HistoryEntrySerializer, HistoryQuerySerializer


class HistoryView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        HistoryEntrySerializer,
        operation_id="listHistory",
        tags=[Topic.LINES, Topic.FLEET, Topic.PAYMENTS, Topic.EMERGENCIES],
        parameters=[HistoryQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        events = filter_staff_events(**self.parse_query(HistoryQuerySerializer))
        page_events, next_offset = slice_page(events, **self.parse_query(PageQuerySerializer))
        entries = build_history_entries(page_events)
        results = serialize_list(HistoryEntrySerializer, entries)
        return Response({"results": results, "next_offset": next_offset})
