import { useMemo } from 'react';

import { formatHours, MARK_STYLES } from '@/components/calendar/schedule-text';
import { formatCount } from '@/components/format';
import {
  Button,
  Chip,
  ChipGroup,
  DateField,
  Notice,
  NumberField,
  TextField,
  useFieldErrors,
} from '@/components/ui';
import { addDays } from '@/domain/dates/civil-date';
import {
  isLeaveKind,
  MARK_KINDS,
  MAXIMUM_NOTE_LENGTH,
  type DayMark,
  type LeaveKind,
  type MarkKind,
} from '@/domain/schedule/day-mark';
import { planMarks, type MarkPlanError, type MarkRequest } from '@/domain/schedule/plan-marks';
import { MAXIMUM_SHIFT_HOURS } from '@/domain/schedule/wheel';
import type { WorkCalendar } from '@/domain/schedule/work-calendar';
import { useToday } from '@/store/clock';
import { useLeaveBalances } from '@/store/trackers/leave';

const SHORT_KIND_LABELS: Record<MarkKind, string> = {
  annual: 'Annual',
  sick: 'Sick',
  holiday: 'Holiday',
  short: 'Short',
  custom: 'Custom',
};

function describeError(error: MarkPlanError): string {
  switch (error.code) {
    case 'range_reversed':
      return 'The last day comes before the first. Choose a later date.';
    case 'range_too_long':
      return 'A range can cover up to a year. Choose an earlier last day.';
    case 'hours_not_positive':
      return 'Enter more than 0 hours.';
    case 'hours_above_day':
      return `A day has only ${MAXIMUM_SHIFT_HOURS} hours.`;
    case 'hours_above_schedule':
      return `Your schedule leaves room for ${formatHours(error.availableHours)} at most. Enter that or less.`;
    case 'no_workdays':
      return 'You aren’t due to work then, so there is nothing to charge. Choose a last day that includes a workday.';
    case 'already_on_leave':
      return 'That time is already fully on leave. Edit or delete the existing leave first.';
    case 'already_holiday':
      return 'That day is already a holiday.';
  }
}

function LeaveSummary({
  kind,
  request,
  totalHours,
  dayCount,
}: {
  kind: LeaveKind;
  request: MarkRequest;
  totalHours: number;
  dayCount: number;
}) {
  const today = useToday();
  const { annualHours, sickHours } = useLeaveBalances(addDays(request.startDate, -1));
  const balanceHours = kind === 'annual' ? annualHours : sickHours;
  const isRange = request.endDate !== request.startDate;
  const sentences = [
    `Uses ${formatHours(totalHours)} of ${MARK_STYLES[kind].label.toLowerCase()}${isRange ? ` over ${formatCount(dayCount, 'workday')}` : ''}.`,
    isRange && 'Days off and holidays aren’t charged.',
    balanceHours !== null &&
      request.startDate >= today &&
      `You’ll have ${formatHours(balanceHours)} the day before.`,
  ];
  return <Notice icon={MARK_STYLES[kind].icon} message={sentences.filter(Boolean).join(' ')} />;
}

interface MarkFormProps {
  calendar: WorkCalendar;
  request: MarkRequest;
  onChange: (changes: Partial<MarkRequest>) => void;
  onSave: (marks: Omit<DayMark, 'id'>[]) => void;
  onCancel: () => void;
}

export function MarkForm({ calendar, request, onChange, onSave, onCancel }: MarkFormProps) {
  const { hasErrors, trackField } = useFieldErrors();
  const { kind, startDate, endDate } = request;
  const plan = useMemo(() => planMarks(calendar, request), [calendar, request]);
  const isRange = endDate !== startDate;
  const firstDayHours = 'marks' in plan && !isRange ? plan.totalHours : undefined;

  return (
    <>
      <ChipGroup accessibilityLabel="Kind of mark">
        {MARK_KINDS.map((option) => (
          <Chip
            key={option}
            label={SHORT_KIND_LABELS[option]}
            isSelected={option === kind}
            onPress={() => onChange({ kind: option })}
          />
        ))}
      </ChipGroup>
      <DateField
        label="Last day"
        hint={isRange ? undefined : 'Choose a later date to mark several days.'}
        value={endDate}
        minimumDate={startDate}
        onChange={(date) => onChange({ endDate: date ?? startDate })}
        onErrorChange={trackField('endDate')}
      />
      {kind !== 'holiday' && (
        <NumberField
          label={`${kind === 'short' ? 'Hours worked' : 'Hours'}${isRange ? ' each day' : ''}`}
          value={request.hours ?? 0}
          placeholder={firstDayHours === undefined ? 'As scheduled' : `${firstDayHours}, as scheduled`}
          maximum={MAXIMUM_SHIFT_HOURS}
          onChange={(hours) => onChange({ hours: hours || null })}
          onErrorChange={trackField('hours')}
        />
      )}
      <TextField
        label={kind === 'holiday' ? 'Holiday name' : 'Note'}
        value={request.note}
        placeholder="Optional"
        maxLength={MAXIMUM_NOTE_LENGTH}
        onChangeText={(note) => onChange({ note })}
      />
      {'error' in plan && <Notice tone="warning" message={describeError(plan.error)} />}
      {'marks' in plan && !hasErrors && isLeaveKind(kind) && (
        <LeaveSummary
          kind={kind}
          request={request}
          totalHours={plan.totalHours}
          dayCount={plan.marks.length}
        />
      )}
      <Button
        label="Save"
        disabled={hasErrors || 'error' in plan}
        onPress={() => 'marks' in plan && onSave(plan.marks)}
      />
      <Button variant="link" label="Cancel" onPress={onCancel} />
    </>
  );
}
