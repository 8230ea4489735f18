// Parses typed digits, and formats amounts and distances with Latin digits.

import { t } from '../strings';

const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const METERS_PER_KILOMETER = 1000;

/** Replaces Arabic-Indic and Persian digits with Latin digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => {
    const code = digit.charCodeAt(0);
    return String(code - (code >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO));
  });
}

/** Accepts any digit script with optional thousands separators; returns null for other input. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeDigits(text).replace(
    /[\s,\u060c\u066c\u061c\u200e\u200f\u2066-\u2069]/g,
    '',
  );
  return /^\d{1,15}$/.test(digits) ? Number(digits) : null;
}

export function formatWholeNumber(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatMoney(amountIqd: number): string {
  return t('common.units.dinars', { amount: formatWholeNumber(amountIqd) });
}

/** Rounds to 10 m below one kilometer and to 100 m above it. */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < METERS_PER_KILOMETER) {
    return t('common.units.meters', { amount: roundedMeters });
  }
  return t('common.units.kilometers', { amount: Math.round(meters / 100) / 10 });
}
