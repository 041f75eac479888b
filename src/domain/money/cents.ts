import { z } from 'zod';

export const centsSchema = z.int().brand<'Cents'>();

/** An integer number of US cents. */
export type Cents = z.infer<typeof centsSchema>;

export const ZERO_CENTS = 0 as Cents;
export const THOUSAND_DOLLARS = 1000_00 as Cents;

/** Exceeds the binary floating-point error of a product, and is below the resolution of a six-decimal rate. */
const ROUNDING_EPSILON = 1e-7;

/** Rounds to the nearest integer; a half rounds away from zero. */
export function roundHalfUp(value: number): number {
  return value < 0
    ? 0 - Math.floor(0.5 + ROUNDING_EPSILON - value)
    : Math.floor(value + 0.5 + ROUNDING_EPSILON);
}

/** Rounds a possibly fractional number of cents, such as `pay * rate`, half up. */
export const roundCents = roundHalfUp as (fractionalCents: number) => Cents;

/** Rounds a possibly fractional number of cents to a whole dollar, half up. */
export function roundToWholeDollars(fractionalCents: number): Cents {
  return (roundHalfUp(fractionalCents / 100) * 100) as Cents;
}

export function toCents(dollars: number): Cents {
  return roundCents(dollars * 100);
}

export function toDollars(cents: Cents): number {
  return cents / 100;
}

export function sumCents(amounts: readonly Cents[]): Cents {
  let total = 0;
  for (const amount of amounts) total += amount;
  return total as Cents;
}

export function subtractCents(minuend: Cents, subtrahend: Cents): Cents {
  return (minuend - subtrahend) as Cents;
}
