"""The rider's schedule endpoints. They live here because a change reaches the open trips."""

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.schedules.models import WEEKDAYS
from maqadi.trips.selectors.schedule import get_schedule
from maqadi.trips.serializers.schedule import (
    RideSkipSerializer,
    ScheduleDayUpdateSerializer,
    ScheduleSerializer,
    ShiftSerializer,
)
from maqadi.trips.services import schedule

CHANGED_TOPICS = [Topic.SCHEDULE, Topic.TRIPS]


class BaseScheduleView(RoleView):
    allowed_roles = (Role.RIDER,)

    def respond_with_schedule(self) -> Response:
        return Response(serialize_object(ScheduleSerializer, get_schedule(self.user)))


class ScheduleView(BaseScheduleView):
    @extend_schema(
        operation_id="getSchedule",
        tags=[Topic.SCHEDULE, Topic.SUBSCRIPTIONS],
        responses=ScheduleSerializer,
    )
    def get(self, request: Request) -> Response:
        return self.respond_with_schedule()


class ScheduleDayView(BaseScheduleView):
    @extend_schema(
        operation_id="updateScheduleDay",
        tags=CHANGED_TOPICS,
        request=ScheduleDayUpdateSerializer,
        responses=ScheduleSerializer,
    )
    def put(self, request: Request, weekday: int) -> Response:
        if weekday not in WEEKDAYS:
            raise Http404(f"weekday {weekday} is not between 0 and 6.")
        body = self.parse_body(ScheduleDayUpdateSerializer)
        schedule.update_schedule_day(self.user, weekday, **body)
        return self.respond_with_schedule()


class ShiftView(BaseScheduleView):
    @extend_schema(
        operation_id="saveShift",
        tags=CHANGED_TOPICS,
        request=ShiftSerializer,
        responses=ScheduleSerializer,
    )
    def put(self, request: Request) -> Response:
        schedule.update_shift(self.user, **self.parse_body(ShiftSerializer))
        return self.respond_with_schedule()


class SkipView(BaseScheduleView):
    @extend_schema(
        operation_id="skipRides",
        tags=CHANGED_TOPICS,
        request=RideSkipSerializer,
        responses=ScheduleSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.parse_body(RideSkipSerializer)
        schedule.skip_rides(self.user, body["date"], body["directions"])
        return self.respond_with_schedule()


class UndoSkipView(BaseScheduleView):
    @extend_schema(
        operation_id="undoSkippedRides",
        tags=CHANGED_TOPICS,
        request=RideSkipSerializer,
        responses=ScheduleSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.parse_body(RideSkipSerializer)
        schedule.undo_skipped_rides(self.user, body["date"], body["directions"])
        return self.respond_with_schedule()
