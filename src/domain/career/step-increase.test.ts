import { getFederalRules } from '@/domain/tables/selectors';
import { bundledTables } from '@/store/tables/bundled-tables';

import { findOverdueStepIncrease, getNextStepIncrease } from './step-increase';

const rules = getFederalRules(bundledTables, 2026);

test('a wait that starts with a pay period ends with one', () => {
  expect(getNextStepIncrease(rules, 2, '2026-01-11')).toEqual({
    nextStep: 3,
    waitingWeeks: 52,
    eligibleDate: '2027-01-10',
    effectiveDate: '2027-01-10',
  });
});

test('a wait that ends inside a pay period takes effect with the next one', () => {
  expect(getNextStepIncrease(rules, 2, '2026-01-14')).toMatchObject({
    eligibleDate: '2027-01-13',
    effectiveDate: '2027-01-24',
  });
});

test('step 10 has no increase', () => {
  expect(getNextStepIncrease(rules, 10, '2026-01-11')).toBeUndefined();
});

test('an increase that took effect years ago is overdue', () => {
  expect(findOverdueStepIncrease(rules, 2, '2019-06-15', '2027-01-10')?.effectiveDate).toBe('2020-06-21');
});

test('an increase that took effect last month is not overdue', () => {
  expect(findOverdueStepIncrease(rules, 2, '2025-12-14', '2027-01-10')).toBeUndefined();
});
