"""Endpoints that describe the server itself."""

from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.common.clock import get_city_date, get_current_time
from maqadi.common.redis import get_redis_client
from maqadi.common.serialization import serialize_object
from maqadi.common.views import PublicView


class CityConfigSerializer(serializers.Serializer[dict[str, object]]):
    server_time = serializers.DateTimeField()
    today = serializers.DateField()
    time_zone = serializers.CharField()
    police_number = serializers.CharField()


class CityConfigView(PublicView):
    @extend_schema(operation_id="getCityConfig", tags=["server"], responses=CityConfigSerializer)
    def get(self, request: Request) -> Response:
        config = {
            "server_time": get_current_time(),
            "today": get_city_date(),
            "time_zone": settings.TIME_ZONE,
            "police_number": settings.POLICE_NUMBER,
        }
        return Response(serialize_object(CityConfigSerializer, config))


class HealthView(PublicView):
    @extend_schema(operation_id="checkHealth", tags=["server"], responses={204: None})
    def get(self, request: Request) -> Response:
        """Respond with 204 if PostgreSQL and Redis answer, and with 503 otherwise."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        get_redis_client().ping()
        return Response(status=status.HTTP_204_NO_CONTENT)
