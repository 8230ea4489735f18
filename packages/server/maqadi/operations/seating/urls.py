"""HTTP routes of seat holders, pickups and moves."""

from django.urls import path

from maqadi.operations.seating import views

urlpatterns = [
    path("staff/lines/<int:line_id>/seats", views.SeatPlanView.as_view()),
    path("staff/requests/<int:request_id>/pickup", views.PickupView.as_view()),
    path("staff/requests/<int:request_id>/move", views.MoveView.as_view()),
]
