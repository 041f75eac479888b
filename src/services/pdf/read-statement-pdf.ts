import type { CivilDate } from '@/domain/dates/civil-date';
import { parseStatement, type ParseResult } from '@/domain/statement/parser/parse-statement';

import { readPdfText, type PdfFailure, type PdfReadOptions } from './read-pdf-text';

export const MAXIMUM_PDF_MEGABYTES = 10;
export const MAXIMUM_PDF_BYTES = MAXIMUM_PDF_MEGABYTES * 1024 * 1024;

/** Returns only the statement's figures; the document's text does not leave this function. */
export async function readStatementPdf(
  bytes: Uint8Array,
  today: CivilDate,
  options?: PdfReadOptions,
): Promise<ParseResult | { status: PdfFailure | 'cancelled' }> {
  const text = await readPdfText(bytes, options);
  return text.status === 'read' ? parseStatement(text.pages, today) : text;
}
