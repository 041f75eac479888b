import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMonthYear } from '@/components/format';
import { Card, Legend, Sheet } from '@/components/ui';
import type { CivilDate } from '@/domain/dates/civil-date';
import type { PayrollProvider } from '@/domain/dates/pay-dates';
import { getMonthStart, listMonthWeeks, type CalendarWeek } from '@/domain/schedule/calendar-days';
import type { Pattern } from '@/domain/schedule/pattern';
import type { WorkCalendar } from '@/domain/schedule/work-calendar';
import { spacing, type Tone } from '@/theme';

import { MonthGrid, WeekdayHeader } from './month-grid';
import { MonthPicker } from './month-picker';
import { PeriodSwitcher } from './period-switcher';
import { SHIFT_TONES } from './schedule-text';
import { SwipePager } from './swipe-pager';

type LegendItem = { label: string; tone: Tone };

function listLegendItems(pattern: Pattern, weeks: readonly CalendarWeek[]): LegendItem[] {
  const days = weeks.flatMap((week) => week.days);
  const isWheel = pattern.type === 'wheel';
  const visibleShifts = pattern.shifts.filter((shift) => isWheel && days.some((day) => day.shift === shift));
  const hasMark = (...kinds: string[]) =>
    days.some((day) => day.marks.some((mark) => kinds.includes(mark.kind)));
  const hasShortDay =
    hasMark('short') || days.some((day) => day.isEightHourDay || day.holiday?.role === 'on_day_off');

  const items = visibleShifts.map((shift) => ({
    label: `${shift.code} ${shift.name}`,
    tone: SHIFT_TONES[shift.color],
  }));
  items.push({ label: 'Pay day', tone: 'success' }, { label: 'Holiday', tone: 'warning' });
  if (hasMark('annual', 'sick')) items.push({ label: 'Leave (AL, SL)', tone: 'accent' });
  if (hasShortDay) items.push({ label: 'Short day', tone: 'violet' });
  if (hasMark('custom')) items.push({ label: 'Custom', tone: 'neutral' });
  return items;
}

interface MonthCalendarProps {
  calendar: WorkCalendar;
  provider: PayrollProvider;
  today: CivilDate;
  monthStart: CivilDate;
  onChangeMonth: (monthStart: CivilDate) => void;
  onSelectDay?: (date: CivilDate) => void;
}

export function MonthCalendar({
  calendar,
  provider,
  today,
  monthStart,
  onChangeMonth,
  onSelectDay,
}: MonthCalendarProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weeks = useMemo(
    () => listMonthWeeks(calendar, provider, monthStart),
    [calendar, provider, monthStart],
  );
  const stepMonth = (direction: number) => onChangeMonth(getMonthStart(monthStart, direction));

  return (
    <Card style={styles.card}>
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
      <View style={styles.legend}>
        <Legend items={listLegendItems(calendar.pattern, weeks)} />
      </View>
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
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.xs },
  legend: { padding: spacing.sm },
});
