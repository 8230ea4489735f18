"""Input and output shapes of refunds."""

from rest_framework import serializers

from maqadi.bookings.serializers.payments import PaymentSerializer
from maqadi.bookings.serializers.review import RequestRiderSerializer


class RefundQuerySerializer(serializers.Serializer[None]):
    is_settled = serializers.BooleanField(default=False)


class RefundSerializer(PaymentSerializer):
    rider = RequestRiderSerializer(source="subscription.rider")
    settled_by_name = serializers.CharField(source="refund_settled_by.full_name", allow_null=True)
