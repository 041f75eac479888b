import { bundledTables } from '@/store/tables/bundled-tables';

import { getFederalRules, getPayTable } from './selectors';
import { compareTableVersions, tablesSchema } from './tables-schema';

describe('tablesSchema', () => {
  test('accepts the bundled file unchanged', () => {
    expect(tablesSchema.parse(bundledTables)).toEqual(bundledTables);
  });

  test('ignores an unknown field', () => {
    expect(tablesSchema.parse({ ...bundledTables, futureField: 1 })).not.toHaveProperty('futureField');
  });

  const { baseRates, localities } = bundledTables;
  const [rules] = bundledTables.federalRules;
  test.each([
    ['an unknown schema version', { schemaVersion: 2 }],
    ['a missing grade', { baseRates: baseRates.slice(1) }],
    ['rates that fall by step', { baseRates: baseRates.map((rates) => [...rates].reverse()) }],
    ['no Rest of US', { localities: localities.filter(({ code }) => code !== 'RUS') }],
    [
      'an absurd locality percentage',
      { localities: localities.map((locality) => ({ ...locality, percent: 900 })) },
    ],
    ['a county of an undefined locality', { localityByFips: { '01001': 'NONE' } }],
    ['an absurd tax rate', { federalRules: [{ ...rules, fica: { ...rules.fica, oasdiRate: 6.2 } }] }],
  ])('rejects %s', (_description, changes) => {
    expect(tablesSchema.safeParse({ ...bundledTables, ...changes }).success).toBe(false);
  });
});

describe('selectors', () => {
  test.each([
    ['2020-01-01', 2025],
    ['2026-01-10', 2025],
    ['2026-01-11', 2026],
    ['2030-01-01', 2026],
  ])('the pay table on %s is that of %d', (date, expectedYear) => {
    expect(getPayTable(bundledTables, date).year).toBe(expectedYear);
  });

  test("next year's pay table takes effect on its date", () => {
    const tables = {
      ...bundledTables,
      otherPayTables: [{ ...bundledTables, year: 2027, effectiveDate: '2027-01-10' }],
    };
    expect(['2027-01-09', '2027-01-10'].map((date) => getPayTable(tables, date).year)).toEqual([2026, 2027]);
  });

  test('a federal figure that a year does not restate carries over', () => {
    expect(getFederalRules(bundledTables, 2027).preTaxAccountLimits).toMatchObject({
      hsaSelfOnly: 4500,
      healthCareFsa: 3400,
    });
  });
});

test('versions compare by number, not as text', () => {
  expect(['2026.10', '2027.1', '2026.9'].sort(compareTableVersions)).toEqual(['2026.9', '2026.10', '2027.1']);
});
