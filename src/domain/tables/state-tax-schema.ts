import { z } from 'zod';

import {
  createAscendingArraySchema,
  createFilingStatusRecordSchema,
  createRateSchema,
  dollarsSchema,
  stateCodeSchema,
  yearSchema,
} from './common-schemas';

const variableSchema = z.enum([
  'wages',
  'allowance_count',
  'additional_allowance_count',
  'dependent_count',
  'federal_income_tax',
  'retirement_contributions',
  'taxable_income',
  'tax',
]);
export type FormulaVariable = z.infer<typeof variableSchema>;

/** Each row is `[over, base, rate]`. A lookup table can have a negative or a large rate. */
const rowsSchema = createAscendingArraySchema(z.tuple([z.number(), z.number(), z.number()]), (row) => row[0]);
export type FormulaRows = z.infer<typeof rowsSchema>;

const valueSchema = z.union([z.number(), variableSchema, z.object({ of: variableSchema, rows: rowsSchema })]);
export type FormulaValue = z.infer<typeof valueSchema>;

/** Equals `max(0, min(product of factors, max) - reduction)`. */
const termSchema = z.object({
  id: z.string(),
  factors: z.array(valueSchema),
  max: valueSchema.optional(),
  reduction: valueSchema.optional(),
});
export type FormulaTerm = z.infer<typeof termSchema>;

const MAXIMUM_BRACKET_RATE = 0.4;

const scheduleSchema = z.object({
  /** Present when the schedule is a choice on the state's form. */
  label: z.string().optional(),
  exemptUpTo: valueSchema.optional(),
  redirect: z.object({ minAllowanceCount: z.int(), schedule: z.string() }).optional(),
  deductions: z.array(termSchema),
  brackets: rowsSchema.refine(
    (rows) => rows.every(([, , rate]) => Math.abs(rate) <= MAXIMUM_BRACKET_RATE),
    `A bracket rate must not exceed ${MAXIMUM_BRACKET_RATE}.`,
  ),
  additions: z.array(termSchema),
  credits: z.array(termSchema),
});
export type StateTaxSchedule = z.infer<typeof scheduleSchema>;

const formulaSchema = z
  .object({
    taxesTraditionalTsp: z.boolean(),
    /** Dental, vision, FSA and HSA deductions follow FEHB. */
    taxesPretaxFehb: z.boolean(),
    rounding: z.enum(['cent', 'dollar']),
    retirementContributionCap: dollarsSchema.optional(),
    defaultSchedule: createFilingStatusRecordSchema(z.string()),
    schedules: z.record(z.string(), scheduleSchema),
    publication: z.string().optional(),
    certificate: z.string().optional(),
    allowanceLabel: z.string().optional(),
    additionalAllowanceLabel: z.string().optional(),
    separateWageTaxes: z
      .array(z.object({ id: z.string(), label: z.string(), rate: createRateSchema(0.05) }))
      .optional(),
  })
  .refine(
    ({ defaultSchedule, schedules }) =>
      Object.values(defaultSchedule).every((scheduleId) => scheduleId in schedules) &&
      Object.values(schedules).every(({ redirect }) => !redirect || redirect.schedule in schedules),
    'defaultSchedule and redirect must name an existing schedule.',
  );
export type StateTaxFormula = z.infer<typeof formulaSchema>;

/** A state without a wage tax has no formula. */
export const stateTaxRulesSchema = z.object({
  year: yearSchema,
  withholding: z.record(stateCodeSchema, formulaSchema),
  annualTax: z.record(stateCodeSchema, formulaSchema),
  /** Keyed by work state. */
  reciprocity: z.record(
    stateCodeSchema,
    z.object({ exemptsAllNonresidents: z.boolean(), exemptResidentStates: z.array(stateCodeSchema) }),
  ),
});
export type StateTaxRules = z.infer<typeof stateTaxRulesSchema>;

export const stateSchema = z.object({
  code: stateCodeSchema,
  name: z.string(),
  /** Present for a territory. */
  territoryWithholding: z.enum(['federal_only', 'territory_instead_of_federal']).optional(),
});
export type State = z.infer<typeof stateSchema>;
