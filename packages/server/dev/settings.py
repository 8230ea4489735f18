"""Development settings: local servers and fake adapters. The root `.env` overrides addresses."""

from maqadi.config.base_settings import *  # noqa: F403
from maqadi.config.base_settings import (
    BASE_DIRECTORY,
    INSTALLED_APPS,
    build_broker_options,
    build_channel_layers,
    build_databases,
    env,
)

env.read_env(BASE_DIRECTORY.parents[1] / ".env")

SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]
PORT_OFFSET = env.int("PORT_OFFSET", 0)
PUBLIC_URL = env.str("PUBLIC_URL", f"http://localhost:{8000 + PORT_OFFSET}")
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"

SMS_SENDER = "dev.fakes.FakeSmsSender"
PUSH_SENDER = "dev.fakes.FakePushSender"
PAYMENT_GATEWAY = "dev.gateway.fake.FakePaymentGateway"
MAP_TILE_URL = "/dev/tiles/{theme}/{z}/{x}/{y}.svg"
ON_CALL_PHONE = "+9647700000099"
ON_CALL_EMAIL = "on-call@maqadi.example"
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

DATABASES = build_databases(env.str("DATABASE_URL", "postgres:///maqadi"))
REDIS_URL = env.str("REDIS_URL", "redis://127.0.0.1:6379")
REDIS_PREFIX = DATABASES["default"]["NAME"]
CHANNEL_LAYERS = build_channel_layers(REDIS_URL, REDIS_PREFIX)
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = build_broker_options(REDIS_PREFIX)

MEDIA_ROOT = BASE_DIRECTORY / "var" / REDIS_PREFIX
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True
