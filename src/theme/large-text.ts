import { createContext, useContext } from 'react';

/** The system font scale from which there is no room for side-by-side text. */
export const LARGE_FONT_SCALE = 1.35;

export const IsLargeTextContext = createContext(false);

export function useIsLargeText(): boolean {
  return useContext(IsLargeTextContext);
}
