"""Announcements to one line or all."""

from tests.accounts.factories import RiderFactory
from tests.bookings.factories import AssignedRequestFactory, SubscriptionFactory
from tests.helpers import list_notification_types
from tests.operations.helpers import list_values


def post_announcement(client, line_id):
    return client.post("/staff/announcements", {"lineId": line_id, "text": "الجسر مغلق غداً"})


def test_line_announcement_reaches_only_its_riders(staff_client):
    subscription, other_subscription = SubscriptionFactory.create_batch(2)

    post_announcement(staff_client, subscription.line_id)

    assert list_notification_types(subscription.rider) == ["announcement"]
    assert list_notification_types(other_subscription.rider) == []


def test_general_announcement_reaches_each_seat_holder_once(staff_client):
    rider = SubscriptionFactory().rider
    AssignedRequestFactory(rider=rider)
    AssignedRequestFactory()
    RiderFactory()

    assert post_announcement(staff_client, None).json()["riderCount"] == 2
    assert list_notification_types(rider) == ["announcement"]


def test_sent_announcement_is_listed_with_its_sender(staff_client, staff):
    post_announcement(staff_client, None)

    assert list_values(staff_client.get("/staff/announcements"), "senderName") == [staff.full_name]
