"""A report is stored exactly once and reaches staff despite each fault."""

import socket
from unittest import mock

import pytest
from asgiref.sync import sync_to_async

from dev.fakes import FakePushSender, set_sender_fault
from maqadi.common.redis import get_redis_client
from maqadi.emergencies.tasks import send_emergency_alerts
from maqadi.notifications.tasks import retry_pushes, send_pushes
from maqadi.realtime import services as realtime_services
from tests.accounts.factories import RiderFactory, StaffFactory
from tests.emergencies.factories import POSITION, build_report_body, create_emergency
from tests.helpers import list_push_types, receive_message, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def staff_member():
    return StaffFactory()


@pytest.fixture
def post_report(create_client, staff_member):
    client = create_client(RiderFactory())
    return lambda body: client.post("/emergencies", body).status_code


@pytest.fixture
def list_staff_reports(create_client, staff_member):
    return lambda: create_client(staff_member).get("/staff/emergencies").json()["results"]


@pytest.fixture
def _unreachable_redis(settings, monkeypatch):
    """Point the Redis client at a port that refuses connections; fail on any broker call."""
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{unused_socket.getsockname()[1]}"
        get_redis_client.cache_clear()
        monkeypatch.setattr(send_pushes, "delay", lambda *_: pytest.fail("The broker was used."))
        yield
    get_redis_client.cache_clear()


def test_report_sent_again_after_a_lost_response(post_report, list_staff_reports, staff_member):
    body = build_report_body()

    assert [post_report(body), post_report(body)] == [200, 200]
    assert len(list_staff_reports()) == 1
    assert list_push_types(staff_member) == ["emergency_raised"]


def test_report_sent_twice_at_once(post_report, list_staff_reports, staff_member):
    body = build_report_body()

    assert run_concurrently(lambda: post_report(body), lambda: post_report(body)) == [200, 200]
    assert len(list_staff_reports()) == 1
    assert list_push_types(staff_member) == ["emergency_raised"]


def test_report_without_a_position(post_report, list_staff_reports, staff_member):
    post_report(build_report_body(position=None))

    assert [report["position"] for report in list_staff_reports()] == [None]
    assert list_push_types(staff_member) == ["emergency_raised"]


def test_late_position_survives_a_delayed_first_attempt(post_report, list_staff_reports):
    body = build_report_body()

    for position in (None, body["position"], None):
        post_report(body | {"position": position})

    assert [report["position"] for report in list_staff_reports()] == [POSITION._asdict()]


@pytest.mark.usefixtures("_unreachable_redis")
def test_report_while_redis_is_down(post_report, list_staff_reports, staff_member):
    assert post_report(build_report_body()) == 200
    assert len(list_staff_reports()) == 1
    assert list_push_types(staff_member) == ["emergency_raised"]


def test_report_while_the_push_sender_fails(
    post_report, list_staff_reports, staff_member, set_time
):
    set_time("2027-01-10T07:00:00")
    set_sender_fault("push", is_enabled=True)
    assert post_report(build_report_body()) == 200

    set_sender_fault("push", is_enabled=False)
    set_time("2027-01-10T07:00:20")
    retry_pushes()

    assert len(list_staff_reports()) == 1
    assert list_push_types(staff_member) == ["emergency_raised"]


def test_slow_push_sender_delays_no_socket_message(post_report, monkeypatch):
    calls = mock.Mock()
    monkeypatch.setattr(FakePushSender, "send", calls.push)
    monkeypatch.setattr(realtime_services, "publish_group_events", calls.publish)

    post_report(build_report_body())

    assert [call[0] for call in calls.mock_calls] == ["publish", "publish", "publish", "push"]


def test_report_is_still_pushed_after_a_day(post_report, staff_member, set_time):
    set_time("2027-01-10T07:00")
    post_report(build_report_body())
    set_time("2027-01-11T08:00")

    send_emergency_alerts()

    assert list_push_types(staff_member) == ["emergency_raised"] * 2


def test_worker_that_exits_during_an_alert(
    post_report, list_staff_reports, staff_member, set_time, monkeypatch, mailoutbox
):
    def exit_worker(*arguments):
        raise SystemExit

    set_time("2027-01-10T07:00:00")
    post_report(build_report_body())
    set_time("2027-01-10T07:02:00")
    with monkeypatch.context() as patch:
        patch.setattr(FakePushSender, "send", exit_worker)
        with pytest.raises(SystemExit):
            send_emergency_alerts()

    set_time("2027-01-10T07:03:00")
    send_emergency_alerts()

    assert len(list_staff_reports()) == 1
    assert (len(list_push_types(staff_member)), len(mailoutbox)) == (2, 1)


async def test_staff_socket_announces_a_report(open_socket):
    staff_socket = await open_socket("/ws/account", user=await sync_to_async(StaffFactory)())
    await receive_message(staff_socket, "ready")

    await sync_to_async(create_emergency)()

    assert (await receive_message(staff_socket, "changed"))["topics"] == ["emergencies"]
