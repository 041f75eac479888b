import { z } from 'zod';

import {
  MAXIMUM_GRADE,
  MAXIMUM_STEP,
  specialRateTableSchema,
  type SpecialRateTable,
} from '@/domain/tables/pay-table-schema';

import { parseNumberCell, readCsv, readJson } from './data-files';

const parametersSchema = z.object({
  effectiveDate: z.string(),
  executiveLevelIv: z.number(),
  executiveLevelV: z.number().optional(),
  lawEnforcementIncrementsByGrade: z.record(z.string(), z.int()),
  lawEnforcementSpecialRateSeries: z.array(z.string()).optional(),
});

type LocalityRow = Record<'locality_code' | 'name' | 'locality_percent' | 'law_enforcement_percent', string>;

/** A GL rate is the GS rate plus a fixed number of the grade's step increments. */
function deriveLawEnforcementRates(baseRates: number[][], incrementsByGrade: Record<string, number>) {
  return baseRates.map((rates, gradeIndex) => {
    const [firstRate = NaN, secondRate = NaN] = rates;
    return rates.map((rate) => rate + (incrementsByGrade[gradeIndex + 1] ?? 0) * (secondRate - firstRate));
  });
}

/** Joins OPM's per-locality law enforcement tables into one. */
function createLawEnforcementTable(
  year: number,
  series: string[],
  localities: LocalityRow[],
): SpecialRateTable {
  return {
    tableNo: 'law_enforcement',
    isTableNoOfficial: false,
    title: 'Law enforcement special rate',
    sourceYear: year,
    evidenceYear: year,
    series,
    agencyCodes: [],
    isAgencyListComplete: false,
    localityCodes: localities.map((row) => row.locality_code),
    territoryCodes: [],
    countyFips: [],
    dutyStations: [],
    addsLocalityPercent: false,
    restriction: 'For the law enforcement positions that OPM and your agency designated.',
    grades: Array.from({ length: MAXIMUM_GRADE }, (_, index) => ({
      grade: index + 1,
      lastStep: MAXIMUM_STEP,
    })),
    lawEnforcementPercentByLocality: Object.fromEntries(
      localities.map((row) => [row.locality_code, parseNumberCell(row.law_enforcement_percent)]),
    ),
  };
}

export function readPayTable(year: number) {
  const parameters = parametersSchema.parse(readJson(`pay/${year}/parameters.json`));
  const localities = readCsv<keyof LocalityRow>(`pay/${year}/localities.csv`);
  const baseRates = readCsv(`pay/${year}/base-rates.csv`).map((row) =>
    Array.from({ length: MAXIMUM_STEP }, (_, index) => parseNumberCell(row[`step_${index + 1}`] ?? '')),
  );

  const specialRates = z
    .array(specialRateTableSchema)
    .parse(readJson('pay/special-rates.json'))
    .filter((table) => table.sourceYear <= year);
  if (parameters.lawEnforcementSpecialRateSeries) {
    specialRates.push(
      createLawEnforcementTable(year, parameters.lawEnforcementSpecialRateSeries, localities),
    );
  }

  return {
    year,
    effectiveDate: parameters.effectiveDate,
    baseRates,
    lawEnforcementBaseRates: deriveLawEnforcementRates(baseRates, parameters.lawEnforcementIncrementsByGrade),
    localities: localities.map((row) => ({
      code: row.locality_code,
      name: row.name,
      percent: parseNumberCell(row.locality_percent),
    })),
    localityByFips: Object.fromEntries(
      readCsv<'fips' | 'locality_code'>('pay/locality-counties.csv').map((row) => [
        row.fips,
        row.locality_code,
      ]),
    ),
    facilityLocalities: readCsv<'name' | 'county_fips' | 'locality_code'>('pay/locality-facilities.csv').map(
      (row) => ({ name: row.name, countyFips: row.county_fips, localityCode: row.locality_code }),
    ),
    specialRates,
    premiumCapAnnual: parameters.executiveLevelIv,
    executiveLevelV: parameters.executiveLevelV,
  };
}
