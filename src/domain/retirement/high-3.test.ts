import { toCents } from '../money/cents';
import { calculateHigh3 } from './high-3';

test('each rate is weighted by its time in the last three years', () => {
  const path = [
    { date: '2020-01-01', annualRate: toCents(50_000) },
    { date: '2024-01-01', annualRate: toCents(90_000) },
    { date: '2027-07-01', annualRate: toCents(96_000) },
    { date: '2028-01-01', annualRate: toCents(120_000) },
  ];
  // 30 months at 90,000 and 6 months at 96,000.
  expect(calculateHigh3(path, '2027-12-31')).toBe(9_100_000);
});
