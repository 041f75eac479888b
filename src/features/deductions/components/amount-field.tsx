import { StyleSheet } from 'react-native';

import { MoneyField } from '@/components/ui';
import type { Cents } from '@/domain/money/cents';
import { MAXIMUM_ANNUAL_AMOUNT_CENTS, MAXIMUM_PAYCHECK_AMOUNT_CENTS } from '@/domain/profile/deductions';
import { useIsLargeText } from '@/theme';

import type { DraftProps } from '../hooks/use-deductions-draft';

interface AmountFieldProps extends DraftProps {
  label: string;
  hint?: string;
  unit?: string;
  value: Cents;
  onChange: (value: Cents) => void;
  isAnnual?: boolean;
  maximum?: Cents;
  isInteger?: boolean;
  /** Shares an `AdaptiveRow` with another field. */
  isInRow?: boolean;
  /** Identifies the field's error when its label can repeat. */
  name?: string;
}

/** A dollar field that keeps the form from saving while its text is invalid. */
export function AmountField({
  draft,
  isAnnual,
  isInRow,
  label,
  name = label,
  ...fieldProps
}: AmountFieldProps) {
  const isLargeText = useIsLargeText();
  return (
    <MoneyField
      label={label}
      maximum={isAnnual ? MAXIMUM_ANNUAL_AMOUNT_CENTS : MAXIMUM_PAYCHECK_AMOUNT_CENTS}
      unit={isAnnual ? 'a year' : undefined}
      onErrorChange={draft.trackField(name)}
      style={isInRow && !isLargeText && styles.half}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
