// Arabic texts of the app's frame: tabs, connectivity, unsaved input and crash recovery.

export const appStrings = {
  tabs: {
    home: 'الرئيسية',
    schedule: 'جدولي',
    myRequests: 'طلباتي',
    account: 'حسابي',
    today: 'اليوم',
    requests: 'الطلبات',
    emergencies: 'الطوارئ',
    support: 'الدعم',
  },
  offlineBanner: 'أنت غير متصل. نعرض آخر ما حُفظ.',
  unexpectedError: 'حدث خلل غير متوقع. أعد المحاولة بعد لحظات.',
  unsavedChanges: {
    title: 'الخروج دون حفظ؟',
    message: 'ستفقد ما أدخلته في هذه الصفحة.',
    discard: 'اخرج دون حفظ',
    keepEditing: 'أكمل التعديل',
  },
  recovery: {
    title: 'حدث خلل في التطبيق',
    message: 'حسابك وبلاغاتك محفوظة. أعد فتح التطبيق، وإن كنت في خطر فاتصل بالشرطة فوراً.',
    restart: 'أعد فتح التطبيق',
    callPolice: 'اتصل بالشرطة {{number}}',
  },
} as const;

/** The errors that any endpoint can return. */
export const appErrors = {
  field_required: 'هذا الحقل مطلوب.',
  field_too_long: 'النص أطول من المسموح.',
  field_invalid: 'القيمة غير صحيحة. راجعها وحاول مجدداً.',
  malformed_request: 'تعذّر إرسال الطلب. حدّث التطبيق وحاول مجدداً.',
  method_not_allowed: 'تعذّر إرسال الطلب. حدّث التطبيق وحاول مجدداً.',
  not_authenticated: 'انتهت جلستك. سجّل الدخول من جديد.',
  permission_denied: 'هذا الإجراء غير متاح لحسابك.',
  not_found: 'لم نجد ما تبحث عنه. ربما حُذف أو تغيّر.',
  body_too_large: 'حجم البيانات أكبر من المسموح.',
  server_error: 'حدث خلل لدينا. أعد المحاولة بعد لحظات.',
  service_unavailable: 'الخدمة متوقفة مؤقتاً. أعد المحاولة بعد لحظات.',
} as const;
