import type { CivilDate } from '../dates/civil-date';
import type { FederalRules, FehbPlan } from './federal-rules-schema';
import { memoizeByIdentity } from './memoize';
import type { PayTable } from './pay-table-schema';
import type { State, StateTaxRules } from './state-tax-schema';
import type { Agency, OccupationalSeries, Tables } from './tables-schema';

/** The last of the ascending `rows` whose `key` is at most `value`, or the first row when none is. */
export function selectRow<Key extends string, Row extends Record<Key, number | string>>(
  rows: readonly [Row, ...Row[]],
  key: Key,
  value: Row[Key],
): Row {
  for (let index = rows.length - 1; index > 0; index--) {
    const row = rows[index];
    if (row !== undefined && row[key] <= value) return row;
  }
  return rows[0];
}

/** Every pay table in the file, oldest first. */
export const listPayTables = memoizeByIdentity((tables: Tables): readonly [PayTable, ...PayTable[]] => {
  const payTables: [PayTable, ...PayTable[]] = [tables, ...tables.otherPayTables];
  return payTables.sort((left, right) => left.year - right.year);
});

// Each selector falls back to the latest earlier year, or to the earliest; the result's `year` is the one used.

/** For a paycheck, `date` is the first day of the pay period. */
export function getPayTable(tables: Tables, date: CivilDate): PayTable {
  return selectRow(listPayTables(tables), 'effectiveDate', date);
}

export function getPayTableForYear(tables: Tables, year: number): PayTable {
  return selectRow(listPayTables(tables), 'year', year);
}

/** For a paycheck, `year` is that of the pay date. */
export function getFederalRules(tables: Tables, year: number): FederalRules {
  return selectRow(tables.federalRules, 'year', year);
}

export function getStateTaxRules(tables: Tables, year: number): StateTaxRules {
  return selectRow(tables.stateTaxRules, 'year', year);
}

export function getFehbPlans(tables: Tables, year: number): { year: number; plans: FehbPlan[] } {
  return selectRow(tables.fehbYears, 'year', year);
}

const indexStates = memoizeByIdentity(
  (tables: Tables) => new Map(tables.states.map((state) => [state.code, state])),
);

export function findState(tables: Tables, stateCode: string): State | undefined {
  return indexStates(tables).get(stateCode);
}

export function getStateName(tables: Tables, stateCode: string): string {
  return findState(tables, stateCode)?.name ?? stateCode;
}

export function findSeries(tables: Tables, seriesCode: string | undefined): OccupationalSeries | undefined {
  return tables.series.find((series) => series.code === seriesCode);
}

export function findAgency(tables: Tables, agencyCode: string | undefined): Agency | undefined {
  return tables.agencies.find((agency) => agency.code === agencyCode);
}
