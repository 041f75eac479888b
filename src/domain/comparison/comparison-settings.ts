import { z } from 'zod';

import { ZERO_CENTS, type Cents } from '../money/cents';
import { jobSchema } from '../profile/profile';
import { gradeSchema } from '../tables/pay-table-schema';

export const COMPARISON_LIMITS = {
  raisePercent: 100,
  salary: 2_000_000_00 as Cents,
  monthlyPremium: 5000_00 as Cents,
  matchPercent: 25,
  paidDaysOff: 100,
  pensionYears: 40,
};

const jobSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('current') }),
  z.object({ kind: z.literal('saved'), id: z.string() }),
  z.object({ kind: z.literal('entered'), job: jobSchema }),
]);
export type JobSource = z.infer<typeof jobSourceSchema>;

const comparedJobSchema = z.object({ source: jobSourceSchema, fullPerformanceGrade: gradeSchema.optional() });
export type JobChoice = z.infer<typeof comparedJobSchema>;

const createAmountSchema = (maximum: Cents) => z.int().min(0).max(maximum).brand<'Cents'>();

const privateOfferSchema = z.object({
  /** Absent: the GS salary. */
  salary: createAmountSchema(COMPARISON_LIMITS.salary).optional(),
  bonus: createAmountSchema(COMPARISON_LIMITS.salary).default(ZERO_CENTS),
  matchPercent: z.number().min(0).max(COMPARISON_LIMITS.matchPercent).default(4),
  /** Absent: the FEHB premium. */
  monthlyHealthPremium: createAmountSchema(COMPARISON_LIMITS.monthlyPremium).optional(),
  /** Vacation and holidays. */
  paidDaysOff: z.number().min(0).max(COMPARISON_LIMITS.paidDaysOff).default(23),
  /** The years of payments by which one year's pension accrual is valued. */
  pensionYears: z.int().min(0).max(COMPARISON_LIMITS.pensionYears).default(15),
});
export type PrivateOffer = z.infer<typeof privateOfferSchema>;

export const comparisonSettingsSchema = z.object({
  /** Absent: the latest published raise. */
  raisePercent: z.number().min(0).max(COMPARISON_LIMITS.raisePercent).optional(),
  firstJob: comparedJobSchema.optional(),
  secondJob: comparedJobSchema.optional(),
  period: z.enum(['paycheck', 'year']).default('paycheck'),
  /** The GS side of the private-sector comparison. */
  federalJob: comparedJobSchema.optional(),
  privateOffer: privateOfferSchema.prefault({}),
});

export type ComparisonSettings = z.infer<typeof comparisonSettingsSchema>;

export const DEFAULT_COMPARISON_SETTINGS: ComparisonSettings = comparisonSettingsSchema.parse({});
