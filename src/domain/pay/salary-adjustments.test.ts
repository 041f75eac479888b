import { bundledTables } from '@/store/tables/bundled-tables';

import { positionSchema } from './position';
import { calculateSalary } from './salary';
import { listSalaryAdjustments } from './salary-adjustments';

function listAdjustments(fields) {
  const position = positionSchema.parse({ grade: 9, step: 1, localityCode: 'RUS', ...fields });
  return listSalaryAdjustments(calculateSalary(bundledTables, position));
}

test('a locality rate has no adjustment', () => {
  expect(listAdjustments({})).toEqual([]);
});

test('a special rate adds its excess over the locality rate', () => {
  // 68,545 - 61,722.
  expect(listAdjustments({ series: '2210' })).toEqual([{ kind: 'special_rate', amount: 6823_00 }]);
});

test('the pay cap subtracts the excess over Executive Level IV', () => {
  // 197,200 - 240,438.
  expect(listAdjustments({ grade: 15, step: 10, localityCode: 'SF' })).toEqual([
    { kind: 'pay_cap', amount: -43_238_00 },
  ]);
});

test('an SF-50 salary adds its difference from the table rate', () => {
  expect(listAdjustments({ salaryOverride: 62_000_00 })).toEqual([{ kind: 'override', amount: 278_00 }]);
});
