import { useDeferredValue, type ReactNode } from 'react';

/** Updates `children` just after the rest of the screen, so that details never delay a keystroke or the answer. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}

export const ROWS_ABOVE_KEYBOARD = 6;

/** A row of search results. One that the keyboard covers is deferred. */
export function SearchResult({ index, children }: { index: number; children: ReactNode }) {
  return index < ROWS_ABOVE_KEYBOARD ? children : <Deferred>{children}</Deferred>;
}
