"""Tells open apps which cached data a booking change made stale."""

from uuid import UUID

from maqadi.common.topics import Topic
from maqadi.realtime.services import publish_change, publish_staff_change

BOOKING_TOPICS = (Topic.REQUESTS, Topic.SUBSCRIPTIONS, Topic.PAYMENTS)


def publish_booking_change(rider_id: UUID) -> None:
    publish_change([rider_id], *BOOKING_TOPICS, Topic.SCHEDULE, Topic.TRIPS)
    publish_staff_change(*BOOKING_TOPICS, Topic.LINES)
