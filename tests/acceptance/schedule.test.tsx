import { screen } from '@testing-library/react-native';

import { createWheelEntries } from '../../dev/samples/schedule';
import { enterText, openTab, press, renderApp } from '../support/render-app';

async function saveWheelWithCycle(cycleText: string) {
  await press('Type or paste');
  await enterText('Cycle', cycleText);
  await press('Use this cycle');
  await press('Save wheel');
}

async function openExport() {
  await openTab('Schedule');
  await press('Export to calendar');
}

test('acceptance check 9: a 4-day wheel repeats on the calendar and is exported', async () => {
  const { services } = await renderApp({ premium: 'active' });
  await openTab('Schedule');
  await press('Wheel');
  await press('Create a wheel');
  await saveWheelWithCycle('D N off off');
  await press('Back');

  // The cycle starts on Sunday, October 4.
  for (const label of [
    /October 4, Day shift/,
    /October 5, Night shift/,
    /October 7, Day off/,
    /October 8, Day shift/,
    /October 29, Night shift/,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }

  await press('Export to calendar');
  await press(/^Export \d+ events/);

  expect(await screen.findByText(`${services.calendar.events.length} events exported`)).toBeOnTheScreen();
  expect(services.calendar.events.filter((event) => event.times).slice(0, 2)).toMatchObject([
    { title: 'Day shift', times: { startTime: new Date(2026, 9, 8, 7), endTime: new Date(2026, 9, 8, 15) } },
    {
      title: 'Night shift',
      times: { startTime: new Date(2026, 9, 9, 23), endTime: new Date(2026, 9, 10, 7) },
    },
  ]);
});

test('acceptance check 10: denied calendar permission shows guidance', async () => {
  const { services } = await renderApp({ premium: 'active', settings: { isCalendarDenied: true } });
  await openExport();
  await press(/^Export \d+ events/);

  expect(await screen.findByText(/In Settings, allow full access to Calendars/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('an export that fails midway says what was written and completes on retry', async () => {
  const { services, changeSettings } = await renderApp({
    premium: 'active',
    settings: { calendarFailsMidway: true },
  });
  await openExport();
  await press(/^Export \d+ events/);
  // October 7 to January 6 has 7 pay days and 5 holidays.
  expect(await screen.findByText(/^5 of 12 events were written/)).toBeOnTheScreen();

  await changeSettings({ calendarFailsMidway: false });
  await press('Try again');
  await screen.findByText('12 events exported');
  expect(services.calendar.events).toHaveLength(12);
});

test('acceptance check 12: three wheels give three comparison columns', async () => {
  await renderApp({ premium: 'active' });
  await openTab('Schedule');
  await press('Wheel');
  await press('Create a wheel');
  await saveWheelWithCycle('DD--');
  for (const cycleText of ['--DD', 'NN--']) {
    await press('Add a wheel');
    await saveWheelWithCycle(cycleText);
  }
  await press('Compare wheels');

  expect(screen.getAllByLabelText(/^Edit Crew/)).toHaveLength(3);
  expect(
    screen.getByLabelText('Thursday, October 8, Crew A Day shift, Crew B off, Crew C Night shift'),
  ).toBeOnTheScreen();
});

test('acceptance check 12: a seventeenth wheel cannot be added', async () => {
  await renderApp({ premium: 'active', entries: createWheelEntries(16) });
  await openTab('Schedule');
  await press('Compare wheels');
  await press('Add a wheel');

  expect(screen.getByText(/You can keep up to 16 wheels/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Save wheel')).toBeNull();
});
