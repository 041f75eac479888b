import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatHours, formatShortHours, MARK_STYLES } from '@/components/calendar/schedule-text';
import { formatDate } from '@/components/format';
import {
  Card,
  Deferred,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  SegmentedControl,
  useSheetDraft,
} from '@/components/ui';
import { addDays } from '@/domain/dates/civil-date';
import { getNextPayday } from '@/domain/dates/pay-dates';
import { DAYS_PER_PAY_PERIOD } from '@/domain/dates/pay-periods';
import { getLeaveBalance } from '@/domain/leave/ledger';
import type { LeaveKind } from '@/domain/schedule/day-mark';
import { useToday } from '@/store/clock';
import { useProfile } from '@/store/profile';
import { useLeaveBalances, useLeaveContext, useUseOrLose } from '@/store/trackers/leave';

import { AccrualDateField, AccrualSettings } from '../components/accrual-settings';
import { BalanceCard } from '../components/balance-card';
import { BalanceSheet, type BalanceDraft } from '../components/balance-sheet';
import { FutureBalanceCard } from '../components/future-balance-card';
import { LeaveExplanation } from '../components/leave-explanation';
import { LedgerCard } from '../components/ledger-card';
import { UseOrLoseCard } from '../components/use-or-lose-card';

const KIND_OPTIONS = (['annual', 'sick'] as const).map((value) => ({
  value,
  label: MARK_STYLES[value].label,
}));

export function LeaveTrackerScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const provider = useProfile().payrollProvider;
  const context = useLeaveContext();
  const { annualHours, sickHours } = useLeaveBalances();
  const useOrLose = useUseOrLose();
  const balanceSheet = useSheetDraft<BalanceDraft>();
  const [kind, setKind] = useState<LeaveKind>('annual');
  // Decided once, so that the field stays in place while the user types the date.
  const [asksForServiceDate] = useState(
    !context.serviceComputationDate && !context.settings.annualHoursPerPeriod,
  );

  const balanceHours = kind === 'annual' ? annualHours : sickHours;
  const startingBalance = context.settings[kind];

  function openBalanceSheet() {
    // The latest statement belongs to the period before the one that is paid next.
    const periodEndDate = addDays(
      getNextPayday(addDays(today, 1), provider).period.endDate,
      -DAYS_PER_PAY_PERIOD,
    );
    balanceSheet.open('balances', {
      periodEndDate,
      annualHours: getLeaveBalance(context, 'annual', periodEndDate) ?? 0,
      sickHours: getLeaveBalance(context, 'sick', periodEndDate) ?? 0,
    });
  }

  return (
    <Screen
      title="Leave"
      summary={
        balanceHours === null
          ? undefined
          : { label: `${MARK_STYLES[kind].label} today`, value: formatShortHours(balanceHours) }
      }
    >
      {(annualHours !== null || sickHours !== null) && (
        <SegmentedControl
          accessibilityLabel="Kind of leave"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      )}
      {balanceHours === null || startingBalance === null ? (
        <EmptyState
          icon="sunny-outline"
          title="Know your leave on any day"
          message="Enter the balances from one statement, and your calendar keeps them current."
          action={{ label: 'Enter my balances', onPress: openBalanceSheet }}
        />
      ) : (
        <>
          <BalanceCard context={context} kind={kind} balanceHours={balanceHours} />
          {asksForServiceDate && (
            <Card>
              <AccrualDateField context={context} />
            </Card>
          )}
          {kind === 'annual' && useOrLose && (
            <UseOrLoseCard
              useOrLose={useOrLose}
              onPlanLeave={() => navigation.navigate('Tabs', { screen: 'Schedule' }, { pop: true })}
            />
          )}
          <FutureBalanceCard />
          <SectionHeader title="By pay period" />
          <Deferred>
            <LedgerCard context={context} kind={kind} />
          </Deferred>
          <SectionHeader title="Your details" />
          <ListGroup>
            <ListRow
              icon="document-text-outline"
              title="Correct from a statement"
              subtitle={`From ${formatHours(startingBalance.hours)} on ${formatDate(startingBalance.periodEndDate)}`}
              onPress={openBalanceSheet}
            />
          </ListGroup>
          <AccrualSettings context={context} hasServiceDateField={!asksForServiceDate} />
          <LeaveExplanation context={context} kind={kind} balanceHours={balanceHours} />
        </>
      )}
      <BalanceSheet sheet={balanceSheet} />
    </Screen>
  );
}
