import { createTextSearch, splitWords } from '@/domain/input/match-text';
import { memoizeByIdentity } from '@/domain/tables/memoize';
import type { Tables } from '@/domain/tables/tables-schema';

/** Words of job titles, each with its wording in a series title. */
const TITLE_WORD_REPLACEMENTS = new Map([
  ['it', 'information technology'],
  ['hr', 'human resources'],
  ['rn', 'nursing'],
  ['lawyer', 'attorney'],
  ['doctor', 'physician'],
  ['firefighter', 'fire protection'],
  ['registered', ''],
  ['specialist', ''],
  ['officer', ''],
  ['agent', ''],
]);

const JOB_TITLE_SUFFIX_PATTERN = /^(\w{4,}?)(?:ician|ant|ist|st|er|or|e)$/;

/** A series is named for the field, not the job: "nurse" becomes "nurs", which is a prefix of "Nursing". */
function stemJobTitle(query: string): string {
  return splitWords(query)
    .map((word) => TITLE_WORD_REPLACEMENTS.get(word) ?? word.replace(JOB_TITLE_SUFFIX_PATTERN, '$1'))
    .join(' ')
    .trim();
}

/** Most employees first. A code also matches without its leading zeros and after "GS-". */
export const getSeriesSearch = memoizeByIdentity((tables: Tables) => {
  const options = [...tables.series]
    .sort((left, right) => right.employeeCount - left.employeeCount)
    .map(({ code, title, groupTitle }) => ({
      value: code,
      label: `${code} ${title}`,
      description: groupTitle,
    }));
  const searchTitles = createTextSearch(options, ({ value, label }) => `${label} ${Number(value)} gs`);
  return (query: string) => searchTitles(stemJobTitle(query) || query);
});
