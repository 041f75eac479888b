import { NFC_PAGES } from '../../../dev/samples/statements/providers';
import { writePdf } from '../../../dev/samples/statements/write-pdf';

test('loads a document with Expo’s structuredClone, which throws on null options', async () => {
  expect(() => structuredClone({}, null)).toThrow();
  const { loadDocument } = require('./pdfjs');
  const loadingTask = loadDocument(await writePdf(NFC_PAGES));

  expect((await loadingTask.promise).numPages).toBe(1);
  await loadingTask.destroy();
});
