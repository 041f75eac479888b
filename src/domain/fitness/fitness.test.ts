import {
  getFitnessWeek,
  listActivitySuggestions,
  listLoggedWeeks,
  listRecentWeeks,
  type FitnessEntry,
} from './fitness';

const entries: FitnessEntry[] = [
  { id: '1', date: '2026-12-22', minutes: 20, activity: 'Swim' },
  { id: '2', date: '2027-01-09', minutes: 30, activity: 'run' },
  { id: '3', date: '2027-01-10', minutes: 45, activity: 'Run' },
  { id: '4', date: '2027-01-16', minutes: 60, activity: 'Weights' },
];

test('a week totals the minutes from Sunday through Saturday', () => {
  expect(getFitnessWeek(entries, '2027-01-13').totalMinutes).toBe(105);
});

test('recent weeks include a week without entries', () => {
  expect(listRecentWeeks(entries, '2027-01-13', 4).map((week) => week.totalMinutes)).toEqual([
    20, 0, 30, 105,
  ]);
});

test('logged weeks are newest first and stop at the limit', () => {
  expect(listLoggedWeeks(entries, 2).map((week) => week.startDate)).toEqual(['2027-01-10', '2027-01-03']);
});

test('suggestions list recent activities once, before the defaults', () => {
  expect(listActivitySuggestions(entries, ['Walk', 'Run', 'Bike', 'Yoga'])).toEqual([
    'Weights',
    'Run',
    'Swim',
    'Walk',
  ]);
});
