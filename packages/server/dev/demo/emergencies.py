"""Demo emergency reports, all closed."""

from datetime import timedelta
from uuid import uuid4

import pghistory

from dev.demo.people import get_demo_user
from maqadi.common.clock import get_current_time
from maqadi.emergencies.models import Emergency, EmergencyStatus

ACKNOWLEDGEMENT_DELAY = timedelta(seconds=25)
CLOSING_DELAY = timedelta(minutes=12)

# Login key, age and closing note.
DEMO_EMERGENCIES = [
    ("renewal_due", timedelta(days=3), "ضغطت الزر بالخطأ. اتصلنا بها وهي بخير."),
    ("night_shift", timedelta(days=9), "ضايقها شخص عند نقطة الصعود. بقينا معها على الهاتف."),
]


def seed_emergencies() -> None:
    staff_member = get_demo_user("staff")
    for login_key, age, closing_note in DEMO_EMERGENCIES:
        reporter, created_at = get_demo_user(login_key), get_current_time() - age
        position = reporter.seat_requests.latest("id").start_point
        emergency = Emergency.objects.create(
            id=uuid4(),
            reporter=reporter,
            position_lat=position.lat,
            position_lng=position.lng,
            accuracy_meters=15,
            reported_at=created_at,
            created_at=created_at,
            next_alert_at=created_at,
            acknowledged_at=created_at + ACKNOWLEDGEMENT_DELAY,
            acknowledged_by=staff_member,
            closed_at=created_at + CLOSING_DELAY,
            closed_by=staff_member,
            closing_note=closing_note,
        )
        for status, delay in (
            (EmergencyStatus.ACKNOWLEDGED, ACKNOWLEDGEMENT_DELAY),
            (EmergencyStatus.CLOSED, CLOSING_DELAY),
        ):
            with pghistory.context(user=str(staff_member.id), at=(created_at + delay).isoformat()):
                Emergency.objects.filter(id=emergency.id).update(status=status)
