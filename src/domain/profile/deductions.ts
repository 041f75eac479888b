import { z } from 'zod';

import { civilDateSchema } from '../dates/civil-date';
import { ZERO_CENTS, type Cents } from '../money/cents';
import { filingStatusSchema, stateCodeSchema } from '../tables/common-schemas';

export const MAXIMUM_PAYCHECK_AMOUNT_CENTS = 20_000_00 as Cents;
export const MAXIMUM_ANNUAL_AMOUNT_CENTS = 1_000_000_00 as Cents;
export const MAXIMUM_FEGLI_MULTIPLE = 5;
export const MAXIMUM_ALLOWANCE_COUNT = 99;
export const MAXIMUM_DEPENDENT_COUNT = 20;
export const MAXIMUM_OTHER_DEDUCTION_COUNT = 12;
export const MAXIMUM_DEDUCTION_NAME_LENGTH = 40;

/** New employees are enrolled at 5% traditional (5 CFR 1600.34). */
const AUTOMATIC_ENROLLMENT_PERCENT = 5;

const paycheckAmountSchema = z.int().min(0).max(MAXIMUM_PAYCHECK_AMOUNT_CENTS).brand<'Cents'>();
const annualAmountSchema = z.int().min(0).max(MAXIMUM_ANNUAL_AMOUNT_CENTS).brand<'Cents'>();
const percentSchema = z.int().min(0).max(100);
const multipleSchema = z.int().min(0).max(MAXIMUM_FEGLI_MULTIPLE);
const allowanceCountSchema = z.int().min(0).max(MAXIMUM_ALLOWANCE_COUNT);
const dependentCountSchema = z.int().min(0).max(MAXIMUM_DEPENDENT_COUNT);

const tspSchema = z.object({
  /** Selects the percent fields or the amount fields. */
  mode: z.enum(['percent', 'amount']).default('percent'),
  traditionalPercent: percentSchema.default(AUTOMATIC_ENROLLMENT_PERCENT),
  rothPercent: percentSchema.default(0),
  traditionalAmount: paycheckAmountSchema.default(ZERO_CENTS),
  rothAmount: paycheckAmountSchema.default(ZERO_CENTS),
  /** What the paychecks dated before `beforeDate` contributed in that date's year. Ignored in other years. */
  yearToDate: z.object({ amount: annualAmountSchema, beforeDate: civilDateSchema }).optional(),
  /** Whether last year's wages force catch-up contributions into Roth. Absent: estimated from current pay. */
  isRothCatchUpRequired: z.boolean().optional(),
});
export type TspElection = z.infer<typeof tspSchema>;

const fehbSchema = z.object({
  source: z.enum(['none', 'plan', 'typed']).default('none'),
  /** The three-character code of a plan, option and enrollment type. */
  enrollmentCode: z.string().optional(),
  typedPremium: paycheckAmountSchema.default(ZERO_CENTS),
});
export type FehbElection = z.infer<typeof fehbSchema>;

/** The options apply only with Basic. */
const fegliSchema = z.object({
  hasBasic: z.boolean().default(false),
  hasOptionA: z.boolean().default(false),
  optionBMultiple: multipleSchema.default(0),
  optionCMultiple: multipleSchema.default(0),
});
export type FegliElection = z.infer<typeof fegliSchema>;

const w4Schema = z.object({
  filingStatus: filingStatusSchema.default('single'),
  /** The step 2 box. */
  hasMultipleJobs: z.boolean().default(false),
  /** Step 3. The two counts are the inputs of its helper; withholding reads only the amount. */
  dependentCredits: annualAmountSchema.default(ZERO_CENTS),
  childCount: dependentCountSchema.default(0),
  otherDependentCount: dependentCountSchema.default(0),
  /** Steps 4(a) and 4(b) are annual; step 4(c) is per paycheck. */
  otherIncome: annualAmountSchema.default(ZERO_CENTS),
  deductions: annualAmountSchema.default(ZERO_CENTS),
  extraWithholding: paycheckAmountSchema.default(ZERO_CENTS),
  isExempt: z.boolean().default(false),
});
export type W4 = z.infer<typeof w4Schema>;

const stateFormSchema = z.object({
  /** Absent: the state's default schedule for the W-4 filing status. */
  scheduleId: z.string().optional(),
  allowanceCount: allowanceCountSchema.default(0),
  additionalAllowanceCount: allowanceCountSchema.default(0),
  extraWithholding: paycheckAmountSchema.default(ZERO_CENTS),
  /** The tax per paycheck, for a territory without a payroll formula. */
  typedWithholding: paycheckAmountSchema.optional(),
});
export type StateForm = z.infer<typeof stateFormSchema>;

/** What payroll assumes when no state form is on file. */
export const DEFAULT_STATE_FORM: StateForm = stateFormSchema.parse({});

const otherDeductionSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(MAXIMUM_DEDUCTION_NAME_LENGTH),
  amount: paycheckAmountSchema,
});

/** Amounts are per paycheck unless noted. */
export const deductionsSchema = z.object({
  tsp: tspSchema.prefault({}),
  fehb: fehbSchema.prefault({}),
  dentalPremium: paycheckAmountSchema.default(ZERO_CENTS),
  visionPremium: paycheckAmountSchema.default(ZERO_CENTS),
  healthCareFsa: paycheckAmountSchema.default(ZERO_CENTS),
  dependentCareFsa: paycheckAmountSchema.default(ZERO_CENTS),
  hsa: paycheckAmountSchema.default(ZERO_CENTS),
  hsaCoverage: z.enum(['self', 'family']).default('self'),
  fegli: fegliSchema.prefault({}),
  /** After tax: union dues, a TSP loan, allotments. */
  otherDeductions: z.array(otherDeductionSchema).max(MAXIMUM_OTHER_DEDUCTION_COUNT).default([]),
  w4: w4Schema.prefault({}),
  /** Keyed by state code, so that one state's elections never apply to another. */
  stateForms: z.record(stateCodeSchema, stateFormSchema).default({}),
});

export type Deductions = z.infer<typeof deductionsSchema>;

export const DEFAULT_DEDUCTIONS: Deductions = deductionsSchema.parse({});
