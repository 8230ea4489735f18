"""Support threads created through the services, so that their counters are consistent."""

from uuid import uuid4

from maqadi.support import services
from tests.accounts.factories import RiderFactory


def create_thread(rider=None, *, category="question", text="متى يبدأ الخط؟"):
    return services.create_thread(
        rider or RiderFactory(), subject="سؤال", category=category, text=text, client_id=uuid4()
    )


def send_message(thread, sender, text="رسالة"):
    return services.send_message(thread, sender, text=text, client_id=uuid4())
