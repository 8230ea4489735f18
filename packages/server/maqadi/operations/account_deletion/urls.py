"""Route of account deletion."""

from django.urls import path

from maqadi.operations.account_deletion.views import AccountDeletionView

urlpatterns = [path("me/deletion", AccountDeletionView.as_view())]
