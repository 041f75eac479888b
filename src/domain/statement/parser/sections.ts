import { hasNumber, inferColumns, parseColumns, parseEntries, type Column, type Entry } from './entries';
import { findSection, findTotalKind, type Section } from './labels';
import { findAlignedSpan, joinText, type Row, type Span } from './rows';

const NFC_GROSS_LABEL = 'HOURS & GROSS PAY';

export interface SectionEntry extends Entry {
  section: Section;
  /** False at the top of a later page, where the employee's details can repeat, until a heading or table header. */
  isInTable: boolean;
}

interface Heading extends Span {
  section: Section;
}

function parseHeadings(row: Row): Heading[] {
  return row.cells.flatMap((cell) => {
    const section = findSection(cell.text);
    return section ? [{ ...cell, section }] : [];
  });
}

/** The section that a total row starts. NFC has one table, in which the deductions follow the gross pay. */
function getSectionAfter(entry: Entry, section: Section): Section {
  if (entry.text.includes(NFC_GROSS_LABEL)) return 'deductions';
  return section === 'deductions' && findTotalKind(entry.text) === 'deductions' ? 'totals' : section;
}

/** Assigns every entry to the section above it, because the employer's section repeats the labels of deductions. */
export function splitIntoSections(pages: readonly Row[][]): { entries: SectionEntry[]; leaveRows: Row[] } {
  const entries: SectionEntry[] = [];
  const leaveRows: Row[] = [];
  // More than one when sections are printed side by side.
  let headings: Heading[] = [{ text: '', left: 0, right: 0, section: 'summary' }];
  let columns: Column[] = [];

  for (const rows of pages) {
    let isInTable = false;
    for (const row of rows) {
      const isTextOnly = !hasNumber(row);
      const rowHeadings = isTextOnly ? parseHeadings(row) : [];
      if (rowHeadings.length > 0) {
        headings = rowHeadings;
        columns = [];
        isInTable = true;
      } else if (headings.some(({ section }) => section === 'leave')) {
        leaveRows.push(row);
      }

      if (isTextOnly) {
        const rowColumns = parseColumns(row);
        columns = rowColumns ?? columns;
        isInTable ||= rowColumns !== undefined;
        continue;
      }
      if (joinText(row.words).includes(NFC_GROSS_LABEL) && columns.length === 0) {
        columns = inferColumns(row);
        isInTable = true;
      }
      for (const entry of parseEntries(row, columns)) {
        const heading = findAlignedSpan(entry, headings);
        if (!heading) continue;
        entries.push({ ...entry, section: heading.section, isInTable });
        heading.section = getSectionAfter(entry, heading.section);
      }
    }
  }
  return { entries, leaveRows };
}
