// Digits, amounts, bidirectional isolation and search text.

import fc from 'fast-check';

import {
  formatDistance,
  formatMoney,
  formatWholeNumber,
  parseWholeNumber,
} from '../../src/helpers/numbers';
import { formatPhone, isolateLeftToRight, normalizeSearchText } from '../../src/helpers/text';
import { t } from '../../src/strings';

describe('numbers', () => {
  test('a formatted number parses to its value in every digit script', () => {
    const scripts = fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹');
    fc.assert(
      fc.property(fc.nat(), scripts, (value, digits) => {
        const text = formatWholeNumber(value).replace(/\d/g, digit => digits.charAt(Number(digit)));
        expect(parseWholeNumber(text)).toBe(value);
      }),
      { seed: 1 },
    );
  });

  test.each(['', '7.5', '-3', '1e5', '9'.repeat(20)])('%j is not a whole number', text => {
    expect(parseWholeNumber(text)).toBeNull();
  });

  test('an amount has thousands separators and the currency', () => {
    expect(formatMoney(1_075_000)).toBe('1,075,000 د.ع');
  });

  test.each([
    [183, '180 م'],
    [997, '1 كم'],
    [1420, '1.4 كم'],
  ])('%i meters are shown as %s', (meters, expected) => {
    expect(formatDistance(meters)).toBe(expected);
  });
});

describe('left-to-right isolation', () => {
  test('a phone number is grouped inside an isolate', () => {
    expect(formatPhone('+9647701234567')).toBe('\u20660770\u00a0123\u00a04567\u2069');
  });

  test('a plate stays isolated inside an Arabic sentence', () => {
    const sentence = t('common.plate', { plate: isolateLeftToRight('11 A 12345') });
    expect(sentence).toBe('رقم اللوحة \u206611\u00a0A\u00a012345\u2069');
  });
});

describe('text', () => {
  test('spelling variants have one search form', () => {
    expect(normalizeSearchText(' الأعظميّـة  الكبرى')).toBe(normalizeSearchText('الاعظميه الكبري'));
  });

  test('an interpolated value is neither escaped nor expanded', () => {
    const value = '<b> $t(common.appName) {{label}}';
    expect(t('common.labelWithValue', { label: 'الاسم', value })).toBe(`الاسم: ${value}`);
  });
});
