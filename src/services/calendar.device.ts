import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { addDays, toLocalDateTime } from '@/domain/dates/civil-date';

import type { CalendarEvent, CalendarService } from './calendar';

const CALENDAR_TITLE = 'GradeStep';
const CALENDAR_COLOR = 'royalblue';

/** Google and Exchange accounts reject new calendars, and iOS hides local calendars while iCloud Calendar is on. */
function findIosSourceId(calendars: readonly ExpoCalendar[]): string | undefined {
  const iCloudCalendar = calendars.find(
    ({ source, allowsModifications }) =>
      allowsModifications && source.type === SourceType.CALDAV && source.name === 'iCloud',
  );
  return (iCloudCalendar?.source ?? getSourcesSync().find((source) => source.type === SourceType.LOCAL))?.id;
}

async function findOrCreateCalendar(): Promise<ExpoCalendar> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  const existingCalendar = calendars.find(
    (calendar) => calendar.title === CALENDAR_TITLE && calendar.allowsModifications,
  );
  if (existingCalendar) return existingCalendar;

  const platformDetails =
    Platform.OS === 'ios'
      ? { entityType: EntityTypes.EVENT, sourceId: findIosSourceId(calendars) }
      : {
          name: CALENDAR_TITLE,
          ownerAccount: CALENDAR_TITLE,
          accessLevel: CalendarAccessLevel.OWNER,
          source: { name: CALENDAR_TITLE, type: SourceType.LOCAL, isLocalAccount: true },
        };
  return createCalendar({ title: CALENDAR_TITLE, color: CALENDAR_COLOR, ...platformDetails });
}

/** An all-day event spans UTC midnights on Android, and lies within its local day on iOS. */
function getEventTiming({ date, times }: CalendarEvent) {
  if (times) return { startDate: times.startTime, endDate: times.endTime };
  if (Platform.OS === 'android') {
    return { allDay: true, timeZone: 'UTC', startDate: new Date(date), endDate: new Date(addDays(date, 1)) };
  }
  return { allDay: true, startDate: toLocalDateTime(date, 0), endDate: toLocalDateTime(date, 23, 59) };
}

export function createDeviceCalendarService(): CalendarService {
  return {
    async requestPermission() {
      return (await requestCalendarPermissions()).granted;
    },

    async openCalendar() {
      const calendar = await findOrCreateCalendar();
      return {
        isHidden: calendar.isVisible === false,
        async listEvents(startDate, endDate) {
          const events = await calendar.listEvents(
            toLocalDateTime(startDate, 0),
            toLocalDateTime(endDate, 24),
          );
          // The native value of `notes` is null for an event without notes, despite its declared type.
          return events.map((event) => ({ notes: event.notes ?? '', delete: () => event.delete() }));
        },
        async createEvent(event) {
          await calendar.createEvent({ title: event.title, notes: event.notes, ...getEventTiming(event) });
        },
      };
    },
  };
}
