"""The Celery application and its beat schedule."""

import os
from typing import Any

from celery import Celery

from maqadi.common.periodic import PERIODIC_TASKS

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "maqadi.config.settings")

app = Celery("maqadi")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


def schedule_periodic_tasks(sender: Celery, **kwargs: Any) -> None:
    sender.loader.import_default_modules()
    for task in PERIODIC_TASKS:
        # A run that waited longer than its interval is dropped, since the next one replaces it.
        sender.add_periodic_task(
            task.interval_seconds, sender.signature(task.name), expires=task.interval_seconds
        )


app.on_after_finalize.connect(schedule_periodic_tasks)
