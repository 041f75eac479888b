import { readFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceDocumentService } from '@/services/documents.device';

import { INVALID_FILE_WRITERS } from '../../dev/samples/statements/write-pdf';
import { openTab, press, renderApp } from '../support/render-app';

const SAMPLE_BYTES = readFileSync(path.join(__dirname, '../../dev/samples/statements/sample-statement.pdf'));
const ORIGINAL_URI = 'content://documents/statement.pdf';

/** Every file on the phone, by URI. */
const mockFiles = new Map<string, Uint8Array>();
const mockPickDocument = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: (options) => mockPickDocument(options) }));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return { bytes: async () => Uint8Array.from(mockFiles.get(uri)), delete: () => mockFiles.delete(uri) };
  },
}));

/** iOS always returns a temporary copy. Android returns the original, unless asked to copy it to the cache. */
function pickOriginal({ copyToCacheDirectory = true }) {
  const bytes = mockFiles.get(ORIGINAL_URI);
  const copyUris = [
    ...(Platform.OS === 'ios' ? ['file:///tmp/Inbox/statement.pdf'] : []),
    ...(copyToCacheDirectory ? ['file:///cache/DocumentPicker/statement.pdf'] : []),
  ];
  for (const uri of copyUris) mockFiles.set(uri, bytes);
  return { canceled: false, assets: [{ uri: copyUris.at(-1) ?? ORIGINAL_URI, size: bytes.length }] };
}

async function importFile(bytes: Uint8Array) {
  mockFiles.clear();
  mockFiles.set(ORIGINAL_URI, bytes);
  mockPickDocument.mockImplementation(async (options) => pickOriginal(options));
  const app = await renderApp({ premium: 'active' }, { documents: deviceDocumentService });
  await openTab('Tools');
  await press(/^Check a statement/);
  await press('Import PDF');
  return app;
}

test('acceptance check 8: a text PDF prefills the lines, and a difference over $1 is highlighted', async () => {
  await importFile(SAMPLE_BYTES);

  expect(await screen.findByLabelText('Gross pay')).toHaveDisplayValue('4,318.40');
  expect(await screen.findByLabelText('Federal income tax')).toHaveDisplayValue('559.86');
  await press('Save and compare');

  expect(
    await screen.findByLabelText(
      'Federal income tax, statement $559.86, estimate $534.86, differs by +$25.00',
    ),
  ).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, matches$/)).toHaveLength(8);
});

test('acceptance check 8: after an import, only the original file exists and storage holds only figures', async () => {
  const { storageEntries } = await importFile(SAMPLE_BYTES);
  await press('Save and compare');
  await screen.findByText('The PDF was read once and not kept.');

  expect([...mockFiles.keys()]).toEqual([ORIGINAL_URI]);
  expect(storageEntries.get('gradestep:statements').length).toBeLessThan(700);
  // "JVBER" is the PDF signature in Base64.
  expect([...storageEntries.values()].join()).not.toMatch(
    /%PDF|JVBER|PLACEHOLDER|EXAMPLE BANK|000111222|content:/i,
  );
});

test.each([
  ['no_text', 'No readable lines; type them instead'],
  ['password_protected', 'This PDF has a password'],
  ['damaged', 'This PDF is damaged'],
  ['not_a_pdf', 'This file isn’t a PDF'],
  ['not_a_statement', 'This doesn’t look like a pay statement'],
  ['too_large', 'This file is larger than 10 MB'],
  ['too_many_pages', 'This PDF has more than 20 pages'],
])(
  'acceptance check 8: the failure %s shows its message and leaves only the original',
  async (failure, message) => {
    await importFile(await INVALID_FILE_WRITERS[failure]());

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect([...mockFiles.keys()]).toEqual([ORIGINAL_URI]);
  },
);
