"""Production settings. A variable without a default must be set, or start-up fails."""

from urllib.parse import urlsplit

from maqadi.config.base_settings import *  # noqa: F403
from maqadi.config.base_settings import (
    BASE_DIRECTORY,
    build_broker_options,
    build_channel_layers,
    build_databases,
    env,
)

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

SMS_SENDER = env.str("SMS_SENDER")
PUSH_SENDER = env.str("PUSH_SENDER")
PAYMENT_GATEWAY = env.str("PAYMENT_GATEWAY")
MAP_TILE_URL = env.str("MAP_TILE_URL")
ON_CALL_PHONE = env.str("ON_CALL_PHONE")
ON_CALL_EMAIL = env.str("ON_CALL_EMAIL")

DATABASES = build_databases(env.str("DATABASE_URL"))
REDIS_URL = env.str("REDIS_URL")
REDIS_PREFIX = env.str("REDIS_PREFIX", "maqadi")
CHANNEL_LAYERS = build_channel_layers(REDIS_URL, REDIS_PREFIX)
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = build_broker_options(REDIS_PREFIX)

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
EMAIL_TIMEOUT = 10

STATIC_ROOT = env.str("STATIC_ROOT", str(BASE_DIRECTORY / "var" / "static"))
MEDIA_ROOT = env.str("MEDIA_ROOT", str(BASE_DIRECTORY / "var" / "media"))
STORAGES = {
    # Any django-storages backend. No URL serves it: views stream each file after authorization.
    "default": {
        "BACKEND": env.str("MEDIA_STORAGE", "django.core.files.storage.FileSystemStorage"),
        "OPTIONS": env.json("MEDIA_STORAGE_OPTIONS", {}),
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = ["^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
