// Arabic texts of the notification list, the system channels and every notification type.

export const notificationsStrings = {
  title: 'الإشعارات',
  unread: 'غير مقروء',
  markAllRead: 'تحديد الكل كمقروء',
  emptyTitle: 'لا إشعارات بعد',
  emptyMessage: 'سنخبرك هنا بكل جديد فور حدوثه.',
  emptyAction: 'العودة إلى الرئيسية',
  channels: { general: 'الاشتراك والدعم', trip: 'الرحلات', emergency: 'الطوارئ' },
  details: {
    plate: 'اللوحة {{plate}}',
    eta: 'يصل خلال {{duration}}',
    holdDeadline: 'محجوز حتى {{dateTime}}',
    lastRenewalDate: 'آخر يوم للتجديد {{date}}',
  },
  types: {
    seat_assigned: { title: 'خُصّص لك مقعد', message: 'ادفع الآن لتثبيت مقعدك.' },
    request_rejected: { title: 'تعذّر قبول طلبك', message: 'يمكنك إرسال طلب جديد.' },
    request_note: { title: 'ملاحظة على طلبك', message: 'أضاف الفريق ملاحظة إلى طلبك.' },
    hold_expiring: { title: 'حجز مقعدك يوشك أن ينتهي', message: 'ادفع قبل أن يُتاح لغيرك.' },
    hold_expired: { title: 'انتهت مهلة حجز المقعد', message: 'عاد طلبك إلى المراجعة.' },
    payment_succeeded: { title: 'تم الدفع بنجاح', message: 'اشتراكك فعّال ومقعدك باسمك.' },
    payment_failed: { title: 'لم يكتمل الدفع', message: 'يمكنك إعادة المحاولة.' },
    refund_flagged: {
      title: 'سنعيد إليك المبلغ',
      message: 'وصلت دفعتك وتعذّر تفعيل الاشتراك بها. سيتواصل معك الفريق.',
    },
    refund_settled: { title: 'أُعيد إليك المبلغ', message: 'اكتمل استرداد دفعتك.' },
    renewal_reminder: { title: 'اقترب موعد التجديد', message: 'جدّد اشتراكك لتحتفظ بمقعدك.' },
    subscription_expired: { title: 'انتهى اشتراكك', message: 'كيف كان شهرك معنا؟ شاركنا تقييمك.' },
    seat_moved: { title: 'تغيّر مقعدك', message: 'تواريخ اشتراكك كما هي.' },
    pickup_changed: { title: 'تغيّرت تفاصيل صعودك', message: 'راجع نقطة الصعود ووقتها.' },
    trip_started: { title: 'انطلقت رحلتك', message: 'تابع المركبة على الخريطة.' },
    driver_near: { title: 'سائقك يقترب', message: 'استعد للخروج.' },
    driver_arrived: { title: 'وصل سائقك', message: 'ينتظرك عند نقطة الصعود.' },
    no_show: {
      title: 'سُجّل غيابك عن الرحلة',
      message: 'انتهت مهلة الانتظار. اتصل بالسائق إن كنت قريباً.',
    },
    trip_cancelled: { title: 'أُلغيت رحلتك', message: 'نعتذر عن الإزعاج.' },
    trip_reopened: { title: 'عادت رحلتك', message: 'الرحلة قائمة من جديد.' },
    trip_substituted: { title: 'تغيّر السائق أو المركبة', message: 'تحقّق من اللوحة قبل الصعود.' },
    line_closure: { title: 'يوم توقف للخط', message: 'لا رحلات في هذا اليوم.' },
    announcement: { title: 'إعلان من فريق مقعدي', message: 'لديك إعلان جديد.' },
    support_reply: { title: 'ردّ فريق الدعم', message: 'افتح المحادثة لقراءة الرد.' },
    emergency_acknowledged: {
      title: 'استلم الفريق بلاغك',
      message: 'نتابع بلاغك الآن. أبقِ هاتفك قريباً.',
    },
    trip_assigned: { title: 'أُسندت إليك رحلة', message: 'راجع الركاب ونقاط الصعود.' },
    refund_required: { title: 'دفعة تحتاج استرداداً', message: 'وصلت دفعة لم تفعّل اشتراكاً.' },
    emergency_raised: { title: 'بلاغ طوارئ', message: 'افتح البلاغ واستلمه فوراً.' },
    support_message: { title: 'رسالة دعم جديدة', message: 'افتح المحادثة للرد.' },
  },
} as const;

export const notificationsErrors = {} as const;
