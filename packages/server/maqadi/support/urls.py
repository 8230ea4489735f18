"""Routes of support threads. The staff inbox is in operations.support_inbox."""

from django.urls import path

from maqadi.support import views

urlpatterns = [
    path("support/threads", views.ThreadListView.as_view()),
    path("support/threads/<int:thread_id>", views.ThreadDetailView.as_view()),
    path("support/threads/<int:thread_id>/messages", views.MessageListView.as_view()),
    path("support/threads/<int:thread_id>/read", views.ThreadReadView.as_view()),
]
