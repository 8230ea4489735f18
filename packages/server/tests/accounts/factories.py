"""Factories of users and tokens."""

import factory
from rest_framework.authtoken.models import Token

from maqadi.accounts.models import RiderType, Role, User
from maqadi.common.text import normalize_search_text


class RiderFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    phone = factory.Sequence(lambda index: f"+964781{index:07}")
    full_name = "زهراء علي"
    search_text = factory.LazyAttribute(lambda user: normalize_search_text(user.full_name))
    role = Role.RIDER
    rider_type = RiderType.STUDENT


class StaffFactory(RiderFactory):
    full_name = "سارة عبد الكريم"
    role = Role.STAFF
    rider_type = None


class DriverUserFactory(RiderFactory):
    full_name = "حيدر كريم"
    role = Role.DRIVER
    rider_type = None


def create_token(user):
    return Token.objects.get_or_create(user=user)[0].key
