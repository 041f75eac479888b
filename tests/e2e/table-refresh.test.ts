import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { STORED_TABLES_KEY } from '@/store/tables/active-tables';
import { bundledTables } from '@/store/tables/bundled-tables';

import { findControl, press, waitForText } from '../../scripts/preview/actions';
import { assembleTables } from '../../scripts/tables/assemble-tables';
import { createTableServer } from '../../server/table-server';
import { setUpBrowser } from '../support/browser';

const openApp = setUpBrowser();
const tablesDirectory = mkdtempSync(path.join(tmpdir(), 'gradestep-tables-'));
const server = createTableServer(tablesDirectory);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.closeAllConnections();
  server.close();
  rmSync(tablesDirectory, { recursive: true });
});

function publishTables(tables) {
  writeFileSync(path.join(tablesDirectory, 'latest.json'), JSON.stringify(tables));
}

test('a refresh from the 2025 to the 2026 tables changes the salary and says by how much', async () => {
  // The fixture's version exceeds the bundled one, so that it is the set in use at launch.
  const tables2025 = assembleTables({ version: '2030.1', year: 2025, payYears: [2025] });
  publishTables(tables2025);
  const page = await openApp({
    path: 'calculator',
    settings: { tablesUrl: `http://127.0.0.1:${server.address().port}` },
    entries: [
      [STORED_TABLES_KEY, JSON.stringify({ validatedBy: bundledTables.version, tables: tables2025 })],
    ],
  });
  await findControl(page, /^Salary.*\$111,543$/).waitFor();
  await press(page, 'Home tab', 'Settings');
  await waitForText(page, 'Your tables are up to date.');

  publishTables({ ...bundledTables, version: '2030.2' });
  await press(page, 'Check now');
  await waitForText(page, 'Updated to version 2030.2.');
  await press(page, 'Back');
  await waitForText(page, /^2026 pay tables: \+\$\d+\.\d\d a paycheck$/);
  await press(page, 'Calculator tab');

  expect(await findControl(page, /^Salary/).getAttribute('aria-label')).toContain('$112,657');
});
