"""Publication of socket messages after the current transaction commits."""

from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from maqadi.common.topics import Topic
from maqadi.realtime.groups import STAFF_GROUP, CloseCode, build_user_group
from maqadi.realtime.layer import GroupEvent, Message, encode_message
from maqadi.realtime.publisher import publish_group_events


def publish_events(events: list[tuple[str, GroupEvent]]) -> None:
    """Publish each (group, event) after commit. Never raises for a Redis failure."""
    transaction.on_commit(lambda: publish_group_events(events))


def publish_to_group(group: str, message: Message) -> None:
    publish_events([(group, {"text": encode_message(message)})])


def publish_to_users(user_ids: Iterable[UUID], message: Message) -> None:
    event: GroupEvent = {"text": encode_message(message)}
    publish_events([(build_user_group(user_id), event) for user_id in user_ids])


def publish_to_staff(message: Message) -> None:
    publish_to_group(STAFF_GROUP, message)


def publish_change(user_ids: Iterable[UUID], *topics: Topic) -> None:
    """Tell the users' apps to refetch every query that is tagged with one of `topics`."""
    publish_to_users(user_ids, {"type": "changed", "topics": topics})


def publish_staff_change(*topics: Topic) -> None:
    publish_to_staff({"type": "changed", "topics": topics})


def close_group(group: str, close_code: CloseCode = CloseCode.ACCESS_ENDED) -> None:
    publish_events([(group, {"close_code": close_code.value})])
