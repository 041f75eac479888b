import { bundledTables } from '@/store/tables/bundled-tables';

import { searchWorkplaces } from './search-workplaces';

const listLocalityCodes = (query) =>
  searchWorkplaces(bundledTables, query).map((option) => option.locality.code);

test.each([
  ['st louis', 'SL'],
  ['Saint Louis, MO', 'SL'],
  ['ft meade', 'DCB'],
  [' washington  dc ', 'DCB'],
  ['20001', 'DCB'],
  ['fort dix', 'NY'],
  ['rest of us', 'RUS'],
])('%j finds locality %s first', (query, expectedCode) => {
  expect(listLocalityCodes(query)[0]).toBe(expectedCode);
});

test('a town in two localities is listed with both', () => {
  expect(listLocalityCodes('Springboro OH').slice(0, 2)).toEqual(['CIN', 'DAY']);
});
