import { createStore } from 'zustand';

import type { KeyValueStorage } from '@/services/storage';

import type { DecodeResult, StoredRecord } from './stored-record';

type AnyRecord = StoredRecord<unknown>;

export type RecordProblem = 'unreadable' | 'newer_version' | 'write_failed';

interface PersistenceState {
  isLoaded: boolean;
  /** Keyed by record name. A record that failed to load is not written until its problem is resolved. */
  problems: Readonly<Record<string, RecordProblem | undefined>>;
}

const WRITE_RETRY_MILLISECONDS = 15_000;

export type Persistence = ReturnType<typeof createPersistence>;

function getQuarantineKey(record: AnyRecord): string {
  return `${record.storageKey}:quarantine`;
}

/** Loads `records` from `storage` and writes each one back when it changes. */
export function createPersistence(storage: KeyValueStorage, records: readonly AnyRecord[]) {
  const stateStore = createStore<PersistenceState>(() => ({ isLoaded: false, problems: {} }));
  const unsavedRecords = new Set<AnyRecord>();
  let writeQueue = Promise.resolve();
  let writeTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function setProblem(record: AnyRecord, problem: RecordProblem | undefined) {
    const { problems } = stateStore.getState();
    if (problems[record.name] !== problem)
      stateStore.setState({ problems: { ...problems, [record.name]: problem } });
  }

  function hasLoadProblem(record: AnyRecord): boolean {
    const problem = stateStore.getState().problems[record.name];
    return problem === 'unreadable' || problem === 'newer_version';
  }

  async function readRecord(record: AnyRecord): Promise<DecodeResult<unknown>> {
    try {
      const text = await storage.getItem(record.storageKey);
      return text === null
        ? { status: 'valid', value: record.defaultValue }
        : record.decode(JSON.parse(text));
    } catch {
      return { status: 'unreadable' };
    }
  }

  async function loadRecord(record: AnyRecord) {
    const result = await readRecord(record);
    record.setValue(result.status === 'valid' ? result.value : record.defaultValue);
    setProblem(record, result.status === 'valid' ? undefined : result.status);
  }

  async function writeRecord(record: AnyRecord) {
    unsavedRecords.delete(record);
    try {
      const value = record.getValue();
      if (value === record.defaultValue) await storage.removeItem(record.storageKey);
      else await storage.setItem(record.storageKey, JSON.stringify(record.encode(value)));
      setProblem(record, undefined);
    } catch {
      unsavedRecords.add(record);
      setProblem(record, 'write_failed');
      scheduleWrite(WRITE_RETRY_MILLISECONDS);
    }
  }

  /** Writes every unsaved record. Resolves to false when a write failed. */
  async function flush(): Promise<boolean> {
    clearTimeout(writeTimeoutId);
    writeQueue = writeQueue.then(async () => {
      for (const record of [...unsavedRecords]) await writeRecord(record);
    });
    await writeQueue;
    return !Object.values(stateStore.getState().problems).includes('write_failed');
  }

  function scheduleWrite(delayMilliseconds: number) {
    clearTimeout(writeTimeoutId);
    writeTimeoutId = setTimeout(() => void flush(), delayMilliseconds);
  }

  function markUnsaved(record: AnyRecord) {
    if (!stateStore.getState().isLoaded || hasLoadProblem(record)) return;
    unsavedRecords.add(record);
    // A zero delay lets the interaction render before the value is validated and serialised.
    scheduleWrite(0);
  }

  return {
    stateStore,
    records,
    flush,

    /** The records whose value in memory is the user's data, and not a default standing in for unreadable data. */
    listLoadedRecords: () => records.filter((record) => !hasLoadProblem(record)),

    /** Loads every record, then saves changes. Returns the stop function. */
    start(): () => void {
      const unsubscribeFunctions = records.map((record) => record.subscribe(() => markUnsaved(record)));
      void Promise.all(records.map(loadRecord)).then(() => stateStore.setState({ isLoaded: true }));
      return () => {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        clearTimeout(writeTimeoutId);
      };
    },

    /** Repeats every failed read and write. */
    async retry(): Promise<void> {
      await Promise.all(records.filter(hasLoadProblem).map(loadRecord));
      await flush();
    },

    /** Copies a record that failed to load to its quarantine key, so that the record can be written again. */
    async quarantineRecord(record: AnyRecord): Promise<void> {
      if (!hasLoadProblem(record)) return;
      const text = await storage.getItem(record.storageKey);
      if (text !== null) await storage.setItem(getQuarantineKey(record), text);
      setProblem(record, undefined);
      markUnsaved(record);
    },

    /** Deletes `recordsToErase` with their quarantined copies. Resolves to false when a write failed. */
    async erase(recordsToErase: readonly AnyRecord[]): Promise<boolean> {
      await Promise.all(recordsToErase.map((record) => storage.removeItem(getQuarantineKey(record))));
      for (const record of recordsToErase) {
        setProblem(record, undefined);
        record.setValue(record.defaultValue);
        unsavedRecords.add(record);
      }
      return flush();
    },
  };
}
