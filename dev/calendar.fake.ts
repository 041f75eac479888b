import type { CalendarEvent, CalendarService } from '@/services/calendar';

interface FakeCalendarService extends CalendarService {
  isPermissionGranted: boolean;
  isCalendarHidden: boolean;
  /** `createEvent` rejects once the calendar holds this many events; null disables the failure. */
  failAfterEventCount: number | null;
  events: CalendarEvent[];
}

export function createFakeCalendarService(): FakeCalendarService {
  const service: FakeCalendarService = {
    isPermissionGranted: true,
    isCalendarHidden: false,
    failAfterEventCount: null,
    events: [],

    async requestPermission() {
      return service.isPermissionGranted;
    },

    async openCalendar() {
      if (!service.isPermissionGranted) throw new Error('openCalendar requires calendar permission');
      return {
        isHidden: service.isCalendarHidden,
        async listEvents(startDate, endDate) {
          return service.events
            .filter((event) => event.date >= startDate && event.date <= endDate)
            .map((event) => ({
              notes: event.notes,
              async delete() {
                service.events = service.events.filter((candidate) => candidate !== event);
              },
            }));
        },
        async createEvent(event) {
          if (service.events.length >= (service.failAfterEventCount ?? Infinity)) {
            throw new Error(`createEvent failed: failAfterEventCount is ${service.failAfterEventCount}`);
          }
          service.events.push(event);
        },
      };
    },
  };
  return service;
}
