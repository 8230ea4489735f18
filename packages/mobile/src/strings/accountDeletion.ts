// Arabic texts and error messages of account deletion.

export const accountDeletionStrings = {
  title: 'حذف الحساب',
  question: 'هل تريد حذف حسابك نهائياً؟',
  explanation: 'لا يمكن التراجع بعد الحذف. يمكنك لاحقاً إنشاء حساب جديد بالرقم نفسه.',
  profile: 'نحذف بياناتك',
  profileDetail: 'اسمك ورقمك وموقع بيتك وجدولك',
  content: 'نحذف ما كتبته',
  contentDetail: 'محادثات الدعم وتعليقاتك وصورك',
  payments: 'نحتفظ بسجل الدفعات',
  paymentsDetail: 'ونجوم تقييماتك، بلا اسمك أو رقمك',
  lostPeriodsTitle: 'ستخسر مقعدك، ولا يُسترد المبلغ',
  openRequest: 'سنلغي طلبك المفتوح.',
  refundTitle: 'لك {{amount}} لم نردّها بعد',
  refundMessage: 'بعد الحذف لن نستطيع الاتصال بك. ننصحك بالانتظار حتى تستلم المبلغ.',
  contactSupport: 'راسل الدعم',
  submit: 'حذف حسابي',
  confirmationTitle: 'حذف الحساب نهائياً؟',
  confirmationMessage: 'سنحذف بياناتك الآن ونسجّل خروجك. لا يمكن استعادة الحساب.',
  confirm: 'نعم، احذف حسابي',
} as const;

export const accountDeletionErrors = {
  emergency_in_progress: 'لديك بلاغ طوارئ لم يُغلق بعد. يمكنك حذف الحساب بعد أن يغلقه الفريق.',
} as const;
