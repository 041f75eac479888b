import { useState } from 'react';
import { Keyboard } from 'react-native';

import { formatDate } from '@/components/format';
import { addYears, type CivilDate } from '@/domain/dates/civil-date';
import { parseDate } from '@/domain/input/parse-date';
import { useToday } from '@/store/clock';
import { useTheme } from '@/theme';

import { IconButton } from './button';
import { DatePickerDialog } from './date-picker-dialog';
import { InputAccessory, TextField, type FieldProps } from './text-field';
import { useParsedText, type ParseResult } from './use-parsed-text';

interface DateFieldProps extends FieldProps {
  value: CivilDate | undefined;
  /** Receives valid dates only; an emptied field gives undefined unless `isRequired`. */
  onChange: (date: CivilDate | undefined) => void;
  onErrorChange?: (error: string | undefined) => void;
  minimumDate?: CivilDate;
  maximumDate?: CivilDate;
  /** Returns the message for a date that the field must refuse. */
  validate?: (date: CivilDate) => string | undefined;
  isRequired?: boolean;
  placeholder?: string;
}

const YEAR_TYPED_PATTERN = /\d{4}/;

/** A date that is typed in any common spelling, or chosen with the platform's picker. */
export function DateField({
  value,
  onChange,
  onErrorChange,
  minimumDate,
  maximumDate,
  validate,
  isRequired,
  placeholder = 'MM/DD/YYYY',
  ...fieldProps
}: DateFieldProps) {
  const { scheme } = useTheme();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isFocused, setIsFocused] = useState(false);

  function parseText(text: string): ParseResult<CivilDate | undefined> {
    if (text.trim() === '') return isRequired ? { error: 'Enter a date.' } : { value: undefined };
    // A two-digit year resolves to the century that ends at `maximumDate`.
    const date = parseDate(text, maximumDate ? addYears(maximumDate, -49) : today);
    if (date === null) return { error: 'Enter a real date as month/day/year, like 6/15/2019.' };
    const error = validate?.(date);
    if (error !== undefined) return { error };
    if (minimumDate && date < minimumDate) return { error: `Enter ${formatDate(minimumDate)} or later.` };
    if (maximumDate && date > maximumDate) return { error: `Enter ${formatDate(maximumDate)} or earlier.` };
    return { value: date };
  }

  const input = useParsedText({
    value,
    onChange,
    onErrorChange,
    parseText,
    formatValue: (date) => (date ? formatDate(date) : ''),
  });
  const isIncomplete = isFocused && !YEAR_TYPED_PATTERN.test(input.text);

  return (
    <>
      <TextField
        {...fieldProps}
        value={input.text}
        error={(isIncomplete ? undefined : input.error) ?? fieldProps.error}
        onChangeText={input.changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          input.finishEditing();
        }}
        placeholder={placeholder}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={30}
        selectTextOnFocus
        trailing={
          <InputAccessory>
            <IconButton
              icon="calendar-outline"
              size={20}
              accessibilityLabel={`Calendar for ${fieldProps.label}`}
              onPress={() => {
                Keyboard.dismiss();
                setIsPickerOpen(true);
              }}
            />
          </InputAccessory>
        }
      />
      <DatePickerDialog
        isOpen={isPickerOpen}
        title={fieldProps.label}
        value={value ?? (maximumDate && maximumDate < today ? maximumDate : today)}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        colorScheme={scheme}
        onSelect={(date) => input.changeText(formatDate(date))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
