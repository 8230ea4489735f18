"""The changes that staff made to one record, with names in place of ids."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, cast

from django.core.exceptions import ValidationError
from django.db.models import Model, QuerySet, TextChoices
from pghistory.models import Events

from maqadi.accounts.models import User
from maqadi.bookings.models import Payment, SeatRequest
from maqadi.common.errors import NotFoundError
from maqadi.emergencies.models import Emergency
from maqadi.lines.models import Driver, Line, Vehicle
from maqadi.operations.history.models import BEFORE_UPDATE_LABEL


class HistorySubject(TextChoices):
    LINE = "line"
    PICKUP = "pickup"
    DRIVER = "driver"
    VEHICLE = "vehicle"
    REFUND = "refund"
    EMERGENCY = "emergency"


class HistoryField(TextChoices):
    """The tracked columns."""

    NAME = "name"
    PRICE_IQD = "price_iqd"
    ARRIVAL_TIME = "arrival_time"
    RETURN_TIME = "return_time"
    OPERATING_DAYS = "operating_days"
    CAPACITY = "capacity"
    DRIVER = "driver_id"
    VEHICLE = "vehicle_id"
    RIDER = "rider_id"
    PICKUP_LAT = "pickup_lat"
    PICKUP_LNG = "pickup_lng"
    PICKUP_TIME = "pickup_time"
    PICKUP_NOTE = "pickup_note"
    IS_ACTIVE = "is_active"
    DISPLAY_NAME = "display_name"
    PHONE = "phone"
    IS_VERIFIED = "is_verified"
    PLATE = "plate"
    SEAT_COUNT = "seat_count"
    REFUND_SETTLED_AT = "refund_settled_at"
    STATUS = "status"


# The record's model, and the event models whose rows reference it.
SUBJECT_SOURCES: dict[str, tuple[type[Model], tuple[str, ...]]] = {
    HistorySubject.LINE: (Line, ("operations.LineEvent", "operations.SeatEvent")),
    HistorySubject.PICKUP: (SeatRequest, ("operations.PickupEvent",)),
    HistorySubject.DRIVER: (Driver, ("operations.DriverEvent", "operations.DriverPhoneEvent")),
    HistorySubject.VEHICLE: (Vehicle, ("operations.VehicleEvent",)),
    HistorySubject.REFUND: (Payment, ("operations.RefundEvent",)),
    HistorySubject.EMERGENCY: (Emergency, ("operations.EmergencyEvent",)),
}

USER_NAMES = User.objects.values_list("id", "full_name")
# The rows that each foreign key points to, as (id, name).
NAME_SOURCES: dict[str, QuerySet[Any, Any]] = {
    HistoryField.DRIVER: Driver.objects.values_list("id", "display_name"),
    HistoryField.VEHICLE: Vehicle.objects.values_list("id", "plate"),
    HistoryField.RIDER: USER_NAMES,
}


@dataclass
class FieldChange:
    field: str
    previous_value: str | None
    value: str | None


@dataclass(frozen=True)
class HistoryEntry:
    id: str
    changed_at: datetime
    staff_name: str
    seat_number: int | None
    changes: list[FieldChange]


def filter_staff_events(*, subject: str, record_id: str) -> QuerySet[Events]:
    """Return the record's events that a staff request caused, latest first."""
    model, event_models = SUBJECT_SOURCES[subject]
    try:
        record = model._default_manager.get(pk=record_id)
    except (ValueError, ValidationError) as error:
        raise NotFoundError(f"record_id is not the id of a {subject}.") from error
    # `references` takes records of one model, and both event models of a driver reference its user.
    referenced_record = record.user if isinstance(record, Driver) else record
    all_events = Events.objects.across(*event_models)  # type: ignore[no-untyped-call]
    events: QuerySet[Events] = all_events.references(referenced_record)
    return (
        events.filter(pgh_context__has_key="user")
        .exclude(pgh_model="operations.SeatEvent", pgh_label="insert")
        .exclude(pgh_label=BEFORE_UPDATE_LABEL)
        .order_by("-pgh_created_at", "-pgh_id")
    )


def build_history_entries(events: Sequence[Events]) -> list[HistoryEntry]:
    contexts = [cast(dict[str, str], event.pgh_context) for event in events]
    staff_names = _load_names(USER_NAMES, {context["user"] for context in contexts})
    entries = [
        HistoryEntry(
            id=event.pgh_slug,
            changed_at=datetime.fromisoformat(context["at"]),
            staff_name=staff_names[context["user"]],
            seat_number=event.pgh_data.get("number"),
            changes=_list_changes(event),
        )
        for event, context in zip(events, contexts, strict=True)
    ]
    _replace_ids_with_names([change for entry in entries for change in entry.changes])
    return entries


def _list_changes(event: Events) -> list[FieldChange]:
    """Return nothing for a creation. An update without an earlier event has no previous values."""
    if event.pgh_label == "insert":
        return []
    differences = event.pgh_diff or {key: (None, value) for key, value in event.pgh_data.items()}
    return [
        FieldChange(field, *map(_format_value, differences[field]))
        for field in HistoryField.values
        if field in differences
    ]


def _format_value(value: object) -> str | None:
    if isinstance(value, bool):
        return str(value).lower()
    if isinstance(value, list):
        return ",".join(map(str, value))
    return None if value is None else str(value)


def _replace_ids_with_names(changes: list[FieldChange]) -> None:
    changes_by_field = defaultdict(list)
    for change in changes:
        if change.field in NAME_SOURCES:
            changes_by_field[change.field].append(change)
    for field, field_changes in changes_by_field.items():
        ids = {value for item in field_changes for value in (item.previous_value, item.value)}
        names = _load_names(NAME_SOURCES[field], ids - {None})
        for change in field_changes:
            change.previous_value = change.previous_value and names[change.previous_value]
            change.value = change.value and names[change.value]


def _load_names(names: QuerySet[Any, Any], ids: set[Any]) -> dict[str, str]:
    return {str(row_id): name for row_id, name in names.filter(id__in=ids)}
