"""The rider's share link endpoints, and the family page."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.share_links.selectors import find_rider_link
from maqadi.share_links.serializers import CurrentShareLinkSerializer, ShareLinkSerializer
from maqadi.share_links.services import create_share_link, revoke_share_links
from maqadi.trips.models import Trip
from maqadi.trips.selectors.access import filter_rider_trips


class ShareLinkView(RoleView):
    allowed_roles = (Role.RIDER,)

    def get_trip(self, trip_id: int) -> Trip:
        return get_object_or_404(filter_rider_trips(self.user).select_related(None), id=trip_id)

    @extend_schema(
        operation_id="getShareLink",
        tags=[Topic.SHARE_LINKS, Topic.TRIPS],
        responses=CurrentShareLinkSerializer,
    )
    def get(self, request: Request, trip_id: int) -> Response:
        trip = self.get_trip(trip_id)
        link = find_rider_link(self.user, trip.id)
        return Response(serialize_object(CurrentShareLinkSerializer, {"link": link}))

    @extend_schema(
        operation_id="createShareLink",
        tags=[Topic.SHARE_LINKS],
        request=None,
        responses=ShareLinkSerializer,
    )
    def post(self, request: Request, trip_id: int) -> Response:
        return Response(
            serialize_object(ShareLinkSerializer, create_share_link(self.user, trip_id))
        )

    @extend_schema(operation_id="revokeShareLink", tags=[Topic.SHARE_LINKS], responses={204: None})
    def delete(self, request: Request, trip_id: int) -> Response:
        trip = self.get_trip(trip_id)
        revoke_share_links(self.user.share_links.filter(trip=trip))
        return Response(status=status.HTTP_204_NO_CONTENT)


@require_safe
def render_family_page(request: HttpRequest) -> HttpResponse:
    """Serve the same page for every link; its script reads the token and opens the socket."""
    context = {
        "time_zone": settings.TIME_ZONE,
        "tile_url": settings.MAP_TILE_URL,
        "tile_attribution": settings.MAP_TILE_ATTRIBUTION,
    }
    response = render(request, "family/page.html", context)
    response["X-Robots-Tag"] = "noindex, nofollow"
    # Safari before 15.4 does not match WebSocket addresses against 'self'.
    response["Content-Security-Policy"] = (
        "default-src 'self'; img-src * data:; connect-src ws: wss:; base-uri 'none'"
    )
    return response
