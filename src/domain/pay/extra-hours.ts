import { z } from 'zod';

/** Hours of one pay period. Sunday and holiday hours are inside the basic 80; night hours can also be overtime. */
export const extraHoursSchema = z.object({
  overtime: z.number().nonnegative().default(0),
  sunday: z.number().nonnegative().default(0),
  night: z.number().nonnegative().default(0),
  holiday: z.number().nonnegative().default(0),
});

export type ExtraHours = z.infer<typeof extraHoursSchema>;

export const NO_EXTRA_HOURS: ExtraHours = { overtime: 0, sunday: 0, night: 0, holiday: 0 };

const BASIC_HOURS = 80;
const HOURS_PER_PAY_PERIOD = 14 * 24;
const NIGHT_HOURS_PER_PAY_PERIOD = 14 * 12;

/** Two shifts can touch each of two Sundays, and a pay period has at most two holidays and a declared one. */
const MAXIMUM_SUNDAY_OR_HOLIDAY_HOURS = 48;

type ExtraHoursError = { code: 'not_a_number' | 'negative' } | { code: 'too_many'; maximumHours: number };

export function hasExtraHours(hours: ExtraHours): boolean {
  return hours.overtime > 0 || hours.sunday > 0 || hours.night > 0 || hours.holiday > 0;
}

function validateHours(hours: number, maximumHours: number): ExtraHoursError | undefined {
  if (!Number.isFinite(hours)) return { code: 'not_a_number' };
  if (hours < 0) return { code: 'negative' };
  return hours > maximumHours ? { code: 'too_many', maximumHours } : undefined;
}

/** The error of each field, or undefined for a valid field. */
export function validateExtraHours(hours: ExtraHours): Record<keyof ExtraHours, ExtraHoursError | undefined> {
  const overtimeError = validateHours(hours.overtime, HOURS_PER_PAY_PERIOD - BASIC_HOURS);
  const workedHours = BASIC_HOURS + (overtimeError ? 0 : hours.overtime);
  return {
    overtime: overtimeError,
    sunday: validateHours(hours.sunday, MAXIMUM_SUNDAY_OR_HOLIDAY_HOURS),
    night: validateHours(hours.night, Math.min(NIGHT_HOURS_PER_PAY_PERIOD, workedHours)),
    holiday: validateHours(hours.holiday, MAXIMUM_SUNDAY_OR_HOLIDAY_HOURS),
  };
}
