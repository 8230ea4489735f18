import pytest
from django.db import connection

from maqadi.config.postgresql.base import DatabaseWrapper


@pytest.fixture
def pooled_connection(db):
    options = {"pool": {"min_size": 2, "timeout": 10}, "application_name": "pool_test"}
    wrapper = DatabaseWrapper(connection.settings_dict | {"OPTIONS": options})
    wrapper.pool.open(wait=True)
    yield wrapper
    wrapper.close()
    wrapper.close_pool()


def test_the_first_query_after_a_restart_succeeds(pooled_connection):
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE application_name = 'pool_test' AND datname = current_database()"
        )

    with pooled_connection.cursor() as cursor:
        assert cursor.execute("SELECT 1").fetchone() == (1,)
