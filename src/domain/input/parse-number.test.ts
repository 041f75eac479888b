import { parseMoney, parseNumber } from './parse-number';

test.each([
  ['$1,234.50', 1234.5],
  [' 5 %', 5],
  ['8 hrs', 8],
  ['.5', 0.5],
  ['12.', 12],
  ['7,5', 7.5],
  ['1,234', 1234],
  ['-3', -3],
  ['', 0],
])('%j parses as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['abc', 'h', '1.2.3', '1e5', '12,3456', '0,125', '--1'])('%j is not a number', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test('a dollar amount parses to cents', () => {
  expect(parseMoney('$127.59')).toBe(12_759);
});
