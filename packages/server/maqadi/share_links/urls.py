"""HTTP routes of share links."""

from django.urls import path

from maqadi.share_links import views

urlpatterns = [
    path("trips/<int:trip_id>/share-link", views.ShareLinkView.as_view()),
    path("t", views.render_family_page),
]
