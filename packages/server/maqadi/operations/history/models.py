"""Event tables that django-pghistory fills through triggers.

Each tracks a proxy, as the library advises for another app's model: the triggers then belong to
this app's migrations.
"""

import pghistory

from maqadi.accounts.models import Role, User
from maqadi.bookings.models import Payment, SeatRequest
from maqadi.emergencies.models import Emergency
from maqadi.lines.models import Driver, Line, Seat, Vehicle

BEFORE_UPDATE_LABEL = "before_update"
DRIVER_PHONE_CHANGED = pghistory.Q(
    old__role=Role.DRIVER.value, old__phone__df=pghistory.F("new__phone")
)


@pghistory.track(
    fields=[
        "name",
        "price_iqd",
        "arrival_time",
        "return_time",
        "operating_days",
        "capacity",
        "driver",
        "vehicle",
        "is_active",
    ],
    model_name="LineEvent",
)
class TrackedLine(Line):
    class Meta:
        proxy = True


@pghistory.track(fields=["line", "number", "rider"], model_name="SeatEvent")
class TrackedSeat(Seat):
    class Meta:
        proxy = True


@pghistory.track(
    fields=["pickup_lat", "pickup_lng", "pickup_time", "pickup_note"], model_name="PickupEvent"
)
class TrackedSeatRequest(SeatRequest):
    class Meta:
        proxy = True


@pghistory.track(
    fields=["user", "display_name", "is_verified", "is_active"], model_name="DriverEvent"
)
class TrackedDriver(Driver):
    class Meta:
        proxy = True


# Inserts are not tracked, so the old row supplies the previous phone. PostgreSQL runs triggers
# in name order, which stores it first.
@pghistory.track(
    pghistory.UpdateEvent(BEFORE_UPDATE_LABEL, row=pghistory.Old, condition=DRIVER_PHONE_CHANGED),
    pghistory.UpdateEvent(condition=DRIVER_PHONE_CHANGED),
    fields=["phone"],
    model_name="DriverPhoneEvent",
)
class TrackedUser(User):
    class Meta:
        proxy = True


@pghistory.track(fields=["plate", "seat_count", "is_active"], model_name="VehicleEvent")
class TrackedVehicle(Vehicle):
    class Meta:
        proxy = True


@pghistory.track(pghistory.UpdateEvent(), fields=["refund_settled_at"], model_name="RefundEvent")
class TrackedPayment(Payment):
    class Meta:
        proxy = True


@pghistory.track(fields=["status"], model_name="EmergencyEvent")
class TrackedEmergency(Emergency):
    class Meta:
        proxy = True
