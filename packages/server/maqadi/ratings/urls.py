"""Routes of ratings."""

from django.urls import path

from maqadi.ratings import views

urlpatterns = [
    path("subscriptions/<int:subscription_id>/rating", views.SubscriptionRatingView.as_view()),
    path("subscriptions/<int:subscription_id>/rating/skip", views.RatingSkipView.as_view()),
    path("ratings/<int:rating_id>/photo", views.RatingPhotoView.as_view()),
    path("staff/ratings", views.StaffRatingListView.as_view()),
    path("staff/ratings/averages", views.RatingAveragesView.as_view()),
    path("staff/ratings/groups", views.RatingGroupListView.as_view()),
]
