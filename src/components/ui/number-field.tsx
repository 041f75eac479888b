import { formatAmount, formatMoney, formatNumber } from '@/components/format';
import { parseNumber } from '@/domain/input/parse-number';
import { toDollars, toCents, type Cents } from '@/domain/money/cents';

import { Text } from './text';
import { TextField, type FieldProps } from './text-field';
import { useParsedText, type ParseResult } from './use-parsed-text';

interface NumericFieldProps<Value> extends FieldProps {
  value: Value;
  /** Receives valid values only; an emptied field gives 0. */
  onChange: (value: Value) => void;
  onErrorChange?: (error: string | undefined) => void;
  minimum?: Value;
  maximum: Value;
  /** Returns the message for a value that the field must refuse. */
  validate?: (value: Value) => string | undefined;
  /** Shown while the value is 0. */
  placeholder?: string;
  unit?: string;
  autoFocus?: boolean;
  isInteger?: boolean;
}

interface NumberFormat {
  prefix?: string;
  formatValue: (value: number) => string;
  formatLimit: (value: number) => string;
}

const MAXIMUM_TEXT_LENGTH = 20;

function NumericField({
  value,
  onChange,
  onErrorChange,
  minimum = 0,
  maximum,
  validate,
  unit,
  isInteger,
  placeholder = '0',
  numberFormat: { prefix, formatValue, formatLimit },
  ...fieldProps
}: NumericFieldProps<number> & { numberFormat: NumberFormat }) {
  function parseText(text: string): ParseResult<number> {
    const number = parseNumber(text);
    if (number === null) return { error: 'Enter a number, using digits only.' };
    if (number < 0 && minimum === 0) return { error: 'This can’t be negative.' };
    if (number < minimum) return { error: `Enter ${formatLimit(minimum)} or more.` };
    if (number > maximum) return { error: `Enter ${formatLimit(maximum)} or less.` };
    if (isInteger && !Number.isInteger(number)) return { error: 'Enter a whole number.' };
    const error = validate?.(number);
    return error === undefined ? { value: number } : { error };
  }

  const input = useParsedText({
    value,
    onChange,
    onErrorChange,
    parseText,
    formatValue: (number) => (number === 0 ? '' : formatValue(number)),
  });
  const unsignedKeyboard = isInteger ? 'number-pad' : 'decimal-pad';

  return (
    <TextField
      {...fieldProps}
      value={input.text}
      error={input.error ?? fieldProps.error}
      onChangeText={input.changeText}
      onBlur={input.finishEditing}
      placeholder={placeholder}
      keyboardType={minimum < 0 ? 'numbers-and-punctuation' : unsignedKeyboard}
      maxLength={MAXIMUM_TEXT_LENGTH}
      selectTextOnFocus
      leading={prefix && <Text color="textMuted">{prefix}</Text>}
      trailing={unit && <Text color="textMuted">{unit}</Text>}
    />
  );
}

const PLAIN_FORMAT: NumberFormat = {
  formatValue: (number) => formatNumber(number, 4),
  formatLimit: formatNumber,
};

export function NumberField(props: NumericFieldProps<number>) {
  return <NumericField {...props} numberFormat={PLAIN_FORMAT} />;
}

const MONEY_FORMAT: NumberFormat = {
  prefix: '$',
  formatValue: (dollars) => formatAmount(toCents(dollars)).replace(/\.00$/, ''),
  formatLimit: (dollars) => formatMoney(toCents(dollars)).replace(/\.00$/, ''),
};

export function MoneyField({
  value,
  onChange,
  minimum,
  maximum,
  validate,
  ...props
}: NumericFieldProps<Cents>) {
  function validateDollars(dollars: number) {
    const cents = toCents(dollars);
    return toDollars(cents) === dollars ? validate?.(cents) : 'Use at most two decimal places.';
  }

  return (
    <NumericField
      {...props}
      numberFormat={MONEY_FORMAT}
      value={toDollars(value)}
      onChange={(dollars) => onChange(toCents(dollars))}
      minimum={minimum && toDollars(minimum)}
      maximum={toDollars(maximum)}
      validate={validateDollars}
    />
  );
}
