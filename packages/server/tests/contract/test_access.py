"""Every route of the URL list against every role and against another user's objects."""

import re
from typing import NamedTuple
from uuid import uuid4

import pytest
from django.db import transaction
from django.urls import URLResolver, get_resolver

from tests.accounts.factories import RiderFactory
from tests.contract.access_policy import EVERYONE, get_allowed_roles
from tests.lines.factories import DriverFactory

METHODS = ["get", "post", "put", "patch", "delete"]
# Valid for every route that has a path parameter and is not staff's, so that a 400 hides nothing.
BODY = {
    "text": "مرحباً",
    "clientId": str(uuid4()),
    "lastMessageId": 1,
    "kind": "arrived",
    "lat": 33.3,
    "lng": 44.3,
    "punctuality": 5,
    "conduct": 5,
    "cleanliness": 5,
}


class Endpoint(NamedTuple):
    method: str
    path: str


def list_endpoints(patterns, prefix="/"):
    for pattern in patterns:
        route = prefix + str(pattern.pattern)
        if isinstance(pattern, URLResolver):
            yield from list_endpoints(pattern.url_patterns, route)
            continue
        view_class = getattr(pattern.callback, "view_class", None)
        methods = [method for method in METHODS if hasattr(view_class, method)] or ["get"]
        path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", route)
        yield from (Endpoint(method, path) for method in methods)


ENDPOINTS = list(list_endpoints(get_resolver("maqadi.config.urls").url_patterns))


def build_url(path, path_values):
    if "/rating" in path:
        path = path.replace("subscription_id", "ended_subscription_id")
    return path.format(**path_values)


@pytest.fixture
def get_statuses(create_client, path_values):
    """Call each endpoint as `user`, undoing its writes; return the status codes by endpoint."""

    def call_endpoints(user, endpoints):
        client, statuses = create_client(user), {}
        for method, path in endpoints:
            with transaction.atomic():
                body = None if method == "get" else BODY
                body_format = "multipart" if path.endswith("/rating") else "json"
                options = {} if method == "get" else {"format": body_format}
                response = getattr(client, method)(build_url(path, path_values), body, **options)
                statuses[method, path] = response.status_code
                transaction.set_rollback(True)
        assert statuses
        return statuses

    return call_endpoints


def list_owned_object_endpoints(role):
    """Return the endpoints that name an object of the `users` fixture's rider or driver."""
    endpoints = [item for item in ENDPOINTS if "_id}" in item.path]
    if role == "driver":
        return [item for item in endpoints if item.path.startswith("/driver/")]
    return [item for item in endpoints if role in get_allowed_roles(item.path)]


def exclude_statuses(statuses, excluded_statuses):
    return {key: status for key, status in statuses.items() if status not in excluded_statuses}


@pytest.mark.parametrize("role", sorted(EVERYONE))
def test_a_role_is_refused_outside_its_routes(role, users, get_statuses):
    endpoints = [item for item in ENDPOINTS if role not in get_allowed_roles(item.path)]

    statuses = get_statuses(users.get(role), endpoints)

    assert exclude_statuses(statuses, {401 if role == "anonymous" else 403}) == {}


@pytest.mark.parametrize("role", sorted(EVERYONE))
def test_a_role_reaches_its_routes(role, users, get_statuses):
    endpoints = [item for item in ENDPOINTS if role in get_allowed_roles(item.path)]

    statuses = get_statuses(users.get(role), endpoints)

    assert exclude_statuses(statuses, {200, 201, 204, 400, 404, 409}) == {}


@pytest.mark.parametrize("role", ["rider", "driver"])
def test_an_owner_finds_the_objects(role, users, get_statuses):
    endpoints = list_owned_object_endpoints(role)
    statuses = get_statuses(users[role], endpoints)

    assert [endpoint for endpoint, status in statuses.items() if status == 404] == []


def test_a_rider_cannot_reach_another_riders_objects(get_statuses):
    statuses = get_statuses(RiderFactory(), list_owned_object_endpoints("rider"))

    assert exclude_statuses(statuses, {404}) == {}


def test_a_driver_cannot_reach_another_drivers_objects(get_statuses):
    statuses = get_statuses(DriverFactory().user, list_owned_object_endpoints("driver"))

    assert exclude_statuses(statuses, {404}) == {}
