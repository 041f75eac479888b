import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

const DATA_DIRECTORY = path.join(__dirname, '../../data');

export function readJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(DATA_DIRECTORY, relativePath), 'utf8'));
}

export function readCsv<Column extends string>(relativePath: string): Record<Column, string>[] {
  return parse(readFileSync(path.join(DATA_DIRECTORY, relativePath)), { columns: true, bom: true });
}

/** The years that name a file or a subdirectory of `relativeDirectory`, ascending. */
export function listYears(relativeDirectory: string): number[] {
  return readdirSync(path.join(DATA_DIRECTORY, relativeDirectory))
    .filter((name) => /^\d{4}(\.json)?$/.test(name))
    .map((name) => parseInt(name, 10))
    .sort();
}

/** An empty cell gives NaN, which validation rejects; `Number` would read it as 0. */
export function parseNumberCell(cell: string): number {
  return parseOptionalNumberCell(cell) ?? NaN;
}

export function parseOptionalNumberCell(cell: string): number | undefined {
  return cell.trim() === '' ? undefined : Number(cell);
}

/** Groups in order of first appearance. Each group has at least one row. */
export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string): [Row, ...Row[]][] {
  const groupsByKey = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groupsByKey.get(getKey(row));
    if (group) group.push(row);
    else groupsByKey.set(getKey(row), [row]);
  }
  return [...groupsByKey.values()];
}
