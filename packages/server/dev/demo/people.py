"""The demo logins, and generated riders that fill the other seats."""

from typing import NamedTuple

from maqadi.accounts.models import RiderType, Role, User
from maqadi.common.text import normalize_search_text


class DemoLogin(NamedTuple):
    key: str
    phone: str
    full_name: str
    description: str
    role: Role = Role.RIDER
    rider_type: RiderType | None = RiderType.STUDENT


GENERATED_RIDER_PHONE_PREFIX = "+96478000"
EMPLOYEE = RiderType.EMPLOYEE
DEMO_LOGINS = [
    DemoLogin("staff", "+9647700000001", "سارة عبد الكريم", "Operations", Role.STAFF, None),
    DemoLogin("driver", "+9647700000002", "حيدر كريم", "Drives line 1", Role.DRIVER, None),
    DemoLogin("new", "+9647700000010", "علي حسين", "No request yet"),
    DemoLogin("submitted", "+9647700000011", "فاطمة محمد", "Request submitted"),
    DemoLogin("under_review", "+9647700000012", "يوسف خالد", "Request under review"),
    DemoLogin("awaiting_payment", "+9647700000013", "رقية سلمان", "Seat held, awaiting payment"),
    DemoLogin("active", "+9647700000014", "زهراء علي", "Active on line 1, seat 4"),
    DemoLogin("starts_later", "+9647700000015", "أحمد ستار", "Paid, starts later"),
    DemoLogin("renewal_due", "+9647700000016", "مريم جاسم", "Renewal due"),
    DemoLogin("expired", "+9647700000017", "حسن فاضل", "Expired, unrated", rider_type=EMPLOYEE),
    DemoLogin("rejected", "+9647700000018", "دعاء ناصر", "Request rejected"),
    DemoLogin("night_shift", "+9647700000019", "هدى عباس", "Night shift", rider_type=EMPLOYEE),
]

FIRST_NAMES = "مصطفى نور كرار آية عمر تبارك سجاد بنين مرتضى شهد ياسر رسل منتظر غدير أمير".split()  # noqa: SIM905
FATHER_NAMES = "حسن سعد جواد عادل ماجد قاسم وليد هاشم صباح رعد طارق نبيل عماد".split()  # noqa: SIM905


def seed_people() -> None:
    User.objects.bulk_create(
        build_user(login.phone, login.full_name, login.role, login.rider_type)
        for login in DEMO_LOGINS
    )


def get_demo_user(key: str) -> User:
    return User.objects.get(phone=next(login.phone for login in DEMO_LOGINS if login.key == key))


def build_user(phone: str, full_name: str, role: Role, rider_type: RiderType | None) -> User:
    """Return an unsaved user, for `bulk_create`."""
    return User(
        phone=phone,
        full_name=full_name,
        search_text=normalize_search_text(full_name),
        role=role,
        rider_type=rider_type,
    )


def build_rider(index: int, rider_type: RiderType = RiderType.STUDENT) -> User:
    """Return the unsaved generated rider number `index`, whose phone is no login's."""
    first_name = FIRST_NAMES[index % len(FIRST_NAMES)]
    father_name = FATHER_NAMES[index % len(FATHER_NAMES)]
    return build_user(
        f"{GENERATED_RIDER_PHONE_PREFIX}{index:05}",
        f"{first_name} {father_name}",
        Role.RIDER,
        rider_type,
    )
