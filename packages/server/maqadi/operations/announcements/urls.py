"""HTTP routes of announcements."""

from django.urls import path

from maqadi.operations.announcements import views

urlpatterns = [
    path("staff/announcements", views.AnnouncementListView.as_view()),
]
