import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { formatDollars, formatMoney } from '@/components/format';
import type { Cents } from '@/domain/money/cents';
import { typography, type ColorName } from '@/theme';

import { Text } from './text';

interface MoneyTextProps {
  cents: Cents;
  showsCents?: boolean;
  color?: ColorName;
  testID?: string;
}

/** The very large figure of a hero card, with smaller cents. It fades in when the amount changes. */
export function MoneyText({ cents, showsCents = true, color, testID }: MoneyTextProps) {
  const opacity = useSharedValue(1);
  const previousCents = useRef(cents);
  useEffect(() => {
    if (previousCents.current === cents) return;
    previousCents.current = cents;
    opacity.set(withSequence(withTiming(0.5, { duration: 0 }), withTiming(1, { duration: 220 })));
  }, [cents, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const [dollarsText, centsText] = (showsCents ? formatMoney(cents) : formatDollars(cents)).split('.');
  return (
    <Animated.View style={fadeStyle}>
      <Text
        variant="amount"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        testID={testID}
        style={styles.amount}
      >
        {dollarsText}
        {centsText && (
          <Text variant="amount" color="textMuted" style={styles.cents}>
            {`.${centsText}`}
          </Text>
        )}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
  cents: { fontSize: typography.amount.fontSize * 0.55, letterSpacing: -0.4 },
});
