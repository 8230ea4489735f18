"""Creates the first staff account; staff add all later ones in the app."""

from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import transaction
from rest_framework.authtoken.models import Token

from maqadi.accounts.models import MAX_FULL_NAME_LENGTH, Role, User
from maqadi.accounts.phones import parse_phone
from maqadi.accounts.selectors import list_active_staff_ids
from maqadi.accounts.services import grant_role
from maqadi.common.errors import ApiError


class Command(BaseCommand):
    help = __doc__

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("phone", help="an Iraqi mobile number")
        parser.add_argument("full_name")

    @transaction.atomic
    def handle(self, *args: Any, phone: str, full_name: str, **options: Any) -> None:
        if list_active_staff_ids():
            raise CommandError("An active staff account exists; it can add others in the app")
        if not 0 < len(full_name.strip()) <= MAX_FULL_NAME_LENGTH:
            raise CommandError(f"full_name must have 1 to {MAX_FULL_NAME_LENGTH} characters")
        try:
            user, _ = User.objects.get_or_create(phone=parse_phone(phone))
        except ApiError as error:
            raise CommandError(error.message) from error
        grant_role(user, full_name=full_name, role=Role.STAFF)
        Token.objects.filter(user=user).delete()
        self.stdout.write(f"Created staff account {user.id}")
