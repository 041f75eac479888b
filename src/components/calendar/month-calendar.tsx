import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatMonthYear } from '@/components/format';
import { Card, Sheet } from '@/components/ui';
import { getMonth, type CivilDate } from '@/domain/dates/civil-date';
import type { PayrollProvider } from '@/domain/dates/pay-dates';
import { getMonthStart, listMonthWeeks } from '@/domain/schedule/calendar-days';
import type { WorkCalendar } from '@/domain/schedule/work-calendar';
import { spacing } from '@/theme';

import { CalendarLegend } from './calendar-legend';
import { MonthGrid, WeekdayHeader } from './month-grid';
import { MonthPicker } from './month-picker';
import { PeriodSwitcher } from './period-switcher';
import { SwipePager } from './swipe-pager';

/** In a narrower window the card spans the screen, which keeps its seven cells 44 points wide. */
const MINIMUM_WIDTH_WITH_MARGINS = 360;

interface MonthCalendarProps {
  calendar: WorkCalendar;
  provider: PayrollProvider;
  today: CivilDate;
  monthStart: CivilDate;
  onChangeMonth: (monthStart: CivilDate) => void;
  onSelectDay?: (date: CivilDate) => void;
}

export const MonthCalendar = memo(function MonthCalendar({
  calendar,
  provider,
  today,
  monthStart,
  onChangeMonth,
  onSelectDay,
}: MonthCalendarProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isFullWidth = useWindowDimensions().width < MINIMUM_WIDTH_WITH_MARGINS;
  const weeks = useMemo(
    () => listMonthWeeks(calendar, provider, monthStart),
    [calendar, provider, monthStart],
  );
  const monthDays = weeks
    .flatMap((week) => week.days)
    .filter((day) => getMonth(day.date) === getMonth(monthStart));
  const stepMonth = (direction: number) => onChangeMonth(getMonthStart(monthStart, direction));

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <PeriodSwitcher
        title={formatMonthYear(monthStart)}
        subtitle={`Pay periods ${weeks[0]?.payPeriodNumber} to ${weeks.at(-1)?.payPeriodNumber}`}
        unitName="month"
        onStep={stepMonth}
        onPressTitle={() => setIsPickerOpen(true)}
      />
      <WeekdayHeader />
      <SwipePager onChangePage={stepMonth}>
        <MonthGrid
          monthStart={monthStart}
          weeks={weeks}
          pattern={calendar.pattern}
          today={today}
          onSelectDay={onSelectDay}
        />
      </SwipePager>
      <CalendarLegend days={monthDays} pattern={calendar.pattern} />
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} title="Jump to a month">
        <MonthPicker
          monthStart={monthStart}
          onSelect={(date) => {
            setIsPickerOpen(false);
            onChangeMonth(date);
          }}
        />
      </Sheet>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.xs },
  fullWidthCard: { marginHorizontal: -spacing.lg, paddingHorizontal: spacing.xs },
});
