import { createCalendar, getCalendars } from 'expo-calendar';
import { Platform } from 'react-native';

import { createDeviceCalendarService } from './calendar.device';

jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local', CALDAV: 'caldav' },
  createCalendar: jest.fn(async () => ({})),
  getCalendars: jest.fn(),
  getSourcesSync: () => [
    { id: 'google-source', type: 'caldav', name: 'Gmail' },
    { id: 'local-source', type: 'local', name: 'Default' },
  ],
}));

const appCalendar = { title: 'GradeStep', allowsModifications: true, createEvent: jest.fn() };

function openCalendarAmong(calendars: object[]) {
  jest.mocked(getCalendars).mockResolvedValue(calendars as never);
  return createDeviceCalendarService().openCalendar();
}

beforeEach(() => jest.clearAllMocks());

test('an existing GradeStep calendar is reused', async () => {
  await openCalendarAmong([appCalendar]);

  expect(createCalendar).not.toHaveBeenCalled();
});

test('a new calendar is local when the phone has only a Google account', async () => {
  await openCalendarAmong([
    { title: 'Work', allowsModifications: true, source: { type: 'caldav', name: 'Gmail' } },
  ]);

  const expectedSource = Platform.select<object>({
    ios: { sourceId: 'local-source' },
    android: { source: { isLocalAccount: true } },
  });
  expect(jest.mocked(createCalendar).mock.calls).toMatchObject([[expectedSource]]);
});

test('an all-day event covers the local day on iOS and the UTC day on Android', async () => {
  const calendar = await openCalendarAmong([appCalendar]);
  await calendar.createEvent({ title: 'Pay day', notes: '', date: '2027-01-15', times: null });

  const expectedTiming = Platform.select<object>({
    ios: { startDate: new Date(2027, 0, 15), endDate: new Date(2027, 0, 15, 23, 59) },
    android: {
      timeZone: 'UTC',
      startDate: new Date(Date.UTC(2027, 0, 15)),
      endDate: new Date(Date.UTC(2027, 0, 16)),
    },
  });
  expect(appCalendar.createEvent.mock.calls).toMatchObject([[{ allDay: true, ...expectedTiming }]]);
});
