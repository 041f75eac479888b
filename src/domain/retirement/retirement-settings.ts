import { z } from 'zod';

import { civilDateSchema } from '../dates/civil-date';
import { ZERO_CENTS, type Cents } from '../money/cents';
import { survivorElectionSchema } from './annuity';

export const RETIREMENT_LIMITS = {
  high3: 500_000_00 as Cents,
  monthlyBenefit: 10_000_00 as Cents,
  tspBalance: 20_000_000_00 as Cents,
  incentive: 250_000_00 as Cents,
  militaryYears: 30,
  sickLeaveHours: 8000,
  annualLeaveHours: 2000,
  contributionPercent: 90,
  returnPercent: 15,
  inflationPercent: 10,
  withdrawalPercent: 10,
};

const createAmountSchema = (maximum: Cents) => z.int().min(0).max(maximum).brand<'Cents'>();
const createNumberSchema = (maximum: number) => z.number().min(0).max(maximum);

/** The inputs of the retirement tools. An absent value follows the profile, the paycheck or the leave tracker. */
export const retirementSettingsSchema = z.object({
  retirementDate: civilDateSchema.optional(),
  /** For an employee whose leave service date includes time that does not count toward retirement. */
  retirementServiceDate: civilDateSchema.optional(),
  militaryYears: createNumberSchema(RETIREMENT_LIMITS.militaryYears).default(0),
  high3: createAmountSchema(RETIREMENT_LIMITS.high3).optional(),
  sickLeaveHours: createNumberSchema(RETIREMENT_LIMITS.sickLeaveHours).optional(),
  survivorElection: survivorElectionSchema.optional(),
  postponesStart: z.boolean().default(false),
  monthlyBenefitAt62: createAmountSchema(RETIREMENT_LIMITS.monthlyBenefit).default(ZERO_CENTS),

  tspBalance: createAmountSchema(RETIREMENT_LIMITS.tspBalance).default(ZERO_CENTS),
  contributionPercent: createNumberSchema(RETIREMENT_LIMITS.contributionPercent).int().optional(),
  returnPercent: createNumberSchema(RETIREMENT_LIMITS.returnPercent).default(6),
  inflationPercent: createNumberSchema(RETIREMENT_LIMITS.inflationPercent).default(2.5),
  withdrawalPercent: createNumberSchema(RETIREMENT_LIMITS.withdrawalPercent).default(4),
  showsTodaysDollars: z.boolean().default(false),

  earlySeparationDate: civilDateSchema.optional(),
  /** Absent: the statutory maximum. */
  incentiveOffer: createAmountSchema(RETIREMENT_LIMITS.incentive).optional(),

  cashOutDate: civilDateSchema.optional(),
  cashOutHours: createNumberSchema(RETIREMENT_LIMITS.annualLeaveHours).optional(),
});

export type RetirementSettings = z.infer<typeof retirementSettingsSchema>;

export const DEFAULT_RETIREMENT_SETTINGS: RetirementSettings = retirementSettingsSchema.parse({});
