import pytest

from tests.accounts.factories import RiderFactory

pytestmark = pytest.mark.django_db


def test_sign_out_revokes_the_token(create_client):
    client = create_client(RiderFactory())

    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_sign_out_clears_the_push_token(create_client):
    rider = RiderFactory(push_token="device")

    create_client(rider).post("/auth/sign-out")

    rider.refresh_from_db()
    assert rider.push_token == ""
