import { z } from 'zod';

import { createMemoryStorage } from '../../../dev/storage.fake';
import { createPersistence } from './persistence';
import { createStoredRecord } from './stored-record';

const KEY = 'gradestep:count';

let stopPersistence;
afterEach(() => {
  stopPersistence();
  jest.useRealTimers();
});

function startPersistence(storedText, definition = {}) {
  const entries = new Map(storedText === undefined ? [] : [[KEY, storedText]]);
  const storage = createMemoryStorage(entries);
  const record = createStoredRecord({
    name: 'count',
    label: 'Count',
    schema: z.int(),
    defaultValue: 0,
    ...definition,
  });
  const persistence = createPersistence(storage, [record]);
  stopPersistence = persistence.start();
  const loaded = new Promise((resolve) =>
    persistence.stateStore.subscribe((state) => state.isLoaded && resolve()),
  );
  const getProblem = () => persistence.stateStore.getState().problems.count;
  return { entries, storage, record, persistence, loaded, getProblem };
}

test('a change is written with its version', async () => {
  const { entries, record, persistence, loaded } = startPersistence();
  await loaded;
  record.setValue(5);
  await persistence.flush();
  expect(entries.get(KEY)).toBe('{"version":1,"value":5}');
});

test('nothing is written before loading finishes', async () => {
  const { entries, record, persistence, loaded } = startPersistence('{"version":1,"value":7}');
  record.setValue(1);
  await loaded;
  await persistence.flush();
  expect(entries.get(KEY)).toBe('{"version":1,"value":7}');
});

test('an earlier version passes through each later migration', async () => {
  const migrations = [() => 'skipped', Number, (count) => count * 2];
  const { record, loaded } = startPersistence('{"version":2,"value":"21"}', { migrations });
  await loaded;
  expect(record.getValue()).toBe(42);
});

test.each([
  ['{"version":1,"val', 'unreadable'],
  ['{"version":1,"value":"text"}', 'unreadable'],
  ['{"version":2,"value":3}', 'newer_version'],
])('the stored text %s is reported as %s and never overwritten', async (text, expectedProblem) => {
  const { entries, record, persistence, loaded, getProblem } = startPersistence(text);
  await loaded;
  record.setValue(5);
  await persistence.flush();
  expect([getProblem(), entries.get(KEY)]).toEqual([expectedProblem, text]);
});

test('a quarantined record keeps its old text and is written again', async () => {
  const { entries, record, persistence, loaded } = startPersistence('{');
  await loaded;
  record.setValue(5);
  await persistence.quarantineRecord(record);
  await persistence.flush();
  expect(Object.fromEntries(entries)).toEqual({
    [KEY]: '{"version":1,"value":5}',
    [`${KEY}:quarantine`]: '{',
  });
});

test('a value that fails the schema does not replace the stored one', async () => {
  const { entries, record, persistence, loaded, getProblem } = startPersistence('{"version":1,"value":7}');
  await loaded;
  record.setValue(NaN);
  await persistence.flush();
  expect([getProblem(), entries.get(KEY)]).toEqual(['write_failed', '{"version":1,"value":7}']);
});

test('a failed write is retried automatically', async () => {
  jest.useFakeTimers();
  const { entries, storage, record, loaded, getProblem } = startPersistence();
  await loaded;
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  record.setValue(5);
  await jest.runAllTimersAsync();
  expect([getProblem(), entries.get(KEY)]).toEqual([undefined, '{"version":1,"value":5}']);
});
