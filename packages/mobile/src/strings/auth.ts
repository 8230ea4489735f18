// Arabic texts and error messages of sign-in.

export const authStrings = {
  headline: 'مقعدك باسمك، كل يوم',
  tagline: 'خط شهري من بيتك إلى دراستك أو عملك.',
  disclosure: 'مقعدي يربطك بسائقين مستقلين موثّقين، وليس شركة نقل.',
  sessionEnded: {
    revoked: 'انتهت جلستك على هذا الهاتف. سجّل الدخول من جديد للمتابعة.',
    deleted: 'حُذف حسابك وبياناتك الشخصية.',
  },
  phone: {
    label: 'رقم الهاتف',
    placeholder: '0770 123 4567',
    hint: 'سنرسل إليك رمز الدخول برسالة نصية.',
    required: 'أدخل رقم هاتفك.',
    submit: 'أرسل الرمز',
  },
  code: {
    title: 'أدخل رمز الدخول',
    label: 'رمز الدخول',
    sentTo: 'أرسلنا رمزاً صالحاً لخمس دقائق إلى',
    changePhone: 'تغيير الرقم',
    submit: 'دخول',
    resend: 'أرسل رمزاً جديداً',
    resendIn: 'يمكنك طلب رمز جديد بعد {{time}}',
    resent: 'أرسلنا رمزاً جديداً',
  },
  retryAfter: '{{message}} حاول بعد {{duration}}.',
  profile: {
    title: 'أهلاً بك في مقعدي',
    message: 'عرّفنا بنفسك ليعرفك سائقك عند الصعود.',
    submit: 'ابدأ',
    otherPhone: 'الدخول برقم آخر',
  },
} as const;

export const authErrors = {
  phone_invalid: 'الرقم غير صحيح. اكتبه من 11 رقماً يبدأ بـ 07.',
  phone_not_mobile: 'هذا رقم أرضي. أدخل رقم هاتف محمول.',
  phone_not_iraqi: 'نقبل أرقام الهواتف العراقية فقط.',
  code_incorrect: 'الرمز غير صحيح. تأكد منه وحاول مجدداً.',
  code_expired: 'انتهت صلاحية الرمز. اطلب رمزاً جديداً.',
  sign_in_locked: 'أوقفنا الدخول مؤقتاً بعد خمس محاولات خاطئة.',
  code_resend_too_soon: 'أرسلنا رمزاً قبل قليل.',
  code_send_limit: 'طلبت رموزاً كثيرة.',
  sms_unavailable: 'تعذّر إرسال الرسالة النصية. أعد المحاولة.',
  account_deactivated: 'هذا الحساب موقوف. تواصل مع فريق مقعدي.',
  profile_incomplete: 'أكمل اسمك أولاً للمتابعة.',
} as const;
