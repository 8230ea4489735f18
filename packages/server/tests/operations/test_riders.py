"""The rider directory."""

import pytest

from tests.accounts.factories import RiderFactory
from tests.bookings.factories import PaymentFactory
from tests.operations.helpers import list_values


@pytest.mark.parametrize(
    "search",
    [
        "فاطمة",
        "فاطمه",
        "فَاطِمَة",
        "فاطـــمة",
        "اسراء مصطفي",
        "مصطفى فاطمة",
        "عبدالله",
        "07701234567",
        "٠٧٧٠١٢٣",
        "+964 770 123 4567",
        "009647701234567",
        "\u2068770-123\u2069",
        "4567",
    ],
)
def test_rider_is_found_in_any_spelling(staff_client, search):
    rider = RiderFactory(full_name="فاطمة إسراء مصطفى عبد الله", phone="+9647701234567")
    RiderFactory(full_name="زهراء علي", phone="+9647509998888")

    assert list_values(staff_client.get("/staff/riders", {"search": search}), "id") == [
        str(rider.id)
    ]


@pytest.mark.parametrize("search", ["%", "_", "()", "+"])
def test_punctuation_matches_nobody(staff_client, search):
    RiderFactory()

    assert list_values(staff_client.get("/staff/riders", {"search": search}), "id") == []


def test_directory_omits_staff_and_deleted_accounts(staff_client):
    RiderFactory(phone="", full_name="", is_active=False)

    assert list_values(staff_client.get("/staff/riders"), "id") == []


@pytest.fixture
def payment(staff):
    """The payment of one of two riders."""
    return PaymentFactory.create_batch(2)[0]


def test_rider_record_holds_that_riders_periods(staff_client, payment):
    rider = staff_client.get(f"/staff/riders/{payment.subscription.rider_id}").json()

    assert [period["id"] for period in rider["periods"]] == [payment.subscription_id]


def test_request_list_holds_that_riders_requests(staff_client, payment):
    response = staff_client.get(f"/staff/riders/{payment.subscription.rider_id}/requests")

    assert list_values(response, "id") == [payment.subscription.request_id]


def test_payment_list_holds_that_riders_payments(staff_client, payment):
    response = staff_client.get(f"/staff/riders/{payment.subscription.rider_id}/payments")

    assert list_values(response, "id") == [payment.id]
