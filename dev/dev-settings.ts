import { createStore, type StoreApi } from 'zustand';

import type { CivilDate } from '@/domain/dates/civil-date';
import { NO_ENTITLEMENT, type Entitlement } from '@/services/billing';

export type PurchaseOutcome = 'success' | 'pending' | 'cancelled' | 'refused';

/** The switches that the fakes read. The dev menu, tests and screenshot scenes set them. */
export interface DevSettings {
  /** Replaces the phone's date. */
  date?: CivilDate;
  /** Replaces the address of the local table server; null disables the table refresh. */
  tablesUrl?: string | null;
  isOffline: boolean;
  /** The subscription as the fake store knows it. */
  storeEntitlement: Entitlement;
  purchaseOutcome: PurchaseOutcome;
  offersTrial: boolean;
  isStoreSlow: boolean;
  isStoreUnreachable: boolean;
  isCalendarDenied: boolean;
  calendarFailsMidway: boolean;
  areNotificationsDenied: boolean;
  storageWritesFail: boolean;
  picksSampleStatement: boolean;
  isMenuButtonHidden: boolean;
}

export const DEV_SETTINGS_KEY = 'dev:settings';

export type DevSettingsStore = StoreApi<DevSettings>;

export function createDevSettingsStore(overrides: Partial<DevSettings> = {}): DevSettingsStore {
  return createStore<DevSettings>(() => ({
    isOffline: false,
    storeEntitlement: NO_ENTITLEMENT,
    purchaseOutcome: 'success',
    offersTrial: true,
    isStoreSlow: false,
    isStoreUnreachable: false,
    isCalendarDenied: false,
    calendarFailsMidway: false,
    areNotificationsDenied: false,
    storageWritesFail: false,
    picksSampleStatement: false,
    isMenuButtonHidden: false,
    ...overrides,
  }));
}
