import type { BillingService } from './billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('No store is connected to BillingService'));
}

/** Reports the store as unavailable and grants nothing. docs/releasing.md explains how to connect a store. */
export const unavailableBillingService: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  onEntitlementChange: () => () => {},
};
