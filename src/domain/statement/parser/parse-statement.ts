import type { CivilDate } from '../../dates/civil-date';
import { sumCents, type Cents } from '../../money/cents';
import { NO_EXTRA_HOURS, validateExtraHours } from '../../pay/extra-hours';
import {
  MAXIMUM_LINE_COUNT,
  MAXIMUM_STATEMENT_AMOUNT_CENTS,
  type Statement,
  type StatementLine,
} from '../statement';
import { getCurrentAmount, getHours } from './entries';
import { classifyDeduction, findHoursKind, findLayout, findTotalKind, type StatementLayout } from './labels';
import { findLeaveBalances } from './leave';
import { findPeriodEnd } from './period-end';
import { buildRows, joinText, type Row, type TextItem } from './rows';
import { splitIntoSections, type SectionEntry } from './sections';

/** Without both totals, an unknown layout needs this many known deductions to count as a statement. */
const MINIMUM_KNOWN_LINE_COUNT = 3;

/** A figure that was not found is undefined. */
export interface ParsedStatement
  extends
    Partial<Pick<Statement, 'periodEnd' | 'gross' | 'net'>>,
    Pick<Statement, 'lines' | 'leave' | 'extraHours'> {
  layout: StatementLayout;
  /** True when the file continues with another pay period, which was not read. */
  hasMoreStatements: boolean;
}

export type ParseResult =
  { status: 'parsed'; statement: ParsedStatement } | { status: 'no_text' | 'not_a_statement' };

function getAmount(entry: SectionEntry): Cents | undefined {
  const amount = getCurrentAmount(entry);
  return amount !== undefined && Math.abs(amount) <= MAXIMUM_STATEMENT_AMOUNT_CENTS
    ? (amount as Cents)
    : undefined;
}

function findTotal(entries: SectionEntry[], kind: 'gross' | 'net'): Cents | undefined {
  return entries
    .filter((entry) => entry.section !== 'ignored' && findTotalKind(entry.text) === kind)
    .map(getAmount)
    .find((amount) => amount !== undefined);
}

function createLine(entry: SectionEntry): StatementLine[] {
  const amount = getAmount(entry);
  const deduction = findTotalKind(entry.text) ? undefined : classifyDeduction(entry.text);
  if (!amount || !deduction) return [];
  const isInDeductionTable = entry.section === 'deductions' && entry.isInTable;
  return deduction.code !== 'unclassified' || isInDeductionTable ? [{ ...deduction, amount }] : [];
}

/** Outside a deductions section, known labels count only on an unknown layout or when there is no such section. */
function listLines(entries: SectionEntry[], layout: StatementLayout): StatementLine[] {
  const readsAnySection = layout === 'unknown' || !entries.some(({ section }) => section === 'deductions');
  const lines = entries
    .filter(
      ({ section }) =>
        section === 'deductions' || (readsAnySection && (section === 'summary' || section === 'earnings')),
    )
    .flatMap(createLine)
    .slice(0, MAXIMUM_LINE_COUNT);
  const printsDeductionsAsNegative = sumCents(lines.map(({ amount }) => amount)) < 0;
  return printsDeductionsAsNegative
    ? lines.map((line) => ({ ...line, amount: (0 - line.amount) as Cents }))
    : lines;
}

/** Empty when the hours cannot fit in one pay period. */
function sumExtraHours(entries: SectionEntry[]): Statement['extraHours'] {
  const extraHours: Statement['extraHours'] = {};
  for (const entry of entries) {
    const kind = entry.section === 'earnings' && findHoursKind(entry.text);
    if (kind && getHours(entry) > 0) extraHours[kind] = (extraHours[kind] ?? 0) + getHours(entry);
  }
  return Object.values(validateExtraHours({ ...NO_EXTRA_HOURS, ...extraHours })).some(Boolean)
    ? {}
    : extraHours;
}

/** The pages before the first one that names a second pay period. */
function selectFirstStatement(pages: Row[][], today: CivilDate) {
  let periodEnd: CivilDate | undefined;
  for (const [pageIndex, rows] of pages.entries()) {
    const pagePeriodEnd = findPeriodEnd(rows, today);
    periodEnd ??= pagePeriodEnd;
    if (pagePeriodEnd && pagePeriodEnd !== periodEnd) return { periodEnd, pages: pages.slice(0, pageIndex) };
  }
  return { periodEnd, pages };
}

/** Reads the current amounts of a statement from the text of its pages. `today` resolves a two-digit year. */
export function parseStatement(textPages: readonly (readonly TextItem[])[], today: CivilDate): ParseResult {
  const { periodEnd, pages } = selectFirstStatement(textPages.map(buildRows), today);
  const rows = pages.flat();
  if (rows.length === 0) return { status: 'no_text' };

  const layout = findLayout(rows.map(({ words }) => joinText(words)).join('\n')) ?? 'unknown';
  const { entries, leaveRows } = splitIntoSections(pages);
  const gross = findTotal(entries, 'gross');
  const net = findTotal(entries, 'net');
  const lines = listLines(entries, layout);
  const knownLineCount = lines.filter(({ code }) => code !== 'other' && code !== 'unclassified').length;
  const minimumLineCount = layout === 'unknown' ? MINIMUM_KNOWN_LINE_COUNT : 1;
  if ((gross === undefined || net === undefined) && knownLineCount < minimumLineCount) {
    return { status: 'not_a_statement' };
  }
  return {
    status: 'parsed',
    statement: {
      layout,
      periodEnd,
      gross,
      lines,
      net,
      leave: findLeaveBalances(rows, leaveRows),
      extraHours: sumExtraHours(entries),
      hasMoreStatements: pages.length < textPages.length,
    },
  };
}
