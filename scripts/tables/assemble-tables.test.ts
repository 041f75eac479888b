import { listPayTables } from '@/domain/tables/selectors';

import { assembleTables, serializeTables } from './assemble-tables';

test('a release can hold one earlier pay table alone', () => {
  const tables = assembleTables({ version: '2025.1', year: 2025, payYears: [2025] });
  expect(listPayTables(tables).map(({ year }) => year)).toEqual([2025]);
});

test('a file above the size limit is refused', () => {
  const oversized = { ...assembleTables(), agencies: [{ code: 'XX', name: 'x'.repeat(1_500_000) }] };
  expect(() => serializeTables(oversized)).toThrow('limit 1500000');
});
