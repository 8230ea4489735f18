"""Repeated pushes and escalation of an unacknowledged report."""

import pytest

from dev.fakes import set_sender_fault
from dev.models import SentSms
from maqadi.emergencies.alerts import send_due_alerts
from maqadi.emergencies.services import acknowledge_emergency
from tests.accounts.factories import StaffFactory
from tests.emergencies.factories import create_emergency
from tests.helpers import list_push_types, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def staff_member():
    return StaffFactory()


@pytest.fixture(autouse=True)
def emergency(staff_member, set_time):
    set_time("2027-01-10T07:00:00")
    return create_emergency()


@pytest.fixture
def send_alerts_at(set_time):
    def send_alerts(*times_of_day):
        for time_of_day in times_of_day:
            set_time(f"2027-01-10T{time_of_day}")
            send_due_alerts()

    return send_alerts


def test_push_repeats_every_60_seconds(staff_member, send_alerts_at):
    push_counts = []

    for time_of_day in ("07:00:59", "07:01:04", "07:01:59", "07:02:00"):
        send_alerts_at(time_of_day)
        push_counts.append(len(list_push_types(staff_member)))

    assert push_counts == [1, 2, 2, 3]


def test_repeated_push_keeps_one_notification(staff_member, send_alerts_at):
    send_alerts_at("07:01:00", "07:02:00")

    assert staff_member.notifications.count() == 1


def test_repeat_goes_to_the_staff_who_are_active_now(staff_member, send_alerts_at):
    new_member = StaffFactory()
    staff_member.is_active = False
    staff_member.save()

    send_alerts_at("07:01:00")

    assert list_push_types(new_member) == list_push_types(staff_member) == ["emergency_raised"]


def test_acknowledgement_stops_pushes_and_escalation(
    emergency, staff_member, send_alerts_at, mailoutbox
):
    acknowledge_emergency(emergency.id, staff_member)

    send_alerts_at("07:05:00")

    assert (len(list_push_types(staff_member)), SentSms.objects.count(), mailoutbox) == (1, 0, [])


def test_nothing_escalates_before_two_minutes(send_alerts_at, mailoutbox):
    send_alerts_at("07:01:59")

    assert (SentSms.objects.count(), mailoutbox) == (0, [])


def test_on_call_contact_gets_one_sms_and_one_mail(emergency, send_alerts_at, mailoutbox, settings):
    send_alerts_at("07:02:00", "07:03:00")

    sms, (mail,) = SentSms.objects.get(), mailoutbox
    assert (sms.phone, mail.to) == (settings.ON_CALL_PHONE, [settings.ON_CALL_EMAIL])
    assert {emergency.reporter.phone, "33.31500,44.34500"} <= set(sms.text.splitlines())
    assert mail.body == sms.text


def test_failed_sms_is_retried_without_repeating_the_mail(send_alerts_at, mailoutbox):
    set_sender_fault("sms", is_enabled=True)
    send_alerts_at("07:02:00")
    assert (SentSms.objects.count(), len(mailoutbox)) == (0, 1)

    set_sender_fault("sms", is_enabled=False)
    send_alerts_at("07:03:00")

    assert (SentSms.objects.count(), len(mailoutbox)) == (1, 1)


def test_two_workers_send_one_alert(staff_member, set_time):
    set_time("2027-01-10T07:02:00")

    run_concurrently(send_due_alerts, send_due_alerts)

    assert (len(list_push_types(staff_member)), SentSms.objects.count()) == (2, 1)
