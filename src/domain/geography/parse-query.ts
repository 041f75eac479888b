import { normalizeText, splitWords } from '../input/match-text';

const MAXIMUM_STATE_WORD_COUNT = 3;
const COUNTRY_SUFFIX_PATTERN = /[\s,]+(?:usa?|u\.s\.(?:a\.?)?|united states)\s*$/i;

/** One way to read a query. "port washington" is both a town's name and "port" in Washington State. */
export interface NameQuery {
  words: string[];
  /** Undefined for every state. */
  stateCodes?: string[];
  /** True while the state is incomplete, as in "arlington vir". */
  requiresFullName: boolean;
}

type StateNames = readonly (readonly [code: string, normalizedName: string])[];

export function normalizeStateNames(stateNames: Record<string, string>): StateNames {
  return Object.entries(stateNames).map(([code, name]) => [code, normalizeText(name)]);
}

/** The digits of a whole or partial ZIP code that ends `query`, without the four-digit extension. */
export function extractZipPrefix(query: string): string | undefined {
  const match = /^\s*(\d{1,4})\s*$|(?:^|[\s,])(\d{5})(?:[-\s]?\d{0,4})\s*$/.exec(query);
  return match?.[1] ?? match?.[2];
}

function readWithState(words: string[], stateText: string, stateNames: StateNames): NameQuery[] {
  const state = stateNames.find(([code, name]) => stateText === name || stateText === code.toLowerCase());
  if (state) return [{ words, stateCodes: [state[0]], requiresFullName: false }];

  const stateCodes = stateNames
    .filter(([code, name]) => name.startsWith(stateText) || code.toLowerCase().startsWith(stateText))
    .map(([code]) => code);
  return stateCodes.length > 0 && words.length > 0 ? [{ words, stateCodes, requiresFullName: true }] : [];
}

/** Reads `query` as a name alone, and as a name followed by a state. A state alone has no `words`. */
export function listNameQueries(query: string, stateNames: StateNames): NameQuery[] {
  const words = splitWords(query.replace(COUNTRY_SUFFIX_PATTERN, '').replace(/[\s,]\d[\d\s-]*$/, ''));
  if (words.length === 0) return [];

  const nameQueries: NameQuery[] = [{ words, requiresFullName: false }];
  for (let wordCount = 1; wordCount <= Math.min(MAXIMUM_STATE_WORD_COUNT, words.length); wordCount++) {
    const stateText = words.slice(-wordCount).join(' ');
    nameQueries.push(...readWithState(words.slice(0, -wordCount), stateText, stateNames));
  }
  return nameQueries;
}
