"""Route of leaving a line."""

from django.urls import path

from maqadi.operations.leaving.views import LeaveLineView

urlpatterns = [path("subscriptions/<int:subscription_id>/leave", LeaveLineView.as_view())]
