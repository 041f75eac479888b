import { roundHalfUp } from '../money/cents';
import type { PayTable } from '../tables/pay-table-schema';
import type { Tables } from '../tables/tables-schema';
import type { Position } from './position';
import { scaleSalaryOverride } from './salary';

/** The table after a raise of every base rate by `raisePercent`. Locality percentages and the cap stay. */
function raisePayTable(payTable: PayTable, raisePercent: number): PayTable {
  const raiseRate = (dollars: number) => roundHalfUp(dollars * (1 + raisePercent / 100));
  const raiseGrid = (grid: PayTable['baseRates']) =>
    grid.map((rates) => rates.map(raiseRate)) as PayTable['baseRates'];
  return {
    ...payTable,
    baseRates: raiseGrid(payTable.baseRates),
    lawEnforcementBaseRates: raiseGrid(payTable.lawEnforcementBaseRates),
    specialRates: payTable.specialRates.map((table) => ({
      ...table,
      grades: table.grades.map((row) => (row.rates ? { ...row, rates: row.rates.map(raiseRate) } : row)),
    })),
  };
}

/** The tables and position to pass to any calculation to see it after a raise of `payTable` by `raisePercent`. */
export function assumeRaise(
  tables: Tables,
  payTable: PayTable,
  position: Position,
  raisePercent: number,
): { tables: Tables; position: Position } {
  const { salaryOverride } = position;
  return {
    tables: { ...tables, ...raisePayTable(payTable, raisePercent), otherPayTables: [] },
    position:
      salaryOverride === undefined
        ? position
        : {
            ...position,
            salaryOverride: scaleSalaryOverride(payTable, salaryOverride, 1 + raisePercent / 100),
          },
  };
}
