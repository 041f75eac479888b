import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatMonthYear } from '@/components/format';
import { Card, Sheet } from '@/components/ui';
import { countFullMonthsBetween, type CivilDate } from '@/domain/dates/civil-date';
import type { PayrollProvider } from '@/domain/dates/pay-dates';
import { getPayPeriod } from '@/domain/dates/pay-periods';
import { getMonthEnd, getMonthStart } from '@/domain/schedule/calendar-days';
import type { WorkCalendar } from '@/domain/schedule/work-calendar';
import { spacing } from '@/theme';

import { MonthGrid, WeekdayHeader } from './month-grid';
import { MonthPicker } from './month-picker';
import { PeriodSwitcher } from './period-switcher';
import { SwipePager } from './swipe-pager';

/** In a narrower window the card spans the screen, which keeps its seven cells 44 points wide. */
const MINIMUM_WIDTH_WITH_MARGINS = 360;
const PAGE_ZERO_MONTH_START = '2000-01-01';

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
  const stepMonth = (direction: number) => onChangeMonth(getMonthStart(monthStart, direction));

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <PeriodSwitcher
        title={formatMonthYear(monthStart)}
        subtitle={`Pay periods ${getPayPeriod(monthStart).number} to ${getPayPeriod(getMonthEnd(monthStart)).number}`}
        unitName="month"
        onStep={stepMonth}
        onPressTitle={() => setIsPickerOpen(true)}
      />
      <WeekdayHeader />
      <SwipePager
        pageIndex={countFullMonthsBetween(PAGE_ZERO_MONTH_START, monthStart)}
        onChangePage={(pageIndex) => onChangeMonth(getMonthStart(PAGE_ZERO_MONTH_START, pageIndex))}
        renderPage={(pageIndex) => (
          <MonthGrid
            calendar={calendar}
            provider={provider}
            today={today}
            monthStart={getMonthStart(PAGE_ZERO_MONTH_START, pageIndex)}
            onSelectDay={onSelectDay}
          />
        )}
      />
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
