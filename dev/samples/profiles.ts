import type { z } from 'zod';

import type { TownReference } from '@/domain/geography/town-reference';
import { deductionsSchema } from '@/domain/profile/deductions';
import { profileSchema } from '@/domain/profile/profile';
import { suggestTaxLocation } from '@/domain/tax/suggest-tax-location';
import { bundledTables } from '@/store/tables/bundled-tables';

const ARLINGTON = { name: 'Arlington', stateCode: 'VA', countyFips: '51013' };
const WASHINGTON = { name: 'Washington', stateCode: 'DC', countyFips: '11001' };
const SILVER_SPRING = { name: 'Silver Spring', stateCode: 'MD', countyFips: '24031' };
const DAYTON = { name: 'Dayton', stateCode: 'OH', countyFips: '39113' };
const EL_PASO = { name: 'El Paso', stateCode: 'TX', countyFips: '48141' };
const DENVER = { name: 'Denver', stateCode: 'CO', countyFips: '08031' };

function createSample(
  description: string,
  { work, home = work }: { work: TownReference; home?: TownReference },
  profile: Omit<z.input<typeof profileSchema>, 'taxLocation'>,
  deductions: z.input<typeof deductionsSchema> = {},
) {
  return {
    description,
    profile: profileSchema.parse({
      ...profile,
      position: { ...profile.position, dutyStation: work },
      taxLocation: suggestTaxLocation(bundledTables, { home, work }),
    }),
    deductions: deductionsSchema.parse(deductions),
  };
}

export const SAMPLE_PROFILES = {
  arlington: createSample(
    'GS-12 analyst in Arlington',
    { work: ARLINGTON },
    {
      position: { series: '0343', grade: 12, step: 4, localityCode: 'DCB' },
      birthDate: '1990-03-14',
      serviceComputationDate: '2016-06-12',
      lastStepIncreaseDate: '2025-01-12',
      fullPerformanceGrade: 13,
    },
    {
      fehb: { source: 'typed', typedPremium: 127_59 },
      fegli: { hasBasic: true },
      stateForms: { VA: { allowanceCount: 1 } },
    },
  ),
  applicant: createSample(
    'GS-7 applicant in Dayton, no dates',
    { work: DAYTON },
    { position: { series: '1102', grade: 7, step: 1, localityCode: 'DAY' } },
  ),
  maryland: createSample(
    'GS-13 who lives in Maryland and works in DC',
    { work: WASHINGTON, home: SILVER_SPRING },
    {
      position: { series: '0301', grade: 13, step: 5, localityCode: 'DCB' },
      payrollProvider: 'nfc',
      birthDate: '1982-09-02',
      serviceComputationDate: '2010-08-15',
      lastStepIncreaseDate: '2025-08-10',
      retirementPlan: 'FERS',
    },
    { tsp: { traditionalPercent: 10 }, w4: { filingStatus: 'married_joint' } },
  ),
  shiftWorker: createSample(
    'Non-exempt GS-9 in El Paso',
    { work: EL_PASO },
    {
      position: { series: '0083', grade: 9, step: 2, localityCode: 'RUS', flsaStatus: 'non_exempt' },
      serviceComputationDate: '2022-04-10',
      lastStepIncreaseDate: '2026-04-05',
    },
  ),
  nearRetirement: createSample(
    'GS-14 step 10 in Denver, aged 58',
    { work: DENVER },
    {
      position: { series: '0801', grade: 14, step: 10, localityCode: 'DEN' },
      retirementPlan: 'FERS',
      birthDate: '1968-05-20',
      serviceComputationDate: '1998-09-13',
      lastStepIncreaseDate: '2023-01-01',
    },
    {
      tsp: { traditionalPercent: 15 },
      fehb: { source: 'plan', enrollmentCode: '113' },
      fegli: { hasBasic: true, optionBMultiple: 1 },
      w4: { filingStatus: 'married_joint' },
    },
  ),
};
