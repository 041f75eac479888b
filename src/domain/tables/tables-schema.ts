import { z } from 'zod';

import { createAscendingArraySchema, yearSchema } from './common-schemas';
import { federalRulesSchema, fehbYearSchema } from './federal-rules-schema';
import { localTaxSchema } from './local-tax-schema';
import { payTableSchema, REST_OF_US_CODE, type PayTable } from './pay-table-schema';
import { stateSchema, stateTaxRulesSchema } from './state-tax-schema';

/** Changes only when an installed app could misread the file. An added field does not change it. */
export const TABLES_SCHEMA_VERSION = 1;

/** Android cannot read a stored value much above 2 MB. */
export const MAXIMUM_TABLES_BYTES = 1_500_000;

const occupationalSeriesSchema = z.object({
  code: z.string().length(4),
  title: z.string(),
  groupTitle: z.string(),
  /** Absent for trainee and mixed series. */
  gradeInterval: z.union([z.literal(1), z.literal(2)]).optional(),
  /** Ranks search results. */
  employeeCount: z.int().nonnegative(),
});
export type OccupationalSeries = z.infer<typeof occupationalSeriesSchema>;

const agencySchema = z.object({ code: z.string(), name: z.string(), parentCode: z.string().optional() });
export type Agency = z.infer<typeof agencySchema>;

/** The top level is the pay table of the release year, followed by everything else. */
const tablesShapeSchema = z.object({
  schemaVersion: z.literal(TABLES_SCHEMA_VERSION),
  /** `<year>.<revision>`; see `compareTableVersions`. */
  version: z.string().regex(/^\d{4}\.\d{1,4}$/),
  ...payTableSchema.shape,
  /** Earlier years, and later years that take effect on their `effectiveDate`. */
  otherPayTables: z.array(payTableSchema),
  federalRules: createAscendingArraySchema(federalRulesSchema, (rules) => rules.year),
  fehbYears: createAscendingArraySchema(fehbYearSchema, (fehbYear) => fehbYear.year),
  states: z.array(stateSchema).min(51),
  stateTaxRules: createAscendingArraySchema(stateTaxRulesSchema, (rules) => rules.year),
  localTax: localTaxSchema,
  raiseHistory: z.array(z.object({ year: yearSchema, baseRaisePercent: z.number().min(0).max(30) })),
  series: z.array(occupationalSeriesSchema),
  agencies: z.array(agencySchema),
});

export type Tables = z.infer<typeof tablesShapeSchema>;

function listUnknownLocalityCodes(payTable: PayTable): string[] {
  const knownCodes = new Set(payTable.localities.map((locality) => locality.code));
  return [
    REST_OF_US_CODE,
    ...Object.values(payTable.localityByFips),
    ...payTable.facilityLocalities.map((facility) => facility.localityCode),
    ...payTable.specialRates.flatMap((table) => table.localityCodes),
  ].filter((code) => !knownCodes.has(code));
}

function listUnknownStateCodes(tables: Tables): string[] {
  const knownCodes = new Set(tables.states.map((state) => state.code));
  return [
    ...tables.stateTaxRules.flatMap(({ withholding, annualTax, reciprocity }) => [
      ...Object.keys({ ...withholding, ...annualTax, ...reciprocity }),
      ...Object.values(reciprocity).flatMap((agreement) => agreement.exemptResidentStates),
    ]),
    ...tables.localTax.groups.map((group) => group.stateCode),
  ].filter((code) => !knownCodes.has(code));
}

/** Checks shape, plausible ranges, ordering and cross-references. Unknown fields are dropped. */
export const tablesSchema = tablesShapeSchema.superRefine((tables, context) => {
  const unknownCodes = new Set([
    ...[tables, ...tables.otherPayTables].flatMap(listUnknownLocalityCodes),
    ...listUnknownStateCodes(tables),
  ]);
  if (unknownCodes.size > 0) {
    context.addIssue(
      `Locality or state codes are referenced but not defined: ${[...unknownCodes].join(', ')}.`,
    );
  }
});

/** Positive when `leftVersion` is newer than `rightVersion`, negative when it is older, otherwise 0. */
export function compareTableVersions(leftVersion: string, rightVersion: string): number {
  const [leftYear = 0, leftRevision = 0] = leftVersion.split('.').map(Number);
  const [rightYear = 0, rightRevision = 0] = rightVersion.split('.').map(Number);
  return leftYear - rightYear || leftRevision - rightRevision;
}
