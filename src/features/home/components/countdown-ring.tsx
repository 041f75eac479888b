import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useTheme } from '@/theme';

const SIZE = 58;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** `fraction` is the elapsed part of the wait, 0 to 1. */
export function CountdownRing({ fraction, label }: { fraction: number; label: string }) {
  const { colors } = useTheme();
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ring} stroke={colors.border} />
          <Circle
            {...ring}
            stroke={colors.successFill}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * Math.min(1, Math.max(0, fraction)), CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="caption" weight="bold" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
