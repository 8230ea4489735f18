"""Route of the fake gateway's page."""

from django.urls import path

from dev.gateway.views import serve_payment_page

urlpatterns = [path("dev/gateway/<str:token>", serve_payment_page, name="fake-gateway-page")]
