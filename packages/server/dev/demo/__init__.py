"""Demo data of a Baghdad service, relative to the current time."""

from django.db import transaction

from dev.demo.bookings import seed_bookings
from dev.demo.emergencies import seed_emergencies
from dev.demo.lines import seed_lines
from dev.demo.people import seed_people
from dev.demo.ratings import seed_ratings
from dev.demo.support import seed_threads
from dev.demo.trips import seed_trips


@transaction.atomic
def seed_demo_data() -> None:
    seed_people()
    seed_lines()
    seed_bookings()
    seed_trips()
    seed_threads()
    seed_ratings()
    seed_emergencies()
