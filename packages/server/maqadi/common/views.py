"""The base class of API views."""

from typing import Any

from rest_framework.response import Response
from rest_framework.views import APIView

from maqadi.common.pagination import PageQuerySerializer, slice_page
from maqadi.common.serialization import SerializerClass, serialize_list, validate_data


class BaseView(APIView):
    """Parses input and paginates output. Every request is denied unless a subclass permits it."""

    def parse_body(self, serializer_class: SerializerClass) -> dict[str, Any]:
        return validate_data(serializer_class, self.request.data)

    def parse_query(self, serializer_class: SerializerClass) -> dict[str, Any]:
        # A plain dict, because DRF reads a boolean that is absent from a QueryDict as False.
        return validate_data(serializer_class, self.request.query_params.dict())

    def paginate(self, rows: Any, serializer_class: SerializerClass) -> Response:
        """Respond with one page of the ordered queryset or sequence `rows`."""
        page_rows, next_offset = slice_page(rows, **self.parse_query(PageQuerySerializer))
        results = serialize_list(serializer_class, page_rows)
        return Response({"results": results, "next_offset": next_offset})


class PublicView(BaseView):
    """A view that needs no token."""

    authentication_classes = ()
    permission_classes = ()
