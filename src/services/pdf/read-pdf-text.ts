import type { PDFPageProxy } from 'unpdf/pdfjs';

import type { TextItem } from '@/domain/statement/parser/rows';

export const MAXIMUM_PDF_PAGE_COUNT = 20;

const PDF_SIGNATURE = '%PDF-';
/** Readers accept the signature anywhere in this many leading bytes. */
const SIGNATURE_SEARCH_LENGTH = 1024;

export type PdfFailure = 'not_a_pdf' | 'password_protected' | 'damaged' | 'too_many_pages';

type PdfText = { status: 'read'; pages: TextItem[][] } | { status: PdfFailure | 'cancelled' };

export interface PdfProgress {
  pageNumber: number;
  pageCount: number;
}

export interface PdfReadOptions {
  signal?: AbortSignal;
  /** Called before each page is read. */
  onProgress?: (progress: PdfProgress) => void;
}

/** PDF.js runs on the JavaScript thread in microtasks, which would block rendering and touches. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function readPageText(page: PDFPageProxy): Promise<TextItem[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item)) return [];
    const [x, y] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]);
    return [{ text: item.str, x, y, width: item.width, height: item.height }];
  });
}

/** Extracts the text of every page, with positions, in memory. */
export async function readPdfText(
  bytes: Uint8Array,
  { signal, onProgress }: PdfReadOptions = {},
): Promise<PdfText> {
  const leadingText = String.fromCharCode(...bytes.subarray(0, SIGNATURE_SEARCH_LENGTH));
  if (!leadingText.includes(PDF_SIGNATURE)) return { status: 'not_a_pdf' };

  await yieldToEventLoop();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- PDF.js is evaluated on the first import only.
  const { loadDocument }: typeof import('./pdfjs') = require('./pdfjs');
  const loadingTask = loadDocument(bytes);
  try {
    const document = await loadingTask.promise;
    const pageCount = document.numPages;
    if (pageCount > MAXIMUM_PDF_PAGE_COUNT) return { status: 'too_many_pages' };

    const pages: TextItem[][] = [];
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      onProgress?.({ pageNumber, pageCount });
      await yieldToEventLoop();
      if (signal?.aborted) return { status: 'cancelled' };
      pages.push(await readPageText(await document.getPage(pageNumber)));
    }
    return { status: 'read', pages };
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    return { status: needsPassword ? 'password_protected' : 'damaged' };
  } finally {
    await loadingTask.destroy();
  }
}
