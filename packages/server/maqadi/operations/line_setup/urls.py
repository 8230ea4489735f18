"""HTTP routes of lines and their routes."""

from django.urls import path

from maqadi.operations.line_setup import views

urlpatterns = [
    path("staff/lines", views.LineListView.as_view()),
    path("staff/lines/counts", views.LineCountsView.as_view()),
    path("staff/lines/<int:line_id>", views.LineView.as_view()),
    path("staff/lines/<int:line_id>/activation", views.LineActivationView.as_view()),
    path("staff/lines/<int:line_id>/route", views.LineRouteView.as_view()),
    path("staff/lines/<int:line_id>/traces", views.LineTraceListView.as_view()),
]
