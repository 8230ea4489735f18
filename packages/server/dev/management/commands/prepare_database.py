"""Checks PostgreSQL and Redis, then creates, migrates and seeds the database as needed."""

from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql
from redis import RedisError

from dev.demo import seed_demo_data
from dev.demo.renewals import renew_demo_subscriptions
from maqadi.accounts.models import User
from maqadi.common.redis import get_redis_client


class Command(BaseCommand):
    help = __doc__

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            get_redis_client().ping()
        except RedisError as error:
            message = f"Redis does not answer at REDIS_URL={settings.REDIS_URL}: {error}"
            raise CommandError(message) from error
        try:
            create_missing_database()
        except psycopg.Error as error:
            message = f"PostgreSQL refused DATABASE_URL; see the README's prerequisites: {error}"
            raise CommandError(message) from error
        call_command("migrate", verbosity=0)
        if not User.objects.exists():
            seed_demo_data()
            self.stdout.write("Seeded the demo data")
        renew_demo_subscriptions()


def create_missing_database() -> None:
    parameters = connection.get_connection_params()
    name = parameters.pop("dbname")
    with psycopg.connect(**parameters, dbname="postgres", autocommit=True) as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
