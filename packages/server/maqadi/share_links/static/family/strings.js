// Arabic texts of the family page that depend on the trip's state.

const PLURAL_RULES = new Intl.PluralRules('ar');

/** @param {number} count */
function formatMinutes(count) {
  switch (PLURAL_RULES.select(count)) {
    case 'one':
      return 'دقيقة';
    case 'two':
      return 'دقيقتين';
    case 'few':
      return `${count} دقائق`;
    default:
      return `${count} دقيقة`;
  }
}

export const TEXTS = {
  loading: { title: 'جارٍ تحميل الرحلة', detail: '' },
  unreachable: { title: 'لا يوجد اتصال', detail: 'تحقّق من الإنترنت. نعيد المحاولة تلقائياً.' },
  invalid: {
    title: 'هذا الرابط لم يعد صالحاً',
    detail: 'انتهت الرحلة أو أُوقفت مشاركتها. اطلب رابطاً جديداً ممّن أرسله إليك.',
  },
  notStarted: {
    title: 'لم تبدأ الرحلة بعد',
    detail: 'أبقِ الصفحة مفتوحة، وستظهر المركبة هنا عند انطلاقها.',
  },
  locating: { title: 'انطلقت الرحلة', detail: 'ننتظر وصول موقع المركبة.' },
  approaching: { title: 'المركبة في الطريق', detail: 'السائق في طريقه إلى نقطة الصعود.' },
  arrived: { title: 'وصل السائق', detail: 'المركبة تنتظر عند نقطة الصعود.' },
  onBoard: { title: 'المركبة في الطريق', detail: 'صعد الراكب، والمركبة في طريقها إلى وجهته.' },
  droppedOff: { title: 'الحمد لله على السلامة', detail: 'نزل الراكب عند وجهته، وانتهى التتبّع.' },
  skipped: { title: 'الراكب اعتذر عن الرحلة', detail: 'لن يركب هذه المرة، لذلك لا نعرض الموقع.' },
  noShow: {
    title: 'لم يصعد الراكب',
    detail: 'سجّل السائق أن الراكب لم يحضر إلى نقطة الصعود. اتصل بمن أرسل إليك الرابط للاطمئنان.',
  },
  left: { title: 'الراكب ليس في هذه الرحلة', detail: 'لم يعد ضمن ركّابها، لذلك لا نعرض الموقع.' },
};

export const LIVE_BADGE = 'مباشر';
export const STALE_DETAIL = 'هذا آخر موقع وصلنا. نحدّثه فور عودة الإشارة.';

/** @param {number} minuteCount */
export const formatPickupEta = minuteCount => `يصل خلال ${formatMinutes(minuteCount)}`;

/** @param {number} minuteCount */
export const formatDropoffEta = minuteCount => `الوصول خلال ${formatMinutes(minuteCount)}`;

/**
 * @param {string} timestamp ISO 8601.
 * @param {string | undefined} timeZone
 */
export function formatLastUpdate(timestamp, timeZone) {
  const format = new Intl.DateTimeFormat('ar-u-nu-latn', {
    hour: 'numeric',
    minute: '2-digit',
    hour12: true,
    timeZone,
  });
  return `آخر تحديث ${format.format(new Date(timestamp))}`;
}
