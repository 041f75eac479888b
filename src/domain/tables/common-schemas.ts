import { z } from 'zod';

export const filingStatusSchema = z.enum(['single', 'married_joint', 'head_household']);
export type FilingStatus = z.infer<typeof filingStatusSchema>;

export const retirementPlanSchema = z.enum(['FERS', 'FERS_RAE', 'FERS_FRAE']);
export type RetirementPlan = z.infer<typeof retirementPlanSchema>;

export const stateCodeSchema = z.string().regex(/^[A-Z]{2}$/);
export const countyFipsSchema = z.string().regex(/^\d{5}$/);
export const yearSchema = z.int().min(1900).max(2200);

/** The tables file states every amount in dollars, as its authority publishes it. */
export const dollarsSchema = z.number().nonnegative().max(100_000_000);

/** A rate as a fraction: 0.044 is 4.4%. */
export function createRateSchema(maximumRate: number) {
  return z.number().min(0).max(maximumRate);
}

export function createFilingStatusRecordSchema<Value extends z.ZodType>(valueSchema: Value) {
  return z.object({ single: valueSchema, married_joint: valueSchema, head_household: valueSchema });
}

/** A non-empty array in strictly ascending order of `getKey`. */
export function createAscendingArraySchema<Row extends z.ZodType>(
  rowSchema: Row,
  getKey: (row: z.output<Row>) => number | string,
) {
  return z.tuple([rowSchema], rowSchema).refine((rows) => {
    const keys = (rows as z.output<Row>[]).map(getKey);
    return keys.every((key, index) => index === 0 || key > (keys[index - 1] ?? key));
  }, 'Rows must be in strictly ascending order.');
}

export const bracketsSchema = createAscendingArraySchema(
  z.object({ atLeast: dollarsSchema, baseTax: dollarsSchema, rate: createRateSchema(0.6) }),
  (bracket) => bracket.atLeast,
);
export type Brackets = z.infer<typeof bracketsSchema>;
