import {
  formatDateRange,
  formatHolidayName,
  formatHours,
  formatShiftTimes,
  formatWorkStatus,
  MARK_STYLES,
  SHIFT_TONES,
} from '@/components/calendar/schedule-text';
import { formatWeekdayDate } from '@/components/format';
import { ListGroup, ListRow } from '@/components/ui';
import type { CalendarDay } from '@/domain/schedule/calendar-days';
import type { Pattern } from '@/domain/schedule/pattern';

function describeHoliday(
  { date, observedDate, role }: NonNullable<CalendarDay['holiday']>,
  pattern: Pattern,
): string {
  if (role === 'on_day_off') {
    return observedDate
      ? `Your in-lieu-of holiday is ${formatWeekdayDate(observedDate)}`
      : 'It has no in-lieu-of day';
  }
  const payText = pattern.worksHolidays
    ? 'Working it earns holiday premium pay'
    : 'Paid, with no leave charged';
  return role === 'in_lieu' ? `Moved from ${formatWeekdayDate(date)}. ${payText}.` : payText;
}

/** What the day is: its shift, holiday and pay day. */
export function DayFacts({ day, pattern }: { day: CalendarDay; pattern: Pattern }) {
  const { shift, holiday, payday } = day;
  const isWheel = pattern.type === 'wheel';
  const isExcused = shift !== null && holiday !== null && !pattern.worksHolidays;
  const shiftDetails = [
    shift && isWheel && `${formatShiftTimes(shift)} · ${formatHours(shift.hours)}`,
    shift !== day.patternShift && 'Changed for this day only',
  ];
  return (
    <ListGroup variant="inset">
      {holiday && (
        <ListRow
          icon={MARK_STYLES.holiday.icon}
          tone={holiday.role === 'on_day_off' ? 'violet' : 'warning'}
          title={formatHolidayName(holiday)}
          subtitle={describeHoliday(holiday, pattern)}
        />
      )}
      {(shift || !holiday || shift !== day.patternShift) && (
        <ListRow
          icon={shift && !isExcused ? 'briefcase-outline' : 'cafe-outline'}
          tone={shift && isWheel ? SHIFT_TONES[shift.color] : 'accent'}
          title={isExcused ? `Off, paid ${formatHours(shift.hours)}` : formatWorkStatus(day, isWheel)}
          subtitle={shiftDetails.filter(Boolean).join('\n')}
        />
      )}
      {payday && (
        <ListRow
          icon="cash-outline"
          tone="success"
          title="Pay day"
          subtitle={`For pay period ${payday.period.number}, ${formatDateRange(payday.period.startDate, payday.period.endDate)}`}
        />
      )}
    </ListGroup>
  );
}
