import { AppState } from 'react-native';

import type { Clock } from './clock';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Notifies at the start of each minute and on each return to the foreground. */
export const deviceClock: Clock = {
  getNow: () => new Date(),

  subscribe(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      timeoutId = setTimeout(
        () => {
          listener();
          scheduleTick();
        },
        MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE),
      );
    }
    scheduleTick();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  },
};
