import { View, type ViewStyle } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { getDayOfMonth, type CivilDate } from '@/domain/dates/civil-date';
import type { CalendarDay } from '@/domain/schedule/calendar-days';
import type { Pattern } from '@/domain/schedule/pattern';
import { createStyles, getSharedStyle, radii, useTheme, type ColorName, type Tone } from '@/theme';

import { describeDay, getDayAppearance, type DayAppearance } from './day-appearance';

/** Seven cells share the width of a phone, which limits how far their text can grow. */
export const GRID_MAXIMUM_FONT_SCALE = 1.3;

export function PaydayBadge({ style }: { style?: ViewStyle }) {
  return (
    <View style={[useStyles().paydayBadge, style]}>
      <Icon name="logo-usd" size={9} color="card" />
    </View>
  );
}

function DayLabel({ label, marker, color }: Pick<DayAppearance, 'label' | 'marker'> & { color: ColorName }) {
  const styles = useStyles();
  const labelText = (
    <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
      {label}
    </Text>
  );
  if (!marker) return labelText;
  return (
    <View style={styles.labelRow}>
      {labelText}
      <Icon name={marker.icon} size={10} color={marker.tone} />
    </View>
  );
}

function DayDots({ tones }: { tones: readonly Tone[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.dots}>
      {tones.map((tone) => (
        <View key={tone} style={[styles.dot, getSharedStyle({ backgroundColor: colors[`${tone}Fill`] })]} />
      ))}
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
        tone && getSharedStyle({ backgroundColor: colors[`${tone}Tint`] }),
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
      <DayLabel label={label} color={tone ?? 'textMuted'} marker={marker} />
      {dotTones.length > 0 && <DayDots tones={dotTones} />}
      {day.payday && <PaydayBadge style={styles.corner} />}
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

/** Takes the space of a day that belongs to another month. */
export function BlankCell() {
  return <View style={useStyles().cell} />;
}

const useStyles = createStyles((colors) => ({
  cell: { flex: 1, padding: 2 },
  tile: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: 7,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  absence: { borderStyle: 'dashed', backgroundColor: colors.card },
  today: { borderStyle: 'solid', borderColor: colors.accent },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 1, maxWidth: '100%' },
  label: { flexShrink: 1, maxWidth: '100%', fontSize: 11, lineHeight: 14 },
  dots: { position: 'absolute', bottom: 2, flexDirection: 'row', gap: 2 },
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
