import { parseDate } from './parse-date';

test.each([
  '6/15/1986',
  ' 06-15-1986 ',
  '1986-06-15',
  'June 15th, 1986',
  '15 jun 1986',
  '06151986',
  '6/15/86',
])('%j parses as 1986-06-15', (text) => {
  expect(parseDate(text, '2027-01-10')).toBe('1986-06-15');
});

test.each(['2/30/2026', '15/6/1986', '6/15', '6/15/198', 'soon', ''])('%j is not a date', (text) => {
  expect(parseDate(text, '2027-01-10')).toBeNull();
});
