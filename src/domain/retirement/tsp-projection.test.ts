import { createOutlook } from '../../../tests/support/retirement-outlook';
import { projectTsp } from './tsp-projection';

/** 26 pay dates, from January 15 to December 31. */
const ONE_YEAR = { retirementDate: '2027-12-31', returnPercent: 0 };

test('a 5% election receives 5% from the agency', () => {
  expect(projectTsp(createOutlook({ settings: ONE_YEAR })).final).toMatchObject({
    employee: 26 * 200_00,
    agency: 26 * 200_00,
    growth: 0,
  });
});

test('the annual limit stops contributions and the match, but not the automatic 1%', () => {
  // 2,000 a paycheck reaches the limit of 25,500 in the 13th paycheck.
  expect(projectTsp(createOutlook({ settings: { ...ONE_YEAR, contributionPercent: 50 } }))).toMatchObject({
    final: { employee: 25_500_00, agency: 13 * 160_00 + 26 * 40_00 },
    firstYearLosingMatch: 2027,
  });
});

test('the limit includes the catch-up amount from the year of age 50', () => {
  const outlook = createOutlook({
    profile: { birthDate: '1977-12-31' },
    settings: { ...ONE_YEAR, contributionPercent: 50 },
  });
  expect(projectTsp(outlook).final.employee).toBe(34_000_00);
});

test('the starting balance grows by the yearly return over 26 pay dates', () => {
  const getBalance = (tspBalance: number) =>
    projectTsp(createOutlook({ settings: { ...ONE_YEAR, returnPercent: 7, tspBalance } })).final.balance;
  expect(getBalance(100_000_00) - getBalance(0)).toBe(107_000_00);
});

test('today’s dollars divide by inflation', () => {
  const settings = { ...ONE_YEAR, showsTodaysDollars: true, inflationPercent: 4 };
  expect(projectTsp(createOutlook({ settings })).final.balance).toBe(10_000_00);
});

test('one more percent below 3% is matched in full', () => {
  expect(
    projectTsp(createOutlook({ settings: { ...ONE_YEAR, contributionPercent: 1 } })).extraPercent,
  ).toEqual({
    costPerPaycheck: 40_00,
    balanceIncrease: 26 * 80_00,
  });
});

test('a retirement before the next pay date keeps the starting balance', () => {
  const outlook = createOutlook({ settings: { retirementDate: '2027-01-01', tspBalance: 5000_00 } });
  expect(projectTsp(outlook).years).toMatchObject([{ year: 2027, balance: 5000_00 }]);
});
