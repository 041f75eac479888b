import { useRef, useState } from 'react';

import { showToast } from '@/components/ui';
import type { Entitlement, Plan } from '@/services/billing';
import { playSuccessHaptic } from '@/services/haptics';
import { useServices } from '@/services/services';
import { getPremiumStatus, saveEntitlement } from '@/store/entitlement';

export type PurchaseStatus =
  | 'idle'
  | 'purchasing'
  | 'restoring'
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'unreachable'
  | 'nothing_to_restore';

/** Success has no status: the saved entitlement changes, and the paywall's owner reacts to that. */
export function usePurchase() {
  const { billing, clock } = useServices();
  const [status, setStatus] = useState<PurchaseStatus>('idle');
  const latestRequestId = useRef(0);

  async function runRequest(busyStatus: PurchaseStatus, request: () => Promise<PurchaseStatus>) {
    const requestId = ++latestRequestId.current;
    setStatus(busyStatus);
    const resultStatus = await request().catch((): PurchaseStatus => 'unreachable');
    if (requestId === latestRequestId.current) setStatus(resultStatus);
  }

  function saveIfActive(entitlement: Entitlement): boolean {
    const isActive = getPremiumStatus(entitlement, clock.getNow().getTime()) === 'active';
    if (!isActive) return false;
    saveEntitlement(entitlement);
    playSuccessHaptic();
    showToast(entitlement.trial ? 'Premium is on. Enjoy your free trial.' : 'Premium is on');
    return true;
  }

  return {
    status,

    purchase: (plan: Plan) =>
      runRequest('purchasing', async () => {
        const result = await billing.purchase(plan);
        if (result === 'cancelled' || result === 'pending') return result;
        return result !== 'error' && saveIfActive(result) ? 'idle' : 'refused';
      }),

    restore: () =>
      runRequest('restoring', async () =>
        saveIfActive(await billing.restore()) ? 'idle' : 'nothing_to_restore',
      ),

    /** Stops waiting. A purchase that completes afterwards is still saved. */
    cancel() {
      latestRequestId.current++;
      setStatus(status === 'purchasing' ? 'cancelled' : 'idle');
    },
  };
}
