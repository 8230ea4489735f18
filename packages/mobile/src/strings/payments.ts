// Arabic texts and error messages of paying, the gateway's result and receipts.

export const paymentsStrings = {
  title: 'دفع الاشتراك',
  renewalTitle: 'تجديد الاشتراك',
  selectStartDate: 'اختر يوم البداية',
  startDate: 'يوم البداية',
  renewalStart: 'يبدأ الشهر الجديد يوم ينتهي الحالي، على المقعد نفسه.',
  sessionOpen: 'لديك دفع لم يكتمل بهذا التاريخ. يمكنك تغيير اليوم بعد {{time}}.',
  line: 'الخط',
  operatingDays: 'أيام العمل',
  starts: 'يبدأ',
  ends: 'ينتهي',
  lastRidingDay: 'آخر يوم ركوب',
  total: 'المجموع',
  noRefundNotice: 'أفهم أن مبلغ الشهر لا يُسترد إذا تركت الخط قبل نهايته.',
  pay: 'ادفع {{amount}}',
  resume: 'أكمل دفع {{amount}}',
  noSavedCard: 'لا نحفظ بطاقتك ولا نجدّد تلقائياً',
  unavailableTitle: 'لا مبلغ للدفع الآن',
  checkout: {
    title: 'الدفع الآمن',
    pageError: 'تعذّر فتح صفحة الدفع. تحقّق من الإنترنت وأعد المحاولة.',
    bankAppMissing: 'تطبيق المصرف غير مثبّت على هاتفك. اختر طريقة دفع أخرى.',
    reopen: 'لم أدفع بعد، افتح صفحة الدفع',
    goHome: 'إلى الرئيسية',
    later: 'لاحقاً',
  },
  outcomes: {
    confirming: {
      title: 'نتأكد من الدفع',
      message: 'ننتظر تأكيد بوابة الدفع. يستغرق ذلك بضع ثوانٍ.',
    },
    delayed: {
      title: 'ما زلنا نتأكد من الدفع',
      message: 'لم تصلنا النتيجة بعد. إن دفعت فلا تدفع مرة أخرى، وسنرسل إليك إشعاراً فور وصولها.',
    },
    activated: { title: 'تم الدفع، المقعد لك', message: 'مقعدك محجوز باسمك طوال الشهر.' },
    renewed: { title: 'جدّدنا اشتراكك', message: 'يبقى مقعدك باسمك شهراً آخر.' },
    flagged: { title: 'وصل المبلغ', message: 'لكن تعذّر تفعيل اشتراكك به.' },
    failed: {
      title: 'لم يتم الدفع',
      message: 'رفضت بوابة الدفع العملية. تحقّق من رصيد بطاقتك أو جرّب بطاقة أخرى.',
    },
    expired: { title: 'انتهت مهلة الدفع', message: 'أُغلقت صفحة الدفع قبل أن تكتمل العملية.' },
  },
  receipt: {
    title: 'إيصال الدفع',
    period: 'الفترة',
    paidAt: 'وقت الدفع',
    seat: 'المقعد',
    reference: 'رقم العملية',
    copyReference: 'انسخ رقم العملية',
    referenceCopied: 'نُسخ رقم العملية',
    support: 'راسل الدعم',
    statuses: { paid: 'مدفوع', refundPending: 'قيد الاسترداد', refunded: 'أُعيد المبلغ' },
  },
  refund: {
    pendingTitle: 'سنعيد إليك هذا المبلغ',
    settledTitle: 'أعدنا إليك هذا المبلغ',
    reasons: {
      seat_released: 'وصل الدفع بعد أن انتهى حجز المقعد.',
      request_closed: 'وصل الدفع بعد إغلاق الطلب.',
      period_already_paid: 'هذا الشهر مدفوع من قبل.',
    },
    nextStep: 'أبلغنا فريق العمليات، وسنخبرك فور إعادته.',
  },
} as const;

export const paymentsErrors = {
  hold_expired: 'انتهت مهلة حجز المقعد. نراجع طلبك من جديد ونخبرك حين نجد مقعداً.',
  renewal_unavailable: 'يُتاح التجديد في آخر 7 أيام من الاشتراك، إن لم يكن لديك طلب مفتوح.',
  subscription_not_payable: 'هذا الطلب لا ينتظر دفعاً.',
  start_date_invalid: 'هذا اليوم لم يعد متاحاً. اختر يوماً آخر.',
  notice_not_accepted: 'وافق على شرط عدم الاسترداد أولاً.',
  gateway_unavailable: 'بوابة الدفع لا تستجيب الآن. لم يُسحب شيء، فأعد المحاولة بعد قليل.',
  webhook_invalid: 'تعذّر التحقق من نتيجة الدفع.',
} as const;
