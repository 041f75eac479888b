import type { IdleScheduler } from '@/services/idle-scheduler';

const DELAY_MILLISECONDS = 300;

/** For Safari, which has no `requestIdleCallback`. */
export const timerIdleScheduler: IdleScheduler = {
  scheduleTask(task) {
    const timeoutId = setTimeout(task, DELAY_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  },
};
