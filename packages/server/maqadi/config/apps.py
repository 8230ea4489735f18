"""Start-up of every Django process."""

from importlib import import_module

from django.apps import AppConfig


class ServerConfig(AppConfig):
    name = "maqadi.config"

    def ready(self) -> None:
        # Binds `shared_task` functions to the configured Celery application.
        import_module("maqadi.config.celery")
