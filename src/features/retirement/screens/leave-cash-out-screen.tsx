import { formatCount, formatDate, formatMoney, formatMonthDay, formatPercent } from '@/components/format';
import { ArithmeticDisclosure, Assumptions, ToolHero, YearlyRaiseField } from '@/components/tools';
import { Card, Deferred, EmptyState, HeroCard, Notice, Screen, SectionHeader } from '@/components/ui';
import { getPayPeriod, getLeaveYear } from '@/domain/dates/pay-periods';

import { RETIREMENT_LIMITS } from '@/domain/retirement/retirement-settings';
import { useCareer } from '@/store/planning/career';
import { retirementRecord, updateRetirementSettings, useLeaveCashOut } from '@/store/planning/retirement';
import { useProfile } from '@/store/profile';

import { LeaveHoursField } from '../components/leave-hours-field';
import { LumpSumBar, LumpSumLines } from '../components/lump-sum-taxes';
import { SeparationDateField } from '../components/shared-inputs';
import { describeCareerPath, LUMP_SUM_TAX_ASSUMPTION } from '../retirement-texts';

export function LeaveCashOutScreen() {
  const career = useCareer();
  const { birthDate, serviceComputationDate, position } = useProfile();
  const { cashOutHours: typedHours, retirementDate } = retirementRecord.useValue();
  const {
    separationDate,
    annualLeaveHours,
    trackedHours,
    grossAmount,
    tax,
    parts,
    hourlyRate,
    hoursAfterRaise,
    raiseDate,
  } = useLeaveCashOut();
  const hasHours = annualLeaveHours > 0;
  const laterHoursText = `${formatCount(hoursAfterRaise, 'hour')} ${hoursAfterRaise === 1 ? 'falls' : 'fall'} after the January raise on ${formatDate(raiseDate)}`;

  return (
    <Screen
      title="Leave cash-out"
      summary={hasHours ? { label: 'After tax', value: formatMoney(tax.netAmount) } : undefined}
    >
      {hasHours ? (
        <ToolHero
          caption={`Lump sum before tax, leaving ${formatDate(separationDate)}`}
          answer={grossAmount}
          showsCents
          note={`For ${formatCount(annualLeaveHours, 'hour')} of annual leave`}
        >
          <LumpSumBar tax={tax} />
        </ToolHero>
      ) : (
        <HeroCard>
          <EmptyState
            icon="wallet-outline"
            title="What is your leave worth?"
            message={`Each unused hour of annual leave pays ${formatMoney(hourlyRate)}. Enter your hours below.`}
          />
        </HeroCard>
      )}
      <Card>
        <LeaveHoursField
          label="Annual leave when you leave"
          typedHours={typedHours}
          trackedHours={trackedHours}
          trackedDescription="of annual leave on your last day"
          maximum={RETIREMENT_LIMITS.annualLeaveHours}
          onChange={(cashOutHours) => updateRetirementSettings({ cashOutHours })}
        />
        <SeparationDateField
          label="Last day"
          value={separationDate}
          onChange={(cashOutDate) => updateRetirementSettings({ cashOutDate })}
          facts={{ birthDate, serviceDate: serviceComputationDate }}
          shortcuts={[
            ...(retirementDate ? [{ label: 'Retirement', date: retirementDate, isDefault: true }] : []),
            { label: 'Today', date: career.today, isDefault: !retirementDate },
            {
              label: 'End of the leave year',
              date: getLeaveYear(getPayPeriod(career.today).leaveYear).endDate,
            },
          ]}
        />
        <YearlyRaiseField />
      </Card>
      {hoursAfterRaise > 0 && (
        <Notice
          tone={career.yearlyRaisePercent > 0 ? 'success' : 'accent'}
          message={
            career.yearlyRaisePercent > 0
              ? `${laterHoursText} and ${hoursAfterRaise === 1 ? 'pays' : 'pay'} ${formatPercent(career.yearlyRaisePercent)} more.`
              : `${laterHoursText}. Set a yearly raise to see what that adds.`
          }
        />
      )}
      {hasHours && (
        <Deferred>
          <SectionHeader title="What you keep" />
          <LumpSumLines grossAmount={grossAmount} tax={tax} />
          <ArithmeticDisclosure
            rows={[
              ...parts.map((part) => ({
                label: `${formatCount(part.hours, 'hour')} × ${formatMoney(part.hourlyRate)}, from ${formatMonthDay(part.startDate)}`,
                value: formatMoney(part.amount),
              })),
              { label: 'Lump sum', value: formatMoney(grossAmount), isResult: true },
            ]}
            source="5 U.S.C. 5551; 5 CFR 550.1204 and 550.1205"
          />
        </Deferred>
      )}
      <Assumptions
        items={[
          'The hours are paid as if you worked them after your last day, holidays included. Sick leave is never paid out.',
          position.hasAvailabilityPay && 'The hourly rate includes availability pay.',
          describeCareerPath(career),
          LUMP_SUM_TAX_ASSUMPTION,
        ]}
      />
    </Screen>
  );
}
