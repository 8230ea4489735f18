"""Settings that all environments share. Each environment adds its addresses and adapters."""

from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from django.utils.functional import SimpleLazyObject
from django.utils.module_loading import import_string

# Makes Django's generic classes subscriptable in annotations.
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIRECTORY = Path(__file__).resolve().parents[2]

TIME_ZONE = env.str("CITY_TIME_ZONE", "Asia/Baghdad")
POLICE_NUMBER = env.str("POLICE_NUMBER", "911")
# Per hour. High, because a carrier puts many users behind one address.
MAX_CODES_PER_ADDRESS = env.int("MAX_CODES_PER_ADDRESS", 200)
MAP_TILE_ATTRIBUTION = env.str("MAP_TILE_ATTRIBUTION", "")
CLOCK = "django.utils.timezone.now"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "rest_framework",
    "rest_framework.authtoken",
    "drf_spectacular",
    # The map library and the icons of the family page.
    "leaflet",
    "lucide",
    "pghistory",
    "pgtrigger",
    "maqadi.accounts",
    "maqadi.lines",
    "maqadi.schedules",
    "maqadi.notifications",
    "maqadi.bookings",
    "maqadi.support",
    "maqadi.trips",
    "maqadi.ratings",
    "maqadi.share_links",
    "maqadi.emergencies",
    "maqadi.operations",
    "maqadi.config",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
ROOT_URLCONF = "maqadi.config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
USE_I18N = False
STATIC_URL = "/static/"
SECURE_REFERRER_POLICY = "no-referrer"
# The limit of a body without files; `maqadi.config.daphne_limits` bounds uploads.
DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework.authentication.TokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["maqadi.accounts.permissions.HasAllowedRole"],
    "DEFAULT_PARSER_CLASSES": ["djangorestframework_camel_case.parser.CamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["maqadi.common.camel_case.CamelCaseRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "maqadi.config.schema.StrictAutoSchema",
    "EXCEPTION_HANDLER": "maqadi.config.error_responses.handle_exception",
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}
JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}
SPECTACULAR_SETTINGS = {
    "TITLE": "Maqadi API",
    "VERSION": "1.0.0",
    "DESCRIPTION": "Weekdays run from 0 (Sunday) to 6 (Saturday). Times of day are in city time.",
    "SERVE_URLCONF": "maqadi.config.urls",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_NAME_OVERRIDES": SimpleLazyObject(
        lambda: import_string("maqadi.config.schema.collect_enum_names")()
    ),
    "PREPROCESSING_HOOKS": ["maqadi.config.schema.select_product_endpoints"],
    "POSTPROCESSING_HOOKS": [
        "maqadi.config.schema.add_socket_messages",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}

CELERY_TASK_IGNORE_RESULT = True
# Publishing fails within a second; rows in PostgreSQL record the work that must still happen.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_WORKER_CONSUMER = "maqadi.config.worker_consumer:ReconnectingConsumer"
# A worker serves both queues unless `--queues` names one, as each does in production.
CELERY_TASK_QUEUES: dict[str, dict[str, str]] = {
    "celery": {},
    "emergencies": {"routing_key": "emergencies"},
}
CELERY_TASK_ROUTES = {"maqadi.emergencies.*": {"queue": "emergencies"}}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "maqadi.config.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", "WARNING")},
    "loggers": {"django": {"handlers": []}, "django.request": {"level": "ERROR"}},
}


def build_databases(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url, engine="maqadi.config.postgresql")
    # PostgreSQL's default cost assumes a spinning disk, and makes a search scan a whole table.
    database["OPTIONS"] = {"options": "-c random_page_cost=1.1", **database.get("OPTIONS", {})}
    return {"default": database}


def build_channel_layers(redis_url: str, prefix: str) -> dict[str, Any]:
    host = {"address": redis_url, "socket_connect_timeout": 1, "health_check_interval": 10}
    return {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [host], "prefix": prefix, "serializer_format": "orjson"},
        }
    }


def build_broker_options(prefix: str) -> dict[str, Any]:
    return {
        "global_keyprefix": f"{prefix}:celery:",
        "socket_timeout": 1,
        "socket_connect_timeout": 1,
        "max_retries": 0,
    }
