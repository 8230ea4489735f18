"""Output shape of the account deletion preview."""

from rest_framework import serializers

from maqadi.bookings.serializers.subscriptions import SubscriptionSerializer
from maqadi.operations.account_deletion.selectors import DeletionPreview


class DeletionPreviewSerializer(serializers.Serializer[DeletionPreview]):
    lost_periods = SubscriptionSerializer(many=True)
    has_open_request = serializers.BooleanField()
    pending_refund_iqd = serializers.IntegerField()
    has_unclosed_emergency = serializers.BooleanField(help_text="Deletion is refused while true.")
