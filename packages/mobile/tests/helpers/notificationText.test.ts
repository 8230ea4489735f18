// The Arabic text of notifications.

import { buildNotificationText } from '../../src/helpers/notificationText';
import { isolateLeftToRight } from '../../src/helpers/text';
import { notificationsStrings } from '../../src/strings/notifications';

const TIME_ZONE = 'Asia/Baghdad';

test.each(Object.keys(notificationsStrings.types))('%s is Arabic even without a payload', type => {
  const text = buildNotificationText({ type, payload: {} }, TIME_ZONE);

  expect(Object.values(text).join('')).not.toMatch(/[a-z{}]/i);
});

test('a plate is isolated inside the Arabic text', () => {
  const { details } = buildNotificationText(
    { type: 'trip_substituted', payload: { plate: '11 A 12345' } },
    TIME_ZONE,
  );

  expect(details).toBe(`اللوحة ${isolateLeftToRight('11 A 12345')}`);
});

test('a deadline is written in city time', () => {
  const { details } = buildNotificationText(
    { type: 'hold_expiring', payload: { deadline: '2027-01-12T22:05:00Z' } },
    TIME_ZONE,
  );

  expect(details).toBe('محجوز حتى الأربعاء 13 كانون الثاني 1:05\u00a0ص');
});

test("an arrival's deadline is not described as a seat hold", () => {
  const payload = { deadline: '2027-01-10T04:21:00Z' };

  expect(buildNotificationText({ type: 'driver_arrived', payload }, TIME_ZONE).details).toBe('');
});
