import type { CivilDate } from '../dates/civil-date';
import { getNextPayday, getPaydayForWorkDate } from '../dates/pay-dates';
import { subtractCents, type Cents } from '../money/cents';
import { listPayTables } from '../tables/selectors';
import type { Tables } from '../tables/tables-schema';
import type { PayInputs } from './paycheck';
import { calculatePaycheckInYear } from './paycheck-sequence';

export interface TableEffect {
  /** The latest pay year that the previous tables lacked. */
  newPayYear?: number;
  netChange: Cents;
}

/** How `newTables` change take-home pay: the next paycheck, or the first one on a pay table that starts later. */
export function calculateTableEffect(inputs: PayInputs, newTables: Tables, today: CivilDate): TableEffect {
  const { payrollProvider } = inputs.profile;
  const knownYears = listPayTables(inputs.tables).map((payTable) => payTable.year);
  const newPayTable = listPayTables(newTables).findLast(
    (payTable) => payTable.year > Math.max(...knownYears),
  );

  const nextPayday = getNextPayday(today, payrollProvider);
  const payday =
    newPayTable && newPayTable.effectiveDate > nextPayday.period.startDate
      ? getPaydayForWorkDate(newPayTable.effectiveDate, payrollProvider)
      : nextPayday;

  return {
    newPayYear: newPayTable?.year,
    netChange: subtractCents(
      calculatePaycheckInYear({ ...inputs, tables: newTables }, payday).net,
      calculatePaycheckInYear(inputs, payday).net,
    ),
  };
}
