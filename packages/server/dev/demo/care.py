"""Demo support threads, ratings and closed emergency reports."""

from datetime import time, timedelta
from itertools import cycle
from uuid import uuid4

import pghistory

from dev.demo.people import get_demo_user
from maqadi.accounts.models import User
from maqadi.bookings.models import Subscription, SubscriptionStatus
from maqadi.common.clock import combine_city_time, get_current_time
from maqadi.emergencies.models import Emergency, EmergencyStatus
from maqadi.ratings.models import CRITERIA, Rating
from maqadi.support.models import SupportCategory, SupportMessage, SupportStatus, SupportThread

MESSAGE_INTERVAL = timedelta(minutes=9)
ACKNOWLEDGEMENT_DELAY = timedelta(seconds=25)
CLOSING_DELAY = timedelta(minutes=12)

# Login key, category, status, age of the last message, subject, and messages that alternate
# between the rider and staff.
DEMO_THREADS = [
    (
        "active",
        SupportCategory.QUESTION,
        SupportStatus.CLOSED,
        timedelta(days=6),
        "الدوام في العطلة الرسمية",
        ["هل يعمل الخط في العطل الرسمية؟", "لا يعمل الخط في العطل، ويصلك إشعار قبل كل توقف."],
    ),
    (
        "active",
        SupportCategory.QUESTION,
        SupportStatus.ANSWERED,
        timedelta(hours=15),
        "تغيير نقطة الصعود",
        [
            "مرحباً، انتقلنا إلى بيت جديد في الشارع نفسه. هل يمكن تغيير نقطة صعودي؟",
            "أهلاً زهراء. ممكن ما دام البيت على طريق الخط. ما أقرب نقطة دالة؟",
            "مقابل أسواق الرواد، بعد الصيدلية بقليل.",
            "تمام. سنتأكد من السائق ونخبرك بالموعد الجديد.",
        ],
    ),
    (
        "renewal_due",
        SupportCategory.COMPLAINT,
        SupportStatus.OPEN,
        timedelta(minutes=95),
        "التدفئة لا تعمل",
        ["التدفئة في المركبة معطلة منذ يومين والجو بارد جداً في الصباح."],
    ),
    (
        "under_review",
        SupportCategory.QUESTION,
        SupportStatus.OPEN,
        timedelta(minutes=25),
        "متى يُراجَع طلبي؟",
        ["أرسلت طلبي أمس والدوام يبدأ الأسبوع القادم. متى أعرف النتيجة؟"],
    ),
]

DEMO_RATINGS = [
    ((5, 5, 4), "السائق محترم ويصل في موعده كل يوم."),
    ((4, 5, 5), ""),
    ((3, 4, 4), "تأخرنا مرتين بسبب ازدحام الجسر، وغير ذلك ممتاز."),
    ((5, 5, 5), "أهلي مطمئنون لأنهم يتابعون الرحلة معي."),
    ((4, 4, 2), "المقاعد الخلفية تحتاج إلى تنظيف."),
    ((5, 4, 4), ""),
    ((2, 3, 4), "رحلة العودة تتأخر كثيراً يوم الخميس."),
    ((4, 5, 4), "سياقة هادئة والمركبة دافئة."),
]

# Login key, age and closing note.
DEMO_EMERGENCIES = [
    ("renewal_due", timedelta(days=3), "ضغطت الزر بالخطأ. اتصلنا بها وهي بخير."),
    ("night_shift", timedelta(days=9), "ضايقها شخص عند نقطة الصعود. بقينا معها على الهاتف."),
]


def seed_care() -> None:
    staff_member = get_demo_user("staff")
    _seed_threads(staff_member)
    _seed_ratings()
    _seed_emergencies(staff_member)


def _seed_threads(staff_member: User) -> None:
    for login_key, category, status, age, subject, texts in DEMO_THREADS:
        rider, last_message_at = get_demo_user(login_key), get_current_time() - age
        first_message_at = last_message_at - MESSAGE_INTERVAL * (len(texts) - 1)
        thread = SupportThread.objects.create(
            rider=rider,
            subject=subject,
            category=category,
            status=status,
            created_at=first_message_at,
            last_message_at=last_message_at,
            last_message_text=texts[-1],
            rider_unread_count=int(status == SupportStatus.ANSWERED),
            staff_unread_count=int(status == SupportStatus.OPEN),
        )
        SupportMessage.objects.bulk_create(
            SupportMessage(
                thread=thread,
                sender=sender,
                is_from_staff=sender == staff_member,
                client_id=uuid4(),
                text=text,
                sent_at=first_message_at + MESSAGE_INTERVAL * index,
            )
            for index, (text, sender) in enumerate(zip(texts, cycle([rider, staff_member])))
        )


def _seed_ratings() -> None:
    subscriptions = (
        Subscription.objects.filter(status=SubscriptionStatus.EXPIRED)
        .exclude(rider=get_demo_user("expired"))
        .select_related("line")
        .order_by("end_date", "id")
    )
    Rating.objects.bulk_create(
        Rating(
            subscription=subscription,
            line=subscription.line,
            driver_id=subscription.line.driver_id,
            comment=comment,
            created_at=min(combine_city_time(subscription.end_date, time(16)), get_current_time()),
            **dict(zip(CRITERIA, star_counts, strict=True)),
        )
        for subscription, (star_counts, comment) in zip(subscriptions, cycle(DEMO_RATINGS))
    )


def _seed_emergencies(staff_member: User) -> None:
    for login_key, age, closing_note in DEMO_EMERGENCIES:
        reporter, created_at = get_demo_user(login_key), get_current_time() - age
        position = reporter.seat_requests.latest("id").start_point
        emergency = Emergency.objects.create(
            id=uuid4(),
            reporter=reporter,
            position_lat=position.lat,
            position_lng=position.lng,
            accuracy_meters=15,
            reported_at=created_at,
            created_at=created_at,
            next_alert_at=created_at,
            acknowledged_at=created_at + ACKNOWLEDGEMENT_DELAY,
            acknowledged_by=staff_member,
            closed_at=created_at + CLOSING_DELAY,
            closed_by=staff_member,
            closing_note=closing_note,
        )
        for status, delay in (
            (EmergencyStatus.ACKNOWLEDGED, ACKNOWLEDGEMENT_DELAY),
            (EmergencyStatus.CLOSED, CLOSING_DELAY),
        ):
            with pghistory.context(user=str(staff_member.id), at=(created_at + delay).isoformat()):
                Emergency.objects.filter(id=emergency.id).update(status=status)
