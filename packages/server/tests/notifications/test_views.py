import pytest

from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users
from tests.accounts.factories import RiderFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def rider():
    user = RiderFactory()
    for seat_number in (1, 2, 3):
        notify_users([user.id], NotificationType.SEAT_ASSIGNED, {"seat_number": seat_number})
    return user


def get_unread_count(client):
    return client.get("/notifications/unread-count").json()["unreadCount"]


def test_the_list_starts_with_the_newest(create_client, rider):
    results = create_client(rider).get("/notifications").json()["results"]

    assert [result["payload"]["seatNumber"] for result in results] == [3, 2, 1]


@pytest.mark.parametrize(("offset", "expected_next_offset"), [(0, 2), (1, None)])
def test_a_page_names_the_next_offset(create_client, rider, offset, expected_next_offset):
    page = create_client(rider).get("/notifications", {"limit": 2, "offset": offset}).json()

    assert page["nextOffset"] == expected_next_offset


def test_the_list_takes_two_queries(create_client, rider, django_assert_num_queries):
    client = create_client(rider)

    with django_assert_num_queries(2):
        client.get("/notifications")


def test_reading_one_lowers_the_unread_count(create_client, rider):
    client = create_client(rider)

    client.post(f"/notifications/{rider.notifications.first().id}/read")

    assert get_unread_count(client) == 2


def test_reading_all_clears_the_unread_count(create_client, rider):
    client = create_client(rider)

    client.post("/notifications/read")

    assert get_unread_count(client) == 0
