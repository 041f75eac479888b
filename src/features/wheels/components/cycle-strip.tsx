import { StyleSheet, View } from 'react-native';

import { SHIFT_TONES } from '@/components/calendar/schedule-text';
import { Row } from '@/components/ui';
import type { Wheel } from '@/domain/schedule/wheel';
import { useTheme } from '@/theme';

/** A decorative picture of a cycle, with one bar for each day. */
export function CycleStrip({ cycle, shifts }: Pick<Wheel, 'cycle' | 'shifts'>) {
  const { colors } = useTheme();
  return (
    <Row gap={cycle.length > 28 ? 1 : 3} aria-hidden>
      {cycle.map((code, index) => {
        const shift = shifts.find((candidate) => candidate.code === code);
        const backgroundColor = shift ? colors[`${SHIFT_TONES[shift.color]}Fill`] : colors.border;
        return <View key={index} style={[styles.day, { backgroundColor }]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ day: { flex: 1, height: 10, borderRadius: 3 } });
