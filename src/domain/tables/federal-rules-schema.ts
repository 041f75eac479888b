import { z } from 'zod';

import {
  bracketsSchema,
  createAscendingArraySchema,
  createFilingStatusRecordSchema,
  createRateSchema,
  dollarsSchema,
  yearSchema,
} from './common-schemas';

const fractionSchema = createRateSchema(1);
const hoursSchema = z.number().positive();
const dollarsByStatusSchema = createFilingStatusRecordSchema(dollarsSchema);
const bracketsByStatusSchema = createFilingStatusRecordSchema(bracketsSchema);

const paySchema = z.object({
  annualHoursDivisor: z.number().min(2000).max(2100),
  biweeklyHours: z.number().min(60).max(100),
  overtimeMultiplier: z.number().min(1).max(3),
  overtimeThresholdGrade: z.int().min(1).max(15),
  overtimeThresholdStep: z.int().min(1).max(10),
  nightDifferentialRate: fractionSchema,
  nightStartHour: z.int().min(0).max(23),
  nightEndHour: z.int().min(0).max(23),
  sundayPremiumRate: fractionSchema,
  holidayPremiumRate: createRateSchema(2),
  holidayMinimumHours: hoursSchema,
  availabilityPayRate: fractionSchema,
});

const fersRateSchema = createRateSchema(0.15);
const fersRatesSchema = z.object({
  FERS: fersRateSchema,
  FERS_RAE: fersRateSchema,
  FERS_FRAE: fersRateSchema,
});

const ficaSchema = z.object({
  oasdiRate: createRateSchema(0.15),
  oasdiWageBase: dollarsSchema.min(100_000),
  medicareRate: createRateSchema(0.05),
  additionalMedicareRate: createRateSchema(0.05),
  additionalMedicareWithholdingThreshold: dollarsSchema,
});

const tspSchema = z.object({
  electiveDeferralLimit: dollarsSchema.min(10_000),
  catchUpLimitAge50: dollarsSchema,
  catchUpLimitAge60To63: dollarsSchema,
  rothCatchUpPriorYearWageThreshold: dollarsSchema,
  automaticContributionRate: createRateSchema(0.1),
  matchTiers: createAscendingArraySchema(
    z.object({ upToPayFraction: fractionSchema, matchRate: fractionSchema }),
    (tier) => tier.upToPayFraction,
  ),
  automaticContributionVestingYears: z.int().nonnegative(),
});

const ageBandsSchema = createAscendingArraySchema(
  z.object({ minimumAge: z.int().nonnegative(), rate: z.number().min(0).max(50) }),
  (band) => band.minimumAge,
);
export type AgeBands = z.infer<typeof ageBandsSchema>;

const fegliSchema = z.object({
  basicBiweeklyPer1000: createRateSchema(2),
  basicAddition: dollarsSchema,
  basicMinimumAmount: dollarsSchema,
  optionACoverage: dollarsSchema,
  optionCSpouseCoveragePerMultiple: dollarsSchema,
  optionCChildCoveragePerMultiple: dollarsSchema,
  optionABiweekly: ageBandsSchema,
  optionBBiweeklyPer1000: ageBandsSchema,
  optionCBiweeklyPerMultiple: ageBandsSchema,
});

const incomeTaxSchema = z.object({
  standardDeduction: dollarsByStatusSchema,
  brackets: bracketsByStatusSchema,
  childTaxCredit: z.object({
    perChild: dollarsSchema,
    otherDependent: dollarsSchema,
    phaseOutStart: dollarsByStatusSchema,
    reductionPer1000: dollarsSchema,
  }),
  qualifiedOvertimeDeduction: z.object({
    maximum: dollarsByStatusSchema,
    phaseOutStart: dollarsByStatusSchema,
    reductionPerFull1000: dollarsSchema,
    lastTaxYear: yearSchema,
  }),
});

const leaveSchema = z.object({
  annualAccrualTiers: createAscendingArraySchema(
    z.object({ minimumServiceYears: z.int(), hoursPerPeriod: hoursSchema, lastPeriodHours: hoursSchema }),
    (tier) => tier.minimumServiceYears,
  ),
  sickHoursPerPeriod: hoursSchema,
  carryOverCeilingHours: z.object({
    standard: hoursSchema,
    overseas: hoursSchema,
    seniorExecutive: hoursSchema,
  }),
  sickLeaveHoursPerServiceYear: hoursSchema,
  usualFitnessMinutesPerWeek: z.int().positive(),
  usualFitnessMinutesPerDay: z.int().positive(),
});

const survivorElectionSchema = z.object({ reduction: fractionSchema, survivorFraction: fractionSchema });

const retirementSchema = z.object({
  minimumRetirementAge: createAscendingArraySchema(
    z.object({ minimumBirthYear: z.int(), years: z.int().min(50).max(70), months: z.int().min(0).max(11) }),
    (row) => row.minimumBirthYear,
  ),
  multiplier: createRateSchema(0.05),
  multiplierAge62With20Years: createRateSchema(0.05),
  specialCategoryMultiplierFirst20Years: createRateSchema(0.05),
  ageReductionPerYear: createRateSchema(0.1),
  survivorElections: z.object({
    full: survivorElectionSchema,
    partial: survivorElectionSchema,
    none: survivorElectionSchema,
  }),
  supplementServiceDivisor: z.number().positive(),
  supplementEarningsExemptAmount: dollarsSchema,
  cpiChangePayableJanuary: z.number().min(-0.2).max(0.3),
  fersColaPayableJanuary: createRateSchema(0.3),
  vsipMaximum: dollarsSchema,
  severanceMaximumWeeks: z.int().positive(),
});

export const federalRulesSchema = z.object({
  year: yearSchema,
  pay: paySchema,
  fersContribution: z.object({ regular: fersRatesSchema, specialCategory: fersRatesSchema }),
  fica: ficaSchema,
  tsp: tspSchema,
  preTaxAccountLimits: z.object({
    hsaSelfOnly: dollarsSchema,
    hsaFamily: dollarsSchema,
    hsaCatchUpAge55: dollarsSchema,
    dependentCareFsa: dollarsSchema,
    healthCareFsa: dollarsSchema,
  }),
  fegli: fegliSchema,
  withholding: z.object({
    payPeriodsPerYear: z.int().min(26).max(27),
    line1gAmount: dollarsByStatusSchema,
    supplementalWageRate: createRateSchema(0.6),
    standardTables: bracketsByStatusSchema,
    step2CheckboxTables: bracketsByStatusSchema,
  }),
  incomeTax: incomeTaxSchema,
  career: z.object({
    waitingWeeksByCurrentStep: z.record(z.string(), z.int().positive()),
    timeInGradeWeeks: z.int().nonnegative(),
  }),
  leave: leaveSchema,
  retirement: retirementSchema,
});
export type FederalRules = z.infer<typeof federalRulesSchema>;

const fehbEnrollmentSchema = z.object({
  code: z.string().length(3),
  biweeklyPremium: dollarsSchema.max(3000),
});

const fehbPlanSchema = z.object({
  name: z.string(),
  option: z.string(),
  self: fehbEnrollmentSchema,
  selfPlusOne: fehbEnrollmentSchema,
  family: fehbEnrollmentSchema,
});
export type FehbPlan = z.infer<typeof fehbPlanSchema>;

export const fehbYearSchema = z.object({ year: yearSchema, plans: z.array(fehbPlanSchema) });
