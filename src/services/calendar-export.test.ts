import { createFakeCalendarService } from '../../dev/calendar.fake';
import type { CalendarEvent, CalendarService } from './calendar';
import { exportEvents } from './calendar-export';

const DATES = ['2027-01-10', '2027-01-11', '2027-01-12'];

function createEvent(date: string): CalendarEvent {
  return { title: 'Day shift', notes: '', date, times: null };
}

function exportDates(service: CalendarService, dates: string[], onProgress = jest.fn()) {
  return exportEvents(service, dates.map(createEvent), dates[0] ?? '', onProgress);
}

describe('exportEvents', () => {
  it('reports progress after each event', async () => {
    const onProgress = jest.fn();
    await exportDates(createFakeCalendarService(), DATES, onProgress);
    expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
  });

  it('replaces earlier exports from the start date onward', async () => {
    const service = createFakeCalendarService();
    await exportDates(service, DATES);
    await exportDates(service, ['2027-01-11']);
    expect(service.events.map((event) => event.date)).toEqual(['2027-01-10', '2027-01-11']);
  });

  it('keeps an event that the user added', async () => {
    const service = createFakeCalendarService();
    const userEvent = { ...createEvent('2027-01-11'), title: 'Dentist' };
    service.events.push(userEvent);
    await exportDates(service, DATES);
    expect(service.events).toContain(userEvent);
  });

  it('reports denied permission', async () => {
    const service = createFakeCalendarService();
    service.isPermissionGranted = false;
    expect(await exportDates(service, DATES)).toEqual({ status: 'denied' });
  });

  it('writes nothing to a hidden calendar', async () => {
    const service = createFakeCalendarService();
    service.isCalendarHidden = true;
    await exportDates(service, DATES);
    expect(service.events).toEqual([]);
  });

  it('reports the count written before a failure', async () => {
    const service = createFakeCalendarService();
    service.failAfterEventCount = 2;
    expect(await exportDates(service, DATES)).toEqual({ status: 'failed', writtenCount: 2 });
  });

  it('creates no duplicates when retried after a failure', async () => {
    const service = createFakeCalendarService();
    service.failAfterEventCount = 2;
    await exportDates(service, DATES);
    service.failAfterEventCount = null;
    await exportDates(service, DATES);
    expect(service.events.map((event) => event.date)).toEqual(DATES);
  });
});
