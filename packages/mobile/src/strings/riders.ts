// Arabic texts and error messages of the `riders` subject.

export const ridersStrings = {
  title: 'الركاب',
  search: 'ابحث بالاسم أو الهاتف',
  emptyTitle: 'لا ركاب بعد',
  emptyMessage: 'يظهر الراكب هنا فور تسجيله في التطبيق.',
  deletedAccount: 'حساب محذوف',
  detail: {
    title: 'ملف الراكب',
    payment: 'تفاصيل الدفعة',
    seat: 'المقعد',
    subscription: 'الاشتراك الشهري',
    noSubscription: 'ليس لهذا الراكب اشتراك حالي.',
    line: 'افتح الخط',
    move: 'انقل الراكب',
    requests: 'الطلبات',
    payments: 'الدفعات',
    threads: 'الدعم',
    noThreads: 'لم يراسل الدعم بعد',
    noRequests: 'لم يرسل أي طلب بعد',
    noPayments: 'لا دفعات بعد',
  },
  paymentStatuses: { created: 'قيد الدفع', failed: 'مرفوضة', expired: 'انتهت مهلتها' },
  move: {
    title: 'نقل راكب',
    current: 'مقعده الآن',
    noLinesTitle: 'لا مقاعد شاغرة',
    noLinesMessage: 'كل الخطوط ممتلئة. زد مقاعد أحدها أو أنشئ خطاً جديداً.',
    pickSeat: 'اختر المقعد الجديد',
    otherDays: 'أيام هذا الخط: {{days}}. يتوقف ركوبه في غيرها.',
    submit: 'انقل إلى المقعد {{number}}',
    confirmTitle: 'نقل {{name}}؟',
    confirmMessage:
      'ينتقل إلى المقعد {{number}} على خط {{line}} فوراً ونبلغه بذلك. تواريخ اشتراكه لا تتغير.',
    confirm: 'أكّد النقل',
    moved: 'نُقل الراكب وأبلغناه',
  },
  refunds: {
    title: 'إعادة المبالغ',
    open: 'بانتظار الإعادة',
    settled: 'أُعيدت',
    emptyOpenTitle: 'لا مبالغ تنتظر الإعادة',
    emptySettledTitle: 'لم يُعَد أي مبلغ بعد',
    emptyMessage: 'تظهر هنا كل دفعة وصلت ولم تفعّل اشتراكاً.',
    reasons: {
      seat_released: 'وصلت الدفعة بعد انتهاء حجز المقعد',
      request_closed: 'وصلت الدفعة بعد إغلاق الطلب',
      period_already_paid: 'الشهر مدفوع بدفعة أخرى',
    },
    amount: 'المبلغ',
    paidAt: 'وقت الدفع',
    reference: 'مرجع البوابة',
    copyReference: 'انسخ المرجع',
    copied: 'نُسخ المرجع',
    settledBy: 'أعاده {{name}}',
    settle: 'سجّل الإعادة',
    confirmTitle: 'هل أُعيد المبلغ؟',
    confirmMessage:
      'أعد {{amount}} إلى {{name}} عبر بوابة الدفع أولاً. سنبلغه بالإعادة، ولا يمكن التراجع.',
    confirm: 'نعم، أُعيد المبلغ',
    recorded: 'سُجّلت الإعادة',
  },
} as const;

export const ridersErrors = {
  rider_not_seated: 'لم يعد لهذا الراكب مقعد على الخط.',
} as const;
