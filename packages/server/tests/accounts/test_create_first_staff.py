"""The command that creates the first staff account."""

import pytest
from django.core.management import CommandError, call_command

from maqadi.accounts.models import Role, User
from tests.accounts.factories import StaffFactory

pytestmark = pytest.mark.django_db


def test_creates_a_staff_account():
    call_command("create_first_staff", "0770 123 4567", "سارة عبد الكريم")

    assert User.objects.get(phone="+9647701234567").role == Role.STAFF


def test_refuses_when_a_staff_account_exists():
    StaffFactory()

    with pytest.raises(CommandError, match="exists"):
        call_command("create_first_staff", "07701234567", "سارة")


def test_names_the_cause_for_an_invalid_phone():
    with pytest.raises(CommandError, match="invalid length"):
        call_command("create_first_staff", "0770123456", "سارة")
