// Arabic texts and error messages of the `fleet` subject.

export const fleetStrings = {} as const;

export const fleetErrors = {
  phone_in_use: 'هذا الرقم مسجّل لحساب آخر.',
  rider_has_booking: 'هذا رقم راكب له طلب مفتوح أو اشتراك مدفوع، فلا يمكن تحويله الآن.',
  last_staff_account: 'هذا آخر حساب فعّال في الفريق. أضف عضواً آخر أولاً.',
  plate_in_use: 'هذه اللوحة مسجّلة لمركبة أخرى.',
  seat_count_below_capacity: 'على أحد خطوط المركبة مقاعد أكثر من هذا العدد. قلّل مقاعد الخط أولاً.',
} as const;
