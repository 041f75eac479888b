import { bundledTables } from '@/store/tables/bundled-tables';

import { toCents } from '../money/cents';
import { getFederalRules } from '../tables/selectors';
import { calculateAnnuity, type AnnuityInput } from './annuity';
import type { RetirementFacts } from './eligibility';

const rules = getFederalRules(bundledTables, 2027);

/** By default: age 57 with exactly 30 years and a high-3 of $100,000. */
function calculateSampleAnnuity(input: Partial<AnnuityInput> = {}, facts: Partial<RetirementFacts> = {}) {
  return calculateAnnuity(
    {
      facts: {
        birthDate: '1970-06-15',
        serviceDate: '1998-01-01',
        isSpecialCategory: false,
        militaryYears: 0,
        ...facts,
      },
      separationDate: '2027-12-31',
      high3: toCents(100_000),
      sickLeaveHours: 0,
      survivorElection: 'none',
      postponesStart: false,
      hasEarlyOffer: false,
      monthlyBenefitAt62: toCents(2000),
      ...input,
    },
    rules,
  );
}

test('a high-3 of $56,810 with 30 years and 1,759 sick hours gives $17,516.42', () => {
  expect(calculateSampleAnnuity({ high3: toCents(56_810), sickLeaveHours: 1759 })).toMatchObject({
    annualAmount: 1_751_642,
    monthlyAmount: 145_900,
  });
});

test('age 62 with 20 years earns 1.1% for every year', () => {
  expect(calculateSampleAnnuity({}, { birthDate: '1965-12-31' })?.annualAmount).toBe(3_300_000);
});

test('sick leave completes the 20 years of the 1.1% multiplier', () => {
  const facts = { birthDate: '1965-12-31', serviceDate: '2008-07-01' };
  expect(calculateSampleAnnuity({ sickLeaveHours: 1044 }, facts)?.annualAmount).toBe(2_200_000);
});

test('a special category earns 1.7% for 20 years and 1% for the rest', () => {
  expect(calculateSampleAnnuity({}, { isSpecialCategory: true })?.annualAmount).toBe(4_400_000);
});

test('MRA+10 loses 5/12 of a percent for each full month before 62', () => {
  // January 1, 2028 to June 15, 2032 is 53 full months: 15,000 x (1 - 53 x 5 / 1200).
  expect(calculateSampleAnnuity({}, { serviceDate: '2013-01-01' })).toMatchObject({
    type: 'mra_10',
    annualAmount: 1_168_750,
    supplement: undefined,
  });
});

test('a postponed annuity with 20 years is unreduced from age 60', () => {
  expect(calculateSampleAnnuity({ postponesStart: true }, { serviceDate: '2008-01-01' })).toMatchObject({
    startDate: '2030-07-01',
    annualAmount: 2_000_000,
  });
});

test('a deferred annuity with under 10 years starts at 62 without sick leave credit', () => {
  expect(calculateSampleAnnuity({ sickLeaveHours: 2087 }, { serviceDate: '2020-01-01' })).toMatchObject({
    type: 'deferred',
    startDate: '2032-07-01',
    annualAmount: 800_000,
  });
});

test('a full survivor election costs 10% and pays half of the unreduced amount', () => {
  expect(calculateSampleAnnuity({ survivorElection: 'full' })).toMatchObject({
    annualAmount: 2_700_000,
    survivorMonthlyAmount: 125_000,
  });
});

test('the supplement of an early retirement runs from the MRA to 62', () => {
  expect(calculateSampleAnnuity({ hasEarlyOffer: true }, { birthDate: '1975-06-15' })?.supplement).toEqual({
    startDate: '2032-07-01',
    endDate: '2037-07-01',
    countedYears: 30,
    monthlyAmount: 150_000,
  });
});

test('there is no annuity before five years of service', () => {
  expect(calculateSampleAnnuity({}, { serviceDate: '2023-01-02' })).toBeUndefined();
});
