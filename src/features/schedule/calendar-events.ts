import {
  formatDateRange,
  formatHolidayName,
  formatHours,
  formatShiftName,
  MARK_STYLES,
} from '@/components/calendar/schedule-text';
import type { ExportItem } from '@/domain/schedule/export-items';
import type { CalendarEvent } from '@/services/calendar';

/** The event for `item`. It never states an amount of pay, because other apps can read the calendar. */
export function createCalendarEvent(item: ExportItem): CalendarEvent {
  const event = { date: item.date, notes: '', times: null };
  switch (item.category) {
    case 'shifts':
      return {
        ...event,
        title: formatShiftName(item.shift),
        times: { startTime: item.startTime, endTime: item.endTime },
      };
    case 'daysOff':
      return { ...event, title: 'Day off' };
    case 'shortDays':
      return { ...event, title: 'Short day, 8 hours' };
    case 'holidays':
      return { ...event, title: formatHolidayName(item.holiday) };
    case 'paydays': {
      const { number, startDate, endDate } = item.payday.period;
      return {
        ...event,
        title: 'Pay day',
        notes: `Pay period ${number}, ${formatDateRange(startDate, endDate)}`,
      };
    }
    case 'marks': {
      const { kind, hours, note } = item.mark;
      const { label } = MARK_STYLES[kind];
      if (kind === 'custom') return { ...event, title: note || label };
      return { ...event, title: `${label}, ${formatHours(hours)}`, notes: note };
    }
  }
}
