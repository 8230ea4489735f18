"""Cache topics: the tags of API operations and the subjects of `changed` socket messages."""

from enum import StrEnum


class Topic(StrEnum):
    ACCOUNT = "account"
    NOTIFICATIONS = "notifications"
    REQUESTS = "requests"
    SUBSCRIPTIONS = "subscriptions"
    PAYMENTS = "payments"
    SCHEDULE = "schedule"
    TRIPS = "trips"
    SHARE_LINKS = "share_links"
    EMERGENCIES = "emergencies"
    SUPPORT = "support"
    RATINGS = "ratings"
    LINES = "lines"
    FLEET = "fleet"
