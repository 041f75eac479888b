import { createBackup, parseBackup } from '@/store/backup';
import { createPersistence } from '@/store/persistence/persistence';
import { allRecords } from '@/store/records';

import { createMemoryStorage } from '../../dev/storage.fake';
import storedDataV1 from '../fixtures/stored-data-v1.json';

let stopPersistence;
afterEach(() => stopPersistence());

async function loadFixture() {
  const entries = Object.entries(storedDataV1).map(([key, envelope]) => [key, JSON.stringify(envelope)]);
  const persistence = createPersistence(createMemoryStorage(new Map(entries)), allRecords);
  stopPersistence = persistence.start();
  await new Promise((resolve) => persistence.stateStore.subscribe((state) => state.isLoaded && resolve()));
}

async function exportBackup() {
  await loadFixture();
  return createBackup(allRecords, '2027-01-10');
}

function parseText(text) {
  return parseBackup(new TextEncoder().encode(text), allRecords);
}

async function parseEditedBackup(editBackup) {
  const backup = JSON.parse(await exportBackup());
  editBackup(backup);
  return parseText(JSON.stringify(backup));
}

test.each(allRecords.map((record) => [record.name, record]))(
  'the version 1 record %s opens whole',
  async (_, record) => {
    await loadFixture();
    expect({ value: record.getValue() }).toMatchObject({ value: storedDataV1[record.storageKey].value });
  },
);

test('a backup round trip restores every record that is not device state', async () => {
  const { backup } = parseText(await exportBackup());
  const userRecords = allRecords.filter((record) => !record.isDeviceState);
  expect(backup.items).toEqual(userRecords.map((record) => ({ record, value: record.getValue() })));
});

test('a backup does not carry the entitlement', async () => {
  expect(JSON.parse(await exportBackup()).records).not.toHaveProperty('entitlement');
});

test('a backup that an editor saved with a byte order mark and CRLF line ends still opens', async () => {
  const text = JSON.stringify(JSON.parse(await exportBackup()), null, 2).replaceAll('\n', '\r\n');
  expect(parseText(`\uFEFF${text}`).error).toBeUndefined();
});

test('a truncated backup is refused', async () => {
  expect(parseText((await exportBackup()).slice(0, -20)).error).toEqual({ code: 'not_a_backup' });
});

test('a backup with a damaged record is refused, and the record is named', async () => {
  const { error } = await parseEditedBackup((backup) => (backup.records.marks.value[0].date = '10/1/2026'));
  expect(error).toEqual({ code: 'damaged', recordLabel: 'Calendar marks' });
});

test('a backup with a misspelled field is refused instead of taking that field’s default', async () => {
  const { error } = await parseEditedBackup(({ records }) => {
    records.deductions.value.W4 = records.deductions.value.w4;
    delete records.deductions.value.w4;
  });
  expect(error).toEqual({ code: 'damaged', recordLabel: 'Deductions and W-4' });
});

test.each([
  ['file version', (backup) => backup.version++],
  ['record version', (backup) => backup.records.profile.version++],
  ['record name', (backup) => (backup.records.futureFeature = { version: 1, value: [] })],
])('a backup with a newer %s asks for an app update', async (_, editBackup) => {
  expect((await parseEditedBackup(editBackup)).error).toEqual({ code: 'newer_version' });
});
