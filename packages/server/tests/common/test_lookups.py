from maqadi.common.lookups import build_id_filter
from maqadi.lines.models import Vehicle
from tests.lines.factories import VehicleFactory


def test_id_filter_matches_only_the_listed_ids(db):
    first, _, third = VehicleFactory.create_batch(3)

    vehicles = Vehicle.objects.filter(build_id_filter("id", [first.id, third.id]))

    assert set(vehicles) == {first, third}


def test_id_filter_without_ids_matches_nothing(db):
    VehicleFactory()

    assert not Vehicle.objects.filter(build_id_filter("id", [])).exists()
