"""HTTP routes of the rider directory."""

from django.urls import path

from maqadi.operations.riders import views

urlpatterns = [
    path("staff/riders", views.RiderListView.as_view()),
    path("staff/riders/<uuid:rider_id>", views.RiderView.as_view()),
    path("staff/riders/<uuid:rider_id>/requests", views.RiderRequestListView.as_view()),
    path("staff/riders/<uuid:rider_id>/payments", views.RiderPaymentListView.as_view()),
]
