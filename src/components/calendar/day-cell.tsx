import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { getDayOfMonth, type CivilDate } from '@/domain/dates/civil-date';
import type { CalendarDay } from '@/domain/schedule/calendar-days';
import type { Pattern } from '@/domain/schedule/pattern';
import { createStyles, radii, useTheme } from '@/theme';

import { describeDay, getDayAppearance } from './day-appearance';

/** Seven cells share the width of a phone, which limits how far their text can grow. */
export const GRID_MAXIMUM_FONT_SCALE = 1.3;

export function PaydayBadge() {
  return (
    <View style={useStyles().paydayBadge}>
      <Icon name="logo-usd" size={9} color="card" />
    </View>
  );
}

interface DayCellProps {
  day: CalendarDay;
  pattern: Pattern;
  isToday: boolean;
  onPress?: (date: CivilDate) => void;
}

export function DayCell({ day, pattern, isToday, onPress }: DayCellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, tone, isAbsence, dotTones, marker } = getDayAppearance(day, pattern);
  const accessibilityLabel = `${describeDay(day, pattern)}${isToday ? ', Today' : ''}`;

  const content = (
    <View
      style={[
        styles.tile,
        tone && { backgroundColor: colors[`${tone}Tint`] },
        tone && isAbsence && pattern.type === 'wheel' && [styles.absence, { borderColor: colors[tone] }],
        isToday && styles.today,
      ]}
    >
      <Text
        variant="strong"
        weight={tone ? 'semibold' : 'regular'}
        color={tone === 'neutral' || isToday ? 'text' : (tone ?? 'textMuted')}
        maxFontSizeMultiplier={GRID_MAXIMUM_FONT_SCALE}
      >
        {getDayOfMonth(day.date)}
      </Text>
      <View style={styles.labelRow}>
        <Text
          variant="label"
          color={tone ?? 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.label}
        >
          {label}
        </Text>
        {marker && <Icon name={marker.icon} size={10} color={marker.tone} />}
      </View>
      <View style={styles.dots}>
        {dotTones.map((dotTone) => (
          <View key={dotTone} style={[styles.dot, { backgroundColor: colors[`${dotTone}Fill`] }]} />
        ))}
      </View>
      {day.payday && (
        <View style={styles.corner}>
          <PaydayBadge />
        </View>
      )}
    </View>
  );

  return onPress ? (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress(day.date)} style={styles.cell}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.cell}>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { flex: 1, padding: 2 },
  tile: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    paddingTop: 2,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  absence: { borderStyle: 'dashed', backgroundColor: colors.card },
  today: { borderStyle: 'solid', borderColor: colors.accent },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 1, minHeight: 14, maxWidth: '100%' },
  label: { flexShrink: 1, fontSize: 11, lineHeight: 14 },
  dots: { flexDirection: 'row', height: 7, gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  corner: { position: 'absolute', top: -5, right: -3 },
  paydayBadge: {
    width: 15,
    height: 15,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
}));
