import pytest

from maqadi.config.celery import app


@pytest.mark.parametrize(
    ("task_name", "expected_queue"),
    [
        ("maqadi.emergencies.tasks.send_emergency_alerts", "emergencies"),
        ("maqadi.notifications.tasks.send_pushes", "celery"),
    ],
)
def test_emergency_alerts_have_their_own_queue(task_name, expected_queue):
    queue = app.amqp.router.route({}, task_name)["queue"]

    assert (queue.name, queue.routing_key) == (expected_queue, expected_queue)
