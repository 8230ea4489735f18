"""Demo ratings."""

from datetime import time
from itertools import cycle

from dev.demo.people import get_demo_user
from maqadi.bookings.models import Subscription, SubscriptionStatus
from maqadi.common.clock import combine_city_time, get_current_time
from maqadi.ratings.models import CRITERIA, Rating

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


def seed_ratings() -> None:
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
