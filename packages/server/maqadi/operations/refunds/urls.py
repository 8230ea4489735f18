"""HTTP routes of refunds."""

from django.urls import path

from maqadi.operations.refunds import views

urlpatterns = [
    path("staff/refunds", views.RefundListView.as_view()),
    path("staff/refunds/<int:payment_id>/settlement", views.RefundSettlementView.as_view()),
]
