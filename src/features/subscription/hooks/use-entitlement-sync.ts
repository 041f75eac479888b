import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { saveEntitlement, usePremiumStatus } from '@/store/entitlement';

/**
 * Saves the store's entitlement at launch, on return to the foreground, when the saved one expires (it may have
 * renewed) and whenever the store reports a change. An unreachable store changes nothing.
 */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const hasLapsed = usePremiumStatus() === 'lapsed';

  useQuery({
    queryKey: ['entitlement', { hasLapsed }],
    queryFn: async () => {
      const entitlement = await billing.getEntitlement();
      saveEntitlement(entitlement);
      return entitlement;
    },
  });

  useEffect(() => billing.onEntitlementChange(saveEntitlement), [billing]);
}
