import { MAXIMUM_CYCLE_LENGTH, OFF_CODE, type Shift } from './wheel';

export type CycleParseError =
  | { code: 'cycle_empty' }
  | { code: 'cycle_too_long'; dayCount: number | null }
  | { code: 'cycle_unknown_code'; text: string };

type CycleParseResult = { cycle: string[] } | { error: CycleParseError };

/** Longer than any spelling of a 56-day cycle. */
const MAXIMUM_TEXT_LENGTH = 4000;
const OFF_SPELLINGS = [OFF_CODE, 'RDO', 'O', 'X', '-', '_'];
const SEPARATOR_PATTERN = /^[\s,;/|.]+/;
const REPEAT_COUNT_PATTERN = /^([1-9]\d*)\s*/;
const WORD_PATTERN = /^[^\s,;/|.]+/;

/** Each accepted spelling with its shift code, longest first. A shift's own code outranks a day-off spelling. */
function listSpellings(shifts: readonly Shift[]): [spelling: string, code: string][] {
  const codesBySpelling = new Map(OFF_SPELLINGS.map((spelling) => [spelling, OFF_CODE]));
  for (const { name, code } of shifts) {
    codesBySpelling.set(name.toUpperCase(), code).set(`${name.toUpperCase()}S`, code);
  }
  for (const { code } of shifts) codesBySpelling.set(code, code);
  return [...codesBySpelling].sort(([left], [right]) => right.length - left.length);
}

/** Parses a cycle as people write it: "D D N N off off", "ddnn--", "2 days, 2 nights, 4 off". */
export function parseCycle(text: string, shifts: readonly Shift[]): CycleParseResult {
  if (text.length > MAXIMUM_TEXT_LENGTH) return { error: { code: 'cycle_too_long', dayCount: null } };
  const spellings = listSpellings(shifts);
  // iOS smart punctuation replaces two hyphens with an em dash.
  let remainder = text.toUpperCase().replaceAll('—', '--').replace(/[–−]/g, '-');
  let currentWord = '';
  const runs: { code: string; dayCount: number }[] = [];

  while (remainder !== '') {
    if (SEPARATOR_PATTERN.test(remainder)) {
      remainder = remainder.replace(SEPARATOR_PATTERN, '');
      currentWord = '';
      continue;
    }
    const [countText = '', count = '1'] = REPEAT_COUNT_PATTERN.exec(remainder) ?? [];
    const afterCount = remainder.slice(countText.length);
    currentWord ||= WORD_PATTERN.exec(afterCount)?.[0] ?? count;
    const match = spellings.find(([spelling]) => afterCount.startsWith(spelling));
    if (!match) return { error: { code: 'cycle_unknown_code', text: currentWord } };
    runs.push({ code: match[1], dayCount: Number(count) });
    remainder = afterCount.slice(match[0].length);
  }

  const dayCount = runs.reduce((total, run) => total + run.dayCount, 0);
  if (dayCount === 0) return { error: { code: 'cycle_empty' } };
  if (dayCount > MAXIMUM_CYCLE_LENGTH) return { error: { code: 'cycle_too_long', dayCount } };
  return { cycle: runs.flatMap((run) => Array<string>(run.dayCount).fill(run.code)) };
}
