import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { fromLocalDateTime } from '@/domain/dates/civil-date';
import { useServices } from '@/services/services';
import { checkTables, type TableCheckResult } from '@/store/tables/check-tables';

const MILLISECONDS_PER_HOUR = 3_600_000;
const CHECK_INTERVAL_MILLISECONDS = 7 * 24 * MILLISECONDS_PER_HOUR;
const RETRY_INTERVAL_MILLISECONDS = MILLISECONDS_PER_HOUR;

export type TableCheckState = TableCheckResult | { status: 'unconfigured' | 'offline' | 'checking' };

function getNextCheckDelay({ state }: { state: { data?: TableCheckResult } }): number {
  return state.data?.status === 'failed' ? RETRY_INTERVAL_MILLISECONDS : CHECK_INTERVAL_MILLISECONDS;
}

/** Undefined until the network service has answered. */
function useIsConnected(): boolean | undefined {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState<boolean>();
  useEffect(() => network.subscribe(setIsConnected), [network]);
  return isConnected;
}

/**
 * Checks for new tables at launch and then weekly, also on return to the foreground and on reconnection.
 * Every caller shares one query.
 */
export function useTableCheck(): { state: TableCheckState; checkNow: () => void } {
  const { tableSource, storage, clock } = useServices();
  const isConnected = useIsConnected();
  const query = useQuery({
    queryKey: ['tables'],
    queryFn: tableSource
      ? () => checkTables(tableSource, storage, fromLocalDateTime(clock.getNow()))
      : skipToken,
    enabled: isConnected === true,
    staleTime: getNextCheckDelay,
    refetchInterval: getNextCheckDelay,
  });

  function getState(): TableCheckState {
    if (!tableSource) return { status: 'unconfigured' };
    if (isConnected === false) return { status: 'offline' };
    if (query.isFetching || query.isPending) return { status: 'checking' };
    return query.isError ? { status: 'failed', reason: 'invalid' } : query.data;
  }

  return { state: getState(), checkNow: () => void query.refetch({ cancelRefetch: false }) };
}
