import { createContext, useContext, useDeferredValue } from 'react';

/** True inside a screen that is mounted behind another screen or tab. */
export const IsBackgroundScreenContext = createContext(false);

/** `value` at once in the focused screen, and at low priority in a background screen, where it must not delay input. */
export function usePrioritizedValue<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useContext(IsBackgroundScreenContext) ? deferredValue : value;
}
