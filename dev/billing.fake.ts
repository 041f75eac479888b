import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { toCents } from '@/domain/money/cents';
import type { BillingService, Entitlement, Plan } from '@/services/billing';
import type { Clock } from '@/services/clock';

import type { DevSettingsStore } from './dev-settings';

const TRIAL_DAYS = 3;
const SLOW_RESPONSE_MILLISECONDS = 6000;
const MONTHS_BY_PLAN: Record<Plan, number> = { monthly: 1, annual: 12 };

export interface FakeBillingService extends BillingService {
  /** Starts a subscription as the store would, such as when a pending purchase is approved. */
  grantSubscription(plan: Plan): Entitlement;
  expireSubscription(): void;
}

export function createFakeBillingService(settings: DevSettingsStore, clock: Clock): FakeBillingService {
  function getTrialDays(plan: Plan): number {
    const { offersTrial, storeEntitlement } = settings.getState();
    return plan === 'annual' && offersTrial && !storeEntitlement.plan ? TRIAL_DAYS : 0;
  }

  /** Applies the slow and unreachable switches. Turning the slow switch off ends the delay at once. */
  async function waitForStore(): Promise<void> {
    const { isStoreSlow, isStoreUnreachable, isOffline } = settings.getState();
    if (isStoreUnreachable || isOffline) throw new Error('The fake store is unreachable');
    if (!isStoreSlow) return;
    await new Promise<void>((resolve) => {
      const timeoutId = setTimeout(finishDelay, SLOW_RESPONSE_MILLISECONDS);
      const unsubscribe = settings.subscribe((state) => {
        if (!state.isStoreSlow) finishDelay();
      });
      function finishDelay() {
        clearTimeout(timeoutId);
        unsubscribe();
        resolve();
      }
    });
  }

  async function getEntitlement(): Promise<Entitlement> {
    await waitForStore();
    return settings.getState().storeEntitlement;
  }

  function grantSubscription(plan: Plan): Entitlement {
    const trialDays = getTrialDays(plan);
    const now = clock.getNow();
    const expiry = trialDays > 0 ? addDays(now, trialDays) : addMonths(now, MONTHS_BY_PLAN[plan]);
    const storeEntitlement = { premium: true, plan, trial: trialDays > 0, expiresAt: expiry.toISOString() };
    settings.setState({ storeEntitlement });
    return storeEntitlement;
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    grantSubscription,

    async getProducts() {
      await waitForStore();
      return [
        { plan: 'monthly', price: toCents(2.99), trialDays: getTrialDays('monthly') },
        { plan: 'annual', price: toCents(19.99), trialDays: getTrialDays('annual') },
      ];
    },

    async purchase(plan) {
      await waitForStore();
      const { purchaseOutcome } = settings.getState();
      if (purchaseOutcome === 'success') return grantSubscription(plan);
      return purchaseOutcome === 'refused' ? 'error' : purchaseOutcome;
    },

    onEntitlementChange: (listener) =>
      settings.subscribe((state, previousState) => {
        if (state.storeEntitlement !== previousState.storeEntitlement) listener(state.storeEntitlement);
      }),

    expireSubscription() {
      settings.setState(({ storeEntitlement }) => ({
        storeEntitlement: { ...storeEntitlement, premium: false, expiresAt: clock.getNow().toISOString() },
      }));
    },
  };
}
