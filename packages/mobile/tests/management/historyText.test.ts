// The sentences of the change history.
import type { HistoryField } from '../../src/api';
import { describeHistoryEntry } from '../../src/helpers/historyText';

test.each<[HistoryField, string | null, string | null, string]>([
  ['price_iqd', '75000', '80000', 'السعر: من 75,000 د.ع إلى 80,000 د.ع'],
  ['return_time', '14:30:00', '15:00:00', 'العودة: من 2:30\u00a0م إلى 3:00\u00a0م'],
  ['rider_id', null, 'زهراء علي', 'خُصّص المقعد 4 لـزهراء علي'],
  ['rider_id', '', null, 'أُخلي المقعد 4 من حساب محذوف'],
  ['pickup_time', '07:10:00', '07:20:00', 'وقت الصعود: من 7:10\u00a0ص إلى 7:20\u00a0ص'],
  ['pickup_note', '', 'قرب الجامع', 'النقطة الدالّة: قرب الجامع'],
  ['pickup_note', 'قرب الجامع', '', 'تم حذف النقطة الدالّة'],
  ['pickup_lat', null, '33.31', 'حُدّدت نقطة الصعود'],
  ['pickup_lat', '33.31', null, 'أُلغيت نقطة الصعود'],
  ['is_verified', 'true', 'false', 'أُلغي التوثيق'],
  ['status', 'acknowledged', 'closed', 'أُغلق البلاغ'],
])('a change of %s from %p to %p', (field, previousValue, value, expectedText) => {
  const entry = { seatNumber: 4, changes: [{ field, previousValue, value }] };

  expect(describeHistoryEntry(entry)).toBe(expectedText);
});

test('a change of both coordinates is one sentence', () => {
  const changes = (['pickup_lat', 'pickup_lng'] as const).map(field => ({
    field,
    previousValue: '33.31',
    value: '33.32',
  }));

  expect(describeHistoryEntry({ seatNumber: null, changes })).toBe('نُقلت نقطة الصعود');
});

test('a phone change shows both numbers in local format', () => {
  const change = {
    field: 'phone',
    previousValue: '+9647705550001',
    value: '+9647705550002',
  } as const;

  expect(describeHistoryEntry({ seatNumber: null, changes: [change] })).toMatch(
    /^الهاتف: من .*0770.*0001.* إلى .*0770.*0002/,
  );
});

test('an entry without changes is the creation', () => {
  expect(describeHistoryEntry({ seatNumber: null, changes: [] })).toBe('أُنشئ السجل');
});
