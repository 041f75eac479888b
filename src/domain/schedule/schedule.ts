import { z } from 'zod';

import { civilDateSchema } from '../dates/civil-date';

/** Offsets within a pay period, from its first Sunday, of the ten weekdays. */
export const WEEKDAY_OFFSETS: readonly number[] = [1, 2, 3, 4, 5, 8, 9, 10, 11, 12];

const weekdayOffsetSchema = z.int().refine((offset) => WEEKDAY_OFFSETS.includes(offset));

/** One day's shift, changed without changing the pattern. It applies only while `patternId` is in use. */
const shiftSwapSchema = z.object({ patternId: z.string(), date: civilDateSchema, shiftCode: z.string() });

export const scheduleSchema = z.object({
  type: z.enum(['r58', 'aws410', 'aws549', 'wheel']),
  /** The day off of 4×10: 1 (Monday) to 5 (Friday). */
  fourTenWeekdayOff: z.int().min(1).max(5),
  fiveFourNine: z
    .object({ dayOffOffset: weekdayOffsetSchema, shortDayOffset: weekdayOffsetSchema })
    .refine(({ dayOffOffset, shortDayOffset }) => dayOffOffset !== shortDayOffset),
  wheelId: z.string().nullable(),
  /** When the pattern last changed. Earlier leave was taken under another pattern and is charged as recorded. */
  patternChangeDate: civilDateSchema.nullable(),
  swaps: z.array(shiftSwapSchema),
  /** In-lieu-of dates that the agency designated, keyed by the holiday's actual date. */
  inLieuOverrides: z.record(civilDateSchema, civilDateSchema),
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type ScheduleType = Schedule['type'];
export type FiveFourNineDays = Schedule['fiveFourNine'];

export const DEFAULT_SCHEDULE: Schedule = {
  type: 'r58',
  fourTenWeekdayOff: 5,
  fiveFourNine: { dayOffOffset: 12, shortDayOffset: 5 },
  wheelId: null,
  patternChangeDate: null,
  swaps: [],
  inLieuOverrides: {},
};

/** Moves the day off or the 8-hour day to `offset`. If the other is there, the two exchange offsets. */
export function moveFiveFourNineDay(
  days: FiveFourNineDays,
  movedDay: keyof FiveFourNineDays,
  offset: number,
): FiveFourNineDays {
  const otherDay = movedDay === 'dayOffOffset' ? 'shortDayOffset' : 'dayOffOffset';
  const otherOffset = days[otherDay] === offset ? days[movedDay] : days[otherDay];
  return { ...days, [movedDay]: offset, [otherDay]: otherOffset };
}
