"""Registration of the idempotent tasks that Celery beat triggers."""

from collections.abc import Callable
from dataclasses import dataclass

from celery import shared_task


@dataclass(frozen=True)
class PeriodicTask:
    name: str
    function: Callable[[], object]
    interval_seconds: int


PERIODIC_TASKS: list[PeriodicTask] = []


def periodic_task(*, interval_seconds: int) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Register a function of an app's `tasks.py` to run every `interval_seconds`."""

    def register_task(function: Callable[[], None]) -> Callable[[], None]:
        name = f"{function.__module__}.{function.__name__}"
        shared_task(name=name)(function)
        PERIODIC_TASKS.append(PeriodicTask(name, function, interval_seconds))
        return function

    return register_task
