// Parses the one-time code from typed or pasted text.
import { normalizeDigits } from './numbers';

export const CODE_LENGTH = 6;

/** A pasted message may hold other numbers, so a complete code wins over the first digits. */
export function extractCodeDigits(text: string): string {
  const normalizedText = normalizeDigits(text);
  const completeCode = normalizedText.match(/\d+/g)?.find(run => run.length === CODE_LENGTH);
  return completeCode ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
