import { z } from 'zod';

import { addDays, civilDateSchema } from '../dates/civil-date';

export const MAXIMUM_WHEEL_COUNT = 16;
export const MAXIMUM_CYCLE_LENGTH = 56;
export const MAXIMUM_SHIFT_HOURS = 24;
export const MAXIMUM_SHIFT_COUNT = 12;
export const MAXIMUM_SHIFT_CODE_LENGTH = 3;
export const MAXIMUM_NAME_LENGTH = 40;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** The cycle entry of a day on which no shift starts. */
export const OFF_CODE = 'OFF';

export const SHIFT_COLORS = ['blue', 'amber', 'violet', 'green', 'red'] as const;

const nameSchema = z.string().trim().min(1, 'name_empty').max(MAXIMUM_NAME_LENGTH, 'name_too_long');

/** Issue messages are error codes, which the interface maps to text. */
export const shiftSchema = z.object({
  code: z
    .string()
    .trim()
    .toUpperCase()
    .max(MAXIMUM_SHIFT_CODE_LENGTH, 'code_invalid')
    .regex(/^[A-Z][A-Z0-9]*$/, 'code_invalid')
    .refine((code) => code !== OFF_CODE, 'code_duplicate'),
  name: nameSchema,
  color: z.enum(SHIFT_COLORS),
  /** Minutes after midnight, in wall-clock time. */
  startMinute: z
    .int()
    .min(0)
    .max(MINUTES_PER_DAY - 1),
  hours: z.number().positive('hours_not_positive').max(MAXIMUM_SHIFT_HOURS, 'hours_above_day'),
});

export type Shift = z.infer<typeof shiftSchema>;

export const wheelSchema = z
  .object({
    id: z.string(),
    name: nameSchema,
    /** The date of the cycle's first day. The cycle also repeats before it. */
    startDate: civilDateSchema,
    cycle: z.array(z.string()).min(1, 'cycle_empty').max(MAXIMUM_CYCLE_LENGTH, 'cycle_too_long'),
    shifts: z.array(shiftSchema).max(MAXIMUM_SHIFT_COUNT),
    /** False when the crew is excused from a shift that is its holiday. */
    worksHolidays: z.boolean(),
  })
  .refine(({ cycle }) => cycle.some((code) => code !== OFF_CODE), {
    path: ['cycle'],
    error: 'cycle_empty',
  })
  .refine(
    ({ cycle, shifts }) =>
      cycle.every((code) => code === OFF_CODE || shifts.some((shift) => shift.code === code)),
    { path: ['cycle'], error: 'cycle_unknown_code' },
  );

export type Wheel = z.infer<typeof wheelSchema>;

export const BUILT_IN_SHIFTS: readonly Shift[] = [
  { code: 'D', name: 'Day', color: 'blue', startMinute: 7 * MINUTES_PER_HOUR, hours: 8 },
  { code: 'E', name: 'Evening', color: 'amber', startMinute: 15 * MINUTES_PER_HOUR, hours: 8 },
  { code: 'N', name: 'Night', color: 'violet', startMinute: 23 * MINUTES_PER_HOUR, hours: 8 },
];

export function isBuiltInShiftCode(code: string): boolean {
  return BUILT_IN_SHIFTS.some((shift) => shift.code === code);
}

/** Minutes from the midnight before the shift starts; above 1,440 for an overnight shift. */
export function getShiftEndMinute(shift: Shift): number {
  return shift.startMinute + Math.round(shift.hours * MINUTES_PER_HOUR);
}

/** The same rotation for a crew that starts it `offsetDays` later. */
export function offsetWheel(wheel: Wheel, offsetDays: number): Wheel {
  return { ...wheel, startDate: addDays(wheel.startDate, offsetDays) };
}

/** Truncates `cycle` to `length`, or pads it with days off. */
export function resizeCycle(cycle: readonly string[], length: number): string[] {
  return Array.from({ length }, (_, index) => cycle[index] ?? OFF_CODE);
}

type ShiftsAndCycle = Pick<Wheel, 'shifts' | 'cycle'>;

/** Replaces the shift coded `previousCode`, also in the cycle, or appends `shift` when there is none. */
export function upsertShift(
  { shifts, cycle }: ShiftsAndCycle,
  shift: Shift,
  previousCode: string | null,
): ShiftsAndCycle {
  if (previousCode === null) return { shifts: [...shifts, shift], cycle };
  return {
    shifts: shifts.map((candidate) => (candidate.code === previousCode ? shift : candidate)),
    cycle: cycle.map((code) => (code === previousCode ? shift.code : code)),
  };
}

/** Removes the shift coded `removedCode`; its days in the cycle become days off. */
export function removeShift({ shifts, cycle }: ShiftsAndCycle, removedCode: string): ShiftsAndCycle {
  return {
    shifts: shifts.filter((shift) => shift.code !== removedCode),
    cycle: cycle.map((code) => (code === removedCode ? OFF_CODE : code)),
  };
}
