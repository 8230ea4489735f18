// Arabic texts and error messages of support threads, for riders and staff.

export const supportStrings = {
  title: 'الدعم',
  newThread: 'رسالة جديدة',
  emptyTitle: 'كيف نساعدك؟',
  emptyMessage: 'اسأل عن خطك أو اشتراكك، أو أخبرنا بما يزعجك، ويردّ عليك فريقنا هنا.',
  categories: { question: 'سؤال', complaint: 'شكوى' },
  statuses: { open: 'بانتظار الرد', answered: 'تم الرد', closed: 'مغلقة' },
  unreadCount: 'رسائل غير مقروءة: {{total}}',
  form: {
    category: 'نوع الرسالة',
    subject: 'الموضوع',
    subjectPlaceholder: 'مثلاً: تغيير نقطة الصعود',
    subjectRequired: 'اكتب موضوع الرسالة',
    text: 'التفاصيل',
    textPlaceholder: 'اشرح لنا ما حدث أو ما تريد معرفته',
    textRequired: 'اكتب تفاصيل الرسالة',
    emergencyTitle: 'في خطر الآن؟',
    emergencyMessage: 'بلاغ الطوارئ يصل إلى فريقنا فوراً مع موقعك.',
    emergencyAction: 'افتح الطوارئ',
    submit: 'إرسال',
  },
  chat: {
    title: 'المحادثة',
    input: 'نص الرسالة',
    placeholder: 'اكتب رسالتك',
    send: 'إرسال',
    sending: 'جارٍ الإرسال',
    failed: 'لم تُرسل. أعد المحاولة',
    teamMember: '{{name}} من فريق مقعدي',
    closedForRider: 'أغلق الفريق هذه المحادثة. اكتب رسالة لتفتحها من جديد.',
  },
  inbox: {
    title: 'صندوق الدعم',
    search: 'ابحث باسم الراكب أو رقمه',
    status: 'حالة المحادثة',
    emptyOpenTitle: 'لا رسائل تنتظر الرد',
    emptyOpenMessage: 'ستظهر رسائل الركاب هنا فور وصولها.',
    emptyTitle: 'لا محادثات هنا',
    emptyMessage: 'جرّب حالة أو نوعاً آخر، أو غيّر كلمة البحث.',
    noSubscription: 'بلا اشتراك حالي',
    driver: 'السائق {{name}}',
    close: 'إغلاق',
    closed: 'أُغلقت المحادثة',
    closedNotice: 'المحادثة مغلقة.',
    reopen: 'أعد فتحها',
  },
} as const;

export const supportErrors = {
  too_many_support_threads: 'لديك عدة رسائل تنتظر الرد. أكمل في إحداها وسنجيبك قريباً.',
} as const;
