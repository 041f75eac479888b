import { AccessibilityInfo } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';
import { createStyles, radii, useIsLargeText } from '@/theme';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface StepperRowProps {
  label: string;
  subtitle?: string;
  value: number;
  onChange: (value: number) => void;
  minimum?: number;
  maximum: number;
  increment?: number;
  formatValue?: (value: number) => string;
}

/** The buttons are labelled "Decrease <label>" and "Increase <label>". */
export function StepperRow({
  label,
  subtitle,
  value,
  onChange,
  minimum = 0,
  maximum,
  increment = 1,
  formatValue = String,
}: StepperRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const Stack = isLargeText ? Column : Row;

  function changeBy(difference: number) {
    playSelectionHaptic();
    const nextValue = Math.min(maximum, Math.max(minimum, Number((value + difference).toFixed(6))));
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <Stack align={isLargeText ? 'flex-start' : 'center'}>
      <Column gap={0} fill={!isLargeText}>
        <Text>{label}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={0} style={styles.stepper}>
        <IconButton
          icon="remove"
          size={20}
          accessibilityLabel={`Decrease ${label}`}
          disabled={value <= minimum}
          onPress={() => changeBy(-increment)}
        />
        <Text variant="strong" align="center" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          size={20}
          accessibilityLabel={`Increase ${label}`}
          disabled={value >= maximum}
          onPress={() => changeBy(increment)}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: { borderRadius: radii.field, backgroundColor: colors.surface },
  value: { minWidth: 40 },
}));
