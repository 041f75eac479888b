import { create } from 'zustand';

import type { CivilDate } from '@/domain/dates/civil-date';
import { NO_EXTRA_HOURS, type ExtraHours } from '@/domain/pay/extra-hours';
import type { Job } from '@/domain/profile/profile';

/** What the user is trying in the Calculator. It is never saved, and never changes the profile. */
interface Trial {
  /** Undefined shows the profile's job. */
  job?: Job;
  /** Undefined shows the year of the next pay date. */
  year?: number;
  extraHours: ExtraHours;
  /** The pay period that `extraHours` came from, when the schedule sent them. */
  periodStartDate?: CivilDate;
}

export const useTrialStore = create<Trial>(() => ({ extraHours: NO_EXTRA_HOURS }));

export function updateTrial(changes: Partial<Trial>): void {
  useTrialStore.setState(changes);
}

export function resetTrial(): void {
  useTrialStore.setState(useTrialStore.getInitialState(), true);
}
