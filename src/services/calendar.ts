import type { CivilDate } from '@/domain/dates/civil-date';

export interface CalendarEvent {
  title: string;
  notes: string;
  /** The day of an all-day event, or the day on which a timed event starts. */
  date: CivilDate;
  /** Null for an all-day event. */
  times: { startTime: Date; endTime: Date } | null;
}

export interface StoredCalendarEvent {
  notes: string;
  delete(): Promise<void>;
}

/** The app's own calendar in the phone's calendar store. */
export interface AppCalendar {
  /** Android omits the events of a calendar that the user has hidden from `listEvents`. */
  isHidden: boolean;
  /** The events that overlap the range, which may span at most four years. */
  listEvents(startDate: CivilDate, endDate: CivilDate): Promise<StoredCalendarEvent[]>;
  createEvent(event: CalendarEvent): Promise<void>;
}

export interface CalendarService {
  /** Resolves to true when the user has granted read and write access. */
  requestPermission(): Promise<boolean>;
  /** Finds the app's calendar, or creates it. */
  openCalendar(): Promise<AppCalendar>;
}
