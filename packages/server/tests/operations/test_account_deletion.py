"""Deleting a rider's account."""

import pytest
from django.apps import apps

from maqadi.bookings.models import Payment
from maqadi.common.geometry import Point
from maqadi.emergencies.models import Emergency
from maqadi.lines.models import Seat
from maqadi.ratings.models import Rating
from tests.accounts.factories import RiderFactory, StaffFactory
from tests.bookings.factories import AssignedRequestFactory, PaymentFactory, SubscriptionFactory
from tests.emergencies.factories import create_closed_emergency, create_emergency
from tests.ratings.factories import build_image_file, create_ended_subscription, create_rating
from tests.support.factories import create_thread
from tests.trips.factories import PickupFactory

pytestmark = pytest.mark.django_db

HOME = Point(33.123456, 44.654321)


@pytest.fixture
def rider():
    return RiderFactory(full_name="ليلى المحذوفة", phone="+9647709998877")


@pytest.fixture
def delete_account(create_client, django_capture_on_commit_callbacks):
    def post_deletion(rider):
        with django_capture_on_commit_callbacks(execute=True):
            return create_client(rider).post("/me/deletion")

    return post_deletion


def list_models_containing(text):
    models = [model for model in apps.get_models() if model.__module__.startswith("maqadi.")]
    return [model for model in models if text in str(list(model.objects.values_list()))]


def test_deletion_frees_a_paid_seat_and_keeps_the_payment(delete_account, rider):
    subscription = SubscriptionFactory(rider=rider)
    PaymentFactory(subscription=subscription, status="succeeded")

    assert delete_account(rider).status_code == 204
    assert Seat.objects.get(id=subscription.seat_id).status == "free"
    assert Payment.objects.get().status == "succeeded"


def test_deletion_frees_a_held_seat(delete_account, rider):
    seat_request = AssignedRequestFactory(rider=rider)

    delete_account(rider)

    assert Seat.objects.get(id=seat_request.seat_id).status == "free"


def test_no_table_keeps_personal_data(delete_account, rider):
    StaffFactory()
    SubscriptionFactory(rider=rider, request__start_lat=HOME.lat, request__pickup_lat=HOME.lat)
    PickupFactory(rider=rider, stop_lat=HOME.lat)
    create_thread(rider, text="نص خاص")
    create_rating(create_ended_subscription(rider=rider), comment="تعليق خاص")
    create_closed_emergency(rider)
    Emergency.objects.update(position_lat=HOME.lat, closing_note="ملاحظة خاصة")
    personal_values = [rider.full_name, rider.phone, str(HOME.lat), "خاص"]
    assert all(map(list_models_containing, personal_values))

    delete_account(rider)

    assert [list_models_containing(value) for value in personal_values] == [[], [], [], []]


def test_photo_files_are_deleted_and_stars_remain(delete_account, rider, tmp_path):
    create_rating(create_ended_subscription(rider=rider), conduct=2, photo=build_image_file())

    delete_account(rider)

    assert list(tmp_path.rglob("*.jpg")) == []
    assert Rating.objects.get().conduct == 2


def test_deletion_revokes_the_token(create_client, rider):
    client = create_client(rider)

    client.post("/me/deletion")

    assert client.get("/me").status_code == 401


def test_phone_number_is_free_for_a_new_account(delete_account, rider):
    delete_account(rider)

    assert RiderFactory(phone=rider.phone).id != rider.id


def test_other_riders_keep_their_data(delete_account, rider):
    staff_member = StaffFactory()
    other_thread = create_thread()

    delete_account(rider)

    assert other_thread.messages.count() == staff_member.notifications.count() == 1


def test_unclosed_emergency_postpones_deletion(delete_account, rider):
    create_emergency(rider)

    assert delete_account(rider).json()["code"] == "emergency_in_progress"


def test_preview_names_the_paid_period_and_the_pending_refund(create_client, rider):
    subscription = SubscriptionFactory(rider=rider)
    payment = PaymentFactory(
        subscription=subscription, status="succeeded", refund_reason="seat_released"
    )

    preview = create_client(rider).get("/me/deletion").json()

    assert [period["id"] for period in preview["lostPeriods"]] == [subscription.id]
    assert preview["pendingRefundIqd"] == payment.amount_iqd
