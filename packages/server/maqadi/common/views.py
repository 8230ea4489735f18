"""The base class of API views."""

from typing import Any

from rest_framework.response import Response
from rest_framework.views import APIView

from maqadi.common.pagination import PageQuerySerializer, SerializerClass, slice_page


class BaseView(APIView):
    """Parses input and paginates output. Every request is denied unless a subclass permits it."""

    def parse_body(self, serializer_class: SerializerClass) -> dict[str, Any]:
        return _validate_data(serializer_class, self.request.data)

    def parse_query(self, serializer_class: SerializerClass) -> dict[str, Any]:
        # A plain dict, because DRF reads a boolean that is absent from a QueryDict as False.
        return _validate_data(serializer_class, self.request.query_params.dict())

    def paginate(self, rows: Any, serializer_class: SerializerClass, **context: Any) -> Response:
        """Respond with one page of the ordered queryset or sequence `rows`."""
        page_rows, next_offset = slice_page(rows, **self.parse_query(PageQuerySerializer))
        results = serializer_class(page_rows, many=True, context=context).data
        return Response({"results": results, "next_offset": next_offset})


class PublicView(BaseView):
    """A view that needs no token."""

    authentication_classes = ()
    permission_classes = ()


def _validate_data(serializer_class: SerializerClass, data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
