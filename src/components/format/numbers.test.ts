import { formatCompactDollars, formatDeduction, formatDollars, formatMoney, formatRate } from './numbers';

test.each([
  [271_378, '$2,713.78'],
  [5, '$0.05'],
  [-123_456_789, '−$1,234,567.89'],
])('%i cents format as %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

test('whole dollars round half up', () => {
  expect(formatDollars(99_950)).toBe('$1,000');
});

test('a zero deduction has no minus sign', () => {
  expect(formatDeduction(0)).toBe('$0.00');
});

test.each([
  [95_000, '$950'],
  [341_400, '$3.4k'],
  [15_832_200, '$158k'],
  [99_990_000, '$1M'],
  [121_000_000, '$1.21M'],
])('%i cents abbreviate to %s', (cents, expected) => {
  expect(formatCompactDollars(cents)).toBe(expected);
});

test('a rate shows no floating-point error', () => {
  expect(formatRate(0.03735)).toBe('3.735%');
});
