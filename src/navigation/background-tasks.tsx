import { useEntitlementSync } from '@/features/subscription/hooks/use-entitlement-sync';

/** Runs the work that continues whichever screen is open. */
export function BackgroundTasks() {
  useEntitlementSync();
  return null;
}
