// Arabic texts and error messages of the share sheet.

export const shareStrings = {
  title: 'طمّن أهلك',
  message: 'رابط يتابعون به رحلتك مباشرة، دون حساب أو تطبيق.',
  visible: 'يرون موقع المركبة ووقت الوصول واسم السائق الأول ورقم اللوحة.',
  hidden: 'لا يظهر اسمك ولا رقم هاتفك.',
  expiry: 'يتوقف الرابط بانتهاء الرحلة، ويمكنك إيقافه متى شئت.',
  create: 'أنشئ الرابط وأرسله',
  active: 'فعّال حتى نهاية الرحلة',
  copy: 'نسخ الرابط',
  copied: 'نُسخ الرابط',
  send: 'إرسال الرابط',
  sendFailed: 'تعذّر فتح المشاركة. انسخ الرابط وأرسله بنفسك.',
  invitation: 'تابعوا رحلتي مباشرة على مقعدي:',
  revoke: 'إيقاف الرابط',
  revokeTitle: 'إيقاف الرابط؟',
  revokeMessage: 'تتوقف المتابعة فوراً عند كل من أرسلته إليه. يمكنك إنشاء رابط جديد بعدها.',
  revokeConfirm: 'نعم، أوقفه',
  revoked: 'أُوقف الرابط',
} as const;

export const shareErrors = {
  trip_ended: 'انتهت هذه الرحلة، فلا يمكن مشاركتها.',
} as const;
