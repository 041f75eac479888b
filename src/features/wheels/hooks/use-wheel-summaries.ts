import { useMemo } from 'react';

import { getYear } from '@/domain/dates/civil-date';
import { resolvePremiumRates } from '@/domain/pay/hourly-rates';
import type { Wheel } from '@/domain/schedule/wheel';
import { summarizeWheel, type WheelSummary } from '@/domain/schedule/wheel-summary';
import { getFederalRules, getPayTable } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { useProfile } from '@/store/profile';
import { useTables } from '@/store/tables/active-tables';

/** One summary for each of `wheels`, at the pay rates of the user's position today. */
export function useWheelSummaries(wheels: readonly Wheel[]): WheelSummary[] {
  const today = useToday();
  const tables = useTables();
  const { position } = useProfile();
  return useMemo(() => {
    const rates = resolvePremiumRates(
      getPayTable(tables, today),
      getFederalRules(tables, getYear(today)).pay,
      position,
    );
    return wheels.map((wheel) => summarizeWheel(wheel, rates, today));
  }, [wheels, tables, position, today]);
}
