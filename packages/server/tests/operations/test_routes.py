"""Drawn routes, and routes adopted from a trip's trace."""

from contextlib import suppress
from itertools import pairwise

import polyline
import pytest
from hypothesis import given
from hypothesis import strategies as st

from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point
from maqadi.operations.line_setup.errors import RouteInvalidError
from maqadi.operations.line_setup.routes import (
    compute_segment_distance,
    simplify_trace,
    validate_route_shape,
)
from maqadi.trips.models import Trip, TripStatus
from tests.lines.factories import LineFactory
from tests.operations.helpers import edit_line, get_error

CORNERS = [(33.31, 44.34), (33.30, 44.34), (33.30, 44.35)]
city_points = st.builds(Point, st.floats(33.30, 33.31), st.floats(44.34, 44.35))


def save_route(client, line, shape):
    return client.put(f"/staff/lines/{line.id}/route", {"direction": "home", "shape": shape})


def test_route_is_saved_for_one_direction(staff_client):
    line = save_route(staff_client, LineFactory(), polyline.encode(CORNERS)).json()

    assert (line["routeToDest"], polyline.decode(line["routeHome"])) == ("", CORNERS)


def test_blank_shape_removes_the_route(staff_client):
    line = LineFactory(route_home=polyline.encode(CORNERS))

    assert save_route(staff_client, line, "").json()["routeHome"] == ""


@pytest.mark.parametrize(
    "shape",
    [
        "_",
        "مسار",
        "~" * 4000 + "??",
        polyline.encode(CORNERS[:1]),
        polyline.encode([(95, 0), (0, 0)]),
    ],
    ids=["truncated", "arabic", "overflow", "one_point", "out_of_range"],
)
def test_invalid_shape_is_refused(staff_client, shape):
    assert get_error(save_route(staff_client, LineFactory(), shape)) == ("route_invalid", "shape")


@given(st.text(min_size=1))
def test_accepted_shape_decodes_to_a_path(shape):
    with suppress(RouteInvalidError):
        validate_route_shape(shape)
        assert len(polyline.decode(shape)) >= 2


def test_trace_of_a_finished_trip_is_reduced_to_its_corners(staff_client):
    line = LineFactory()
    edit_line(staff_client, line)
    trip = Trip.objects.get(service_date="2027-01-10", direction="home")
    Trip.objects.filter(id=trip.id).update(status=TripStatus.FINISHED)
    points = [CORNERS[0], (33.305, 44.34001), CORNERS[1], (33.30001, 44.345), CORNERS[2]]
    rows = [[*point, index] for index, point in enumerate(points)]
    trip.trace_chunks.create(positions=rows, saved_at=get_current_time())

    (trace,) = staff_client.get(f"/staff/lines/{line.id}/traces", {"direction": "home"}).json()

    assert polyline.decode(trace["shape"]) == CORNERS


@given(st.lists(city_points, min_size=2, max_size=40))
def test_simplified_trace_stays_within_the_tolerance(trace):
    segments = list(pairwise(simplify_trace(trace, 50)))

    for point in trace:
        assert min(compute_segment_distance(point, *segment) for segment in segments) <= 50
