"""HTTP routes of every operations subject."""

from django.urls import include, path

urlpatterns = [
    path("", include("maqadi.operations.account_deletion.urls")),
    path("", include("maqadi.operations.announcements.urls")),
    path("", include("maqadi.operations.closures.urls")),
    path("", include("maqadi.operations.fleet.urls")),
    path("", include("maqadi.operations.history.urls")),
    path("", include("maqadi.operations.leaving.urls")),
    path("", include("maqadi.operations.line_setup.urls")),
    path("", include("maqadi.operations.refunds.urls")),
    path("", include("maqadi.operations.riders.urls")),
    path("", include("maqadi.operations.seating.urls")),
    path("", include("maqadi.operations.sessions.urls")),
    path("", include("maqadi.operations.staff_accounts.urls")),
    path("", include("maqadi.operations.support_inbox.urls")),
]
