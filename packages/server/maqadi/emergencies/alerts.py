"""Alerts for an unacknowledged report: repeated pushes to staff, then the on-call contact."""

import logging
from collections.abc import Callable, Iterable
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import QuerySet

from maqadi.accounts.selectors import list_active_staff_ids
from maqadi.accounts.sms import get_sms_sender
from maqadi.common.clock import get_current_time
from maqadi.common.topics import Topic
from maqadi.emergencies.models import Emergency, EmergencyStatus
from maqadi.emergencies.selectors import filter_emergencies
from maqadi.notifications.models import Notification, NotificationType
from maqadi.notifications.services import notify_users, resend_notifications
from maqadi.realtime.services import publish_staff_change

ALERT_INTERVAL = timedelta(seconds=60)
ESCALATION_DELAY = timedelta(minutes=2)
ESCALATION_TITLE = "مقعدي: بلاغ طوارئ لم يُستلم"

logger = logging.getLogger(__name__)


def alert_staff(emergency: Emergency, staff_ids: Iterable[UUID]) -> None:
    payload = {"emergency_id": str(emergency.id), "person_name": emergency.reporter.full_name}
    notify_users(staff_ids, NotificationType.EMERGENCY_RAISED, payload)


def _alert_staff_again(emergency: Emergency) -> None:
    """Push the report to every active staff member, who each keep one notification for it."""
    staff_ids = set(list_active_staff_ids())
    notifications = Notification.objects.filter(
        user_id__in=staff_ids,
        type=NotificationType.EMERGENCY_RAISED,
        created_at__gte=emergency.created_at,
        payload__emergency_id=str(emergency.id),
    )
    resend_notifications(notifications)
    alert_staff(emergency, staff_ids - set(notifications.values_list("user_id", flat=True)))


def send_due_alerts() -> None:
    """Repeat the push of each report whose `next_alert_at` has passed, and escalate old ones."""
    due_ids = list(_filter_due_emergencies().values_list("id", flat=True))
    # Every push goes out before the first call to the slower SMS and mail services.
    alerted_ids = [emergency_id for emergency_id in due_ids if _repeat_alert(emergency_id)]
    for emergency in filter_emergencies().filter(
        id__in=alerted_ids, created_at__lte=get_current_time() - ESCALATION_DELAY
    ):
        _escalate_once(emergency, "escalation_sms_sent_at", _send_escalation_sms)
        _escalate_once(emergency, "escalation_mail_sent_at", _send_escalation_mail)


def _filter_due_emergencies() -> QuerySet[Emergency]:
    return Emergency.objects.filter(
        status=EmergencyStatus.OPEN, next_alert_at__lte=get_current_time()
    )


@transaction.atomic
def _repeat_alert(emergency_id: UUID) -> bool:
    """Return False when another worker or an acknowledgement came first."""
    due_emergencies = _filter_due_emergencies().select_for_update(no_key=True)
    emergency = due_emergencies.filter(id=emergency_id).first()
    if emergency is None:
        return False
    # Deadlines stay on the grid that starts at `created_at`, however late this run is.
    elapsed_interval_count = (get_current_time() - emergency.created_at) // ALERT_INTERVAL
    emergency.next_alert_at = emergency.created_at + (elapsed_interval_count + 1) * ALERT_INTERVAL
    emergency.save(update_fields=["next_alert_at"])
    _alert_staff_again(emergency)
    return True


def _escalate_once(emergency: Emergency, sent_at_field: str, send: Callable[[str], None]) -> None:
    """Call `send` unless `sent_at_field` is set. A failure is retried with the next alert."""
    if getattr(emergency, sent_at_field):
        return
    try:
        send(_build_escalation_text(emergency))
    except Exception:
        logger.exception("%s failed for emergency %s.", send.__name__, emergency.id)
        return
    Emergency.objects.filter(id=emergency.id).update(**{sent_at_field: get_current_time()})
    publish_staff_change(Topic.EMERGENCIES)


def _build_escalation_text(emergency: Emergency) -> str:
    """Put each number on its own line, where the bidirectional algorithm cannot reorder it."""
    lines = [ESCALATION_TITLE, emergency.reporter.full_name, emergency.reporter.phone]
    if emergency.trip:
        lines.append(emergency.trip.line.name)
    if emergency.vehicle:
        lines.append(emergency.vehicle.plate)
    if emergency.position_lat is None:
        lines.append("بلا موقع")
    else:
        lines.append(f"{emergency.position_lat:.5f},{emergency.position_lng:.5f}")
    return "\n".join(line for line in lines if line)


def _send_escalation_sms(text: str) -> None:
    get_sms_sender().send(settings.ON_CALL_PHONE, text)


def _send_escalation_mail(text: str) -> None:
    send_mail(ESCALATION_TITLE, text, None, [settings.ON_CALL_EMAIL])
