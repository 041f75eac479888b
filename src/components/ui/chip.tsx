import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';
import { getSharedStyle, MINIMUM_TOUCH_SIZE, radii, spacing, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  tone?: Tone;
  /** Given for one choice among several; omitted for a chip that is an action. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, accessibilityLabel = label, icon, tone, isSelected }: ChipProps) {
  const { colors } = useTheme();
  const color = tone ?? (isSelected ? 'accent' : 'text');
  const backgroundColor = color === 'text' ? colors.surface : colors[`${color}Tint`];
  const restingBorderColor = color === 'text' ? colors.border : backgroundColor;
  const borderColor = isSelected ? colors[color] : restingBorderColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.chip, getSharedStyle({ backgroundColor, borderColor })]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="caption" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. With `accessibilityLabel`, they form one choice. */
export function ChipGroup({
  accessibilityLabel,
  children,
}: {
  accessibilityLabel?: string;
  children: ReactNode;
}) {
  return (
    <Row
      wrap
      gap={spacing.sm}
      role={accessibilityLabel ? 'radiogroup' : undefined}
      aria-label={accessibilityLabel}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radii.field,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
});
