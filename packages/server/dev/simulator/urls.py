"""Routes of the trip simulator."""

from django.urls import path

from dev.simulator import views

urlpatterns = [
    path("dev/simulator", views.DriveView.as_view()),
    path("dev/simulator/start", views.StartView.as_view()),
    path("dev/simulator/step", views.StepView.as_view()),
    path("dev/simulator/stop", views.StopView.as_view()),
    path("dev/simulator/trip", views.DemoTripView.as_view()),
    path("dev/simulator/position", views.PositionView.as_view()),
]
