import { PDFDocument, PDFHexString, StandardFonts } from 'pdf-lib';

import type { TextItem } from '@/domain/statement/parser/rows';

import {
  CELL_PADDING,
  createParagraph,
  FONT_SIZE,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
  ROW_HEIGHT,
  type Page,
} from './layout';
import { DFAS_PAGES } from './providers';

/** Positions every cell of `page`. `measureText` returns a width in points. */
export function layOutPage(page: Page, measureText: (text: string) => number): TextItem[] {
  const rows = page.flatMap(({ columnWidths, rows }) => rows.map((cells) => ({ columnWidths, cells })));
  return rows.flatMap(({ columnWidths, cells }, rowIndex) => {
    let columnRight = PAGE_MARGIN;
    return cells.map((text, columnIndex) => {
      const columnWidth = columnWidths[columnIndex] ?? 0;
      const width = measureText(text);
      const columnLeft = columnRight;
      columnRight += Math.abs(columnWidth);
      const x = columnWidth < 0 ? columnRight - CELL_PADDING - width : columnLeft + CELL_PADDING;
      return { text, x, y: PAGE_MARGIN + (rowIndex + 1) * ROW_HEIGHT, width, height: FONT_SIZE };
    });
  });
}

/** Writes `pages` with pdf-lib. The text is drawn in alphabetical order, so that only positions give the rows. */
export async function writePdf(pages: Page[]): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const page of pages) {
    const pdfPage = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    const items = layOutPage(page, (text) => font.widthOfTextAtSize(text, FONT_SIZE));
    for (const { text, x, y } of items.sort((left, right) => left.text.localeCompare(right.text))) {
      pdfPage.drawText(text, { x, y: PAGE_HEIGHT - y, font, size: FONT_SIZE });
    }
  }
  return document.save();
}

/** pdf-lib cannot encrypt, but a reader asks for a password as soon as the empty one fails these hashes. */
async function writePasswordProtectedPdf(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const { context } = document;
  const hash = PDFHexString.of('ab'.repeat(32));
  document.addPage();
  context.trailerInfo.ID = context.obj([hash, hash]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: hash, U: hash }),
  );
  return document.save({ useObjectStreams: false });
}

/** A writer of a file for each way in which an import can fail. */
export const INVALID_FILE_WRITERS = {
  no_text: () => writePdf([[]]),
  password_protected: writePasswordProtectedPdf,
  damaged: async () => (await writePdf(DFAS_PAGES)).slice(0, 400),
  not_a_pdf: async () => new TextEncoder().encode('GROSS PAY,4318.40'),
  not_a_statement: () =>
    writePdf([[createParagraph('Example Dental invoice', 'Dental cleaning 120.00', 'Total 120.00')]]),
  too_large: async () => new Uint8Array(10 * 1024 * 1024 + 1),
  too_many_pages: () => writePdf(Array.from({ length: 21 }, () => [])),
};
