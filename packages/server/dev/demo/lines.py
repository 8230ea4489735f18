"""The demo's lines, each with its own driver and vehicle, and two spare ones of each."""

from datetime import time
from typing import NamedTuple

import polyline

from dev.city.grid import build_street_route
from dev.city.locations import DESTINATIONS, NEIGHBOURHOODS
from dev.demo.people import build_user, get_demo_user
from maqadi.accounts.models import Role, User
from maqadi.common.text import normalize_search_text
from maqadi.lines.models import Driver, Line, Vehicle
from maqadi.lines.services import generate_seats

SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4]


class DemoLine(NamedTuple):
    neighbourhood: str
    destination_name: str
    arrival_time: time
    return_time: time
    price_iqd: int

    @property
    def name(self) -> str:
        return f"{self.neighbourhood} ← {self.destination_name}"


DEMO_LINES = [
    DemoLine("المنصور", "جامعة بغداد", time(8), time(14, 30), 75_000),
    DemoLine("اليرموك", "جامعة بغداد", time(7, 45), time(14, 30), 70_000),
    DemoLine("الكاظمية", "الجامعة المستنصرية", time(7, 45), time(14), 80_000),
    DemoLine("زيونة", "جامعة النهرين", time(7, 45), time(14), 85_000),
    DemoLine("الدورة", "الجامعة التكنولوجية", time(8), time(15), 80_000),
    DemoLine("حي الجامعة", "إعدادية المتميزين", time(7, 30), time(13), 60_000),
    DemoLine("الشعب", "الجامعة المستنصرية", time(8, 30), time(14, 30), 65_000),
    DemoLine("الكرادة", "مدينة الطب", time(20), time(8), 90_000),
]
DRIVER_NAMES = [
    "باسم نوري",
    "سجاد عادل",
    "عمار ياسين",
    "ليث حميد",
    "سلام داود",
    "وسام جبار",
    "مهند شاكر",
    "رائد منعم",
    "زيد فالح",
]
VEHICLE_KINDS = [
    ("هيونداي ستاريكس", "أبيض", 11),
    ("كيا كرنفال", "فضي", 10),
    ("تويوتا هايس", "أبيض", 14),
    ("هيونداي ستاريا", "رمادي", 11),
]


def seed_lines() -> None:
    drivers = _create_drivers()
    vehicles = Vehicle.objects.bulk_create(map(_build_vehicle, range(len(drivers))))
    for line in Line.objects.bulk_create(map(build_line, DEMO_LINES, drivers, vehicles)):
        generate_seats(line)


def get_demo_line(number: int) -> Line:
    """Return the line of `DEMO_LINES` with the 1-based `number`."""
    return Line.objects.filter(name=DEMO_LINES[number - 1].name).earliest("id")


def build_line(demo_line: DemoLine, driver: Driver, vehicle: Vehicle) -> Line:
    """Return an unsaved line whose routes follow the street grid."""
    route = build_street_route(
        NEIGHBOURHOODS[demo_line.neighbourhood], DESTINATIONS[demo_line.destination_name]
    )
    return Line(
        **demo_line._asdict(),
        name=demo_line.name,
        search_text=normalize_search_text(demo_line.name),
        start_lat=route[0].lat,
        start_lng=route[0].lng,
        destination_lat=route[-1].lat,
        destination_lng=route[-1].lng,
        ends_next_day=demo_line.return_time <= demo_line.arrival_time,
        operating_days=SUNDAY_TO_THURSDAY,
        driver=driver,
        vehicle=vehicle,
        capacity=vehicle.seat_count,
        route_to_dest=polyline.encode([*route]),
        route_home=polyline.encode([*reversed(route)]),
    )


def _create_drivers() -> list[Driver]:
    """Create the demo login's driver first. The last driver awaits verification."""
    other_users = User.objects.bulk_create(
        build_user(f"+964790{1_204_310 + index * 7_919}", full_name, Role.DRIVER, None)
        for index, full_name in enumerate(DRIVER_NAMES)
    )
    return Driver.objects.bulk_create(
        Driver(user=user, display_name=user.full_name, is_verified=user != other_users[-1])
        for user in [get_demo_user("driver"), *other_users]
    )


def _build_vehicle(index: int) -> Vehicle:
    model, colour, seat_count = VEHICLE_KINDS[index % len(VEHICLE_KINDS)]
    plate = f"11 {'ABHKM'[index % 5]} {24_816 + index * 6_173}"
    return Vehicle(
        plate=plate,
        plate_key=normalize_search_text(plate).replace(" ", ""),
        model=model,
        colour=colour,
        seat_count=seat_count,
    )
