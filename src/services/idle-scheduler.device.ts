import type { IdleScheduler } from './idle-scheduler';

export const deviceIdleScheduler: IdleScheduler = {
  scheduleTask(task) {
    const callbackId = requestIdleCallback(() => task());
    return () => cancelIdleCallback(callbackId);
  },
};
