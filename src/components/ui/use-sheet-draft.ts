import { useMemo, useState } from 'react';

export interface SheetDraft<Draft> {
  /** Undefined while the sheet is closed. */
  draft: Draft | undefined;
  /** Opens with the unsaved draft of `key` if there is one, and with `initialDraft` otherwise. */
  open: (key: string, initialDraft: Draft) => void;
  update: (changes: Partial<Draft>) => void;
  /** Closes the sheet and keeps what was typed. */
  close: () => void;
  /** Closes the sheet and discards the draft, after a save or a deletion. */
  finish: () => void;
}

/** Holds the form of a sheet outside it, so that an accidental swipe down loses nothing. */
export function useSheetDraft<Draft extends object>(): SheetDraft<Draft> {
  const [state, setState] = useState<{ key: string; draft: Draft; isOpen: boolean; isChanged: boolean }>();
  const actions = useMemo(
    (): Omit<SheetDraft<Draft>, 'draft'> => ({
      open: (key, initialDraft) =>
        setState((current) =>
          current?.key === key && current.isChanged
            ? { ...current, isOpen: true }
            : { key, draft: initialDraft, isOpen: true, isChanged: false },
        ),
      update: (changes) =>
        setState(
          (current) => current && { ...current, draft: { ...current.draft, ...changes }, isChanged: true },
        ),
      close: () => setState((current) => current && { ...current, isOpen: false }),
      finish: () => setState(undefined),
    }),
    [],
  );
  return { ...actions, draft: state?.isOpen ? state.draft : undefined };
}
