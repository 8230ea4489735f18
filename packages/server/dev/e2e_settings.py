"""Settings of the end-to-end tests: their own database, a settable clock and no worker."""

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES, PORT_OFFSET, REDIS_URL
from maqadi.config.base_settings import BASE_DIRECTORY, build_channel_layers

DATABASES["default"]["NAME"] += "_e2e"
REDIS_PREFIX = DATABASES["default"]["NAME"]
CHANNEL_LAYERS = build_channel_layers(REDIS_URL, REDIS_PREFIX)
MEDIA_ROOT = BASE_DIRECTORY / "var" / REDIS_PREFIX
PUBLIC_URL = f"http://localhost:{8001 + PORT_OFFSET}"

CLOCK = "dev.clock.get_offset_time"
CELERY_TASK_ALWAYS_EAGER = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
