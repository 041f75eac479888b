import { useState } from 'react';

import { formatShiftTimes, formatTime, SHIFT_TONES } from '@/components/calendar/schedule-text';
import {
  AdaptiveRow,
  Button,
  Chip,
  ChipGroup,
  Column,
  Field,
  NumberField,
  TextField,
  useFieldErrors,
  useParsedText,
} from '@/components/ui';
import { parseTime } from '@/domain/input/parse-time';
import {
  isBuiltInShiftCode,
  MAXIMUM_NAME_LENGTH,
  MAXIMUM_SHIFT_CODE_LENGTH,
  MAXIMUM_SHIFT_HOURS,
  SHIFT_COLORS,
  shiftSchema,
  type Shift,
} from '@/domain/schedule/wheel';

import { getFieldError, WHEEL_ERRORS } from '../wheel-errors';

/** `previousCode` is null for a new shift. */
export type ShiftDraft = Shift & { previousCode: string | null };

interface ShiftFormProps {
  draft: ShiftDraft;
  usedCodes: readonly string[];
  onChange: (changes: Partial<Shift>) => void;
  onSave: (shift: Shift) => void;
  onDelete: (code: string) => void;
}

export function ShiftForm({ draft, usedCodes, onChange, onSave, onDelete }: ShiftFormProps) {
  const { previousCode } = draft;
  const { hasErrors, trackField } = useFieldErrors();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const startTime = useParsedText({
    value: draft.startMinute,
    formatValue: formatTime,
    parseText(text) {
      const value = parseTime(text);
      return value === null ? { error: 'Enter a time like 7:30 AM or 1930.' } : { value };
    },
    onChange: (startMinute) => onChange({ startMinute }),
  });

  const isBuiltIn = previousCode !== null && isBuiltInShiftCode(previousCode);
  const { data: shift, error } = shiftSchema.safeParse(draft);
  const isDuplicate = shift !== undefined && shift.code !== previousCode && usedCodes.includes(shift.code);
  const visibleError = isSubmitted ? error : undefined;

  function submitShift() {
    setIsSubmitted(true);
    if (shift && !isDuplicate && !hasErrors && !startTime.error) onSave(shift);
  }

  return (
    <>
      <TextField
        label="Shift name"
        placeholder="For example, Swing"
        value={draft.name}
        maxLength={MAXIMUM_NAME_LENGTH}
        error={getFieldError(visibleError, 'name')}
        onChangeText={(name) => onChange({ name })}
      />
      {!isBuiltIn && (
        <TextField
          label="Code on the calendar"
          placeholder="For example, SW"
          autoCapitalize="characters"
          autoCorrect={false}
          value={draft.code}
          maxLength={MAXIMUM_SHIFT_CODE_LENGTH}
          error={isDuplicate ? WHEEL_ERRORS.code_duplicate : getFieldError(visibleError, 'code')}
          onChangeText={(code) => onChange({ code })}
        />
      )}
      <AdaptiveRow>
        <Column fill>
          <TextField
            label="Starts at"
            value={startTime.text}
            error={startTime.error}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
            maxLength={12}
            onChangeText={startTime.changeText}
            onBlur={startTime.finishEditing}
          />
        </Column>
        <Column fill>
          <NumberField
            label="Length"
            unit="hours"
            value={draft.hours}
            maximum={Infinity}
            validate={(hours) => (hours > MAXIMUM_SHIFT_HOURS ? WHEEL_ERRORS.hours_above_day : undefined)}
            error={getFieldError(visibleError, 'hours')}
            onChange={(hours) => onChange({ hours })}
            onErrorChange={trackField('hours')}
          />
        </Column>
      </AdaptiveRow>
      <Field label="Color" hint={draft.hours > 0 ? `This shift runs ${formatShiftTimes(draft)}.` : undefined}>
        <ChipGroup accessibilityLabel="Color">
          {SHIFT_COLORS.map((color) => (
            <Chip
              key={color}
              label={color.charAt(0).toUpperCase() + color.slice(1)}
              tone={SHIFT_TONES[color]}
              isSelected={color === draft.color}
              onPress={() => onChange({ color })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Button label="Save shift" onPress={submitShift} />
      {previousCode !== null && !isBuiltIn && (
        <Button variant="danger" label="Delete shift" onPress={() => onDelete(previousCode)} />
      )}
    </>
  );
}
