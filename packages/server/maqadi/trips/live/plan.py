"""Everything about a trip that processing a position needs, as one JSON value."""

import json
import zlib
from collections.abc import Sequence
from dataclasses import asdict, dataclass
from typing import NamedTuple, Self

import polyline

from maqadi.common.geometry import Point
from maqadi.common.text import extract_first_name
from maqadi.trips.eta import EstimatorState, TripEstimator
from maqadi.trips.live.store import LastPosition
from maqadi.trips.models import Pickup, SegmentTimes, Trip, TripStatus


class PlanPickup(NamedTuple):
    rider_id: str
    status: str
    stop_lat: float
    stop_lng: float
    planned_timestamp: float
    countdown_ends_at: str | None


@dataclass(frozen=True)
class TripPlan:
    trip_id: int
    status: str
    is_home: bool
    driver_user_id: str | None
    driver_first_name: str
    plate: str
    planned_start_timestamp: float
    planned_end_timestamp: float
    start_timestamp: float | None
    destination: Point
    route_shape: str
    segment_seconds: list[float]
    pickups: list[PlanPickup]
    # PostgreSQL's copy, used while Redis has none.
    saved_position: LastPosition | None
    # An estimator state is valid only for the signature that it was exported under, so a
    # substitution or a changed route resets the position filter and route matching.
    signature: int

    def encode(self) -> str:
        return json.dumps(asdict(self))

    @classmethod
    def decode(cls, plan_json: str) -> Self:
        values = json.loads(plan_json)
        values["destination"] = Point(*values["destination"])
        values["pickups"] = [PlanPickup(*pickup) for pickup in values["pickups"]]
        if values["saved_position"]:
            values["saved_position"] = LastPosition(*values["saved_position"])
        return cls(**values)

    def get_pickup_point(self, pickup: PlanPickup) -> Point:
        return self.destination if self.is_home else Point(pickup.stop_lat, pickup.stop_lng)

    def get_stop_indexes(self, pickup_index: int) -> tuple[int, int]:
        """Return the estimator's indexes of that rider's pickup stop and drop-off stop."""
        return (0, pickup_index + 1) if self.is_home else (pickup_index, len(self.pickups))

    def build_estimator(self, state: EstimatorState | None) -> TripEstimator:
        rider_stops = [Point(pickup.stop_lat, pickup.stop_lng) for pickup in self.pickups]
        stops = (
            [self.destination, *rider_stops] if self.is_home else [*rider_stops, self.destination]
        )
        route_points = [Point(lat, lng) for lat, lng in polyline.decode(self.route_shape)]
        return TripEstimator(route_points, stops, self.segment_seconds, state)


def load_segment_seconds(trip: Trip) -> list[float]:
    if trip.status != TripStatus.RUNNING or not trip.route_shape:
        return []
    segment_times = SegmentTimes.objects.filter(
        line_id=trip.line_id, direction=trip.direction, route_shape=trip.route_shape
    )
    return segment_times.values_list("seconds", flat=True).first() or []


def build_trip_plan(trip: Trip, pickups: Sequence[Pickup]) -> TripPlan:
    driver = trip.driver
    stops = [pickup.stop_point for pickup in pickups]
    signature_values = [
        trip.driver_id,
        trip.vehicle_id,
        trip.route_shape,
        trip.line.destination_point,
        stops,
    ]
    return TripPlan(
        trip_id=trip.id,
        status=str(trip.status),
        is_home=trip.is_home,
        driver_user_id=str(driver.user_id) if driver and driver.is_assignable else None,
        driver_first_name=extract_first_name(driver.display_name) if driver else "",
        plate=trip.plate or "",
        planned_start_timestamp=trip.planned_start_at.timestamp(),
        planned_end_timestamp=trip.planned_end_at.timestamp(),
        start_timestamp=trip.started_at.timestamp() if trip.started_at else None,
        destination=trip.line.destination_point,
        route_shape=trip.route_shape,
        segment_seconds=load_segment_seconds(trip),
        pickups=[
            PlanPickup(
                rider_id=str(pickup.rider_id),
                status=str(pickup.status),
                stop_lat=pickup.stop_lat,
                stop_lng=pickup.stop_lng,
                planned_timestamp=pickup.planned_at.timestamp(),
                countdown_ends_at=pickup.countdown_ends_at.isoformat()
                if pickup.countdown_ends_at
                else None,
            )
            for pickup in pickups
        ],
        saved_position=LastPosition.from_trip(trip),
        signature=zlib.crc32(json.dumps(signature_values).encode()),
    )
