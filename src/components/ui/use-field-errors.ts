import { useState } from 'react';

/** Tracks which number and date fields of a form hold invalid text. */
export function useFieldErrors() {
  const [errorsByField, setErrorsByField] = useState<Record<string, string | undefined>>({});
  return {
    hasErrors: Object.values(errorsByField).some((error) => error !== undefined),
    /** Returns the `onErrorChange` prop for the field named `fieldName`. */
    trackField: (fieldName: string) => (error: string | undefined) =>
      setErrorsByField((errors) => ({ ...errors, [fieldName]: error })),
  };
}
