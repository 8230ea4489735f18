"""Adding, converting and deactivating staff accounts."""

import pytest

from maqadi.accounts.selectors import list_active_staff_ids
from maqadi.bookings.services.review import reject_request
from tests.accounts.factories import DriverUserFactory, RiderFactory, StaffFactory
from tests.bookings.factories import SeatRequestFactory, SubscriptionFactory
from tests.bookings.steps import open_session
from tests.helpers import run_concurrently
from tests.operations.helpers import get_error, set_active

pytestmark = pytest.mark.usefixtures("staff")


def add_staff(client, phone):
    return client.post("/staff/accounts", {"fullName": "نور سعد", "phone": phone})


def test_new_number_becomes_staff(staff_client):
    assert add_staff(staff_client, "0770 123 4567").json()["phone"] == "+9647701234567"
    assert len(list_active_staff_ids()) == 2


def test_rider_is_converted_and_signed_out(staff_client, create_client):
    rider = RiderFactory()
    rider_client = create_client(rider)

    add_staff(staff_client, rider.phone)

    assert rider.id in list_active_staff_ids()
    assert rider_client.get("/notifications").status_code == 401


@pytest.mark.parametrize("booking_factory", [SeatRequestFactory, SubscriptionFactory])
def test_rider_with_a_booking_is_not_converted(staff_client, booking_factory):
    response = add_staff(staff_client, booking_factory().rider.phone)

    assert get_error(response) == ("rider_has_booking", "phone")


def test_rider_whose_renewal_can_still_succeed_is_not_converted(staff_client, set_time):
    subscription = SubscriptionFactory()
    set_time("2027-02-09T23:59")
    open_session(subscription.request)
    set_time("2027-02-10T00:01")

    assert get_error(add_staff(staff_client, subscription.rider.phone))[0] == "rider_has_booking"


def test_converted_account_loses_its_rider_notifications(staff_client):
    request = SeatRequestFactory()
    reject_request(request, "لا يوجد خط")

    add_staff(staff_client, request.rider.phone)

    assert not request.rider.notifications.exists()


def test_driver_is_not_converted(staff_client):
    assert get_error(add_staff(staff_client, DriverUserFactory().phone))[0] == "phone_in_use"


def test_deactivated_staff_member_is_signed_out(staff_client, create_client):
    other_staff = StaffFactory()
    other_client = create_client(other_staff)

    set_active(staff_client, f"/staff/accounts/{other_staff.id}", False)

    assert other_client.get("/staff/accounts").status_code == 401


def test_last_staff_account_cannot_be_deactivated(staff_client, staff):
    StaffFactory(is_active=False)

    response = set_active(staff_client, f"/staff/accounts/{staff.id}", False)

    assert get_error(response)[0] == "last_staff_account"


def test_rider_cannot_be_deactivated_as_staff(staff_client):
    assert (
        set_active(staff_client, f"/staff/accounts/{RiderFactory().id}", False).status_code == 404
    )


@pytest.mark.django_db(transaction=True)
def test_two_members_cannot_deactivate_each_other_at_once(staff, staff_client, create_client):
    other_staff = StaffFactory()
    other_client = create_client(other_staff)

    run_concurrently(
        lambda: set_active(staff_client, f"/staff/accounts/{other_staff.id}", False),
        lambda: set_active(other_client, f"/staff/accounts/{staff.id}", False),
    )

    assert len(list_active_staff_ids()) == 1
