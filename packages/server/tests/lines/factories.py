"""Factories for vehicles, drivers, lines and closures."""

from datetime import date, time

import factory

from maqadi.lines.models import Closure, Driver, Line, Vehicle
from maqadi.lines.services import generate_seats
from tests.accounts.factories import DriverUserFactory


class VehicleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Vehicle

    plate = factory.Sequence(lambda index: f"11 A {20000 + index}")
    plate_key = factory.LazyAttribute(lambda vehicle: vehicle.plate.replace(" ", "").lower())
    model = "هيونداي ستاريكس"
    colour = "أبيض"
    seat_count = 11


class DriverFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Driver

    user = factory.SubFactory(DriverUserFactory)
    display_name = "حيدر كريم"
    is_verified = True


class LineFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Line
        skip_postgeneration_save = True

    name = "المنصور ← جامعة بغداد"
    neighbourhood = "المنصور"
    start_lat = 33.3150
    start_lng = 44.3450
    destination_name = "جامعة بغداد"
    destination_lat = 33.2730
    destination_lng = 44.3790
    arrival_time = time(8, 0)
    return_time = time(14, 30)
    operating_days = factory.LazyFunction(lambda: [0, 1, 2, 3, 4])
    driver = factory.SubFactory(DriverFactory)
    vehicle = factory.SubFactory(VehicleFactory)
    capacity = 11
    price_iqd = 75_000

    @factory.post_generation
    def with_seats(self, create, extracted, **kwargs):
        generate_seats(self)


class ClosureFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Closure

    line = None
    date = date(2027, 1, 12)
    reason = "عطلة رسمية"
