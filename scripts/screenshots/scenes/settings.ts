import type { Page } from 'playwright-core';

import { createBackup } from '@/store/backup';
import { profileRecord } from '@/store/profile';
import { allRecords } from '@/store/records';
import { bundledTables } from '@/store/tables/bundled-tables';

import { SAMPLE_PROFILES } from '../../../dev/samples/profiles';
import { chooseFile, press, waitForText } from '../../preview/actions';
import type { Scene } from '../scene';

const TABLES_URL = '/tables/latest.json';

function createTablesScene(name: string, expectedText: string, body?: string): Scene {
  return {
    name,
    settings: { tablesUrl: TABLES_URL },
    height: 1900,
    async prepare(page) {
      // Without a body the request stays pending.
      await page.route(`**${TABLES_URL}`, (route) => body && route.fulfill({ body }));
      await press(page, 'Settings', 'Check now');
      await waitForText(page, expectedText);
    },
  };
}

async function chooseBackup(page: Page, text: string) {
  await press(page, 'Restore a backup');
  await chooseFile(page, 'Choose a file', Buffer.from(text));
}

function createSampleBackup(): string {
  profileRecord.setValue(SAMPLE_PROFILES.maryland.profile);
  return createBackup(allRecords, '2026-09-30');
}

export const scenes: Scene[] = [
  { name: 'settings-bundled', path: 'settings', height: 1900 },
  {
    name: 'settings-offline',
    path: 'settings',
    premium: 'active',
    height: 1900,
    settings: { tablesUrl: TABLES_URL, isOffline: true },
  },
  createTablesScene('settings-checking', 'Checking…'),
  createTablesScene('settings-current', 'up to date', JSON.stringify(bundledTables)),
  createTablesScene(
    'settings-updated',
    'Updated to',
    JSON.stringify({ ...bundledTables, version: '2026.99' }),
  ),
  createTablesScene('settings-failed', 'Still using', '<html>Sign in to Wi-Fi</html>'),
  { name: 'settings-payroll', path: 'settings', prepare: (page) => press(page, /^Payroll office/) },
  { name: 'settings-erase', path: 'settings', prepare: (page) => press(page, 'Erase all data') },
  { name: 'sources-filled', path: 'sources', height: 1200 },
  { name: 'privacy-filled', path: 'privacy' },
  { name: 'restore-empty', path: 'settings', prepare: (page) => press(page, 'Restore a backup') },
  { name: 'restore-error', path: 'settings', prepare: (page) => chooseBackup(page, 'Not a backup') },
  { name: 'restore-preview', path: 'settings', prepare: (page) => chooseBackup(page, createSampleBackup()) },
  {
    name: 'error-boundary',
    settings: { isMenuButtonHidden: false },
    expectedError: 'requested by the dev menu',
    prepare: (page) => press(page, 'Dev menu', 'Show the error screen'),
  },
  { name: 'storage-notice', entries: [['gradestep:positions', '{']] },
  {
    name: 'storage-problems',
    entries: [['gradestep:positions', '{']],
    prepare: (page) => press(page, 'See what to do'),
  },
];
