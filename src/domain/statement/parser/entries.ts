import { findAlignedSpan, joinText, type Row, type Span } from './rows';

type ColumnRole = 'current' | 'adjusted' | 'hours' | 'year_to_date' | 'other';

export interface Column extends Span {
  role: ColumnRole;
}

/** A label with the numbers that follow it. `text` is the label, and the span covers the numbers too. */
export interface Entry extends Span {
  /** In hundredths: cents, or hundredths of an hour. `role` is undefined where the table has no header. */
  numbers: { value: number; role: ColumnRole | undefined }[];
}

/** Two decimals are required, which excludes enrollment codes, rates and coverage amounts. */
const NUMBER_PATTERN = /^([-−–(]?)\$?([-−–]?)((?:\d{1,3}(?:,\d{3}){1,2}|\d{0,9})\.\d\d)([-−–)]|CR)?$/;

const COLUMN_PATTERNS: readonly [ColumnRole, RegExp][] = [
  ['year_to_date', /^(YTD|Y-T-D|YEAR-TO-DATE|YEAR|YR\.?)$/],
  ['current', /^(CURRENT|P\/P|AMOUNT|THIS)$/],
  ['adjusted', /^ADJ(\.|USTED)?$/],
  ['hours', /^(HOURS|HRS)\b/],
  ['other', /^(TYPE|CODE|MISC\.?|RATE|DESCRIPTION)$/],
];
const TEXT_COLUMN_PATTERN = /^(TYPE|CODE|DESCRIPTION)$/;
const COLUMN_SUFFIX_PATTERN = /^(TO|DATE|PPD|PAY|PERIOD)$/;
const SEPARATOR_PATTERN = /^[|$:*]+$/;

/** The value of a word such as "1,234.50", ".50" or "12.32-", in hundredths. */
export function parseHundredths(text: string): number | undefined {
  const [, leadingSign, signAfterDollar, digits, trailingSign] = NUMBER_PATTERN.exec(text) ?? [];
  if (digits === undefined) return undefined;
  const value = Number(digits.replace(/[,.]/g, ''));
  return leadingSign || signAfterDollar || trailingSign ? 0 - value : value;
}

export function hasNumber({ words }: Row): boolean {
  return words.some(({ text }) => parseHundredths(text) !== undefined);
}

function getColumnRole(text = ''): ColumnRole | undefined {
  return COLUMN_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** The columns of a table header, or undefined when `row` is not one. */
export function parseColumns(row: Row): Column[] | undefined {
  const columns: Column[] = [];
  let openColumn: Column | undefined;
  for (const word of row.words) {
    const role = getColumnRole(word.text);
    const isInSameCell =
      openColumn && word.left - openColumn.right < (word.right - word.left) / word.text.length;
    if (openColumn && (COLUMN_SUFFIX_PATTERN.test(word.text) || (word.text === 'AMOUNT' && isInSameCell))) {
      openColumn.right = word.right;
    } else {
      openColumn = role && { ...word, role };
      if (openColumn) columns.push(openColumn);
    }
  }
  if (columns.length < 2 || !columns.some(({ role }) => role === 'current')) return undefined;

  // NFC prints "P/P" twice: first under HOURS, then under AMOUNT.
  const [firstPeriodColumn, secondPeriodColumn] = columns.filter(({ text }) => text === 'P/P');
  if (firstPeriodColumn && secondPeriodColumn) firstPeriodColumn.role = 'hours';
  return columns;
}

/** The columns under the last two numbers of a total row, for a form whose header is a picture. */
export function inferColumns({ words }: Row): Column[] {
  const [current, yearToDate] = words.filter(({ text }) => parseHundredths(text) !== undefined).slice(-2);
  if (!current || !yearToDate) return [];
  const description: Column = { text: 'DESCRIPTION', left: 0, right: current.left, role: 'other' };
  return [description, { ...current, role: 'current' }, { ...yearToDate, role: 'year_to_date' }];
}

/** In the accessible form of Employee Express, a row is one entry and each value precedes its column's name. */
function parseAccessibleEntry(words: Span[]): Entry[] {
  const [firstWord] = words;
  const labelLength = words.findIndex(
    ({ text }) => getColumnRole(text) || parseHundredths(text) !== undefined,
  );
  const numbers = words.flatMap(({ text }, index) => {
    const value = parseHundredths(text);
    return value === undefined ? [] : [{ value, role: getColumnRole(words[index + 1]?.text) ?? 'other' }];
  });
  return firstWord ? [{ ...firstWord, text: joinText(words.slice(0, labelLength)), numbers }] : [];
}

/** Splits a row into its entries; a table can print several side by side. */
export function parseEntries(row: Row, columns: readonly Column[]): Entry[] {
  const words = row.words.filter(({ text }) => !SEPARATOR_PATTERN.test(text));
  if (joinText(words).includes('CURRENT PPD')) return parseAccessibleEntry(words);

  const entries: Entry[] = [];
  for (const word of words) {
    const entry = entries.at(-1);
    const value = parseHundredths(word.text);
    if (entry && value !== undefined) {
      entry.numbers.push({ value, role: findAlignedSpan(word, columns)?.role });
      entry.right = word.right;
    } else if (entry && entry.numbers.length === 0 && !hasTableEdgeBetween(entry, word, columns)) {
      entry.text += ` ${word.text}`;
      entry.right = word.right;
    } else if (value === undefined) {
      entries.push({ ...word, numbers: [] });
    }
  }
  return hasOnlyAmountColumns(columns) ? entries.map(assignRolesByOrder) : entries;
}

function hasOnlyAmountColumns(columns: readonly Column[]): boolean {
  const firstAmountColumn = columns.find(({ role }) => role !== 'other');
  return (
    firstAmountColumn?.role === 'current' &&
    columns.some(({ role }) => role === 'year_to_date') &&
    columns.every(
      ({ role, text }) => role === 'current' || role === 'year_to_date' || TEXT_COLUMN_PATTERN.test(text),
    )
  );
}

/** Two amounts fill both columns, so their order decides even where they do not line up with the header. */
function assignRolesByOrder(entry: Entry): Entry {
  const [first, second] = entry.numbers;
  if (!first || !second || entry.numbers.length > 2) return entry;
  return {
    ...entry,
    numbers: [
      { ...first, role: 'current' },
      { ...second, role: 'year_to_date' },
    ],
  };
}

function hasTableEdgeBetween(entry: Entry, word: Span, columns: readonly Column[]): boolean {
  return columns.some(({ role, left }) => role === 'year_to_date' && entry.right < left && left < word.left);
}

function findNumber({ numbers }: Entry, role: ColumnRole | undefined): number | undefined {
  return numbers.find((number) => number.role === role)?.value;
}

/** This period's amount in cents, with prior-period adjustments. Undefined for a year-to-date-only entry. */
export function getCurrentAmount(entry: Entry): number | undefined {
  const current = findNumber(entry, 'current') ?? findNumber(entry, undefined);
  const adjusted = findNumber(entry, 'adjusted');
  return adjusted === undefined ? current : adjusted + (current ?? 0);
}

export function getHours(entry: Entry): number {
  return (findNumber(entry, 'hours') ?? 0) / 100;
}
