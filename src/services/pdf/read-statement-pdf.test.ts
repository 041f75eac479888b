import * as providers from '../../../dev/samples/statements/providers';
import { INVALID_FILE_WRITERS, writePdf } from '../../../dev/samples/statements/write-pdf';
import { expectSampleFigures, SAMPLE_LAYOUTS } from '../../../tests/support/statement-figures';
import { readStatementPdf } from './read-statement-pdf';

const TODAY = '2026-10-07';

test.each(SAMPLE_LAYOUTS)(
  'reads the current amounts of $name written by pdf-lib',
  async ({ pages, layout }) => {
    expectSampleFigures(await readStatementPdf(await writePdf(pages), TODAY), layout);
  },
);

test.each(SAMPLE_LAYOUTS)('returns no personal details from $name', async ({ pages }) => {
  const result = await readStatementPdf(await writePdf(pages), TODAY);

  expect(JSON.stringify(result)).not.toMatch(/placeholder|example|0000|111222/i);
});

test.each(['no_text', 'password_protected', 'damaged', 'not_a_pdf', 'not_a_statement', 'too_many_pages'])(
  'reports %s',
  async (status) => {
    expect(await readStatementPdf(await INVALID_FILE_WRITERS[status](), TODAY)).toEqual({ status });
  },
);

test('reads a file of exactly 20 pages', async () => {
  const bytes = await writePdf([...providers.NFC_PAGES, ...Array(19).fill([])]);

  expectSampleFigures(await readStatementPdf(bytes, TODAY), 'nfc');
});

test('reports the progress of each page', async () => {
  const onProgress = jest.fn();

  await readStatementPdf(await writePdf(providers.DFAS_PAGES), TODAY, { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [{ pageNumber: 1, pageCount: 2 }],
    [{ pageNumber: 2, pageCount: 2 }],
  ]);
});

test('stops at the next page once the signal is aborted', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  expect(await readStatementPdf(await writePdf(providers.DFAS_PAGES), TODAY, options)).toEqual({
    status: 'cancelled',
  });
});

test('does not evaluate PDF.js when the module is imported', () => {
  const evaluatePdfJs = jest.fn(() => ({}));

  jest.isolateModules(() => {
    jest.doMock('unpdf/pdfjs', evaluatePdfJs);
    require('./read-statement-pdf');
    jest.dontMock('unpdf/pdfjs');
  });

  expect(evaluatePdfJs).not.toHaveBeenCalled();
});
