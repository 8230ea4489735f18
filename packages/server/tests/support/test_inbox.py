"""The staff support inbox."""

import pytest

from maqadi.accounts.services import rename_user
from maqadi.support.services import close_thread
from tests.accounts.factories import RiderFactory, StaffFactory
from tests.bookings.factories import SubscriptionFactory
from tests.support.factories import create_thread, send_message

pytestmark = pytest.mark.django_db


def list_thread_ids(client, **query):
    return [row["id"] for row in client.get("/staff/support/threads", query).json()["results"]]


def test_open_threads_come_longest_waiting_first(staff_client):
    expected_ids = [create_thread().id, create_thread().id]
    close_thread(create_thread())

    assert list_thread_ids(staff_client, status="open") == expected_ids


def test_inbox_filters_by_category(staff_client):
    complaint = create_thread(category="complaint")
    create_thread(category="question")

    assert list_thread_ids(staff_client, category="complaint") == [complaint.id]


@pytest.mark.parametrize("search", ["احمد", "٠٧٧٠ ٥٥٥ ١٢٣٤"])
def test_inbox_finds_a_rider_in_any_spelling(staff_client, search):
    thread = create_thread(RiderFactory(phone="+9647705551234"))
    rename_user(thread.rider, "أحمد ستار")
    create_thread()

    assert list_thread_ids(staff_client, search=search) == [thread.id]


def test_thread_shows_the_line_of_its_rider(staff_client):
    subscription = SubscriptionFactory()
    thread = create_thread(subscription.rider)

    rider = staff_client.get(f"/staff/support/threads/{thread.id}").json()["rider"]

    assert [period["lineName"] for period in rider["paidPeriods"]] == [subscription.line.name]


def test_closing_moves_a_thread_between_the_counts(staff_client):
    create_thread()

    staff_client.post(f"/staff/support/threads/{create_thread().id}/close")

    counts = staff_client.get("/staff/support/counts").json()
    assert counts == {"openCount": 1, "answeredCount": 0, "closedCount": 1}


def test_reopened_thread_takes_the_status_of_its_last_message(staff_client):
    thread = create_thread()
    send_message(thread, StaffFactory())
    close_thread(thread)

    staff_client.post(f"/staff/support/threads/{thread.id}/reopen")

    assert list_thread_ids(staff_client, status="answered") == [thread.id]


def test_inbox_uses_three_queries(staff_client, django_assert_num_queries):
    for subscription in SubscriptionFactory.create_batch(3):
        create_thread(subscription.rider)

    with django_assert_num_queries(3):
        list_thread_ids(staff_client)


def test_rider_filter_hides_the_threads_of_other_riders(staff_client):
    thread = create_thread()
    create_thread()

    assert list_thread_ids(staff_client, riderId=thread.rider_id) == [thread.id]
