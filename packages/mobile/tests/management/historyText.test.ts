// The sentences of the change history.
import type { HistoryField } from '../../src/api';
import { describeHistoryEntry } from '../../src/helpers/historyText';

test.each<[HistoryField, string | null, string | null, string]>([
  ['price_iqd', '75000', '80000', 'السعر: من 75,000 د.ع إلى 80,000 د.ع'],
  ['return_time', '14:30:00', '15:00:00', 'العودة: من 2:30\u00a0م إلى 3:00\u00a0م'],
  ['rider_id', null, 'زهراء علي', 'خُصّص المقعد 4 لـزهراء علي'],
  ['rider_id', '', null, 'أُخلي المقعد 4 من حساب محذوف'],
  ['is_verified', 'true', 'false', 'أُلغي التوثيق'],
  ['status', 'acknowledged', 'closed', 'أُغلق البلاغ'],
])('a change of %s from %p to %p', (field, previousValue, value, expectedText) => {
  const entry = { seatNumber: 4, changes: [{ field, previousValue, value }] };

  expect(describeHistoryEntry(entry)).toBe(expectedText);
});

test('an entry without changes is the creation', () => {
  expect(describeHistoryEntry({ seatNumber: null, changes: [] })).toBe('أُنشئ السجل');
});
