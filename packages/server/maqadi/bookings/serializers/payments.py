"""Input and output shapes of payments."""

from rest_framework import serializers

from maqadi.bookings.gateway import build_return_url
from maqadi.bookings.models import Payment, PaymentStatus, RefundReason
from maqadi.bookings.services.checkout import PaymentTerms
from maqadi.common.fields import WholeNumberField
from maqadi.lines.serializers import LineSummarySerializer


class PaymentSerializer(serializers.Serializer[Payment]):
    id = serializers.IntegerField()
    request_id = serializers.IntegerField(source="subscription.request_id")
    subscription_id = serializers.IntegerField()
    status = serializers.ChoiceField(PaymentStatus.choices)
    amount_iqd = serializers.IntegerField()
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    line_name = serializers.CharField(source="subscription.line.name")
    seat_number = serializers.IntegerField(source="subscription.seat.number")
    is_renewal = serializers.BooleanField(source="subscription.is_renewal")
    reference = serializers.CharField(source="gateway_session_id")
    created_at = serializers.DateTimeField()
    paid_at = serializers.DateTimeField(allow_null=True)
    refund_reason = serializers.ChoiceField(
        RefundReason.choices, source="refund_reason_or_none", allow_null=True
    )
    refund_settled_at = serializers.DateTimeField(allow_null=True)


class CheckoutPaymentSerializer(PaymentSerializer):
    gateway_url = serializers.CharField()
    return_url = serializers.SerializerMethodField(
        help_text="The gateway's page navigates here when the payer has finished."
    )
    expires_at = serializers.DateTimeField()

    def get_return_url(self, payment: Payment) -> str:
        return build_return_url()


class PaymentTermsSerializer(serializers.Serializer[PaymentTerms]):
    subscription_id = serializers.IntegerField(source="subscription.id")
    is_renewal = serializers.BooleanField(source="subscription.is_renewal")
    line = LineSummarySerializer(source="subscription.line")
    seat_number = serializers.IntegerField(source="subscription.seat.number")
    amount_iqd = serializers.IntegerField()
    today = serializers.DateField()
    earliest_start_date = serializers.DateField()
    latest_start_date = serializers.DateField()
    hold_expires_at = serializers.DateTimeField(allow_null=True)
    open_payment = CheckoutPaymentSerializer(allow_null=True)


class NewPaymentSerializer(serializers.Serializer[None]):
    subscription_id = WholeNumberField()
    start_date = serializers.DateField()
    accepts_no_refund = serializers.BooleanField()
