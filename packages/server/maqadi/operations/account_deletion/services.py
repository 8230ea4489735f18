"""Deleting a rider's account. The user row stays, anonymous, because payments reference it."""

from django.apps import apps
from django.db import transaction
from django.db.models import Q

from maqadi.accounts.models import CodeDelivery, Role, SignInChallenge, User
from maqadi.accounts.services import lock_authenticated_user
from maqadi.bookings.models import Payment
from maqadi.common.topics import Topic
from maqadi.emergencies.services import erase_reporter_details
from maqadi.notifications.models import Notification
from maqadi.operations.account_deletion.errors import EmergencyInProgressError
from maqadi.operations.account_deletion.selectors import has_unclosed_emergency
from maqadi.operations.leaving.services import end_all_bookings
from maqadi.operations.sessions.services import revoke_session
from maqadi.ratings.services import erase_rider_feedback
from maqadi.realtime.services import publish_staff_change
from maqadi.schedules.services import delete_schedule
from maqadi.share_links.services import revoke_share_links
from maqadi.support.services import delete_rider_threads
from maqadi.trips.services.riders import erase_rider_pickups


@transaction.atomic
def delete_account(rider: User) -> None:
    """End the rider's bookings and session, and remove everything that identifies the person."""
    lock_authenticated_user(rider)
    if has_unclosed_emergency(rider):
        raise EmergencyInProgressError(
            f"Rider {rider.id} has an emergency that is not closed; staff need the phone number."
        )
    end_all_bookings(rider)
    _erase_notifications(rider)
    _erase_request_locations(rider)
    erase_rider_pickups(rider)
    revoke_share_links(rider.share_links.all())
    delete_schedule(rider)
    delete_rider_threads(rider)
    erase_rider_feedback(rider)
    erase_reporter_details(rider)
    revoke_session(rider)
    _anonymize_user(rider)
    publish_staff_change(Topic.NOTIFICATIONS, Topic.PAYMENTS, Topic.REQUESTS)


def _erase_notifications(rider: User) -> None:
    """Delete the rider's notifications, and those of staff that name the rider."""
    rider.notifications.all().delete()
    staff_ids = User.objects.filter(role=Role.STAFF).values_list("id", flat=True)
    thread_ids = rider.support_threads.values_list("id", flat=True)
    emergency_ids = rider.emergencies.values_list("id", flat=True)
    payment_ids = Payment.objects.filter(subscription__rider=rider).values_list("id", flat=True)
    Notification.objects.filter(
        Q(payload__thread_id__in=list(thread_ids))
        | Q(payload__emergency_id__in=list(map(str, emergency_ids)))
        | Q(payload__payment_id__in=list(payment_ids)),
        user__in=list(staff_ids),
    ).delete()


def _erase_request_locations(rider: User) -> None:
    # A paid request must have coordinates, so they become (0, 0) instead of null.
    rider.seat_requests.update(
        start_lat=0,
        start_lng=0,
        start_label="",
        destination_lat=0,
        destination_lng=0,
        destination_name="",
        pickup_lat=0,
        pickup_lng=0,
        pickup_note="",
        staff_note="",
    )
    # The update above also writes pickup events, so this must follow it.
    apps.get_model("operations.PickupEvent").objects.filter(pgh_obj__rider=rider).delete()


def _anonymize_user(rider: User) -> None:
    SignInChallenge.objects.filter(phone=rider.phone).delete()
    CodeDelivery.objects.filter(phone=rider.phone).delete()
    User.objects.filter(id=rider.id).update(
        phone="", full_name="", search_text="", rider_type=None, is_active=False
    )
