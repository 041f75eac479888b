import type { KeyValueStorage } from '@/services/storage';

import type { DevSettingsStore } from './dev-settings';

export function createMemoryStorage(entries: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

/** Makes writes to `storage` reject while the `storageWritesFail` switch is on. */
export function addWriteFailureSwitch(storage: KeyValueStorage, settings: DevSettingsStore): KeyValueStorage {
  function assertWritable(key: string) {
    if (settings.getState().storageWritesFail)
      throw new Error(`Cannot write ${key}: storageWritesFail is on`);
  }
  return {
    getItem: (key) => storage.getItem(key),
    async setItem(key, value) {
      assertWritable(key);
      await storage.setItem(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      await storage.removeItem(key);
    },
  };
}
