import { Fragment } from 'react';
import { View } from 'react-native';

import { WEEKDAY_NAMES } from '@/components/format';
import { Row, Text } from '@/components/ui';
import { DAYS_PER_WEEK, getMonth, type CivilDate } from '@/domain/dates/civil-date';
import type { CalendarWeek } from '@/domain/schedule/calendar-days';
import type { Pattern } from '@/domain/schedule/pattern';
import { createStyles, spacing } from '@/theme';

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
  monthStart: CivilDate;
  weeks: readonly CalendarWeek[];
  pattern: Pattern;
  today: CivilDate;
  onSelectDay?: (date: CivilDate) => void;
}

export function MonthGrid({ monthStart, weeks, pattern, today, onSelectDay }: MonthGridProps) {
  const styles = useStyles();
  return (
    <View>
      {weeks.map((week, weekIndex) => (
        // Index keys let a change of month update the cells instead of replacing them.
        <Fragment key={weekIndex}>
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
              getMonth(day.date) === getMonth(monthStart) ? (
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
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: { flex: 1 },
  boundary: { paddingHorizontal: spacing.xs, paddingVertical: 2 },
  boundaryLabel: { fontSize: 11, lineHeight: 14 },
  boundaryLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
