"""Endpoints with which riders rate a month and staff read the ratings."""

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.ratings import selectors, services
from maqadi.ratings.serializers import (
    NewRatingSerializer,
    RatableSubscriptionSerializer,
    RatingAveragesSerializer,
    RatingGroupQuerySerializer,
    RatingGroupSerializer,
    RatingPhotoQuerySerializer,
    RatingQuerySerializer,
    RatingSerializer,
    StaffRatingSerializer,
)

TAGS = [Topic.RATINGS]


class SubscriptionRatingView(RoleView):
    allowed_roles = (Role.RIDER,)
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(
        operation_id="getRatableSubscription", tags=TAGS, responses=RatableSubscriptionSerializer
    )
    def get(self, request: Request, subscription_id: int) -> Response:
        subscriptions = selectors.filter_ratable_subscriptions(self.user)
        subscription = get_object_or_404(subscriptions, id=subscription_id)
        return Response(serialize_object(RatableSubscriptionSerializer, subscription))

    @extend_schema(
        operation_id="createRating",
        tags=TAGS,
        request=NewRatingSerializer,
        responses={201: RatingSerializer},
    )
    def post(self, request: Request, subscription_id: int) -> Response:
        subscription = get_object_or_404(self.user.subscriptions, id=subscription_id)
        rating = services.rate_subscription(subscription, **self.parse_body(NewRatingSerializer))
        return Response(serialize_object(RatingSerializer, rating), status.HTTP_201_CREATED)


class RatingSkipView(RoleView):
    allowed_roles = (Role.RIDER,)

    @extend_schema(operation_id="skipRating", tags=TAGS, request=None, responses={204: None})
    def post(self, request: Request, subscription_id: int) -> Response:
        services.skip_rating(get_object_or_404(self.user.subscriptions, id=subscription_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class RatingPhotoView(RoleView):
    allowed_roles = (Role.RIDER, Role.STAFF)

    @extend_schema(
        operation_id="getRatingPhoto",
        tags=TAGS,
        parameters=[RatingPhotoQuerySerializer],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, rating_id: int) -> HttpResponse:
        ratings = selectors.filter_visible_ratings(self.user).exclude(photo="")
        rating = get_object_or_404(ratings, id=rating_id)
        is_thumbnail = self.parse_query(RatingPhotoQuerySerializer)["is_thumbnail"]
        with (rating.thumbnail if is_thumbnail else rating.photo).open() as photo_file:
            return HttpResponse(
                photo_file.read(), content_type="image/jpeg", headers={"Cache-Control": "no-store"}
            )


class StaffRatingListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        StaffRatingSerializer,
        operation_id="listRatings",
        tags=TAGS,
        parameters=[RatingQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        ratings = selectors.filter_ratings(**self.parse_query(RatingQuerySerializer))
        return self.paginate(ratings, StaffRatingSerializer)


class RatingAveragesView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="getRatingAverages",
        tags=TAGS,
        parameters=[RatingQuerySerializer],
        responses=RatingAveragesSerializer,
    )
    def get(self, request: Request) -> Response:
        averages = selectors.compute_averages(**self.parse_query(RatingQuerySerializer))
        return Response(serialize_object(RatingAveragesSerializer, averages))


class RatingGroupListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        RatingGroupSerializer,
        operation_id="listRatingGroups",
        tags=TAGS,
        parameters=[RatingGroupQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        groups = selectors.filter_group_averages(**self.parse_query(RatingGroupQuerySerializer))
        return self.paginate(groups, RatingGroupSerializer)
