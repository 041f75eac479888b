import { formatHours } from '@/components/calendar/schedule-text';
import { formatDate } from '@/components/format';
import { ServiceDateField } from '@/components/position/profile-date-fields';
import { Card, Notice, NumberField, SelectField } from '@/components/ui';
import type { CivilDate } from '@/domain/dates/civil-date';
import { getPayPeriodStart } from '@/domain/dates/pay-periods';
import { getAccrualTier, getNextAccrualTier, type LeaveContext } from '@/domain/leave/accrual';
import { MAXIMUM_BALANCE_HOURS } from '@/domain/leave/leave-settings';
import { useToday } from '@/store/clock';
import { updateProfile, useProfile } from '@/store/profile';
import { updateLeaveSettings } from '@/store/trackers/leave';

function describeAccrual(context: LeaveContext, today: CivilDate): string {
  const periodStartDate = getPayPeriodStart(today);
  const rateText = `You earn ${formatHours(getAccrualTier(context, periodStartDate).hoursPerPeriod)} of annual leave a pay period`;
  const next = getNextAccrualTier(context, periodStartDate);
  return next
    ? `${rateText}, and ${next.tier.hoursPerPeriod} from ${formatDate(next.startDate)}.`
    : `${rateText}.`;
}

export function AccrualDateField({ context }: { context: LeaveContext }) {
  const today = useToday();
  const profile = useProfile();
  const isRateKnown =
    context.serviceComputationDate !== null || context.settings.annualHoursPerPeriod !== null;
  return (
    <>
      <ServiceDateField profile={profile} onChange={updateProfile} />
      <Notice
        tone={isRateKnown ? 'accent' : 'warning'}
        message={
          isRateKnown
            ? describeAccrual(context, today)
            : 'Add this date to get your annual leave rate. Until then, the lowest rate is used.'
        }
      />
    </>
  );
}

export function AccrualSettings({
  context,
  hasServiceDateField,
}: {
  context: LeaveContext;
  hasServiceDateField: boolean;
}) {
  const { rules, settings } = context;
  const { standard, overseas, seniorExecutive } = rules.carryOverCeilingHours;
  const tierOptions = rules.annualAccrualTiers.map(({ hoursPerPeriod }) => ({
    value: hoursPerPeriod,
    label: `${formatHours(hoursPerPeriod)} a pay period`,
  }));
  return (
    <Card>
      {hasServiceDateField && <AccrualDateField context={context} />}
      <SelectField<number | null>
        label="Annual leave rate"
        description="Choose a rate only if your statement shows a different one."
        options={[{ value: null, label: 'By length of service' }, ...tierOptions]}
        value={settings.annualHoursPerPeriod}
        onChange={(annualHoursPerPeriod) => updateLeaveSettings({ annualHoursPerPeriod })}
      />
      <NumberField
        label="Carry-over ceiling"
        hint={`${standard} for most, ${overseas} overseas, ${seniorExecutive} for senior executives.`}
        unit="hours"
        placeholder={String(standard)}
        value={settings.ceilingHours ?? 0}
        maximum={MAXIMUM_BALANCE_HOURS}
        validate={(hours) =>
          hours > 0 && hours < standard ? `The ceiling is at least ${standard} hours.` : undefined
        }
        onChange={(hours) => updateLeaveSettings({ ceilingHours: hours || null })}
      />
    </Card>
  );
}
