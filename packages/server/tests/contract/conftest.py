"""The demo city, and real ids for the path parameters of every route."""

from datetime import date

import pytest
from django.core.files.base import ContentFile

from dev.demo import seed_demo_data
from dev.demo.people import get_demo_user
from maqadi.bookings.models import Payment
from maqadi.emergencies.models import Emergency
from maqadi.lines.models import Direction
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users
from maqadi.ratings.models import Rating
from tests.bookings.factories import SubscriptionFactory
from tests.lines.factories import ClosureFactory


@pytest.fixture
def users(db, set_time):
    """One account for each role; the rider and the driver share line 1."""
    set_time("2027-01-10T07:00")
    seed_demo_data()
    logins = {"rider": "active", "driver": "driver", "staff": "staff"}
    return {role: get_demo_user(login_key) for role, login_key in logins.items()}


@pytest.fixture
def path_values(users):
    """Values by path parameter. Each object that has an owner belongs to the rider or driver."""
    rider = users["rider"]
    subscription = rider.subscriptions.latest("id")
    line = subscription.line
    notify_users([rider.id], NotificationType.ANNOUNCEMENT, {"text": "مرحباً"})
    ended_subscription = SubscriptionFactory(
        rider=rider, status="expired", start_date=date(2026, 1, 1)
    )
    rating = Rating.objects.create(
        subscription=ended_subscription,
        line=line,
        driver=line.driver,
        punctuality=5,
        conduct=5,
        cleanliness=5,
        photo=ContentFile(b"photo", "photo.jpg"),
        thumbnail=ContentFile(b"thumbnail", "thumbnail.jpg"),
    )
    return {
        "closure_id": ClosureFactory(line=line, date="2027-02-01").id,
        "driver_id": line.driver_id,
        "emergency_id": Emergency.objects.first().id,
        "ended_subscription_id": ended_subscription.id,
        "line_id": line.id,
        "notification_id": rider.notifications.latest("id").id,
        "payment_id": Payment.objects.get(subscription=subscription).id,
        "rating_id": rating.id,
        "request_id": subscription.request_id,
        "rider_id": rider.id,
        "subscription_id": subscription.id,
        "thread_id": rider.support_threads.latest("id").id,
        "trip_id": line.trips.get(service_date="2027-01-10", direction=Direction.TO_DEST).id,
        "user_id": users["staff"].id,
        "vehicle_id": line.vehicle_id,
        "weekday": 2,
    }
