import { create } from 'zustand';

import { fromLocalDateTime, type CivilDate } from '@/domain/dates/civil-date';
import type { Clock } from '@/services/clock';

interface ClockState {
  today: CivilDate;
  nowMilliseconds: number;
}

/** Holds the epoch until `startClock` runs, which is before the first screen renders. */
export const useClockStore = create<ClockState>(() => ({ today: '1970-01-01', nowMilliseconds: 0 }));

/** Keeps the store in step with `clock`. Returns the stop function. */
export function startClock(clock: Clock): () => void {
  function updateTime() {
    const now = clock.getNow();
    useClockStore.setState({ today: fromLocalDateTime(now), nowMilliseconds: now.getTime() });
  }
  updateTime();
  return clock.subscribe(updateTime);
}

export function useToday(): CivilDate {
  return useClockStore((state) => state.today);
}
