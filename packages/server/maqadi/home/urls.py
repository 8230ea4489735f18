"""HTTP routes of home."""

from django.urls import path

from maqadi.home.views import HomeView

urlpatterns = [path("home", HomeView.as_view())]
