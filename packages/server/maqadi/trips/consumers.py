"""The socket on which a trip's driver sends positions, and its riders and staff watch."""

from typing import Any, cast

import orjson
from django.http import Http404
from rest_framework.exceptions import ValidationError

from maqadi.accounts.models import Role, User
from maqadi.common.serialization import validate_data
from maqadi.realtime.consumers import SocketRefusedError, UserConsumer, run_database_call
from maqadi.realtime.groups import CloseCode
from maqadi.realtime.layer import GroupEvent
from maqadi.trips.live.broadcast import (
    build_trip_group,
    extract_rider_progress,
    load_trip_broadcast,
)
from maqadi.trips.live.messages import RiderProgress, TripBroadcast, TripProgress
from maqadi.trips.live.tracker import PositionReport, TripTracker, rebuild_trip_plan
from maqadi.trips.models import OPEN_TRIP_STATUSES, PickupStatus
from maqadi.trips.serializers.progress import PositionReportSerializer
from maqadi.trips.services.pickups import mark_riders_near


class TripConsumer(UserConsumer):
    """Every broadcast names the trip's driver and riders, so each one re-authorizes the socket."""

    trip_id: int
    user_id: str
    role: str
    tracker: TripTracker | None = None
    has_sent_progress = False

    async def open_user_feed(self, user: User) -> None:
        self.trip_id = self.scope["url_route"]["kwargs"]["trip_id"]
        self.user_id, self.role = str(user.id), user.role
        if user.role == Role.DRIVER:
            self.tracker = TripTracker(self.trip_id, user.id)
        await self.join_group(build_trip_group(self.trip_id))
        try:
            snapshot = await run_database_call(load_trip_broadcast, self.trip_id)
        except Http404 as error:
            raise SocketRefusedError(CloseCode.ACCESS_ENDED) from error
        # A broadcast that arrived meanwhile may be newer than the snapshot.
        if not self.has_sent_progress:
            await self.forward_broadcast(snapshot)
        if self.tracker and not self.is_closed:
            # A Redis outage closes every socket, and may have lost the deletion of the plan.
            await run_database_call(rebuild_trip_plan, self.trip_id)

    async def handle_group_event(self, event: GroupEvent) -> None:
        if "data" in event:
            await self.forward_broadcast(cast(TripBroadcast, event["data"]))
        else:
            await super().handle_group_event(event)

    async def forward_broadcast(self, broadcast: TripBroadcast) -> None:
        has_access = broadcast["progress"]["status"] in OPEN_TRIP_STATUSES
        if self.role == Role.RIDER:
            progress = extract_rider_progress(broadcast, self.user_id)
            if progress["pickupStatus"] != PickupStatus.LEFT:
                await self.send_progress("rider_progress", progress)
            if progress["pickupStatus"] in (PickupStatus.LEFT, PickupStatus.DROPPED_OFF):
                has_access = False
        elif self.role == Role.STAFF or broadcast["driverUserId"] == self.user_id:
            await self.send_progress("trip_progress", broadcast["progress"])
        else:
            has_access = False
        if not has_access:
            await self.close(CloseCode.ACCESS_ENDED)

    async def send_progress(
        self, message_type: str, progress: RiderProgress | TripProgress
    ) -> None:
        self.has_sent_progress = True
        message = {"type": message_type, "tripId": self.trip_id, "progress": progress}
        # Progress is camelCase already, so it skips the slower, general `encode_message`.
        await self.send_text(orjson.dumps(message).decode())

    async def handle_message(self, message: dict[str, Any]) -> None:
        is_position = message.get("type") == "position" and message.get("tripId") == self.trip_id
        if self.tracker is None or not is_position:
            raise SocketRefusedError(CloseCode.INVALID_MESSAGE)
        if near_rider_ids := await self.tracker.add_position_async(parse_position(message)):
            await run_database_call(mark_riders_near, self.trip_id, near_rider_ids)


def parse_position(message: dict[str, Any]) -> PositionReport:
    try:
        values = validate_data(
            PositionReportSerializer, {**message, "recorded_at": message.get("recordedAt")}
        )
    except ValidationError as error:
        raise SocketRefusedError(CloseCode.INVALID_MESSAGE) from error
    return PositionReport(**values)
