export interface IdleScheduler {
  /** Runs `task` once no input or rendering is pending. Returns the cancel function. */
  scheduleTask(task: () => void): () => void;
}
