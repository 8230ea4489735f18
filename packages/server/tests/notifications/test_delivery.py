"""Push delivery: retries, expiry, outages and retention."""

from unittest import mock

import pytest
from django.db import transaction
from kombu.exceptions import OperationalError

from dev.fakes import FakePushSender, set_sender_fault
from dev.models import SentPush
from maqadi.notifications.models import Notification, NotificationType
from maqadi.notifications.push import CLAIM_BATCH_SIZE
from maqadi.notifications.services import notify_staff, notify_users
from maqadi.notifications.tasks import purge_notifications, retry_pushes, send_pushes
from tests.accounts.factories import RiderFactory, StaffFactory
from tests.helpers import list_push_types, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def rider(set_time):
    set_time("2027-01-10T07:00")
    return RiderFactory()


@pytest.fixture
def _broker_outage():
    with mock.patch.object(send_pushes, "delay", side_effect=OperationalError):
        yield


def notify_during_sender_fault(user, notification_type):
    set_sender_fault("push", is_enabled=True)
    notify_users([user.id], notification_type, {})
    set_sender_fault("push", is_enabled=False)


def test_the_push_carries_the_notification(rider):
    notify_users([rider.id], NotificationType.SEAT_ASSIGNED, {"seat_number": 4, "text": None})

    assert SentPush.objects.get().payload["payload"] == {"seatNumber": 4}


def test_a_rolled_back_transaction_pushes_nothing(rider):
    with transaction.atomic():
        notify_users([rider.id], NotificationType.SEAT_ASSIGNED, {})
        transaction.set_rollback(True)

    assert list_push_types(rider) == []


def test_a_failed_push_is_retried_until_it_is_sent_once(rider, set_time):
    notify_during_sender_fault(rider, NotificationType.SEAT_ASSIGNED)

    for retry_time in ["2027-01-10T07:01", "2027-01-10T08:00"]:
        set_time(retry_time)
        retry_pushes()

    assert list_push_types(rider) == ["seat_assigned"]


def test_an_old_near_push_is_listed_but_not_sent(rider, set_time):
    notify_during_sender_fault(rider, NotificationType.DRIVER_NEAR)
    set_time("2027-01-10T07:04")

    retry_pushes()

    assert (list_push_types(rider), rider.notifications.count()) == ([], 1)


@pytest.mark.usefixtures("_broker_outage")
def test_concurrent_workers_send_a_push_once_after_a_broker_outage(rider):
    notify_users([rider.id], NotificationType.SEAT_ASSIGNED, {})

    run_concurrently(retry_pushes, retry_pushes, retry_pushes)

    assert list_push_types(rider) == ["seat_assigned"]


@pytest.mark.usefixtures("_broker_outage")
def test_an_emergency_push_does_not_need_the_broker():
    staff = StaffFactory()

    notify_staff(NotificationType.EMERGENCY_RAISED, {})

    assert list_push_types(staff) == ["emergency_raised"]


def test_deactivated_staff_are_not_notified():
    StaffFactory(is_active=False)

    notify_staff(NotificationType.EMERGENCY_RAISED, {})

    assert not Notification.objects.exists()


def test_notifications_are_purged_after_a_year(rider, set_time):
    notify_users([rider.id], NotificationType.SEAT_ASSIGNED, {})
    set_time("2028-01-09T07:00")
    notify_users([rider.id], NotificationType.ANNOUNCEMENT, {})
    set_time("2028-01-11T07:00")

    purge_notifications()

    assert Notification.objects.get().type == NotificationType.ANNOUNCEMENT


def test_a_retry_run_yields_its_worker_during_a_backlog(rider, set_time, monkeypatch):
    set_sender_fault("push", is_enabled=True)
    notify_users([rider.id] * (2 * CLAIM_BATCH_SIZE), NotificationType.ANNOUNCEMENT, {})
    set_time("2027-01-10T07:01:00")
    send_slowly = mock.Mock(side_effect=lambda *_: set_time("2027-01-10T07:01:10"))
    monkeypatch.setattr(FakePushSender, "send", send_slowly)

    retry_pushes()

    assert send_slowly.call_count == CLAIM_BATCH_SIZE


def test_pushes_beyond_the_queued_ones_follow_with_the_periodic_task(rider, monkeypatch):
    monkeypatch.setattr("maqadi.notifications.services.MAX_QUEUED_PUSH_COUNT", 2)
    notify_users([rider.id] * 3, NotificationType.ANNOUNCEMENT, {})
    queued_count = SentPush.objects.count()

    retry_pushes()

    assert (queued_count, SentPush.objects.count()) == (2, 3)
