"""Input and output shapes of announcements."""

from rest_framework import serializers

from maqadi.common.fields import BoundedTextField
from maqadi.operations.announcements.models import MAX_ANNOUNCEMENT_LENGTH
from maqadi.operations.line_scope import LineScopedSerializer, LineScopeInputSerializer


class AnnouncementInputSerializer(LineScopeInputSerializer):
    text = BoundedTextField(MAX_ANNOUNCEMENT_LENGTH)


class AnnouncementSerializer(LineScopedSerializer):
    text = serializers.CharField()
    sender_name = serializers.CharField(source="sender.full_name")
    rider_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()
