// Arabic texts of the rider's Home.

export const homeStrings = {
  greetings: { morning: 'صباح الخير، {{name}}', evening: 'مساء الخير، {{name}}' },
  actions: { newRequest: 'طلب جديد', myRequests: 'طلباتي', support: 'الدعم', emergency: 'طوارئ' },
  empty: {
    title: 'لا اشتراك بعد',
    returningTitle: 'لا اشتراك حالياً',
    message: 'أخبرنا بوجهتك، ونحجز لك مقعداً باسمك.',
  },
  queuedReport: { title: 'بلاغك لم يصل إلى الفريق بعد', action: 'عرض البلاغ' },
  steps: {
    title: 'كيف يعمل مقعدي؟',
    request: { title: 'اطلب مقعداً', message: 'حدّد منطقتك ووجهتك وأوقات دوامك.' },
    pay: { title: 'ادفع شهرك', message: 'بعد أن نخصّص لك مقعداً في أنسب خط.' },
    ride: { title: 'تتبّع سائقك', message: 'ننبّهك حين يقترب، ويتابعك أهلك برابط.' },
  },
  request: {
    eyebrow: 'طلبك',
    progress: 'الخطوة {{step}} من {{stepCount}}',
    submitted: { title: 'استلمنا طلبك', message: 'سيراجعه الفريق وننبّهك فور تخصيص مقعدك.' },
    under_review: { title: 'نبحث لك عن مقعد', message: 'يراجع الفريق الخطوط القريبة منك الآن.' },
    ready: 'مقعدك جاهز',
    holdDeadline: 'محجوز لك حتى {{dateTime}}',
    details: 'تفاصيل الطلب',
    rejected: 'تعذّر قبول طلبك',
  },
  renewal: {
    title: 'جدّد لتحتفظ بمقعدك',
    message: 'آخر يوم للتجديد: {{date}}',
    action: 'جدّد',
    prepaid: 'شهرك القادم مدفوع، ويبدأ {{date}}.',
  },
  rating: { title: 'كيف كان شهرك؟', message: 'قيّم خط {{lineName}}' },
  trips: {
    track: 'تتبّع الرحلة',
    details: 'التفاصيل',
    legs: { to_dest: 'الذهاب اليوم', home: 'العودة اليوم' },
    phases: {
      approaching: 'انطلقت',
      arrived: 'وصل سائقك',
      onBoard: 'أنت في الطريق',
      droppedOff: 'وصلت بالسلامة',
      finished: 'انتهت',
      noShow: 'فاتتك الرحلة',
      skipped: 'لن تركب',
      cancelled: 'أُلغيت',
    },
    noneToday: 'لا رحلات اليوم',
    noneLeft: 'لا رحلات أخرى اليوم',
    nextRide: 'رحلتك القادمة {{date}}',
    firstRide: 'أول رحلاتك {{date}}',
    pickup: 'الصعود {{time}}',
  },
  week: 'أسبوعك',
} as const;

export const homeErrors = {} as const;
