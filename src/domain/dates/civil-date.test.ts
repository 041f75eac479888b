import { addDays, addMonths, countFullMonthsBetween, countFullYearsBetween, getWeekday } from './civil-date';

test('adding days crosses a daylight saving change without losing a day', () => {
  expect(addDays('2026-03-07', 2)).toBe('2026-03-09');
});

test('adding a month to the 31st gives the last day of a shorter month', () => {
  expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
});

test('the weekday of a date before 1970 is correct', () => {
  expect(getWeekday('1969-07-20')).toBe(0);
});

test.each([
  ['2026-06-14', 39],
  ['2026-06-15', 40],
])('on %s a person born on 1986-06-15 is %i', (date, expectedAge) => {
  expect(countFullYearsBetween('1986-06-15', date)).toBe(expectedAge);
});

test('a partial month is not counted', () => {
  expect(countFullMonthsBetween('2026-01-15', '2026-04-14')).toBe(2);
});
