import { z } from 'zod';

import { civilDateSchema } from '../dates/civil-date';

export const MAXIMUM_YEARLY_RAISE_PERCENT = 10;
export const TIME_IN_GRADE_WEEKS_RANGE = { minimum: 26, maximum: 260 };

/** The assumptions of the career projection, which every planning tool shares. */
export const careerSettingsSchema = z.object({
  yearlyRaisePercent: z.number().min(0).max(MAXIMUM_YEARLY_RAISE_PERCENT).default(0),
  /** Absent: the interval of the series. */
  gradeInterval: z.union([z.literal(1), z.literal(2)]).optional(),
  /** Absent: the regulatory minimum. */
  timeInGradeWeeks: z
    .int()
    .min(TIME_IN_GRADE_WEEKS_RANGE.minimum)
    .max(TIME_IN_GRADE_WEEKS_RANGE.maximum)
    .optional(),
  /** The date of the promotion out of `grade`. It is ignored at any other grade. */
  nextPromotion: z.object({ grade: z.int(), date: civilDateSchema }).optional(),
});

export type CareerSettings = z.infer<typeof careerSettingsSchema>;

export const DEFAULT_CAREER_SETTINGS: CareerSettings = careerSettingsSchema.parse({});
