import type { Page } from 'playwright-core';

import type { Statement } from '@/domain/statement/statement';
import { statementsRecord } from '@/store/statements/statements';

import { createEntry } from '../../../dev/samples/seed';
import { createParagraph, createTable } from '../../../dev/samples/statements/layout';
import { createSampleHistory, createSampleStatement } from '../../../dev/samples/statements/saved-statements';
import { INVALID_FILE_WRITERS, writePdf } from '../../../dev/samples/statements/write-pdf';
import { chooseFile, enterText, press, waitForText } from '../../preview/actions';
import type { Scene } from '../scene';

const LIST = { premium: 'active', path: 'statements' } as const;
const HISTORY_ENTRIES = [createEntry(statementsRecord, createSampleHistory(260))];

const UNRECOGNIZED_LINE_PAGE = [
  createParagraph('Gross pay 4,318.40', 'Net pay 2,688.78', 'Deductions'),
  createTable([150, -70], 'Federal tax; 559.86', 'Parking garage; 45.00', 'Medicare; 60.77'),
];

function createResultScene(state: string, statement: Statement, scene: Partial<Scene> = {}): Scene {
  const entries = [createEntry(statementsRecord, [statement])];
  return { ...LIST, name: `statement-${state}`, path: `statements/${statement.id}`, entries, ...scene };
}

async function importFile(page: Page, bytes: Uint8Array) {
  await chooseFile(page, 'Import PDF', Buffer.from(bytes));
}

async function importUnrecognizedLine(page: Page) {
  await importFile(page, await writePdf([UNRECOGNIZED_LINE_PAGE]));
  await waitForText(page, 'Review the lines');
}

export const scenes: Scene[] = [
  { ...LIST, name: 'statement-list-empty' },
  { ...LIST, name: 'statement-list', entries: HISTORY_ENTRIES },
  { ...LIST, name: 'statement-list-lapsed', premium: 'lapsed', entries: HISTORY_ENTRIES },
  { ...LIST, name: 'statement-list-locked', premium: 'free' },
  {
    ...LIST,
    name: 'statement-import-progress',
    prepare: (page) => Promise.all([page.waitForEvent('filechooser'), press(page, 'Import PDF')]),
  },
  ...Object.entries(INVALID_FILE_WRITERS).map(([failure, writeFile]): Scene => ({
    ...LIST,
    name: `statement-import-${failure.replaceAll('_', '-')}`,
    async prepare(page) {
      await importFile(page, await writeFile());
      await page.getByRole('alert').waitFor();
    },
  })),
  {
    ...LIST,
    name: 'statement-review',
    height: 1750,
    settings: { picksSampleStatement: true },
    async prepare(page) {
      await press(page, 'Import PDF');
      await waitForText(page, 'Review the lines');
    },
  },
  { ...LIST, name: 'statement-review-unrecognized', height: 1000, prepare: importUnrecognizedLine },
  {
    ...LIST,
    name: 'statement-review-classify',
    async prepare(page) {
      await importUnrecognizedLine(page);
      await press(page, 'Choose what it is');
    },
  },
  { ...LIST, name: 'statement-form', prepare: (page) => press(page, 'Type lines') },
  {
    ...LIST,
    name: 'statement-form-errors',
    async prepare(page) {
      await press(page, 'Type lines');
      await enterText(page, 'Pay period end', '10/9/2026');
      await press(page, 'Save and compare');
    },
  },
  createResultScene('result', createSampleStatement({ federal_tax: 559_86 }), { height: 1100 }),
  createResultScene('result-match', createSampleStatement()),
  createResultScene('result-applied', createSampleStatement({ federal_tax: 559_86 }), {
    prepare: (page) => press(page, 'Use $25 extra on my W-4'),
  }),
  createResultScene(
    'result-several',
    createSampleStatement({
      tsp_traditional: 431_84,
      federal_tax: 487_36,
      state_tax: 184_82,
      dental: 21_50,
      local_tax: 30_00,
      fers: 100_00,
    }),
    { height: 1500 },
  ),
  createResultScene('result-unbalanced', {
    ...createSampleStatement({ fehb: 0 }),
    net: createSampleStatement().net,
  }),
  createResultScene('result-missing', createSampleStatement(), { path: 'statements/deleted' }),
];
