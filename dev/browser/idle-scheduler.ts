import type { IdleScheduler } from '@/services/idle-scheduler';

const DELAY_MILLISECONDS = 300;

/** A timer, because Safari has no `requestIdleCallback`. */
export const browserIdleScheduler: IdleScheduler = {
  scheduleTask(task) {
    const timeoutId = setTimeout(task, DELAY_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  },
};
