import { addDays, type CivilDate } from '../../dates/civil-date';
import { DAYS_PER_PAY_PERIOD } from '../../dates/pay-periods';
import { parseDate } from '../../input/parse-date';
import { findAlignedSpan, joinText, type Row, type Span } from './rows';

const LABEL_PATTERN = /PERIOD (END|DATE)|^PAY PERIOD:?( \d+[/-]|$)/;
const DATE_PATTERN =
  /\b(\d{1,2}[/-]\d{1,2}[/-]\d{2}(\d{2})?|\d{4}-\d\d-\d\d|[A-Z]{3,9}\.? \d{1,2},? \d{4})\b/g;
const SEARCHED_ROW_COUNT = 2;

function listDates(text: string, today: CivilDate): CivilDate[] {
  return [...text.matchAll(DATE_PATTERN)].flatMap((match) => parseDate(match[0], today) ?? []);
}

/** `cell` can hold the first day of the period, in which case the last day is in the same row. */
function readEndDate(cell: Span | undefined, row: Row, today: CivilDate): CivilDate | undefined {
  const [date] = listDates(cell?.text ?? '', today);
  if (!date) return undefined;
  const lastDay = addDays(date, DAYS_PER_PAY_PERIOD - 1);
  return listDates(joinText(row.cells), today).includes(lastDay) ? lastDay : date;
}

/** The date after or below the pay period's label. `today` resolves a two-digit year. */
export function findPeriodEnd(rows: readonly Row[], today: CivilDate): CivilDate | undefined {
  for (const [rowIndex, row] of rows.entries()) {
    const labelIndex = row.cells.findIndex(({ text }) => LABEL_PATTERN.test(text));
    const label = row.cells[labelIndex];
    if (!label) continue;

    const dateInRow = readEndDate(label, row, today) ?? readEndDate(row.cells[labelIndex + 1], row, today);
    if (dateInRow) return dateInRow;
    for (const lowerRow of rows.slice(rowIndex + 1, rowIndex + 1 + SEARCHED_ROW_COUNT)) {
      const dateBelow = readEndDate(findAlignedSpan(label, lowerRow.cells), lowerRow, today);
      if (dateBelow) return dateBelow;
    }
  }
  return undefined;
}
