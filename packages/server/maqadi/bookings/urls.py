"""Routes of requests, subscriptions and payments."""

from django.urls import path
from django.views.generic import TemplateView

from maqadi.bookings.views import gateway, payments, requests, review, subscriptions

urlpatterns = [
    path("requests", requests.RequestListView.as_view()),
    path("requests/eligibility", requests.RequestEligibilityView.as_view()),
    path("requests/<int:request_id>", requests.RequestDetailView.as_view()),
    path("requests/<int:request_id>/cancel", requests.RequestCancelView.as_view()),
    path("requests/<int:request_id>/pending-subscription", payments.PaymentTermsView.as_view()),
    path("subscriptions/current", subscriptions.SubscriptionOverviewView.as_view()),
    path("payments", payments.PaymentListView.as_view()),
    path("payments/<int:payment_id>", payments.PaymentDetailView.as_view()),
    path("payments/webhook", gateway.PaymentWebhookView.as_view(), name="payment-webhook"),
    path(
        "payments/return",
        TemplateView.as_view(template_name="bookings/payment_return.html"),
        name="payment-return",
    ),
    path("staff/requests", review.RequestQueueView.as_view()),
    path("staff/requests/counts", review.RequestCountsView.as_view()),
    path("staff/requests/<int:request_id>", review.StaffRequestDetailView.as_view()),
    path("staff/requests/<int:request_id>/lines", review.LineCandidatesView.as_view()),
    path("staff/requests/<int:request_id>/review", review.ReviewStartView.as_view()),
    path("staff/requests/<int:request_id>/note", review.ReviewNoteView.as_view()),
    path("staff/requests/<int:request_id>/assign", review.SeatAssignmentView.as_view()),
    path("staff/requests/<int:request_id>/reject", review.RequestRejectionView.as_view()),
]
