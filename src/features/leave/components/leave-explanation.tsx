import { formatHours, formatShortHours } from '@/components/calendar/schedule-text';
import { formatDate } from '@/components/format';
import { ArithmeticDisclosure, Assumptions } from '@/components/tools';
import type { LeaveContext } from '@/domain/leave/accrual';
import { sumLedgerChanges } from '@/domain/leave/ledger';
import type { LeaveKind } from '@/domain/schedule/day-mark';
import { useToday } from '@/store/clock';

function describeAccrualRule({ rules }: LeaveContext, kind: LeaveKind): string {
  if (kind === 'sick') {
    return `Each pay period earns ${formatHours(rules.sickHoursPerPeriod)}, with no ceiling (5 U.S.C. 6307).`;
  }
  const tierTexts = rules.annualAccrualTiers.map(
    ({ minimumServiceYears, hoursPerPeriod, lastPeriodHours }) => {
      const serviceText = minimumServiceYears > 0 ? `after ${minimumServiceYears} years` : 'at first';
      const lastPeriodText =
        lastPeriodHours === hoursPerPeriod ? '' : ` (${lastPeriodHours} in the year’s last period)`;
      return `${formatHours(hoursPerPeriod)} ${serviceText}${lastPeriodText}`;
    },
  );
  return `Each pay period earns ${tierTexts.join(', ')} (5 U.S.C. 6303).`;
}

interface LeaveExplanationProps {
  context: LeaveContext;
  kind: LeaveKind;
  balanceHours: number;
}

export function LeaveExplanation({ context, kind, balanceHours }: LeaveExplanationProps) {
  const { earnedHours, usedHours, forfeitedHours } = sumLedgerChanges(context, kind, useToday());
  const startingBalance = context.settings[kind];
  if (!startingBalance) return null;
  return (
    <>
      <ArithmeticDisclosure
        rows={[
          {
            label: `Balance on ${formatDate(startingBalance.periodEndDate)}`,
            value: formatShortHours(startingBalance.hours),
          },
          { label: 'Earned since', value: `+${formatShortHours(earnedHours)}` },
          { label: 'Marked on your calendar', value: formatShortHours(-usedHours) },
          forfeitedHours > 0 && {
            label: 'Forfeited above the ceiling',
            value: formatShortHours(-forfeitedHours),
          },
          { label: 'Balance today', value: formatShortHours(balanceHours), isResult: true },
        ]}
        source={describeAccrualRule(context, kind)}
      />
      <Assumptions
        items={[
          'You work full time, with no unpaid leave.',
          'Leave is earned on a pay period’s last day. Days off and holidays are never charged.',
          kind === 'annual' && 'Hours above your ceiling are lost when a new leave year starts.',
        ]}
      />
    </>
  );
}
