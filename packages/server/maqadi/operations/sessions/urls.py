"""HTTP routes of sessions."""

from django.urls import path

from maqadi.operations.sessions.views import SignOutView

urlpatterns = [path("auth/sign-out", SignOutView.as_view())]
