export interface NotificationService {
  /** Prompts only while the user has not decided. Resolves to true when notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Schedules a local notification at the future instant `date`, replacing any with the same `id`. */
  schedule(id: string, date: Date, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
}
