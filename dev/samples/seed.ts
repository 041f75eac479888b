import type { CivilDate } from '@/domain/dates/civil-date';
import { NO_ENTITLEMENT, type Entitlement } from '@/services/billing';
import { entitlementRecord, type PremiumStatus } from '@/store/entitlement';
import type { StoredRecord } from '@/store/persistence/stored-record';
import { deductionsRecord, profileRecord } from '@/store/profile';

import type { DevSettings } from '../dev-settings';
import { SAMPLE_PROFILES } from './profiles';

export type StorageEntry = [key: string, text: string];

/** The state in which a test or a screenshot scene starts the app. */
export interface Seed {
  /** Defaults to `arlington`; null is a fresh install. */
  sample?: keyof typeof SAMPLE_PROFILES | null;
  /** Defaults to `free`. */
  premium?: PremiumStatus;
  /** Defaults to 2026-10-07. */
  date?: CivilDate;
  /** From `createEntry`; these replace the sample's entries. */
  entries?: StorageEntry[];
  settings?: Partial<DevSettings>;
}

const ENTITLEMENTS: Record<PremiumStatus, Entitlement> = {
  free: NO_ENTITLEMENT,
  active: { premium: true, plan: 'annual', trial: false, expiresAt: '2036-06-01T12:00:00.000Z' },
  lapsed: { premium: false, plan: 'annual', trial: false, expiresAt: '2026-01-01T12:00:00.000Z' },
};

export function createEntry<Value>(record: StoredRecord<Value>, value: NoInfer<Value>): StorageEntry {
  return [record.storageKey, JSON.stringify(record.encode(value))];
}

export function resolveSeed({ sample = 'arlington', premium = 'free', date = '2026-10-07', ...seed }: Seed) {
  const entitlement = ENTITLEMENTS[premium];
  const sampleEntries = sample
    ? [
        createEntry(profileRecord, SAMPLE_PROFILES[sample].profile),
        createEntry(deductionsRecord, SAMPLE_PROFILES[sample].deductions),
      ]
    : [];
  const settings: Partial<DevSettings> = {
    date,
    storeEntitlement: entitlement,
    tablesUrl: null,
    isMenuButtonHidden: true,
    ...seed.settings,
  };
  return {
    settings,
    entries: [...sampleEntries, createEntry(entitlementRecord, entitlement), ...(seed.entries ?? [])],
  };
}
