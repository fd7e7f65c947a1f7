/** Schemas that turn typed text into values. Their messages appear beside the field. */
import { z } from 'zod';

import { formatInteger } from '../format';
import type { Bounds } from '../limits';

/** The code points of zero in the scripts that number pads type. Each is followed by 1..9. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Persian
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0e50, // Thai
  0x1040, // Myanmar
  0xff10, // Fullwidth
];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** NaN unless `text`, once trimmed, consists of digits only: "4,5" is neither 4 nor 45. */
export function parseWholeNumber(text: string): number {
  const digits = Array.from(text.trim(), toAsciiDigit).join('');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Without `blankValue`, the field is required. */
export function createIntegerField<Blank extends number | null = never>(
  { min, max }: Bounds,
  blankValue?: Blank,
) {
  return z.string().transform((text, context): number | Blank => {
    if (blankValue !== undefined && text.trim() === '') {
      return blankValue;
    }
    const value = parseWholeNumber(text);
    if (!(value >= min && value <= max)) {
      context.addIssue(`Enter a whole number from ${formatInteger(min)} to ${formatInteger(max)}`);
    }
    return value;
  });
}

export function createTextField({ min, max }: Bounds, blankMessage = 'Enter a name') {
  return z
    .string()
    .trim()
    .min(min, blankMessage)
    .max(max, `Use at most ${formatInteger(max)} characters`);
}
