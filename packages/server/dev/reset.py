"""Emptying the development database and its Redis keys."""

from django.db import connection, transaction

from maqadi.common.redis import build_redis_key, get_redis_client

KEPT_TABLE_PREFIXES = ("auth_", "django_")


def delete_all_data() -> None:
    """Delete every row and restart the ids. DELETE is much faster than TRUNCATE on small tables."""
    tables = [
        table
        for table in connection.introspection.table_names()
        if not table.startswith(KEPT_TABLE_PREFIXES)
    ]
    # History tables come last, since deleting a tracked row adds to them.
    ordered_tables = sorted(tables, key=lambda table: table.endswith(("event", "context")))
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(";".join(f'DELETE FROM "{table}"' for table in ordered_tables))
        cursor.execute(
            "SELECT setval(pg_get_serial_sequence(table_name, column_name), 1, false)"
            " FROM information_schema.columns WHERE is_identity = 'YES' AND table_name = ANY(%s)",
            [ordered_tables],
        )
    redis_client = get_redis_client()
    for key in redis_client.scan_iter(build_redis_key("*"), count=1000):
        if not key.startswith((build_redis_key("celery"), build_redis_key("clock_offset"))):
            redis_client.delete(key)
