"""HTTP routes of notifications."""

from django.urls import path

from maqadi.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/unread-count", views.UnreadCountView.as_view()),
    path("notifications/read", views.ReadAllView.as_view()),
    path("notifications/<int:notification_id>/read", views.ReadView.as_view()),
]
