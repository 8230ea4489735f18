"""Builds the demo's booking rows in memory and saves them with one query per table."""

from datetime import date, time, timedelta
from itertools import pairwise
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from maqadi.accounts.models import User
from maqadi.bookings.models import (
    DestinationType,
    Payment,
    PaymentStatus,
    RequestStatus,
    ScheduleMode,
    SeatRequest,
    Subscription,
    SubscriptionStatus,
)
from maqadi.bookings.periods import compute_end_date
from maqadi.common.clock import combine_city_time, get_city_date, get_current_time
from maqadi.common.geometry import Point, compute_distance_meters
from maqadi.lines.models import Direction, Line, Seat, SeatStatus
from maqadi.notifications.models import Notification, NotificationType
from maqadi.schedules.models import WEEKDAYS, ScheduleDay, Shift

# Minutes before the line's arrival time at which the van is at each end of its route.
ROUTE_START_LEAD_MINUTES = 60
ROUTE_END_LEAD_MINUTES = 5


class DemoPickup(NamedTuple):
    seat_number: int
    # Minutes before the line's arrival time.
    lead_minutes: int
    note: str


class BookingRows:
    def __init__(self) -> None:
        self.seats = {(seat.line_id, seat.number): seat for seat in Seat.objects.all()}
        self.users: list[User] = []
        self.requests: list[SeatRequest] = []
        self.payments: list[Payment] = []
        self.schedule_days: list[ScheduleDay] = []
        self.shifts: list[Shift] = []
        self.notices: list[tuple[SeatRequest, NotificationType, timedelta]] = []

    def get_seat(self, line: Line, seat_number: int) -> Seat:
        seat = self.seats[line.id, seat_number]
        seat.line = line
        return seat

    def add_user(self, user: User) -> User:
        self.users.append(user)
        return user

    def add_assigned_request(
        self, rider: User, line: Line, pickup: DemoPickup, seat_status: SeatStatus
    ) -> SeatRequest:
        seat = self.get_seat(line, pickup.seat_number)
        seat.status = seat_status
        seat.rider = None if seat_status == SeatStatus.FREE else rider
        request = build_request(rider, line)
        request.line, request.seat = line, seat
        request.start_lat, request.start_lng = locate_pickup(line, pickup.lead_minutes)
        request.pickup_lat, request.pickup_lng = request.start_point
        arrival_at = combine_city_time(get_city_date(), line.arrival_time)
        request.pickup_time = (arrival_at - timedelta(minutes=pickup.lead_minutes)).time()
        request.pickup_note = pickup.note
        self.requests.append(request)
        return request

    def add_paid_months(self, request: SeatRequest, end_date: date, month_count: int) -> None:
        """Add consecutive months, the last of which ends on `end_date` or up to 3 days before."""
        assert request.seat is not None
        start_date = end_date - relativedelta(months=month_count)
        for index in range(month_count):
            payment = self.add_month(request, request.seat, start_date)
            payment.subscription.is_renewal = index > 0
            start_date = payment.end_date
        request.status = RequestStatus.ACTIVE
        request.activated_at = self.payments[-month_count].created_at
        request.assigned_at = request.activated_at - timedelta(hours=7, minutes=20)
        request.reviewed_at = request.assigned_at - timedelta(minutes=40)
        request.created_at = request.reviewed_at - timedelta(hours=17, minutes=5)

    def add_month(self, request: SeatRequest, seat: Seat, start_date: date) -> Payment:
        today, end_date = get_city_date(), compute_end_date(start_date)
        paid_at = combine_city_time(min(start_date, today) - timedelta(days=1), time(18, 42))
        subscription = Subscription(
            request=request,
            rider=request.rider,
            line=seat.line,
            seat=seat,
            status=SubscriptionStatus.ACTIVE if today < end_date else SubscriptionStatus.EXPIRED,
            start_date=start_date,
            end_date=end_date,
            created_at=paid_at,
        )
        payment = Payment(
            subscription=subscription,
            status=PaymentStatus.SUCCEEDED,
            amount_iqd=seat.line.price_iqd,
            start_date=start_date,
            end_date=end_date,
            notice_accepted_at=paid_at,
            gateway_session_id=f"MQ-{len(self.payments) + 1}-{paid_at:%y%m%d}A7",
            expires_at=paid_at + timedelta(minutes=15),
            created_at=paid_at,
            paid_at=paid_at,
        )
        self.payments.append(payment)
        return payment

    def add_schedule(self, rider: User, line: Line) -> None:
        self.schedule_days += [
            ScheduleDay(
                rider=rider,
                weekday=weekday,
                is_enabled=weekday in line.operating_days,
                arrival_time=line.arrival_time,
                return_time=line.return_time,
                ends_next_day=line.ends_next_day,
            )
            for weekday in WEEKDAYS
        ]
        if line.ends_next_day:
            shift = Shift(rider=rider, ends_next_day=True, weekdays=line.operating_days)
            shift.start_time, shift.end_time = line.arrival_time, line.return_time
            self.shifts.append(shift)

    def add_notification(
        self, request: SeatRequest, notification_type: NotificationType, age: timedelta
    ) -> None:
        self.notices.append((request, notification_type, age))

    def save(self) -> None:
        User.objects.bulk_create(self.users)
        held_seats = [seat for seat in self.seats.values() if seat.rider_id]
        Seat.objects.bulk_update(held_seats, ["rider", "status"])
        SeatRequest.objects.bulk_create(self.requests)
        Subscription.objects.bulk_create(payment.subscription for payment in self.payments)
        Payment.objects.bulk_create(self.payments)
        ScheduleDay.objects.bulk_create(self.schedule_days)
        Shift.objects.bulk_create(self.shifts)
        Notification.objects.bulk_create(_build_notification(*notice) for notice in self.notices)


def get_destination_type(line: Line) -> DestinationType:
    if "جامعة" in line.destination_name:
        return DestinationType.UNIVERSITY
    return DestinationType.SCHOOL if "إعدادية" in line.destination_name else DestinationType.WORK


def build_request(rider: User, line: Line) -> SeatRequest:
    """Return an unsaved, submitted request that matches `line` exactly."""
    return SeatRequest(
        rider=rider,
        start_lat=line.start_lat,
        start_lng=line.start_lng,
        start_label=line.neighbourhood,
        destination_lat=line.destination_lat,
        destination_lng=line.destination_lng,
        destination_type=get_destination_type(line),
        destination_name=line.destination_name,
        arrival_time=line.arrival_time,
        return_time=line.return_time,
        ends_next_day=line.ends_next_day,
        schedule_mode=ScheduleMode.SHIFT if line.ends_next_day else ScheduleMode.WEEKLY,
    )


def locate_pickup(line: Line, lead_minutes: int) -> Point:
    """Return the point of the route that a van at constant speed passes at that time."""
    segments = list(pairwise(line.get_route_points(Direction.TO_DEST)))
    lengths = [compute_distance_meters(*segment) for segment in segments]
    route_minutes = ROUTE_START_LEAD_MINUTES - ROUTE_END_LEAD_MINUTES
    remaining_meters = sum(lengths) * (ROUTE_START_LEAD_MINUTES - lead_minutes) / route_minutes
    for (start, end), length in zip(segments, lengths, strict=True):
        if remaining_meters <= length:
            ratio = remaining_meters / length
            return Point(
                start.lat + (end.lat - start.lat) * ratio, start.lng + (end.lng - start.lng) * ratio
            )
        remaining_meters -= length
    return line.destination_point


def _build_notification(
    request: SeatRequest, notification_type: NotificationType, age: timedelta
) -> Notification:
    payload = {
        "request_id": request.id,
        "subscription_id": request.subscriptions.values_list("id", flat=True).first(),
        "line_name": request.line.name if request.line else None,
        "seat_number": request.seat.number if request.seat else None,
        "deadline": request.hold_expires_at,
        "text": request.staff_note,
    }
    return Notification(
        user=request.rider,
        type=notification_type,
        payload={key: value for key, value in payload.items() if value},
        created_at=get_current_time() - age,
    )
