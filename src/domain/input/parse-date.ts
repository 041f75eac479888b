import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { fromLocalDateTime, toLocalDateTime, type CivilDate } from '../dates/civil-date';

/** US order: the month precedes the day unless the month is spelled out or the year is first. */
const DATE_FORMATS = ['M d yyyy', 'yyyy M d', 'MMMM d yyyy', 'd MMMM yyyy', 'MMddyyyy', 'yyyyMMdd'];
const SHORT_YEAR_FORMATS = ['M d yy', 'MMMM d yy', 'd MMMM yy'];
const EARLIEST_YEAR = 1900;
const LATEST_YEAR = 2199;

/**
 * Parses a date as people type it: "6/15/1986", "1986-06-15", "June 15th, 1986", "15 Jun 86".
 * A two-digit year is the one within 50 years of `referenceDate`. Returns null for anything else.
 */
export function parseDate(text: string, referenceDate: CivilDate): CivilDate | null {
  const normalizedText = text
    .replace(/(\d)(?:st|nd|rd|th)\b/gi, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  for (const dateFormat of [...DATE_FORMATS, ...SHORT_YEAR_FORMATS]) {
    const date = parse(normalizedText, dateFormat, toLocalDateTime(referenceDate));
    if (isValid(date) && date.getFullYear() >= EARLIEST_YEAR && date.getFullYear() <= LATEST_YEAR) {
      return fromLocalDateTime(date);
    }
  }
  return null;
}
