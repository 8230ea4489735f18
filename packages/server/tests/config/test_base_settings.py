from django.db import connection

from maqadi.config.base_settings import build_databases


def test_connections_plan_queries_for_solid_state_storage(db):
    with connection.cursor() as cursor:
        cursor.execute("SHOW random_page_cost")

        assert cursor.fetchone() == ("1.1",)


def test_options_in_the_database_url_replace_the_default_ones():
    databases = build_databases("postgres:///maqadi?options=-c%20jit%3Doff&sslmode=require")

    assert databases["default"]["OPTIONS"] == {"options": "-c jit=off", "sslmode": "require"}
