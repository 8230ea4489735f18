"""HTTP routes of every operations subject."""

from django.urls import include, path

urlpatterns = [
    path("", include("maqadi.operations.account_deletion.urls")),
    path("", include("maqadi.operations.leaving.urls")),
    path("", include("maqadi.operations.sessions.urls")),
    path("", include("maqadi.operations.support_inbox.urls")),
]
