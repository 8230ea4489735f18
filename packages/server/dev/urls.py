"""The product's routes and, under `/dev/`, those of the development tooling."""

from django.urls import include, path

from dev import views
from dev.city.tiles import serve_tile
from maqadi.config.urls import handler400, handler404, handler500

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("maqadi.config.urls")),
    path("", include("dev.gateway.urls")),
    path("", include("dev.simulator.urls")),
    path("dev/reset", views.ResetView.as_view()),
    path("dev/clock", views.ClockView.as_view()),
    path("dev/periodic-tasks", views.PeriodicTasksView.as_view()),
    path("dev/faults", views.FaultsView.as_view()),
    path("dev/sms", views.LastCodeView.as_view()),
    path("dev/pushes", views.PushListView.as_view()),
    path("dev/outbox", views.OutboxView.as_view()),
    path("dev/logins", views.LoginListView.as_view()),
    path("dev/sessions", views.SessionView.as_view()),
    path("dev/tiles/<theme>/<int:zoom>/<int:x>/<int:y>.svg", serve_tile),
]
