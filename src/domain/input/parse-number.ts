import { toCents, type Cents } from '../money/cents';

/** Digits with optional thousands separators in groups of three, and an optional fraction. */
const DECIMAL_PATTERN = /^-?(?:(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+)$/;
const DECIMAL_COMMA_PATTERN = /^-?\d*,\d{1,2}$/;
const UNIT_PATTERN = /[\s$%]|(?:hours?|hrs?|h|minutes?|mins?)\s*$/gi;

/**
 * Parses a number as people type it: "$1,234.50", " 5 %", "8 h", or "7,5" from a decimal-comma keypad.
 * Blank text is 0. Returns null for anything else.
 */
export function parseNumber(text: string): number | null {
  const digits = text.replace(UNIT_PATTERN, '').replace('−', '-');
  if (digits === '') return /[a-z]/i.test(text) ? null : 0;
  if (DECIMAL_PATTERN.test(digits)) return Number(digits.replaceAll(',', ''));
  if (DECIMAL_COMMA_PATTERN.test(digits)) return Number(digits.replace(',', '.'));
  return null;
}

/** Parses a dollar amount by the rules of `parseNumber`. */
export function parseMoney(text: string): Cents | null {
  const dollars = parseNumber(text);
  return dollars === null ? null : toCents(dollars);
}
