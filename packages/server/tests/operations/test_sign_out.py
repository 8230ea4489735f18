import pytest

from dev.fakes import find_last_code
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


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(300, 401), (900, 200)])
def test_a_delayed_sign_out_does_not_revoke_a_later_sign_in(
    create_client, set_time, delay_seconds, expected_status
):
    rider = RiderFactory()
    client = create_client(rider)
    set_time("2027-01-10T07:00")
    create_client().post("/auth/request-code", {"phone": rider.phone})
    credentials = {"phone": rider.phone, "code": find_last_code(rider.phone)}
    create_client().post("/auth/verify", credentials)
    set_time("2027-01-10T07:10")

    client.post(f"/auth/sign-out?delaySeconds={delay_seconds}")

    assert client.get("/me").status_code == expected_status
