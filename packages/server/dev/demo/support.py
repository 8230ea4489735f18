"""Demo support threads."""

from datetime import timedelta
from itertools import cycle
from uuid import uuid4

from dev.demo.people import get_demo_user
from maqadi.common.clock import get_current_time
from maqadi.support.models import SupportCategory, SupportMessage, SupportStatus, SupportThread

MESSAGE_INTERVAL = timedelta(minutes=9)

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


def seed_threads() -> None:
    staff_member = get_demo_user("staff")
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
