import { Fragment, memo } from 'react';
import { View } from 'react-native';

import { WEEKDAY_NAMES } from '@/components/format';
import { Row, Text } from '@/components/ui';
import { DAYS_PER_WEEK, getMonth, type CivilDate } from '@/domain/dates/civil-date';
import type { PayrollProvider } from '@/domain/dates/pay-dates';
import { listMonthWeeks, type CalendarDay } from '@/domain/schedule/calendar-days';
import type { WorkCalendar } from '@/domain/schedule/work-calendar';
import { createStyles, spacing } from '@/theme';

import { CalendarLegend } from './calendar-legend';
import { BlankCell, DayCell, GRID_MAXIMUM_FONT_SCALE } from './day-cell';

/** The initials above a seven-column grid whose first column is `firstWeekday`. */
export function WeekdayHeader({ firstWeekday = 0 }: { firstWeekday?: number }) {
  const styles = useStyles();
  return (
    <Row gap={0} aria-hidden>
      {WEEKDAY_NAMES.map((_, index) => (
        <Text
          key={index}
          variant="label"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={GRID_MAXIMUM_FONT_SCALE}
          style={styles.column}
        >
          {WEEKDAY_NAMES[(firstWeekday + index) % DAYS_PER_WEEK]?.charAt(0)}
        </Text>
      ))}
    </Row>
  );
}

interface MonthGridProps {
  calendar: WorkCalendar;
  provider: PayrollProvider;
  today: CivilDate;
  monthStart: CivilDate;
  onSelectDay?: (date: CivilDate) => void;
}

/** One month's days, with the legend of their symbols. */
export const MonthGrid = memo(function MonthGrid({
  calendar,
  provider,
  today,
  monthStart,
  onSelectDay,
}: MonthGridProps) {
  const styles = useStyles();
  const { pattern } = calendar;
  const weeks = listMonthWeeks(calendar, provider, monthStart);
  const isInMonth = (day: CalendarDay) => getMonth(day.date) === getMonth(monthStart);
  return (
    <View>
      {weeks.map((week) => (
        <Fragment key={week.startDate}>
          {week.startsPayPeriod && (
            <Row gap={spacing.sm} style={styles.boundary}>
              <Text
                variant="label"
                weight="regular"
                color="textMuted"
                maxFontSizeMultiplier={GRID_MAXIMUM_FONT_SCALE}
                style={styles.boundaryLabel}
              >
                {`Pay period ${week.payPeriodNumber}`}
              </Text>
              <View style={styles.boundaryLine} />
            </Row>
          )}
          <Row gap={0} align="stretch">
            {week.days.map((day, weekday) =>
              isInMonth(day) ? (
                <DayCell
                  key={weekday}
                  day={day}
                  pattern={pattern}
                  isToday={day.date === today}
                  onPress={onSelectDay}
                />
              ) : (
                <BlankCell key={weekday} />
              ),
            )}
          </Row>
        </Fragment>
      ))}
      <CalendarLegend days={weeks.flatMap((week) => week.days).filter(isInMonth)} pattern={pattern} />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  column: { flex: 1 },
  boundary: { paddingHorizontal: spacing.xs, paddingVertical: 2 },
  boundaryLabel: { fontSize: 11, lineHeight: 14 },
  boundaryLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
