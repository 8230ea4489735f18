// Bidirectional isolation, phone number display and search normalization.
import type { Point } from '../api/types.gen';

import { normalizeDigits } from './numbers';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const NO_BREAK_SPACE = '\u00a0';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps the groups of `text` in stored order, and on one line, inside an Arabic sentence. */
export function isolateLeftToRight(text: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${text.replaceAll(' ', NO_BREAK_SPACE)}${POP_DIRECTIONAL_ISOLATE}`;
}

/** The zero-width space lets a narrow row wrap between the numbers instead of inside one. */
export function formatCoordinates({ lat, lng }: Point): string {
  return isolateLeftToRight(`${lat.toFixed(5)}, \u200b${lng.toFixed(5)}`);
}

/** Formats `+9647701234567` as an isolated `0770 123 4567`. */
export function formatPhone(phone: string): string {
  return isolateLeftToRight(phone.replace(/^\+964(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3'));
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Ignores diacritics, tatweel, case, digit script and the alef, teh marbuta and yeh variants. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .replace(/[\u064b-\u065f]|\u0670|\u0640/g, '')
    .replace(/[\u0622\u0623\u0625]/g, '\u0627')
    .replace(/\u0629/g, '\u0647')
    .replace(/\u0649/g, '\u064a')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
