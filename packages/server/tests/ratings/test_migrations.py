"""Migrating a database that already has ratings."""

import pytest
from django.core.management import call_command

from maqadi.ratings.models import RatingTotal
from tests.ratings.factories import create_ended_subscription, create_rating


@pytest.mark.django_db(transaction=True)
def test_totals_include_existing_ratings():
    line = create_rating(conduct=5).line
    create_rating(create_ended_subscription(line=line), conduct=1)
    create_rating(conduct=2)
    call_command("migrate", "ratings", "0001")

    call_command("migrate", "ratings")

    totals = RatingTotal.objects.order_by("line_id")
    rows = totals.values_list("rating_count", "punctuality", "conduct", "cleanliness")
    assert list(rows) == [(2, 10, 6, 6), (1, 5, 2, 3)]
