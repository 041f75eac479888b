import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatDollars } from '@/components/format';
import { Row, SelectButton, Sheet, Text, Touchable } from '@/components/ui';
import type { Cents } from '@/domain/money/cents';
import { playSelectionHaptic } from '@/services/haptics';
import { createStyles, radii, spacing, useIsLargeText } from '@/theme';

interface RateTileFieldProps {
  label: string;
  valueText: string;
  subtitle: string;
  /** 1 to `count`. */
  value: number;
  count: number;
  onChange: (value: number) => void;
  getTileLabel: (value: number) => string;
  getAnnualRate: (value: number) => Cents;
  style?: StyleProp<ViewStyle>;
}

function RateTiles({ value, count, onChange, getTileLabel, getAnnualRate }: RateTileFieldProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row wrap gap={spacing.sm} role="radiogroup">
      {Array.from({ length: count }, (_, index) => index + 1).map((tileValue) => {
        const isSelected = tileValue === value;
        const rateText = formatDollars(getAnnualRate(tileValue));
        return (
          <Touchable
            key={tileValue}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${getTileLabel(tileValue)}, ${rateText}`}
            onPress={() => onChange(tileValue)}
            style={[styles.tile, isLargeText && styles.wideTile, isSelected && styles.selectedTile]}
          >
            <Text variant="strong" align="center" color={isSelected ? 'onPrimary' : 'text'}>
              {getTileLabel(tileValue)}
            </Text>
            <Text variant="caption" align="center" color={isSelected ? 'onPrimary' : 'textMuted'}>
              {rateText}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** Chooses a grade or a step from tiles that show the salary of each. */
export function RateTileField(props: RateTileFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton
        label={props.label}
        valueText={props.valueText}
        style={props.style}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={props.label} subtitle={props.subtitle}>
        <RateTiles
          {...props}
          onChange={(value) => {
            playSelectionHaptic();
            setIsOpen(false);
            props.onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '45%' },
  selectedTile: { backgroundColor: colors.primary },
}));
