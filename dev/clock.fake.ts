import { toLocalDateTime } from '@/domain/dates/civil-date';
import type { Clock } from '@/services/clock';

import type { DevSettingsStore } from './dev-settings';

/** Reports noon on the date of the dev settings, or the time of `baseClock` when no date is set. */
export function createFakeClock(settings: DevSettingsStore, baseClock: Clock): Clock {
  return {
    getNow() {
      const { date } = settings.getState();
      return date ? toLocalDateTime(date) : baseClock.getNow();
    },
    subscribe(listener) {
      const unsubscribeFunctions = [settings.subscribe(listener), baseClock.subscribe(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
