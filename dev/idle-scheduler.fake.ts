import type { IdleScheduler } from '@/services/idle-scheduler';

/** Holds its tasks until `runPendingTasks` is called. */
export function createFakeIdleScheduler(): IdleScheduler & { runPendingTasks(): number } {
  const pendingTasks = new Set<() => void>();
  return {
    scheduleTask(task) {
      pendingTasks.add(task);
      return () => pendingTasks.delete(task);
    },
    /** Returns the number of tasks that ran. */
    runPendingTasks() {
      const tasks = [...pendingTasks];
      pendingTasks.clear();
      tasks.forEach((task) => task());
      return tasks.length;
    },
  };
}
