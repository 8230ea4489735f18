"""The read-only socket of the family page, authorized by a share link's token."""

import json
from typing import cast

from maqadi.realtime.consumers import GroupConsumer, SocketRefusedError, run_database_call
from maqadi.realtime.groups import CloseCode
from maqadi.realtime.layer import GroupEvent
from maqadi.share_links.messages import build_family_progress
from maqadi.share_links.models import ShareLink
from maqadi.share_links.selectors import find_link_by_token
from maqadi.trips.live.broadcast import build_trip_group, load_trip_broadcast
from maqadi.trips.live.messages import TripBroadcast
from maqadi.trips.models import OPEN_TRIP_STATUSES


async def get_valid_link(token: str) -> ShareLink:
    link = await run_database_call(find_link_by_token, token)
    if link is None:
        raise SocketRefusedError(CloseCode.TOKEN_INVALID)
    return link


class FamilyConsumer(GroupConsumer):
    link: ShareLink
    has_sent_progress = False

    async def open_feed(self, token: str) -> None:
        await self.join_group((await get_valid_link(token)).socket_group)
        # Read again: a revocation before the join published its close event to nobody.
        self.link = await get_valid_link(token)
        await self.join_group(build_trip_group(self.link.trip_id))
        snapshot = await run_database_call(load_trip_broadcast, self.link.trip_id)
        # A broadcast that arrived meanwhile may be newer than the snapshot.
        if not self.has_sent_progress:
            await self.forward_broadcast(snapshot)

    async def handle_group_event(self, event: GroupEvent) -> None:
        if "data" in event:
            await self.forward_broadcast(cast(TripBroadcast, event["data"]))
        elif "close_code" in event:
            await self.close(event["close_code"])

    async def forward_broadcast(self, broadcast: TripBroadcast) -> None:
        progress = build_family_progress(broadcast, self.link.rider_id)
        is_open = progress["tripStatus"] in OPEN_TRIP_STATUSES
        # Ending an outbound trip is its drop-off, which an open page reports before it closes.
        if is_open or (self.has_sent_progress and progress["pickupStatus"] == "dropped_off"):
            self.has_sent_progress = True
            await self.send_text(json.dumps(progress))
        if not is_open:
            await self.close(CloseCode.ACCESS_ENDED)
