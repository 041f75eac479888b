import { addDays, type CivilDate } from '@/domain/dates/civil-date';

import type { AppCalendar, CalendarEvent, CalendarService } from './calendar';

export type CalendarExportResult =
  { status: 'denied' | 'hidden' } | { status: 'completed' | 'failed'; writtenCount: number };

/** The last line of an exported event's notes. It identifies the event as the app's, and gives its date. */
const SIGNATURE_PREFIX = 'Added by GradeStep for ';
const SIGNATURE_PATTERN = new RegExp(`${SIGNATURE_PREFIX}(\\d{4}-\\d{2}-\\d{2})\\s*$`);

/** Within the four years that iOS searches at once. */
const REPLACEMENT_WINDOW_DAYS = 1450;

async function deleteExportedEvents(calendar: AppCalendar, startDate: CivilDate): Promise<void> {
  // One day earlier, because Android stores all-day events in UTC.
  const events = await calendar.listEvents(
    addDays(startDate, -1),
    addDays(startDate, REPLACEMENT_WINDOW_DAYS),
  );
  for (const event of events) {
    const eventDate = SIGNATURE_PATTERN.exec(event.notes)?.[1];
    if (eventDate !== undefined && eventDate >= startDate) await event.delete();
  }
}

/**
 * Replaces the app's events from `startDate` onward with `events`, so that no shift of an earlier pattern remains.
 * Events that the user added to the calendar are kept. Repeating a failed export creates no duplicates.
 */
export async function exportEvents(
  service: CalendarService,
  events: readonly CalendarEvent[],
  startDate: CivilDate,
  onProgress: (writtenCount: number) => void,
): Promise<CalendarExportResult> {
  let writtenCount = 0;
  try {
    if (!(await service.requestPermission())) return { status: 'denied' };
    const calendar = await service.openCalendar();
    if (calendar.isHidden) return { status: 'hidden' };
    await deleteExportedEvents(calendar, startDate);
    for (const event of events) {
      await calendar.createEvent({
        ...event,
        notes: `${event.notes}\n${SIGNATURE_PREFIX}${event.date}`.trim(),
      });
      onProgress(++writtenCount);
    }
    return { status: 'completed', writtenCount };
  } catch {
    return { status: 'failed', writtenCount };
  }
}
