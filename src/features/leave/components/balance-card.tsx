import { formatHours, formatShortHours, MARK_STYLES } from '@/components/calendar/schedule-text';
import { formatNumber } from '@/components/format';
import { Badge, CardHeader, HeroCard, Notice, StatRow, Text } from '@/components/ui';
import { getPayPeriod } from '@/domain/dates/pay-periods';
import { getAccrualHours, type LeaveContext } from '@/domain/leave/accrual';
import { getLeaveOutlook } from '@/domain/leave/ledger';
import type { LeaveKind } from '@/domain/schedule/day-mark';
import { useToday } from '@/store/clock';
import { typography } from '@/theme';

export function BalanceCard({
  context,
  kind,
  balanceHours,
}: {
  context: LeaveContext;
  kind: LeaveKind;
  balanceHours: number;
}) {
  const today = useToday();
  const period = getPayPeriod(today);
  const { plannedHours, yearEndHours, forfeitedHours } = getLeaveOutlook(context, kind, today);
  return (
    <>
      <HeroCard>
        <CardHeader title={MARK_STYLES[kind].label} trailing={<Badge label="Today" />} />
        <Text variant="amount" color={balanceHours < 0 ? 'danger' : 'text'}>
          {formatNumber(balanceHours)}
          <Text
            variant="amount"
            color="textMuted"
            style={{ fontSize: typography.figure.fontSize, letterSpacing: 0 }}
          >
            {balanceHours === 1 ? ' hour' : ' hours'}
          </Text>
        </Text>
        <StatRow
          stats={[
            {
              label: 'This pay period',
              value: `+${formatShortHours(getAccrualHours(context, kind, period))}`,
            },
            { label: 'Planned', value: formatShortHours(plannedHours) },
            { label: `End of ${period.leaveYear}`, value: formatShortHours(yearEndHours) },
          ]}
        />
      </HeroCard>
      {forfeitedHours > 0 && (
        <Notice
          tone="neutral"
          message={`${formatHours(forfeitedHours)} above your ceiling didn’t carry into ${period.leaveYear}. If your ceiling is higher, change it below.`}
        />
      )}
      {Math.min(balanceHours, yearEndHours) < 0 && (
        <Notice
          tone="warning"
          message="Your leave runs below zero. That is advanced leave, which needs your supervisor’s approval."
        />
      )}
    </>
  );
}
