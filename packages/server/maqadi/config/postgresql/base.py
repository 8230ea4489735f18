"""Django's PostgreSQL backend with a pool that recovers at once from a database restart.

With CONN_HEALTH_CHECKS the pool tests its stale connections one by one, with a growing delay, and
the first request after a restart times out. This backend replaces them all after one failed test.
"""

from typing import Any

import psycopg
from django.db.backends.postgresql import base


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        connection = super().get_new_connection(conn_params)
        if self.pool is None:
            return connection
        try:
            self.pool.check_connection(connection)
        except psycopg.OperationalError:
            self.pool.putconn(connection)
            self.pool.drain()
            return super().get_new_connection(conn_params)
        return connection
