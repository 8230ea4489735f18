"""HTTP routes of closure dates."""

from django.urls import path

from maqadi.operations.closures import views

urlpatterns = [
    path("staff/closures", views.ClosureListView.as_view()),
    path("staff/closures/<int:closure_id>", views.ClosureView.as_view()),
]
