import { parseTime } from './parse-time';

test.each(['7:30 PM', '730p', '7.30 p.m.', '19:30', ' 1930 '])('%j is 19:30', (text) => {
  expect(parseTime(text)).toBe(19 * 60 + 30);
});

test.each(['12 am', '0000', '2400', 'Midnight'])('%j is midnight', (text) => {
  expect(parseTime(text)).toBe(0);
});

test.each(['', '25:00', '7:75', '13 pm', 'early'])('%j is not a time', (text) => {
  expect(parseTime(text)).toBeNull();
});
