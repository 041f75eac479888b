import { bundledTables } from '@/store/tables/bundled-tables';

import { getFederalRules } from '../tables/selectors';
import { getFullEligibility, getRetirementType } from './eligibility';

const rules = getFederalRules(bundledTables, 2027);
const createFacts = (serviceDate: string, isSpecialCategory = false) => ({
  birthDate: '1980-06-15',
  serviceDate,
  isSpecialCategory,
  militaryYears: 0,
});

test.each([
  ['MRA with 30 years', '2002-01-01', '2037-06-15'],
  ['30 years after the MRA', '2009-01-01', '2038-12-31'],
  ['60 with 20 years', '2015-01-01', '2040-06-15'],
  ['62 with 5 years', '2026-01-01', '2042-06-15'],
])('full eligibility comes with %s', (_, serviceDate, expected) => {
  expect(getFullEligibility(createFacts(serviceDate), rules).date).toBe(expected);
});

test('a special category employee is eligible at any age with 25 years', () => {
  expect(getFullEligibility(createFacts('2002-01-01', true), rules).date).toBe('2026-12-31');
});

test.each([
  ['2014-12-30', false, undefined],
  ['2014-12-31', false, 'deferred'],
  ['2030-06-14', true, 'deferred'],
  ['2030-06-15', true, 'early'],
  ['2037-06-15', false, 'mra_10'],
  ['2037-06-15', true, 'early'],
  ['2039-12-31', true, 'immediate'],
])('separation on %s with hasEarlyOffer %s is %s', (separationDate, hasEarlyOffer, expected) => {
  expect(getRetirementType(createFacts('2010-01-01'), separationDate, hasEarlyOffer, rules)).toBe(expected);
});
