import { describeChanges } from './describe-changes';

test('equal files have no changes', () => {
  expect(describeChanges({ baseRates: [[1, 2]] }, { baseRates: [[1, 2]] })).toEqual([]);
});

test('a changed value is listed under its section with both values', () => {
  expect(describeChanges({ baseRates: [[1, 2]] }, { baseRates: [[1, 3]] })).toEqual([
    'baseRates: 1 changed',
    '  baseRates.0.1: 2 -> 3',
  ]);
});

test('an inserted row does not change the rows after it', () => {
  const previousTables = { localities: [{ code: 'RUS' }] };
  const tables = { localities: [{ code: 'NEW' }, { code: 'RUS' }] };
  expect(describeChanges(previousTables, tables)).toEqual([
    'localities: 1 changed',
    '  localities.NEW.code: (none) -> NEW',
  ]);
});
