import { toCents } from '../money/cents';
import type { Annuity } from './annuity';
import { compareEarlyRetirement } from './early-retirement';

function findBreakEvenAge(laterMonthlyDollars: number, incentiveDollars: number) {
  const early = { ageAtSeparation: 50, startDate: '2030-01-01', monthlyAmount: toCents(1000) };
  const later = { startDate: '2035-01-01', monthlyAmount: toCents(laterMonthlyDollars) };
  return compareEarlyRetirement('1980-01-01', early as Annuity, toCents(incentiveDollars), later as Annuity)
    .breakEvenAge;
}

test('the break-even age is the first birthday at which waiting has paid more', () => {
  // A lead of 60,000 + 25,000 at age 55 shrinks by 6,000 a year.
  expect(findBreakEvenAge(1500, 25_000)).toBe(70);
});

test('there is no break-even age when waiting never pays more', () => {
  expect(findBreakEvenAge(1010, 0)).toBeUndefined();
});
