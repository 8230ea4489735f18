"""HTTP routes of the change history."""

from django.urls import path

from maqadi.operations.history import views

urlpatterns = [
    path("staff/history", views.HistoryView.as_view()),
]
