"""The staff's request queue and review endpoints."""

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.search import SearchQuerySerializer
from maqadi.accounts.views import RoleView
from maqadi.bookings.models import WAITING_REQUEST_STATUSES, RequestStatus, SeatRequest
from maqadi.bookings.ranking import rank_lines
from maqadi.bookings.selectors import count_open_requests, filter_requests
from maqadi.bookings.serializers.review import (
    LineCandidateSerializer,
    RequestCountsSerializer,
    RequestQueue,
    RequestQueueQuerySerializer,
    SeatAssignmentSerializer,
    StaffNoteSerializer,
    StaffSeatRequestSerializer,
)
from maqadi.bookings.services import review
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_list, serialize_object
from maqadi.common.topics import Topic

QUEUE_STATUSES = {
    RequestQueue.WAITING: WAITING_REQUEST_STATUSES,
    RequestQueue.AWAITING_PAYMENT: (RequestStatus.AWAITING_PAYMENT,),
}


class StaffRequestView(RoleView):
    allowed_roles = (Role.STAFF,)

    def get_seat_request(self, request_id: int) -> SeatRequest:
        return get_object_or_404(SeatRequest, id=request_id)

    def build_response(self, request_id: int) -> Response:
        seat_request = get_object_or_404(filter_requests().select_related("rider"), id=request_id)
        return Response(serialize_object(StaffSeatRequestSerializer, seat_request))


class RequestQueueView(StaffRequestView):
    @extend_list_schema(
        StaffSeatRequestSerializer,
        operation_id="listRequestQueue",
        tags=[Topic.REQUESTS],
        parameters=[RequestQueueQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        statuses = QUEUE_STATUSES[self.parse_query(RequestQueueQuerySerializer)["queue"]]
        requests = filter_requests().filter(status__in=statuses).select_related("rider")
        return self.paginate(requests.reverse(), StaffSeatRequestSerializer)


class RequestCountsView(StaffRequestView):
    @extend_schema(
        operation_id="getRequestCounts", tags=[Topic.REQUESTS], responses=RequestCountsSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(serialize_object(RequestCountsSerializer, count_open_requests()))


class StaffRequestDetailView(StaffRequestView):
    @extend_schema(
        operation_id="getStaffRequest", tags=[Topic.REQUESTS], responses=StaffSeatRequestSerializer
    )
    def get(self, request: Request, request_id: int) -> Response:
        return self.build_response(request_id)


class LineCandidatesView(StaffRequestView):
    @extend_schema(
        operation_id="listLineCandidates",
        description="The ten active lines with a free seat that fit the request best, best first.",
        tags=[Topic.LINES],
        parameters=[SearchQuerySerializer],
        responses=LineCandidateSerializer(many=True),
    )
    def get(self, request: Request, request_id: int) -> Response:
        search = self.parse_query(SearchQuerySerializer)["search"]
        candidates = rank_lines(self.get_seat_request(request_id), search)
        return Response(serialize_list(LineCandidateSerializer, candidates))


class ReviewStartView(StaffRequestView):
    @extend_schema(
        operation_id="startReview",
        tags=[Topic.REQUESTS],
        request=None,
        responses=StaffSeatRequestSerializer,
    )
    def post(self, request: Request, request_id: int) -> Response:
        review.start_review(self.get_seat_request(request_id))
        return self.build_response(request_id)


class ReviewNoteView(StaffRequestView):
    @extend_schema(
        operation_id="saveReviewNote",
        tags=[Topic.REQUESTS],
        request=StaffNoteSerializer,
        responses=StaffSeatRequestSerializer,
    )
    def post(self, request: Request, request_id: int) -> Response:
        note = self.parse_body(StaffNoteSerializer)["text"]
        review.save_review_note(self.get_seat_request(request_id), note)
        return self.build_response(request_id)


class SeatAssignmentView(StaffRequestView):
    @extend_schema(
        operation_id="assignSeat",
        tags=[Topic.REQUESTS, Topic.LINES],
        request=SeatAssignmentSerializer,
        responses=StaffSeatRequestSerializer,
    )
    def post(self, request: Request, request_id: int) -> Response:
        assignment = review.SeatAssignment(**self.parse_body(SeatAssignmentSerializer))
        review.assign_seat(self.get_seat_request(request_id), assignment)
        return self.build_response(request_id)


class RequestRejectionView(StaffRequestView):
    @extend_schema(
        operation_id="rejectRequest",
        tags=[Topic.REQUESTS, Topic.LINES],
        request=StaffNoteSerializer,
        responses=StaffSeatRequestSerializer,
    )
    def post(self, request: Request, request_id: int) -> Response:
        reason = self.parse_body(StaffNoteSerializer)["text"]
        review.reject_request(self.get_seat_request(request_id), reason)
        return self.build_response(request_id)
