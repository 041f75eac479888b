import { formatHours } from '@/components/calendar/schedule-text';
import { formatDate } from '@/components/format';
import { Card, DateField, NumberField, SelectField } from '@/components/ui';
import type { CivilDate } from '@/domain/dates/civil-date';
import { getPayPeriodStart } from '@/domain/dates/pay-periods';
import { getAccrualTier, getNextAccrualTier, type LeaveContext } from '@/domain/leave/accrual';
import { MAX_BALANCE_HOURS } from '@/domain/leave/leave-settings';
import { useToday } from '@/store/clock';
import { updateProfile } from '@/store/profile';
import { updateLeaveSettings } from '@/store/trackers/leave';

function describeAccrual(context: LeaveContext, today: CivilDate): string {
  const periodStartDate = getPayPeriodStart(today);
  const rateText = `You earn ${formatHours(getAccrualTier(context, periodStartDate).hoursPerPeriod)} of annual leave a pay period`;
  const next = getNextAccrualTier(context, periodStartDate);
  return next
    ? `${rateText}, and ${next.tier.hoursPerPeriod} from ${formatDate(next.startDate)}.`
    : `${rateText}.`;
}

export function ServiceDateField({ context }: { context: LeaveContext }) {
  const today = useToday();
  const { serviceComputationDate } = context;
  return (
    <DateField
      label="Service computation date"
      hint={
        serviceComputationDate
          ? describeAccrual(context, today)
          : 'It’s in box 31 of your SF-50, and sets how fast you earn annual leave.'
      }
      value={serviceComputationDate ?? undefined}
      maximumDate={today}
      onChange={(date) => updateProfile({ serviceComputationDate: date })}
    />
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
      {hasServiceDateField && <ServiceDateField context={context} />}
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
        maximum={MAX_BALANCE_HOURS}
        validate={(hours) =>
          hours > 0 && hours < standard ? `The ceiling is at least ${standard} hours.` : undefined
        }
        onChange={(hours) => updateLeaveSettings({ ceilingHours: hours || null })}
      />
    </Card>
  );
}
