"""Demo bookings: a rider in each state, and paid riders along every line's route."""

from datetime import timedelta
from itertools import count

from dev.city.locations import DESTINATIONS, NEIGHBOURHOODS
from dev.demo.booking_rows import BookingRows, DemoPickup, build_request, get_destination_type
from dev.demo.lines import DEMO_LINES, get_demo_line
from dev.demo.people import build_rider, build_user, get_demo_user
from maqadi.accounts.models import RiderType, Role, User
from maqadi.bookings.models import (
    DestinationType,
    RefundReason,
    RequestStatus,
    SeatRequest,
    SubscriptionStatus,
)
from maqadi.bookings.periods import HOLD_DURATION
from maqadi.common.clock import get_city_date, get_current_time
from maqadi.common.geometry import Point
from maqadi.lines.models import Line, SeatStatus
from maqadi.notifications.models import NotificationType

FIRST_LINE_PICKUPS = [
    DemoPickup(1, 58, "ساحة الرواد"),
    DemoPickup(2, 50, "قرب مول المنصور"),
    DemoPickup(4, 42, "شارع 14 رمضان، أمام الصيدلية"),
    DemoPickup(3, 36, "شارع الأميرات"),
    DemoPickup(5, 31, "حي دراغ"),
    DemoPickup(6, 27, "تقاطع الأردن"),
    DemoPickup(8, 23, "قرب ساحة النسور"),
    DemoPickup(11, 19, "مدخل القادسية"),
]
LANDMARKS = [
    "أمام الجامع",
    "قرب الأسواق المركزية",
    "عند فرن الصمون",
    "مقابل المركز الصحي",
    "رأس الفرع، قرب المكتبة",
    "أمام محطة الوقود",
    "تحت جسر المشاة",
]
# Seat 4 stays free on these lines.
OTHER_LINE_PICKUPS = [
    DemoPickup(seat_number, 52 - 5 * index, landmark)
    for index, (seat_number, landmark) in enumerate(
        zip([1, 2, 3, 5, 6, 8, 9], LANDMARKS, strict=True)
    )
]
# (line number, seat number): the login's key and the days until its period ends.
NAMED_RIDERS = {
    (1, 4): ("active", 18),
    (1, 6): ("renewal_due", 4),
    (2, 5): ("starts_later", 34),
    (8, 3): ("night_shift", 21),
}
REFERENCE_NAMES = {(1, 3): "مصطفى حسن", (1, 5): "نور سعد"}


def seed_bookings() -> None:
    rows = BookingRows()
    lines = [get_demo_line(number) for number in range(1, len(DEMO_LINES) + 1)]
    _add_paid_riders(rows, lines)
    _add_expired_rider(rows, lines[2])
    _add_held_request(rows, lines[0])
    _add_unassigned_requests(rows, lines)
    _add_flagged_payment(rows, lines[4])
    rows.save()


def _add_paid_riders(rows: BookingRows, lines: list[Line]) -> None:
    rider_indexes = count(2)
    for line_number, line in enumerate(lines, start=1):
        for pickup in FIRST_LINE_PICKUPS if line_number == 1 else OTHER_LINE_PICKUPS:
            index = next(rider_indexes)
            seat_key = (line_number, pickup.seat_number)
            if seat_key in NAMED_RIDERS:
                login_key, remaining_day_count = NAMED_RIDERS[seat_key]
                rider = get_demo_user(login_key)
            else:
                rider = rows.add_user(_build_line_rider(index, line, REFERENCE_NAMES.get(seat_key)))
                remaining_day_count = 15 + index * 5 % 12
            end_date = get_city_date() + timedelta(days=remaining_day_count)
            has_earlier_month = index % 2 == 0 and remaining_day_count < 28
            request = rows.add_assigned_request(rider, line, pickup, SeatStatus.TAKEN)
            rows.add_paid_months(request, end_date, month_count=2 if has_earlier_month else 1)
            rows.add_schedule(rider, line)


def _build_line_rider(index: int, line: Line, full_name: str | None) -> User:
    rider_type = {
        DestinationType.UNIVERSITY: RiderType.STUDENT,
        DestinationType.SCHOOL: RiderType.PUPIL,
        DestinationType.WORK: RiderType.EMPLOYEE,
    }[get_destination_type(line)]
    rider = build_rider(index, rider_type)
    return build_user(rider.phone, full_name, Role.RIDER, rider_type) if full_name else rider


def _add_expired_rider(rows: BookingRows, line: Line) -> None:
    pickup = DemoPickup(7, 40, LANDMARKS[0])
    request = rows.add_assigned_request(get_demo_user("expired"), line, pickup, SeatStatus.FREE)
    rows.add_paid_months(request, get_city_date() - timedelta(days=2), month_count=1)
    rows.add_notification(request, NotificationType.SUBSCRIPTION_EXPIRED, timedelta(days=2))


def _add_held_request(rows: BookingRows, line: Line) -> None:
    pickup = DemoPickup(9, 46, "شارع 14 رمضان")
    rider = get_demo_user("awaiting_payment")
    request = rows.add_assigned_request(rider, line, pickup, SeatStatus.HELD)
    now = get_current_time()
    request.status = RequestStatus.AWAITING_PAYMENT
    request.staff_note = "الانتظار أمام الصيدلية"
    request.created_at = now - timedelta(hours=14, minutes=48)
    request.reviewed_at = now - timedelta(hours=13, minutes=30)
    request.assigned_at = now - timedelta(minutes=25)
    request.hold_expires_at = request.assigned_at + HOLD_DURATION
    rows.add_notification(request, NotificationType.SEAT_ASSIGNED, timedelta(minutes=25))


def _add_unassigned_requests(rows: BookingRows, lines: list[Line]) -> None:
    def add_request(rider: User, line: Line, age: timedelta) -> SeatRequest:
        request = build_request(rider, line)
        request.start_lat, request.start_lng = Point(line.start_lat + 0.0016, line.start_lng)
        request.created_at = get_current_time() - age
        rows.requests.append(request)
        return request

    add_request(get_demo_user("submitted"), lines[0], timedelta(minutes=35))
    for index, line in enumerate(lines[2:6]):
        add_request(rows.add_user(build_rider(100 + index)), line, timedelta(hours=2 + 3 * index))

    reviewed = add_request(get_demo_user("under_review"), lines[4], timedelta(hours=26))
    _move_request(reviewed, "السيدية", "الجامعة التكنولوجية")
    reviewed.status = RequestStatus.UNDER_REVIEW
    reviewed.reviewed_at = reviewed.created_at + timedelta(hours=2)
    reviewed.staff_note = "نجهّز خطاً جديداً من السيدية، ونخبرك فور اكتماله."
    rows.add_notification(reviewed, NotificationType.REQUEST_NOTE, timedelta(hours=24))

    rejected = add_request(get_demo_user("rejected"), lines[0], timedelta(days=3))
    _move_request(rejected, "الزعفرانية", "جامعة النهرين")
    rejected.status = RequestStatus.REJECTED
    rejected.reviewed_at = rejected.created_at + timedelta(hours=3)
    rejected.closed_at = get_current_time() - timedelta(days=2)
    rejected.staff_note = "لا يمرّ أي خط من الزعفرانية حالياً. جرّبي نقطة صعود في بغداد الجديدة."
    rows.add_notification(rejected, NotificationType.REQUEST_REJECTED, timedelta(days=2))


def _move_request(request: SeatRequest, neighbourhood: str, destination_name: str) -> None:
    request.start_label, request.destination_name = neighbourhood, destination_name
    request.start_lat, request.start_lng = NEIGHBOURHOODS[neighbourhood]
    request.destination_lat, request.destination_lng = DESTINATIONS[destination_name]


def _add_flagged_payment(rows: BookingRows, line: Line) -> None:
    """A payment that the gateway confirmed after its rider had cancelled the request."""
    request = build_request(rows.add_user(build_rider(110)), line)
    request.status = RequestStatus.CANCELLED
    request.created_at = get_current_time() - timedelta(days=3)
    request.closed_at = get_current_time() - timedelta(days=1, hours=1)
    rows.requests.append(request)
    payment = rows.add_month(request, rows.get_seat(line, 10), get_city_date())
    payment.subscription.status = SubscriptionStatus.CANCELLED
    payment.refund_reason = RefundReason.REQUEST_CLOSED
