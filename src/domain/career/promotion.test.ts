import { bundledTables } from '@/store/tables/bundled-tables';

import { createPayInputs, type PayInputOverrides } from '../../../tests/support/pay-inputs';
import type { PayTable } from '../tables/pay-table-schema';
import { getPayTableForYear } from '../tables/selectors';
import { calculatePromotion } from './promotion';

const payTable2026 = getPayTableForYear(bundledTables, 2026);

function promotePosition(position: PayInputOverrides['position'], newGrade: number, payTable = payTable2026) {
  const { profile } = createPayInputs({ position: { localityCode: 'RUS', ...position } });
  return calculatePromotion(payTable, profile.position, newGrade);
}

/** A table that pays series 0343 a 40% supplement at `grades` only. */
function createSpecialRatePayTable(grades: number[]): PayTable {
  const table = {
    tableNo: 'TEST',
    isTableNoOfficial: false,
    title: 'Test table',
    sourceYear: 2026,
    evidenceYear: 2026,
    series: ['0343'],
    agencyCodes: ['*'],
    isAgencyListComplete: true,
    localityCodes: ['RUS'],
    territoryCodes: [],
    countyFips: [],
    dutyStations: [],
    addsLocalityPercent: false,
    grades: grades.map((grade) => ({ grade, lastStep: 10, supplementPercent: 40 })),
  };
  return { ...payTable2026, specialRates: [table] };
}

test('GS-11 step 9 promotes to GS-12 step 5', () => {
  // Base rates: the target is 82,938 + 2,127 = 85,065; GS-12 step 4 is 84,110 and step 5 is 86,659.
  expect(promotePosition({ grade: 11, step: 9 }, 12)).toMatchObject({
    to: { grade: 12, step: 5 },
    method: 'standard',
  });
});

test('step 10 extends two increments above the range', () => {
  // 82,938 + 2 x 2,127 = 87,192, between GS-12 steps 5 and 6.
  expect(promotePosition({ grade: 11, step: 10 }, 12).to.step).toBe(6);
});

test('a special rate of the old grade raises the target', () => {
  // 68,049 x 1.4 = 95,269, between GS-12 step 2 (92,491) and step 3 (95,475) in Rest of US.
  expect(
    promotePosition({ series: '0343', grade: 11, step: 1 }, 12, createSpecialRatePayTable([11])),
  ).toMatchObject({
    targetRate: 95_269_00,
    to: { step: 3 },
  });
});

test('the alternate method selects the step on the earlier tables and pays the new special rate', () => {
  expect(
    promotePosition({ series: '0343', grade: 11, step: 9 }, 12, createSpecialRatePayTable([12])),
  ).toMatchObject({
    to: { step: 5 },
    newRate: 121_323_00,
    method: 'alternate',
  });
});

test('base rates select the step when the target is at the pay cap', () => {
  // Base rates: the target is 146,848, between GS-15 steps 5 and 6.
  expect(promotePosition({ grade: 14, step: 10, localityCode: 'SF' }, 15)).toMatchObject({
    to: { step: 6 },
    method: 'capped',
  });
});

test('an SF-50 salary above step 10 of the new grade is retained', () => {
  expect(promotePosition({ grade: 11, step: 5, salaryOverride: 150_000_00 }, 12)).toMatchObject({
    to: { step: 10 },
    newRate: 150_000_00,
    method: 'retained',
  });
});
