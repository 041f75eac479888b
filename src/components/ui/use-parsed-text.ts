import { useEffect, useEffectEvent, useState } from 'react';

export type ParseResult<Value> = { value: Value; error?: undefined } | { error: string };

interface ParsedTextOptions<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Reports whether the text is invalid, so that a form can refuse to save the last valid value. */
  onErrorChange?: (error: string | undefined) => void;
  parseText: (text: string) => ParseResult<Value>;
  formatValue: (value: Value) => string;
}

/** Keeps a field's text as typed while passing only valid values to `onChange`. */
export function useParsedText<Value>({
  value,
  onChange,
  onErrorChange,
  parseText,
  formatValue,
}: ParsedTextOptions<Value>) {
  const [draft, setDraft] = useState<{ text: string; result: ParseResult<Value> }>();

  // A value that was changed elsewhere replaces the draft.
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (draft && (draft.result.error !== undefined || draft.result.value !== value)) setDraft(undefined);
  }

  const error = draft?.result.error;
  const reportError = useEffectEvent((currentError?: string) => onErrorChange?.(currentError));
  useEffect(() => {
    if (error === undefined) return;
    reportError(error);
    return () => reportError(undefined);
  }, [error]);

  return {
    text: draft?.text ?? formatValue(value),
    error,
    changeText(text: string) {
      const result = parseText(text);
      setDraft({ text, result });
      if (result.error === undefined) onChange(result.value);
    },
    /** Replaces valid text with the formatted value; invalid text stays for correction. */
    finishEditing() {
      if (error === undefined) setDraft(undefined);
    },
  };
}
