"""Routes of emergency reports."""

from django.urls import path

from maqadi.emergencies import views

urlpatterns = [
    path("emergencies", views.EmergencyListView.as_view()),
    path("staff/emergencies", views.StaffEmergencyListView.as_view()),
    path("staff/emergencies/summary", views.EmergencySummaryView.as_view()),
    path("staff/emergencies/<uuid:emergency_id>", views.StaffEmergencyDetailView.as_view()),
    path(
        "staff/emergencies/<uuid:emergency_id>/acknowledge",
        views.EmergencyAcknowledgeView.as_view(),
    ),
    path("staff/emergencies/<uuid:emergency_id>/close", views.EmergencyCloseView.as_view()),
]
