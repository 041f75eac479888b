import { bundledTables } from '@/store/tables/bundled-tables';

import { getSeriesSearch } from './search-series';

const searchSeries = getSeriesSearch(bundledTables);

test.each([
  ['GS-343', '0343'],
  ['IT specialist', '2210'],
  ['contract specialist', '1102'],
  ['program analyst', '0343'],
  ['accountant', '0510'],
  ['auditor', '0511'],
  ['pharmacist', '0660'],
  ['statistician', '1530'],
  ['criminal investigator', '1811'],
  ['border patrol agent', '1896'],
  ['lawyer', '0905'],
])('%j lists series %s first', (query, expectedCode) => {
  expect(searchSeries(query)[0]?.value).toBe(expectedCode);
});

test.each(['nurse', 'Registered Nurse', 'RN'])('%j finds the Nursing series', (query) => {
  expect(searchSeries(query).map(({ value }) => value)).toContain('0610');
});

test('every series is found by its own title', () => {
  const missedSeries = bundledTables.series.filter(
    ({ code, title }) => !searchSeries(title).some(({ value }) => value === code),
  );
  expect(missedSeries).toEqual([]);
});
