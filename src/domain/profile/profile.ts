import { z } from 'zod';

import { civilDateSchema } from '../dates/civil-date';
import { DEFAULT_PAYROLL_PROVIDER, payrollProviderSchema } from '../dates/pay-dates';
import { positionSchema, type Position } from '../pay/position';
import { retirementPlanSchema } from '../tables/common-schemas';
import { gradeSchema } from '../tables/pay-table-schema';
import { taxLocationSchema } from '../tax/tax-location';

/** A position with the places that tax it: what a saved position and a calculator trial hold. */
export const jobSchema = z.object({ position: positionSchema, taxLocation: taxLocationSchema });

export type Job = z.infer<typeof jobSchema>;

export const profileSchema = z.object({
  ...jobSchema.shape,
  payrollProvider: payrollProviderSchema.default(DEFAULT_PAYROLL_PROVIDER),
  retirementPlan: retirementPlanSchema.default('FERS_FRAE'),
  /** Law enforcement, firefighters, air traffic controllers and others with the higher FERS rate. */
  isSpecialCategory: z.boolean().default(false),
  birthDate: civilDateSchema.optional(),
  serviceComputationDate: civilDateSchema.optional(),
  lastStepIncreaseDate: civilDateSchema.optional(),
  /** Pays the periods that start before `lastStepIncreaseDate`. */
  previousPosition: positionSchema.optional(),
  fullPerformanceGrade: gradeSchema.optional(),
});

export type Profile = z.infer<typeof profileSchema>;

function isSamePosition(left: Position, right: Position): boolean {
  // Parsing puts the keys in one order.
  return (
    JSON.stringify(positionSchema.safeParse(left).data) ===
    JSON.stringify(positionSchema.safeParse(right).data)
  );
}

export function isSameGradeAndStep(left: Position, right: Position): boolean {
  return left.grade === right.grade && left.step === right.step;
}

/** The same person in `job`. The wait for a step increase carries over only at the same grade and step. */
export function applyJob(profile: Profile, { position, taxLocation }: Job): Profile {
  return {
    ...profile,
    position,
    taxLocation,
    lastStepIncreaseDate: isSameGradeAndStep(position, profile.position)
      ? profile.lastStepIncreaseDate
      : undefined,
    previousPosition: isSamePosition(position, profile.position) ? profile.previousPosition : undefined,
  };
}
