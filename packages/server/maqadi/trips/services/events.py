"""Writes a pickup event together with the status that it causes."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from maqadi.trips.models import Pickup, PickupEvent, PickupEventKind

COUNTDOWN_DURATION = timedelta(minutes=3)


def record_events(pickups: Sequence[Pickup], kind: str, at: datetime) -> None:
    """Update `pickups` in memory and in the database. An earlier event of `kind` is replaced."""
    if not pickups:
        return
    values: dict[str, object] = {"status": kind}
    if kind == PickupEventKind.ARRIVED:
        values["countdown_ends_at"] = at + COUNTDOWN_DURATION
    Pickup.objects.filter(id__in=[pickup.id for pickup in pickups]).update(**values)
    for pickup in pickups:
        for field_name, value in values.items():
            setattr(pickup, field_name, value)
    PickupEvent.objects.bulk_create(
        [PickupEvent(pickup=pickup, kind=kind, at=at) for pickup in pickups],
        update_conflicts=True,
        unique_fields=["pickup", "kind"],
        update_fields=["at"],
    )
