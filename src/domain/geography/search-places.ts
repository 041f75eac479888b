import { hasWordPrefixes } from '../input/match-text';
import { FIELD_SEPARATOR, readPlace, readRecord, type Gazetteer, type Place } from './gazetteer';
import { extractZipPrefix, listNameQueries, normalizeStateNames, type NameQuery } from './parse-query';

const MAXIMUM_RESULT_COUNT = 25;
const MAXIMUM_QUERY_LENGTH = 120;

/** The index is in rank order, so later partial matches would not reach the results. */
const MAXIMUM_PARTIAL_MATCH_COUNT = 60;

/** Added to a rank, in which 100 points are a factor of ten in population. */
const SCORE_BONUS = {
  fullName: 200,
  fullNameAndState: 600,
  namePrefix: 100,
  wordPrefixes: 0,
  stateAlone: -200,
};

interface Match {
  placeOffset: number;
  score: number;
}

/** Calls `visit` with the fields of each record that contains `needle`, until it returns false. */
function scanRecords(records: string, needle: string, visit: (fields: string[]) => boolean): void {
  let offset = records.indexOf(needle);
  while (offset !== -1 && visit(readRecord(records, records.lastIndexOf('\n', offset) + 1))) {
    offset = records.indexOf(needle, records.indexOf('\n', offset + 1));
  }
}

function findFullNameMatches(nameIndex: string, { words, stateCodes }: NameQuery): Match[] {
  const matches: Match[] = [];
  const bonus = stateCodes ? SCORE_BONUS.fullNameAndState : SCORE_BONUS.fullName;
  scanRecords(nameIndex, `\n ${words.join(' ')}${FIELD_SEPARATOR}`, ([, stateCode = '', rank, offset]) => {
    if (stateCodes?.includes(stateCode) ?? true) {
      matches.push({ placeOffset: Number(offset), score: Number(rank) + bonus });
    }
    return true;
  });
  return matches;
}

function getPartialMatchBonus(name: string, words: string[]): number {
  if (words.length === 0) return SCORE_BONUS.stateAlone;
  return name.startsWith(` ${words.join(' ')}`) ? SCORE_BONUS.namePrefix : SCORE_BONUS.wordPrefixes;
}

function findPartialMatches(nameIndex: string, { words, stateCodes }: NameQuery): Match[] {
  const longestWord = words.reduce((longest, word) => (word.length >= longest.length ? word : longest), '');
  // A state code selects fewer records than a prefix of one or two letters does.
  const needle =
    stateCodes && longestWord.length < 3 ? `${FIELD_SEPARATOR}${stateCodes[0]}` : ` ${longestWord}`;
  const matches: Match[] = [];
  scanRecords(nameIndex, needle, ([name = '', stateCode = '', rank, offset]) => {
    if ((stateCodes?.includes(stateCode) ?? true) && hasWordPrefixes(name, words)) {
      matches.push({ placeOffset: Number(offset), score: Number(rank) + getPartialMatchBonus(name, words) });
    }
    return matches.length < MAXIMUM_PARTIAL_MATCH_COUNT;
  });
  return matches;
}

function findZipCodeOffsets(places: string, zipPrefix: string): number[] {
  const offsets: number[] = [];
  let offset = places.indexOf(`\n${zipPrefix}`);
  while (offset !== -1 && offsets.length < MAXIMUM_RESULT_COUNT && places.startsWith(zipPrefix, offset + 1)) {
    offsets.push(offset + 1);
    offset = places.indexOf('\n', offset + 1);
  }
  return offsets;
}

/**
 * Returns a function that lists the best places for a typed town, installation, county or ZIP code, each optionally
 * followed by a state's code or name. A query longer than `MAXIMUM_QUERY_LENGTH` has no results.
 */
export function createPlaceSearch(gazetteer: Gazetteer): (query: string) => Place[] {
  const stateNames = normalizeStateNames(gazetteer.stateNames);

  const findNameOffsets = (query: string): number[] => {
    const matches = listNameQueries(query, stateNames).flatMap((nameQuery) => [
      ...findFullNameMatches(gazetteer.nameIndex, nameQuery),
      ...(nameQuery.requiresFullName ? [] : findPartialMatches(gazetteer.nameIndex, nameQuery)),
    ]);
    matches.sort((left, right) => right.score - left.score);
    return [...new Set(matches.map((match) => match.placeOffset))].slice(0, MAXIMUM_RESULT_COUNT);
  };

  return (query) => {
    if (query.length > MAXIMUM_QUERY_LENGTH) return [];
    const zipPrefix = extractZipPrefix(query);
    const zipCodeOffsets = zipPrefix ? findZipCodeOffsets(gazetteer.places, zipPrefix) : [];
    const offsets = zipCodeOffsets.length > 0 ? zipCodeOffsets : findNameOffsets(query);
    return offsets.map((offset) => readPlace(gazetteer, offset));
  };
}
