"""Emergency reports as the app sends them and as the service stores them."""

from uuid import uuid4

from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point
from maqadi.emergencies import services
from tests.accounts.factories import RiderFactory, StaffFactory

POSITION = Point(33.315, 44.345)


def build_report_body(**overrides):
    return {
        "id": str(uuid4()),
        "reportedAt": get_current_time().isoformat(),
        "position": POSITION._asdict(),
        **overrides,
    }


def create_emergency(reporter=None, **overrides):
    values = {"emergency_id": uuid4(), "reported_at": get_current_time(), "position": POSITION}
    return services.report_emergency(reporter or RiderFactory(), **values | overrides)


def create_closed_emergency(reporter=None):
    emergency, staff_member = create_emergency(reporter), StaffFactory()
    services.acknowledge_emergency(emergency.id, staff_member)
    services.close_emergency(emergency.id, staff_member, note="اتصلنا بها وهي بخير")
    emergency.refresh_from_db()
    return emergency
