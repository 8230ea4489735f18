"""HTTP routes of the whole server."""

from django.urls import include, path

from maqadi.config import error_responses
from maqadi.config.views import CityConfigView, HealthView

urlpatterns = [
    path("config", CityConfigView.as_view()),
    path("health", HealthView.as_view()),
    path("", include("maqadi.home.urls")),
    path("", include("maqadi.accounts.urls")),
    path("", include("maqadi.notifications.urls")),
    path("", include("maqadi.bookings.urls")),
    path("", include("maqadi.support.urls")),
    path("", include("maqadi.trips.urls")),
    path("", include("maqadi.ratings.urls")),
    path("", include("maqadi.share_links.urls")),
    path("", include("maqadi.emergencies.urls")),
    path("", include("maqadi.operations.urls")),
]

handler400 = error_responses.handle_bad_request
handler404 = error_responses.handle_not_found
handler500 = error_responses.handle_server_error
