import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radii, spacing, useIsLargeText } from '@/theme';

import { Icon } from './icon';
import { Column } from './layout';
import { ListGroup, RadioRow } from './list';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectButtonProps {
  label: string;
  valueText: string;
  onPress: () => void;
  /** `card` is for use directly on the screen's background. */
  variant?: 'inset' | 'card';
  style?: StyleProp<ViewStyle>;
}

/** A compact labelled value that opens a sheet. Its accessibility label is "<label>, <valueText>". */
export function SelectButton({ label, valueText, onPress, variant = 'inset', style }: SelectButtonProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={`${label}, ${valueText}`}
      onPress={() => onPress()}
      style={[styles.button, variant === 'card' && styles.cardButton, style]}
    >
      <Column gap={1} fill style={styles.texts}>
        <Text variant="label" weight="regular" color="textMuted">
          {label}
        </Text>
        <Text variant="strong" numberOfLines={isLargeText ? undefined : 2}>
          {valueText}
        </Text>
      </Column>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </Touchable>
  );
}

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** Muted text on the label's line. */
  labelNote?: string;
  description?: string;
  /** Shown at the right of the row. */
  detail?: string;
}

interface OptionRowProps<Value> {
  option: SelectOption<Value>;
  /** The selected value. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionRow<Value>({ option, value, onChange }: OptionRowProps<Value>) {
  return (
    <RadioRow
      title={option.label}
      titleNote={option.labelNote}
      subtitle={option.description}
      value={option.detail}
      isSelected={option.value === value}
      onSelect={() => onChange(option.value)}
    />
  );
}

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({
  options,
  value,
  onChange,
  variant,
}: OptionListProps<Value> & { variant?: 'card' | 'inset' }) {
  return (
    <ListGroup variant={variant}>
      {options.map((option) => (
        <OptionRow key={String(option.value)} option={option} value={value} onChange={onChange} />
      ))}
    </ListGroup>
  );
}

interface SelectFieldProps<Value>
  extends OptionListProps<Value>, Omit<SelectButtonProps, 'valueText' | 'onPress'> {
  placeholder?: string;
  /** Explains the choice, below the sheet's title. */
  description?: string;
}

/** A choice among a short list of options. For a long list, pair `SelectButton` with `SearchSheet`. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  description,
  ...buttonProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton
        {...buttonProps}
        valueText={options.find((option) => option.value === value)?.label ?? placeholder}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={buttonProps.label}
        subtitle={description}
      >
        <OptionList
          variant="inset"
          options={options}
          value={value}
          onChange={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  texts: { alignSelf: 'flex-start' },
  cardButton: {
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
