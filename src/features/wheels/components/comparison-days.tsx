import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatShiftName, SHIFT_TONES } from '@/components/calendar/schedule-text';
import { formatLongDate, formatWeekdayDate } from '@/components/format';
import { Text } from '@/components/ui';
import { addDays, getYear, toDayIndex, type CivilDate } from '@/domain/dates/civil-date';
import { listHolidays } from '@/domain/dates/holidays';
import { listDates } from '@/domain/schedule/calendar-days';
import { getPatternShift, type Pattern } from '@/domain/schedule/pattern';
import type { Shift, Wheel } from '@/domain/schedule/wheel';
import { isCommonDayOff, SUMMARY_DAY_COUNT } from '@/domain/schedule/wheel-summary';
import { useTheme, type ColorName } from '@/theme';

import { TABLE_MAXIMUM_FONT_SCALE, TableCell, TableRow, useTableFontScale } from './wheel-table';

const ROW_HEIGHT = 30;
const INITIAL_ROW_COUNT = 18;

function ShiftCell({ shift, offColor }: { shift: Shift | null; offColor: ColorName }) {
  const { colors } = useTheme();
  const tone = shift && SHIFT_TONES[shift.color];
  return (
    <TableCell>
      <View style={[styles.shift, tone && { backgroundColor: colors[`${tone}Tint`] }]}>
        <Text
          variant="label"
          weight={tone || offColor === 'success' ? 'bold' : 'regular'}
          color={tone ?? offColor}
          maxFontSizeMultiplier={TABLE_MAXIMUM_FONT_SCALE}
        >
          {shift?.code ?? 'Off'}
        </Text>
      </View>
    </TableCell>
  );
}

interface ComparedWheels {
  wheels: readonly Wheel[];
  /** In the order of `wheels`. */
  patterns: readonly Pattern[];
}

const DayRow = memo(function DayRow({
  date,
  height,
  wheels,
  patterns,
}: ComparedWheels & { date: CivilDate; height: number }) {
  const dayIndex = toDayIndex(date);
  const shifts = patterns.map((pattern) => getPatternShift(pattern, dayIndex));
  const holiday = listHolidays(getYear(date)).find((candidate) => candidate.date === date);
  const isCommon = isCommonDayOff(patterns, dayIndex);
  const shiftTexts = shifts.map(
    (shift, index) => `${wheels[index]?.name} ${shift ? formatShiftName(shift) : 'off'}`,
  );
  return (
    <TableRow
      background={isCommon ? 'successTint' : 'card'}
      accessibilityLabel={[formatLongDate(date), holiday?.name, ...(isCommon ? ['everyone off'] : shiftTexts)]
        .filter(Boolean)
        .join(', ')}
      style={{ height }}
      label={
        <Text
          variant="label"
          weight={holiday ? 'bold' : 'regular'}
          color={holiday ? 'warning' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={TABLE_MAXIMUM_FONT_SCALE}
        >
          {formatWeekdayDate(date).replace(',', '')}
        </Text>
      }
    >
      {shifts.map((shift, index) => (
        <ShiftCell key={index} shift={shift} offColor={isCommon ? 'success' : 'textMuted'} />
      ))}
    </TableRow>
  );
});

/** A virtualised row for each day of the twelve months from `startDate`. */
export function ComparisonDays({ startDate, wheels, patterns }: ComparedWheels & { startDate: CivilDate }) {
  const rowHeight = Math.round(ROW_HEIGHT * useTableFontScale());
  const dates = useMemo(() => listDates(startDate, addDays(startDate, SUMMARY_DAY_COUNT - 1)), [startDate]);
  return (
    <FlatList
      data={dates}
      keyExtractor={(date) => date}
      renderItem={({ item }) => <DayRow date={item} height={rowHeight} wheels={wheels} patterns={patterns} />}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      nestedScrollEnabled
      tabIndex={0}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  shift: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
});
