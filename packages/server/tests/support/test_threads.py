"""A rider's support threads and the messages in them."""

from uuid import uuid4

import pytest
from asgiref.sync import sync_to_async

from maqadi.support import services
from maqadi.support.models import MAX_MESSAGE_LENGTH, SupportMessage, SupportThread
from maqadi.support.selectors import count_unread_replies
from tests.accounts.factories import RiderFactory, StaffFactory
from tests.helpers import list_push_types, receive_message, run_concurrently
from tests.support.factories import create_thread, send_message

pytestmark = pytest.mark.django_db


def build_message_body(text="شكراً"):
    return {"clientId": str(uuid4()), "text": text}


def build_thread_body(**overrides):
    return {"subject": "تأخر السائق", "category": "complaint", **build_message_body(), **overrides}


def test_new_thread_is_open_and_holds_its_first_message(create_client):
    client = create_client(RiderFactory())

    thread = client.post("/support/threads", build_thread_body(text="<b>تأخر</b> 20 دقيقة")).json()

    messages = client.get(f"/support/threads/{thread['id']}/messages").json()["results"]
    assert thread["status"] == "open"
    assert [message["text"] for message in messages] == ["<b>تأخر</b> 20 دقيقة"]


def test_repeated_thread_request_creates_one_thread(create_client):
    client, body = create_client(RiderFactory()), build_thread_body()

    thread_ids = {client.post("/support/threads", body).json()["id"] for _ in range(2)}

    assert thread_ids == {SupportThread.objects.get().id}


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_message(create_client):
    thread, body = create_thread(), build_message_body()
    client = create_client(thread.rider)

    def post_message():
        return client.post(f"/support/threads/{thread.id}/messages", body).status_code

    assert run_concurrently(post_message, post_message) == [201, 201]
    assert SupportMessage.objects.filter(client_id=body["clientId"]).count() == 1


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [(" \u200f\n", "field_required"), ("م" * (MAX_MESSAGE_LENGTH + 1), "field_too_long")],
    ids=["blank", "too_long"],
)
def test_invalid_message_text_is_refused(create_client, text, expected_code):
    response = create_client(RiderFactory()).post("/support/threads", build_thread_body(text=text))

    assert (response.json()["code"], response.json()["field"]) == (expected_code, "text")


def test_unanswered_threads_are_limited(create_client):
    rider = RiderFactory()
    for _ in range(services.MAX_UNANSWERED_THREAD_COUNT):
        create_thread(rider)

    response = create_client(rider).post("/support/threads", build_thread_body())

    assert (response.status_code, response.json()["code"]) == (409, "too_many_support_threads")


@pytest.mark.django_db(transaction=True)
def test_staff_reply_answers_the_thread_and_pushes_to_the_rider(create_client):
    thread = create_thread()

    create_client(StaffFactory()).post(
        f"/support/threads/{thread.id}/messages", build_message_body()
    )

    row = create_client(thread.rider).get(f"/support/threads/{thread.id}").json()
    assert (row["status"], row["unreadCount"]) == ("answered", 1)
    assert list_push_types(thread.rider) == ["support_reply"]


@pytest.mark.django_db(transaction=True)
def test_run_of_rider_messages_pushes_to_staff_once():
    staff_member = StaffFactory()
    thread = create_thread()

    send_message(thread, thread.rider)

    assert list_push_types(staff_member) == ["support_message"]


def test_rider_reply_reopens_a_closed_thread():
    thread = create_thread()
    services.close_thread(thread)

    send_message(thread, thread.rider)

    assert SupportThread.objects.get().status == "open"


def test_read_mark_leaves_later_replies_unread(create_client):
    thread, staff_member = create_thread(), StaffFactory()
    displayed_reply = send_message(thread, staff_member)
    send_message(thread, staff_member)

    create_client(thread.rider).post(
        f"/support/threads/{thread.id}/read", {"lastMessageId": displayed_reply.id}
    )

    assert count_unread_replies(thread.rider) == 1


def test_outdated_read_mark_does_not_restore_unread_replies():
    thread = create_thread()
    reply = send_message(thread, StaffFactory())
    services.mark_thread_read(thread, thread.rider, last_message_id=reply.id)

    services.mark_thread_read(thread, thread.rider, last_message_id=reply.id - 1)

    assert count_unread_replies(thread.rider) == 0


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("get", ""), ("get", "/messages"), ("post", "/messages"), ("post", "/read")],
)
def test_thread_of_another_rider_is_not_found(create_client, method, suffix):
    client = create_client(RiderFactory())

    response = getattr(client, method)(f"/support/threads/{create_thread().id}{suffix}")

    assert response.status_code == 404


def test_thread_list_holds_own_threads_newest_first(create_client):
    rider = RiderFactory()
    own_ids = [create_thread(rider).id for _ in range(3)]
    create_thread()

    rows = create_client(rider).get("/support/threads").json()["results"]

    assert [row["id"] for row in rows] == own_ids[::-1]


def test_thread_list_uses_two_queries(create_client, django_assert_num_queries):
    rider = RiderFactory()
    for _ in range(3):
        create_thread(rider)
    client = create_client(rider)

    with django_assert_num_queries(2):
        client.get("/support/threads")


def test_message_list_uses_three_queries(create_client, django_assert_num_queries):
    thread = create_thread()
    for _ in range(3):
        send_message(thread, StaffFactory())
    client = create_client(thread.rider)

    with django_assert_num_queries(3):
        client.get(f"/support/threads/{thread.id}/messages")


async def test_reply_reaches_the_rider_over_the_account_socket(open_socket):
    thread = await sync_to_async(create_thread)()
    socket = await open_socket("/ws/account", user=thread.rider)
    await receive_message(socket, "ready")

    await sync_to_async(lambda: send_message(thread, StaffFactory(), "أهلاً بك"))()

    message = (await receive_message(socket, "support_message"))["message"]
    assert (message["threadId"], message["text"]) == (thread.id, "أهلاً بك")
