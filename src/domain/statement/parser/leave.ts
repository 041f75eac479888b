import { MAXIMUM_BALANCE_HOURS, MINIMUM_BALANCE_HOURS } from '../../leave/leave-settings';
import type { Statement } from '../statement';
import { hasNumber, parseHundredths } from './entries';
import { findAlignedSpan, joinText, type Row, type Span } from './rows';

const MAXIMUM_HEADER_CELL_COUNT = 60;
const OTHER_BALANCE_PATTERN = /PRIOR|BEGIN|LOSE|PROJ/;
const LABELLED_BALANCE_PATTERN = /(?:ENDING|CURRENT|LEAVE) BALANCE ?:? (\S+)/;

/** The word "BALANCE" ends a title, even when the next title follows as closely as a word would. */
function listHeaderCells({ words, cells }: Row): Span[] {
  const headerCells: Span[] = [];
  for (const word of words) {
    const previous = headerCells.at(-1);
    const startsCell = cells.some(({ left }) => left === word.left);
    if (!previous || startsCell || previous.text.endsWith('BALANCE')) {
      headerCells.push({ ...word });
    } else {
      previous.text += ` ${word.text}`;
      previous.right = word.right;
    }
  }
  return headerCells;
}

/** A column's title can be stacked over several rows, as in "PRIOR YR" above "BALANCE". */
function isEndingBalanceColumn(column: Span, headerCells: Span[]): boolean {
  const title = joinText(headerCells.filter(({ left, right }) => left < column.right && right > column.left));
  return /\bBAL/.test(title) && !OTHER_BALANCE_PATTERN.test(title);
}

function readBalance(row: Row, headerCells: Span[]): number | undefined {
  const balanceText =
    LABELLED_BALANCE_PATTERN.exec(joinText(row.words))?.[1] ??
    row.words.findLast((word) => {
      const column = parseHundredths(word.text) !== undefined && findAlignedSpan(word, headerCells);
      return column && isEndingBalanceColumn(column, headerCells);
    })?.text;
  const hundredths = parseHundredths(balanceText ?? '');
  if (hundredths === undefined) return undefined;
  const hours = hundredths / 100;
  return hours >= MINIMUM_BALANCE_HOURS && hours <= MAXIMUM_BALANCE_HOURS ? hours : undefined;
}

/** The ending balances. Empty cells have no text, so a balance is found by its position under `tableRows`' header. */
export function findLeaveBalances(allRows: readonly Row[], tableRows: readonly Row[]): Statement['leave'] {
  const headerCells = tableRows
    .slice(0, Math.max(0, tableRows.findIndex(hasNumber)))
    .flatMap(listHeaderCells)
    .slice(0, MAXIMUM_HEADER_CELL_COUNT);

  function findBalance(labelPattern: RegExp): number | undefined {
    const hasLabel = ({ words }: Row) => labelPattern.test(words[0]?.text ?? '');
    return [
      ...tableRows.filter(hasLabel).map((row) => readBalance(row, headerCells)),
      ...allRows.filter(hasLabel).map((row) => readBalance(row, [])),
    ].find((hours) => hours !== undefined);
  }
  return { annualHours: findBalance(/^ANN(UAL)?$/), sickHours: findBalance(/^SICK$/) };
}
