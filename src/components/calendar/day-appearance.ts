import { formatLongDate, formatNumber } from '@/components/format';
import type { IconName } from '@/components/ui';
import type { CalendarDay } from '@/domain/schedule/calendar-days';
import { sumLeaveHours } from '@/domain/schedule/leave-charges';
import type { Pattern } from '@/domain/schedule/pattern';
import type { Tone } from '@/theme';

import { formatHolidayName, formatWorkStatus, MARK_STYLES, SHIFT_TONES } from './schedule-text';

interface DayStatus {
  label: string;
  /** Null leaves the cell unfilled. */
  tone: Tone | null;
  /** Outlined on a wheel, which tells it from a shift of the same colour. */
  isAbsence?: boolean;
}

export interface DayAppearance extends DayStatus {
  dotTones: Tone[];
  /** Shown beside the label. */
  marker: { icon: IconName; tone: Tone } | null;
}

/** A holiday on a day off, the 8-hour day of 5/4/9, or a day that the user marked short. */
export function isShortDay(day: CalendarDay): boolean {
  return (
    day.holiday?.role === 'on_day_off' ||
    day.isEightHourDay ||
    day.marks.some((mark) => mark.kind === 'short')
  );
}

function getDayOffLabel(day: CalendarDay, pattern: Pattern): string {
  if (day.holiday) return 'Hol';
  if (pattern.type === 'wheel') return 'Off';
  return day.isRegularDayOff ? 'RDO' : '';
}

function getDayStatus(day: CalendarDay, pattern: Pattern): DayStatus {
  const { shift, holiday, leaveCharges } = day;
  const leaveHours = sumLeaveHours(leaveCharges);
  const leaveCode = leaveCharges[0]?.kind === 'sick' ? 'SL' : 'AL';
  const shortMark = day.marks.find((mark) => mark.kind === 'short');
  if (leaveHours > 0 && leaveHours >= (shift?.hours ?? 0)) {
    return { label: leaveCode, tone: 'accent', isAbsence: true };
  }
  if (!shift) return { label: getDayOffLabel(day, pattern), tone: null };
  if (holiday && !pattern.worksHolidays) return { label: 'Hol', tone: 'warning', isAbsence: true };
  if (pattern.type === 'wheel') return { label: shift.code, tone: SHIFT_TONES[shift.color] };
  if (leaveHours > 0) {
    return { label: `${formatNumber(leaveHours, 1)} ${leaveCode}`, tone: 'accent' };
  }
  if (shortMark) return { label: `${formatNumber(shortMark.hours, 1)}h`, tone: 'violet' };
  return { label: `${shift.hours}h`, tone: 'neutral' };
}

function getMarker(day: CalendarDay, pattern: Pattern): DayAppearance['marker'] {
  if (day.holiday && day.shift && pattern.worksHolidays) return { icon: 'flag', tone: 'warning' };
  return day.shift === day.patternShift ? null : { icon: 'swap-horizontal', tone: 'neutral' };
}

export function getDayAppearance(day: CalendarDay, pattern: Pattern): DayAppearance {
  const status = getDayStatus(day, pattern);
  const dotTones: Tone[] = [];
  if (!status.isAbsence && day.leaveCharges.length > 0) dotTones.push('accent');
  if (isShortDay(day)) dotTones.push('violet');
  if (day.marks.some((mark) => mark.kind === 'custom')) dotTones.push('neutral');
  return { ...status, dotTones, marker: getMarker(day, pattern) };
}

/** The accessibility label of a calendar cell. */
export function describeDay(day: CalendarDay, pattern: Pattern): string {
  return [
    formatLongDate(day.date),
    formatWorkStatus(day, pattern.type === 'wheel'),
    day.shift !== day.patternShift && 'Swapped',
    day.holiday && formatHolidayName(day.holiday),
    day.payday && 'Pay day',
    ...day.marks.filter((mark) => mark.kind !== 'holiday').map((mark) => MARK_STYLES[mark.kind].label),
  ]
    .filter(Boolean)
    .join(', ');
}
