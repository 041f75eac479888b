import memoizeOne from 'memoize-one';
import { useMemo } from 'react';

import type { CivilDate } from '@/domain/dates/civil-date';
import { getPayPeriod } from '@/domain/dates/pay-periods';
import { NO_EXTRA_HOURS, type ExtraHours } from '@/domain/pay/extra-hours';
import { getPremiumHours } from '@/domain/schedule/premium-hours';
import { compareStatement, type StatementComparison } from '@/domain/statement/compare-statement';
import type { Statement } from '@/domain/statement/statement';
import { getFederalRules } from '@/domain/tables/selectors';

import { usePayInputs } from '../profile';
import { useSavedWorkCalendar } from '../schedule/work-calendar';
import { useTables } from '../tables/active-tables';
import { useLatestStatement } from './statements';

const getScheduledHours = memoizeOne(getPremiumHours);
const getComparison = memoizeOne(compareStatement);

/** The work schedule's premium hours in the pay period that ends on `periodEnd`. */
export function useScheduledHours(periodEnd: CivilDate | undefined): ExtraHours {
  const tables = useTables();
  const calendar = useSavedWorkCalendar();
  return useMemo(() => {
    if (periodEnd === undefined) return NO_EXTRA_HOURS;
    const { leaveYear, startDate } = getPayPeriod(periodEnd);
    return getScheduledHours(calendar, getFederalRules(tables, leaveYear).pay, startDate);
  }, [tables, calendar, periodEnd]);
}

export function useStatementComparison(statement: Statement | undefined): StatementComparison | undefined {
  const inputs = usePayInputs();
  const scheduledHours = useScheduledHours(statement?.periodEnd);
  return useMemo(
    () => statement && getComparison(inputs, statement, scheduledHours),
    [inputs, statement, scheduledHours],
  );
}

/** Null when no statement is saved. */
export function useLatestDifferingLineCount(): number | null {
  return useStatementComparison(useLatestStatement())?.differingRows.length ?? null;
}
