"""HTTP routes of accounts."""

from django.urls import path

from maqadi.accounts import account_views

urlpatterns = [
    path("auth/request-code", account_views.RequestCodeView.as_view()),
    path("auth/verify", account_views.VerifyCodeView.as_view()),
    path("me", account_views.ProfileView.as_view()),
    path("me/push-token", account_views.PushTokenView.as_view()),
]
