import pytest

from dev.demo import seed_demo_data
from dev.demo.people import get_demo_user
from dev.demo.renewals import renew_demo_subscriptions
from maqadi.trips.selectors.rider import list_rider_trips


@pytest.mark.django_db
def test_the_demo_rider_has_trips_a_year_after_seeding(set_time):
    set_time("2027-01-10T07:00")
    seed_demo_data()
    set_time("2028-01-09T06:00")

    renew_demo_subscriptions()

    assert len(list_rider_trips(get_demo_user("active"))) == 2
