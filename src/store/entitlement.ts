import { entitlementSchema, NO_ENTITLEMENT, type Entitlement } from '@/services/billing';

import { useClockStore } from './clock';
import { createStoredRecord } from './persistence/stored-record';

/** The store's last answer, which keeps Premium working offline. */
export const entitlementRecord = createStoredRecord({
  name: 'entitlement',
  label: 'Premium status',
  schema: entitlementSchema,
  defaultValue: NO_ENTITLEMENT,
  isDeviceState: true,
});

/** Keeps the previous plan when Premium has ended, so that a lapse differs from never having subscribed. */
export function saveEntitlement(entitlement: Entitlement): void {
  entitlementRecord.updateValue((previous) =>
    entitlement.premium || entitlement.plan ? entitlement : { ...previous, premium: false },
  );
}

export type PremiumStatus = 'free' | 'active' | 'lapsed';

export function getPremiumStatus(entitlement: Entitlement, nowMilliseconds: number): PremiumStatus {
  if (!entitlement.premium) return entitlement.plan ? 'lapsed' : 'free';
  return entitlement.expiresAt && Date.parse(entitlement.expiresAt) <= nowMilliseconds ? 'lapsed' : 'active';
}

export function usePremiumStatus(): PremiumStatus {
  const entitlement = entitlementRecord.useValue();
  return useClockStore((clock) => getPremiumStatus(entitlement, clock.nowMilliseconds));
}

export function useIsPremium(): boolean {
  return usePremiumStatus() === 'active';
}
