"""A staff member who is signed in on a Sunday morning."""

import pytest

from tests.accounts.factories import StaffFactory


@pytest.fixture
def staff(db, set_time):
    set_time("2027-01-10T06:00")
    return StaffFactory()
