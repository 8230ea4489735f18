"""The user's own profile and push token."""

import pytest

from tests.accounts.factories import RiderFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def new_rider():
    return RiderFactory(full_name="", rider_type=None)


def test_a_name_and_rider_type_complete_the_profile(create_client, new_rider):
    body = {"fullName": " زهراء   علي ", "riderType": "student"}

    user = create_client(new_rider).put("/me", body).json()

    assert (user["fullName"], user["isProfileComplete"]) == ("زهراء علي", True)


def test_a_new_rider_must_give_a_rider_type(create_client, new_rider):
    error = create_client(new_rider).put("/me", {"fullName": "زهراء علي"}).json()

    assert (error["code"], error["field"]) == ("field_required", "riderType")


def test_a_user_cannot_choose_a_role(create_client):
    response = create_client(RiderFactory()).put("/me", {"fullName": "علي", "role": "staff"})

    assert response.json()["role"] == "rider"


def test_other_endpoints_need_a_complete_profile(create_client, new_rider):
    assert create_client(new_rider).get("/notifications").json()["code"] == "profile_incomplete"


def test_a_push_token_moves_to_the_account_that_registered_it_last(create_client):
    previous_user, current_user = RiderFactory(push_token="device"), RiderFactory()

    create_client(current_user).put("/me/push-token", {"pushToken": "device"})

    previous_user.refresh_from_db()
    current_user.refresh_from_db()
    assert (previous_user.push_token, current_user.push_token) == ("", "device")
