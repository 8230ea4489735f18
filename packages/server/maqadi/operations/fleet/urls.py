"""HTTP routes of drivers and vehicles."""

from django.urls import path

from maqadi.operations.fleet import views

urlpatterns = [
    path("staff/drivers", views.DriverListView.as_view()),
    path("staff/drivers/<int:driver_id>", views.DriverView.as_view()),
    path("staff/drivers/<int:driver_id>/activation", views.DriverActivationView.as_view()),
    path("staff/vehicles", views.VehicleListView.as_view()),
    path("staff/vehicles/<int:vehicle_id>", views.VehicleView.as_view()),
    path("staff/vehicles/<int:vehicle_id>/activation", views.VehicleActivationView.as_view()),
]
