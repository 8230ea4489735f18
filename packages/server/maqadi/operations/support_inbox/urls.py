"""Routes of the staff support inbox."""

from django.urls import path

from maqadi.operations.support_inbox import views

urlpatterns = [
    path("staff/support/threads", views.InboxView.as_view()),
    path("staff/support/counts", views.InboxCountsView.as_view()),
    path("staff/support/threads/<int:thread_id>", views.InboxThreadView.as_view()),
    path("staff/support/threads/<int:thread_id>/close", views.ThreadCloseView.as_view()),
    path("staff/support/threads/<int:thread_id>/reopen", views.ThreadReopenView.as_view()),
]
