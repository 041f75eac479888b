import { z } from 'zod';

import { civilDateSchema } from '../dates/civil-date';
import { countyFipsSchema, createAscendingArraySchema, stateCodeSchema, yearSchema } from './common-schemas';

export const MAXIMUM_GRADE = 15;
export const MAXIMUM_STEP = 10;
export const REST_OF_US_CODE = 'RUS';

/** Stands for every series or every agency in a special rate table. */
export const WILDCARD_CODE = '*';

export const gradeSchema = z.int().min(1).max(MAXIMUM_GRADE);
export const stepSchema = z.int().min(1).max(MAXIMUM_STEP);

const annualRateSchema = z.int().min(15_000).max(500_000);
const supplementPercentSchema = z.number().min(0).max(150);

const rateGridSchema = z
  .array(
    createAscendingArraySchema(annualRateSchema, (rate) => rate).refine(
      (rates) => rates.length === MAXIMUM_STEP,
      `A grade must have ${MAXIMUM_STEP} steps.`,
    ),
  )
  .length(MAXIMUM_GRADE);

const localitySchema = z.object({
  code: z.string().min(1),
  name: z.string().min(1),
  percent: z.number().min(0).max(80),
});
export type Locality = z.infer<typeof localitySchema>;

const specialRateGradeSchema = z.object({
  grade: gradeSchema,
  /** Later steps are not covered. */
  lastStep: stepSchema,
  supplementPercent: supplementPercentSchema.optional(),
  supplementIncrements: z.int().min(0).max(30).optional(),
  /** Published rates by step, for a table that follows no formula. */
  rates: z.array(annualRateSchema).optional(),
});

export const specialRateTableSchema = z.object({
  tableNo: z.string().min(1),
  /** False when `tableNo` is inferred or is only an identifier of this app. */
  isTableNoOfficial: z.boolean(),
  title: z.string(),
  /** The year of the supplement. On a later base table the result is an estimate. */
  sourceYear: yearSchema,
  /** The latest year in which the table is known to have been in use. */
  evidenceYear: yearSchema,
  series: z.array(z.string()),
  /** A two-character code includes its subelements. */
  agencyCodes: z.array(z.string()),
  isAgencyListComplete: z.boolean(),
  /** Rest of US here excludes the territories. */
  localityCodes: z.array(z.string()),
  territoryCodes: z.array(stateCodeSchema),
  countyFips: z.array(countyFipsSchema),
  dutyStations: z.array(z.object({ name: z.string(), countyFips: countyFipsSchema })),
  addsLocalityPercent: z.boolean(),
  /** A condition that the employee must confirm, worded for display. */
  restriction: z.string().optional(),
  grades: z.array(specialRateGradeSchema),
  /** Only on the law enforcement table, whose supplement varies by locality and applies to the GL base. */
  lawEnforcementPercentByLocality: z.record(z.string(), supplementPercentSchema).optional(),
});
export type SpecialRateTable = z.infer<typeof specialRateTableSchema>;

export const payTableSchema = z.object({
  year: yearSchema,
  effectiveDate: civilDateSchema,
  /** Indexed `[grade - 1][step - 1]`. */
  baseRates: rateGridSchema,
  /** The GL rates at grades 3 to 10, and the GS rates at the other grades. */
  lawEnforcementBaseRates: rateGridSchema,
  localities: z.array(localitySchema),
  /** Keyed by county FIPS code, or by state FIPS code for a whole state. Anything else is Rest of US. */
  localityByFips: z.record(z.string(), z.string()),
  /** Installations that belong to another locality than their county. */
  facilityLocalities: z.array(
    z.object({ name: z.string(), countyFips: countyFipsSchema, localityCode: z.string() }),
  ),
  specialRates: z.array(specialRateTableSchema),
  /** Executive Schedule level IV, the ceiling of every locality and special rate. */
  premiumCapAnnual: z.int().min(100_000).max(500_000),
  executiveLevelV: annualRateSchema.optional(),
});
export type PayTable = z.infer<typeof payTableSchema>;
