import { memo, useMemo, type ComponentProps } from 'react';

import {
  formatDateRange,
  formatHours,
  formatShiftName,
  formatShortHours,
  formatTime,
  MARK_STYLES,
  SHIFT_TONES,
} from '@/components/calendar/schedule-text';
import { formatMoney, formatWeekdayDate } from '@/components/format';
import { ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { addDays, type CivilDate } from '@/domain/dates/civil-date';
import { getNextPayday, type PayrollProvider } from '@/domain/dates/pay-dates';
import { calculatePaycheckInYear } from '@/domain/paycheck/paycheck-sequence';
import { listUpcomingItems, type UpcomingItem } from '@/domain/schedule/coming-up';
import type { WorkCalendar } from '@/domain/schedule/work-calendar';
import { useToday } from '@/store/clock';
import { usePayInputs } from '@/store/profile';

type RowProps = ComponentProps<typeof ListRow>;

function formatUpcomingDate(date: CivilDate, today: CivilDate): string {
  if (date === today) return 'Today';
  return date === addDays(today, 1) ? 'Tomorrow' : formatWeekdayDate(date);
}

function getRowProps(item: UpcomingItem, dateText: string, netPayText: string): RowProps {
  switch (item.type) {
    case 'shift':
      return {
        icon: 'briefcase-outline',
        tone: SHIFT_TONES[item.shift.color],
        title: formatShiftName(item.shift),
        subtitle: `${dateText} · ${formatTime(item.shift.startMinute)}`,
      };
    case 'payday':
      return {
        icon: 'cash-outline',
        tone: 'success',
        title: 'Pay day',
        subtitle: dateText,
        value: netPayText,
      };
    case 'holiday':
      return {
        icon: MARK_STYLES.holiday.icon,
        tone: MARK_STYLES.holiday.tone,
        title: item.name,
        subtitle: `${dateText}${item.isInLieu ? ' (in lieu of)' : ''} · paid ${formatHours(item.hours)}`,
      };
    case 'day_off':
      return { icon: 'cafe-outline', tone: 'neutral', title: 'Regular day off', subtitle: dateText };
    case 'leave': {
      const { icon, tone, label } = MARK_STYLES[item.kind];
      const subtitle = item.date === item.endDate ? dateText : formatDateRange(item.date, item.endDate);
      return { icon, tone, title: label, subtitle, value: formatShortHours(item.hours) };
    }
    case 'mark': {
      const { icon, tone, label } = MARK_STYLES[item.mark.kind];
      return { icon, tone, title: item.mark.note || label, subtitle: dateText };
    }
  }
}

interface ComingUpListProps {
  calendar: WorkCalendar;
  provider: PayrollProvider;
  onSelectDay: (date: CivilDate) => void;
}

export const ComingUpList = memo(function ComingUpList({
  calendar,
  provider,
  onSelectDay,
}: ComingUpListProps) {
  const today = useToday();
  const inputs = usePayInputs();
  const netPayText = useMemo(
    () => formatMoney(calculatePaycheckInYear(inputs, getNextPayday(today, provider)).net),
    [inputs, today, provider],
  );
  const items = useMemo(() => listUpcomingItems(calendar, provider, today), [calendar, provider, today]);
  return (
    <>
      <SectionHeader title="Coming up" />
      <ListGroup>
        {items.map((item, index) => (
          <ListRow
            key={index}
            {...getRowProps(item, formatUpcomingDate(item.date, today), netPayText)}
            onPress={() => onSelectDay(item.date)}
          />
        ))}
      </ListGroup>
    </>
  );
});
