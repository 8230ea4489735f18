"""Creating, reading, revoking and purging share links."""

import re

import pytest

from maqadi.share_links.models import ShareLink
from maqadi.share_links.tasks import purge_share_links
from tests.accounts.factories import RiderFactory
from tests.helpers import run_concurrently


@pytest.fixture
def path(outbound_trip):
    return f"/trips/{outbound_trip.trip.id}/share-link"


@pytest.fixture
def rider_client(riders, create_client):
    return create_client(riders[0])


def test_link_has_a_token_of_21_characters_in_its_fragment(rider_client, path, settings):
    settings.PUBLIC_URL = "https://maqadi.example"

    url = rider_client.post(path).json()["url"]

    assert re.fullmatch(r"https://maqadi\.example/t#[A-Za-z0-9]{21}", url)


def test_rider_has_no_link_before_sharing(rider_client, path):
    assert rider_client.get(path).json() == {"link": None}


def test_created_link_is_the_current_link(rider_client, path):
    link = rider_client.post(path).json()

    assert rider_client.get(path).json() == {"link": link}


def test_sharing_again_returns_the_same_link(rider_client, path):
    assert rider_client.post(path).json() == rider_client.post(path).json()


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_link(riders, create_client, path):
    clients = [create_client(riders[0]), create_client(riders[0])]

    first, second = run_concurrently(lambda: clients[0].post(path), lambda: clients[1].post(path))

    assert first.json() == second.json() == {"url": ShareLink.objects.get().url}


def test_revoked_link_is_not_current(rider_client, path):
    rider_client.post(path)

    rider_client.delete(path)

    assert rider_client.get(path).json() == {"link": None}


def test_sharing_after_a_revocation_creates_another_link(rider_client, path):
    revoked_link = rider_client.post(path).json()
    rider_client.delete(path)

    assert rider_client.post(path).json()["url"] != revoked_link["url"]


def test_revocation_keeps_the_link_of_another_rider(rider_client, riders, create_client, path):
    link = rider_client.post(path).json()

    create_client(riders[1]).delete(path)

    assert rider_client.get(path).json() == {"link": link}


def test_link_ends_with_its_trip(rider_client, running_trip, path):
    rider_client.post(path)

    running_trip.end_trip()

    assert rider_client.get(path).json() == {"link": None}


def test_ended_trip_cannot_be_shared(rider_client, running_trip, path):
    running_trip.end_trip()

    assert rider_client.post(path).json()["code"] == "trip_ended"


@pytest.mark.parametrize("method", ["get", "post", "delete"])
def test_trip_of_another_rider_is_not_found(method, create_client, path):
    assert getattr(create_client(RiderFactory()), method)(path).status_code == 404


@pytest.mark.parametrize(
    ("current_time", "expected_count"), [("2027-01-17T23:00", 1), ("2027-01-18T01:00", 0)]
)
def test_link_is_purged_a_week_after_its_trip(
    rider_client, path, set_time, current_time, expected_count
):
    rider_client.post(path)
    set_time(current_time)

    purge_share_links()

    assert ShareLink.objects.count() == expected_count
