import { z } from 'zod';

import { townReferenceSchema } from '../geography/town-reference';
import { gradeSchema, stepSchema } from '../tables/pay-table-schema';

export const MINIMUM_SALARY_OVERRIDE_CENTS = 15_000_00;
export const MAXIMUM_SALARY_OVERRIDE_CENTS = 400_000_00;

/** Series 1811 and 1812 can receive availability pay (5 U.S.C. 5545a). */
export const AVAILABILITY_PAY_SERIES = ['1811', '1812'];

export const positionSchema = z.object({
  series: z
    .string()
    .regex(/^\d{4}$/)
    .optional(),
  grade: gradeSchema,
  step: stepSchema,
  localityCode: z.string().min(1),
  dutyStation: townReferenceSchema.optional(),
  agencyCode: z.string().optional(),
  /** Selects the GL base rates at grades 3 to 10. */
  isLawEnforcementOfficer: z.boolean().default(false),
  /** The `tableNo` of a "may apply" special rate table that the employee confirmed. */
  confirmedSpecialRateTable: z.string().optional(),
  /** The annual rate on the SF-50. It replaces the table rate of this grade and step. */
  salaryOverride: z
    .int()
    .min(MINIMUM_SALARY_OVERRIDE_CENTS)
    .max(MAXIMUM_SALARY_OVERRIDE_CENTS)
    .brand<'Cents'>()
    .optional(),
  flsaStatus: z.enum(['exempt', 'non_exempt']).default('exempt'),
  hasAvailabilityPay: z.boolean().default(false),
  /** `annual` only for designated emergency or mission-critical work. */
  premiumCapBasis: z.enum(['biweekly', 'annual']).default('biweekly'),
});

export type Position = z.infer<typeof positionSchema>;
