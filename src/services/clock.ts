export interface Clock {
  getNow(): Date;
  /** Calls `listener` whenever time-dependent state may be stale. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
