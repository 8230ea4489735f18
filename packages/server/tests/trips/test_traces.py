"""Traces: merging their chunks, learning segment times from them, and their retention."""

import polyline
import pytest

from maqadi.trips.models import SegmentTimes, TraceChunk
from maqadi.trips.services import traces
from tests.trips.support import DISTANT_POINT, FIRST_STOP, SECOND_STOP, drive_south


def test_segment_times_are_learned_from_a_finished_trip(running_trip, line, set_time):
    line.route_to_dest = polyline.encode([DISTANT_POINT, FIRST_STOP, SECOND_STOP])
    line.save()
    drive_south(running_trip, set_time, DISTANT_POINT[0], 12)
    running_trip.end_trip()

    traces.process_ended_traces()

    segment_times = SegmentTimes.objects.get(line=line, direction="to_dest")
    assert segment_times.seconds[10] == pytest.approx(25 / 11.1, rel=0.05)


def test_changed_route_is_learned_again(line):
    SegmentTimes.objects.create(line=line, direction="home", route_shape="old", seconds=[1.0])

    traces.process_ended_traces()

    assert SegmentTimes.objects.get().seconds == []


def test_chunks_are_merged_after_the_trip(running_trip, set_time):
    running_trip.send_position(DISTANT_POINT)
    traces.save_running_trip_positions()
    drive_south(running_trip, set_time, DISTANT_POINT[0], 2)
    running_trip.end_trip()

    traces.process_ended_traces()

    assert len(TraceChunk.objects.get().positions) == 3


@pytest.mark.parametrize(("date", "is_kept"), [("2027-02-08", True), ("2027-02-10", False)])
def test_trace_is_kept_for_thirty_days(running_trip, set_time, date, is_kept):
    running_trip.send_position(DISTANT_POINT)
    running_trip.end_trip()
    set_time(f"{date}T07:00")

    traces.purge_old_traces()

    assert TraceChunk.objects.exists() is is_kept
