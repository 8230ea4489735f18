// Arabic texts and error messages of the `lines` subject.

export const linesStrings = {} as const;

export const linesErrors = {
  route_invalid: 'يحتاج المسار إلى نقطتين مختلفتين على الأقل، و1000 نقطة على الأكثر.',
  driver_not_assignable: 'هذا السائق غير موثّق أو موقوف. اختر سائقاً آخر.',
  vehicle_not_assignable: 'هذه المركبة موقوفة. اختر مركبة أخرى.',
  driver_assignment_overlap: 'لهذا السائق خط آخر في الوقت نفسه. اترك ساعة على الأقل بين رحلاته.',
  vehicle_assignment_overlap: 'لهذه المركبة خط آخر في الوقت نفسه. اترك ساعة على الأقل بين رحلاتها.',
  capacity_exceeds_vehicle: 'عدد المقاعد أكبر مما تتسع له المركبة.',
  capacity_drops_seat: 'أحد المقاعد التي ستُحذف محجوز أو مشغول. انقل راكبه أولاً.',
  line_has_riders: 'على الخط مقاعد مشغولة أو محجوزة. انقل ركابها أو ألغِ حجوزاتها أولاً.',
  closure_date_invalid: 'اختر من يوم واحد إلى 31 يوماً، ابتداءً من اليوم وخلال سنة.',
  closure_exists: 'هذه الأيام مسجّلة أيامَ توقف من قبل.',
} as const;
