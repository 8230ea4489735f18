"""Offset pagination without a COUNT query."""

from collections.abc import Callable, Sequence
from functools import cache
from typing import Any, TypeVar

from drf_spectacular.utils import extend_schema
from rest_framework import serializers

from maqadi.common.fields import WholeNumberField
from maqadi.common.serialization import SerializerClass

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

Handler = TypeVar("Handler", bound=Callable[..., Any])


class PageQuerySerializer(serializers.Serializer[None]):
    limit = WholeNumberField(min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE)
    offset = WholeNumberField(default=0)


def slice_page(rows: Any, *, limit: int, offset: int) -> tuple[list[Any], int | None]:
    """Return one page of the ordered queryset or sequence `rows`, and the next page's offset."""
    page_rows = list(rows[offset : offset + limit + 1])
    return page_rows[:limit], offset + limit if len(page_rows) > limit else None


@cache
def build_page_serializer(row_serializer: SerializerClass) -> SerializerClass:
    name = row_serializer.__name__.removesuffix("Serializer") + "PageSerializer"
    fields = {
        "results": row_serializer(many=True),
        "next_offset": serializers.IntegerField(allow_null=True),
    }
    return type(name, (serializers.Serializer,), fields)


def extend_list_schema(
    row_serializer: SerializerClass, *, parameters: Sequence[Any] = (), **options: Any
) -> Callable[[Handler], Handler]:
    """Document a handler that returns `RoleView.paginate`; `options` go to `extend_schema`."""
    return extend_schema(
        parameters=[PageQuerySerializer, *parameters],
        responses=build_page_serializer(row_serializer),
        **options,
    )
