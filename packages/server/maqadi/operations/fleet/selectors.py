"""Queries on drivers and vehicles, each with the active lines that it serves."""

from django.db.models import Exists, OuterRef, Prefetch, Q, QuerySet

from maqadi.accounts.models import Role
from maqadi.accounts.search import build_user_filter
from maqadi.common.text import normalize_search_text
from maqadi.lines.models import Driver, Line, Vehicle


def build_plate_key(plate: str) -> str:
    return "".join(filter(str.isalnum, normalize_search_text(plate)))


def filter_drivers(*, search: str = "", is_assignable: bool = False) -> QuerySet[Driver]:
    """Order by active, then unverified; with `is_assignable`, drivers without a line come first."""
    # Every driver has that role; the condition lets an index skip the riders' rows.
    drivers = (
        Driver.objects.filter(build_user_filter(search, prefix="user__"), user__role=Role.DRIVER)
        .select_related("user")
        .prefetch_related(_prefetch_active_lines())
    )
    if is_assignable:
        return drivers.filter(is_verified=True, is_active=True).order_by(
            _build_has_line_expression("driver"), "user__search_text", "id"
        )
    return drivers.order_by("-is_active", "is_verified", "user__search_text", "id")


def filter_vehicles(*, search: str = "", is_assignable: bool = False) -> QuerySet[Vehicle]:
    vehicles = Vehicle.objects.filter(
        Q(plate_key__contains=build_plate_key(search)) | Q(model__icontains=search)
    ).prefetch_related(_prefetch_active_lines())
    if is_assignable:
        return vehicles.filter(is_active=True).order_by(
            _build_has_line_expression("vehicle"), "-id"
        )
    return vehicles.order_by("-is_active", "-id")


def _build_has_line_expression(field_name: str) -> Exists:
    return Exists(Line.objects.filter(Q((field_name, OuterRef("id"))), is_active=True))


def _prefetch_active_lines() -> "Prefetch[str]":
    lines = Line.objects.filter(is_active=True).order_by("arrival_time", "id")
    return Prefetch("lines", lines, to_attr="active_lines")
