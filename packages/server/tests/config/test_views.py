from unittest import mock

import pytest
from redis import RedisError

from maqadi.common.redis import get_redis_client

pytestmark = pytest.mark.django_db


def test_config_gives_the_city_date(create_client, set_time):
    set_time("2027-01-30T21:30:00Z")

    assert create_client().get("/config").json()["today"] == "2027-01-31"


def test_health_succeeds_when_the_services_answer(create_client):
    assert create_client().get("/health").status_code == 204


def test_health_fails_without_redis(create_client):
    with mock.patch.object(get_redis_client(), "ping", side_effect=RedisError):
        assert create_client().get("/health").status_code == 503
