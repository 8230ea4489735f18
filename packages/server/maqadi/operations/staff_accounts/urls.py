"""HTTP routes of staff accounts."""

from django.urls import path

from maqadi.operations.staff_accounts import views

urlpatterns = [
    path("staff/accounts", views.StaffAccountListView.as_view()),
    path("staff/accounts/<uuid:user_id>/activation", views.StaffActivationView.as_view()),
]
