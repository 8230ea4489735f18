"""Writes that were authenticated just before their account was deleted or converted."""

from functools import partial

import pytest

from maqadi.accounts.models import Role
from maqadi.accounts.services import register_push_token, update_profile
from maqadi.common.errors import NotAuthenticatedError
from maqadi.operations.account_deletion.services import delete_account
from maqadi.operations.staff_accounts.services import create_work_account
from tests.accounts.factories import RiderFactory
from tests.bookings.steps import create_request, reload_row
from tests.ratings.factories import create_ended_subscription, create_rating
from tests.support.factories import create_thread

pytestmark = pytest.mark.django_db

WRITES = {
    "request": create_request,
    "profile": partial(update_profile, full_name="زهراء علي"),
    "push_token": partial(register_push_token, push_token="device"),
    "support_thread": create_thread,
    "rating": lambda rider: create_rating(create_ended_subscription(rider=rider)),
}


@pytest.mark.parametrize("write", WRITES.values(), ids=WRITES)
def test_deleted_account_stores_nothing(write):
    rider = RiderFactory()
    delete_account(reload_row(rider))

    with pytest.raises(NotAuthenticatedError):
        write(rider)


def test_converted_account_submits_no_request():
    rider = RiderFactory()
    create_work_account(phone=rider.phone, full_name=rider.full_name, role=Role.STAFF)

    with pytest.raises(NotAuthenticatedError):
        create_request(rider)
