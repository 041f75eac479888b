import { useDeferredValue, type ReactNode } from 'react';

/** Updates `children` just after the rest of the screen, so that details never delay a keystroke or the answer. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}

/** The number of search results that render at once; the keyboard covers the others, which are deferred. */
export const ROWS_ABOVE_KEYBOARD = 6;
