"""The number of queries of each management list does not grow with its rows."""

import pytest

from tests.bookings.factories import PaymentFactory, SubscriptionFactory
from tests.lines.factories import ClosureFactory, DriverFactory, LineFactory
from tests.operations.helpers import edit_line

EXPECTED_QUERY_COUNTS = {
    "/staff/lines": 2,
    "/staff/lines/counts": 4,
    "/staff/lines/{line_id}/seats": 5,
    "/staff/drivers": 3,
    "/staff/vehicles": 3,
    "/staff/accounts": 2,
    "/staff/closures": 2,
    "/staff/announcements": 2,
    "/staff/riders": 3,
    "/staff/riders/{rider_id}/requests": 2,
    "/staff/riders/{rider_id}/payments": 2,
    "/staff/refunds": 2,
    "/staff/history?subject=line&recordId={line_id}": 5,
}


@pytest.mark.parametrize(("path", "expected_count"), EXPECTED_QUERY_COUNTS.items())
def test_list_has_a_fixed_query_count(
    staff_client, django_assert_num_queries, path, expected_count
):
    line = LineFactory()
    subscriptions = SubscriptionFactory.create_batch(3, line=line)
    for other_line in LineFactory.create_batch(3):
        ClosureFactory(line=other_line)
        PaymentFactory(subscription=subscriptions[0], refund_reason="seat_released")
        staff_client.post("/staff/announcements", {"lineId": other_line.id, "text": "إعلان"})
        edit_line(staff_client, line, driverId=DriverFactory().id)

    with django_assert_num_queries(expected_count):
        response = staff_client.get(
            path.format(line_id=line.id, rider_id=subscriptions[0].rider_id)
        )

    assert response.status_code == 200
