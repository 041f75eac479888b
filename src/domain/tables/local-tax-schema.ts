import { z } from 'zod';

import { civilDateSchema } from '../dates/civil-date';
import {
  bracketsSchema,
  countyFipsSchema,
  createAscendingArraySchema,
  createFilingStatusRecordSchema,
  createRateSchema,
  dollarsSchema,
  stateCodeSchema,
} from './common-schemas';

const localRateSchema = createRateSchema(0.1);

const localRatesSchema = z.object({
  from: civilDateSchema,
  resident: localRateSchema.optional(),
  nonresident: localRateSchema.optional(),
  /** Replaces the flat rates. */
  brackets: createFilingStatusRecordSchema(bracketsSchema).optional(),
  /** The rate of the bracket applies to all income, not only to the part inside the bracket. */
  isRateByIncome: z.boolean().optional(),
  /** A resident pays this fraction of the state tax. */
  stateTaxSurcharge: createRateSchema(0.5).optional(),
  /** A fixed annual tax on those who work in the jurisdiction. */
  flatTax: dollarsSchema.max(1000).optional(),
  exemption: dollarsSchema.optional(),
  wageCap: dollarsSchema.optional(),
  /** The Ohio credit for tax paid to the work city. Absent means unknown. */
  credit: z.object({ factor: createRateSchema(1), limitRate: localRateSchema }).optional(),
});
export type LocalRates = z.infer<typeof localRatesSchema>;

/** Jurisdictions that share a state, a type and a tax base, so that the file states those once. */
const localTaxGroupSchema = z.object({
  stateCode: stateCodeSchema,
  type: z.enum(['county', 'city', 'municipality', 'school_district', 'district']),
  taxBase: z.string(),
  taxesTraditionalTsp: z.boolean(),
  taxesPretaxFehb: z.boolean(),
  liabilityBasis: z.enum([
    'residence',
    'work_location',
    'residence_and_work_location',
    'residence_else_work_location',
  ]),
  /** Payroll withholds only above these annual wages. */
  withholdingMinimumWages: dollarsSchema.optional(),
  authority: z.string(),
  jurisdictions: z.array(
    z.object({
      code: z.string(),
      name: z.string(),
      schoolDistrict: z.string().optional(),
      countyFips: z.array(countyFipsSchema),
      rates: createAscendingArraySchema(localRatesSchema, (rates) => rates.from),
    }),
  ),
});
export type LocalTaxGroup = z.infer<typeof localTaxGroupSchema>;

const cityScheduleSchema = z.object({
  standardDeduction: dollarsSchema,
  allowanceAmount: dollarsSchema,
  brackets: bracketsSchema,
});
const citySchedulesSchema = z.object({ single: cityScheduleSchema, married: cityScheduleSchema });

export const localTaxSchema = z.object({
  groups: z.array(localTaxGroupSchema),
  newYork: z.object({
    cityWithholding: z.object({ annual: citySchedulesSchema, biweekly: citySchedulesSchema }),
    yonkersNonresident: z.object({
      minimumAnnualWages: dollarsSchema,
      exclusions: createAscendingArraySchema(
        z.object({ annualWagesOver: dollarsSchema, exclusion: dollarsSchema }),
        (row) => row.annualWagesOver,
      ),
    }),
  }),
});
