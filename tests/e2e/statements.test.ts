import { readStatementPdf } from '@/services/pdf/read-statement-pdf';
import { statementsRecord } from '@/store/statements/statements';

import { createEntry } from '../../dev/samples/seed';
import { CELL_PADDING, FONT_SIZE, type Page, type Table } from '../../dev/samples/statements/layout';
import { NFC_PAGES } from '../../dev/samples/statements/providers';
import { createSampleHistory } from '../../dev/samples/statements/saved-statements';
import { chooseFile, press, waitForText } from '../../scripts/preview/actions';
import { launchChromium } from '../../scripts/preview/chromium';
import { setUpBrowser } from '../support/browser';
import { expectSampleFigures, SAMPLE_LAYOUTS } from '../support/statement-figures';

const openApp = setUpBrowser();

let printBrowser;
beforeAll(async () => {
  printBrowser = await launchChromium();
});
afterAll(() => printBrowser.close());

/** The first row is bold and centred, as a browser prints table headers, unlike the output of `writePdf`. */
function renderTable({ columnWidths, rows }: Table): string {
  const renderRow = (cells: string[], rowIndex: number) =>
    columnWidths.map((width, index) => {
      const tag = rowIndex === 0 && columnWidths.length > 1 ? 'th' : 'td';
      const alignment = tag === 'td' && width < 0 ? 'text-align: right' : '';
      return `<${tag} style="width: ${Math.abs(width) - 2 * CELL_PADDING}pt; ${alignment}">${cells[index] ?? ''}</${tag}>`;
    });
  return `<table>${rows.map((cells, index) => `<tr>${renderRow(cells, index).join('')}</tr>`).join('')}</table>`;
}

async function printPdf(pages: Page[]): Promise<Buffer> {
  const page = await printBrowser.newPage();
  await page.setContent(`
    <style>
      table { border-collapse: collapse; font: ${FONT_SIZE}pt sans-serif }
      td, th { padding: 2pt ${CELL_PADDING}pt; white-space: nowrap }
      section + section { break-before: page }
    </style>
    ${pages.map((tables) => `<section>${tables.map(renderTable).join('')}</section>`).join('')}`);
  return page.pdf({ format: 'Letter' });
}

test.each(SAMPLE_LAYOUTS)(
  'reads the current amounts of $name printed by Chromium',
  async ({ pages, layout }) => {
    expectSampleFigures(await readStatementPdf(Uint8Array.from(await printPdf(pages)), '2026-10-07'), layout);
  },
);

test('an imported statement is compared, explained and still listed after a reload', async () => {
  const page = await openApp({ premium: 'active', path: 'statements' });
  await chooseFile(page, 'Import PDF', await printPdf(NFC_PAGES));
  await waitForText(page, 'Read 8 deductions from your NFC statement');
  await press(page, 'Save and compare');
  await waitForText(page, 'You were paid $25.00 less');

  await press(page, 'Use $25 extra on my W-4', 'Back');
  await page.reload();

  await waitForText(page, 'Your statement matches');
});

test('the dev menu makes the sample statement importable', async () => {
  const page = await openApp({
    premium: 'active',
    path: 'statements',
    settings: { isMenuButtonHidden: false },
  });
  await press(page, 'Dev menu', 'Import PDF picks the sample statement');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await press(page, 'Import PDF');

  await waitForText(page, 'Read 8 deductions from your DFAS statement');
});

test('a list of 260 statements renders only the rows near the viewport', async () => {
  const entries = [createEntry(statementsRecord, createSampleHistory(260))];
  const page = await openApp({ premium: 'active', path: 'statements', entries });
  await waitForText(page, 'Period 13');

  expect(await page.getByText('net pay').count()).toBeLessThan(40);
});
