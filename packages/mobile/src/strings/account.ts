// Arabic texts of the Account screen and the profile form.

export const accountStrings = {
  title: 'حسابي',
  editProfile: 'تعديل بياناتي',
  fullName: 'الاسم الكامل',
  fullNameRequired: 'أدخل اسمك الكامل.',
  fullNameTooLong: 'الاسم أطول من {{maxLength}} حرفاً.',
  riderType: 'أنا',
  riderTypeRequired: 'اختر ما يصفك.',
  riderTypes: { student: 'طالب جامعي', pupil: 'طالب مدرسة', employee: 'موظف' },
  roles: { rider: 'راكب', driver: 'سائق', staff: 'فريق العمليات' },
  subscription: 'اشتراكي وإيصالاتي',
  support: 'الدعم والشكاوى',
  appearance: { title: 'المظهر', light: 'فاتح', dark: 'داكن', system: 'تلقائي' },
  deleteAccount: 'حذف الحساب',
  signOut: {
    action: 'تسجيل الخروج',
    title: 'تسجيل الخروج؟',
    message: 'سنمسح بياناتك من هذا الهاتف، ولن تصلك الإشعارات حتى تدخل من جديد.',
    confirm: 'نعم، سجّل خروجي',
    queuedReportTitle: 'لديك بلاغ طوارئ لم يُرسل بعد',
    queuedReportMessage: 'إن خرجت الآن فلن يصل إلى الفريق إلا عند دخولك التالي بهذا الحساب.',
  },
} as const;
