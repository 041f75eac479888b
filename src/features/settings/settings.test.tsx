import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { press, renderApp, waitForPendingWork } from '../../../tests/support/render-app';

const MILLISECONDS_PER_DAY = 86_400_000;

function createTableSource(response = { status: 'not_modified' }) {
  return { fetchLatest: jest.fn(async () => response) };
}

async function returnToForegroundAfter(dayCount) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * MILLISECONDS_PER_DAY);
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await waitForPendingWork();
}

async function eraseData() {
  await press('Settings');
  await press('Erase all data');
  await press('Erase everything');
}

afterEach(() => jest.restoreAllMocks());

describe('table check', () => {
  test('a pending check does not delay Home', async () => {
    await renderApp({}, { tableSource: { fetchLatest: () => new Promise(() => {}) } });
    expect(screen.getByTestId('next-paycheck')).toHaveTextContent('$2,713.78');
  });

  test.each([
    [6, 1],
    [8, 2],
  ])('a return to the foreground after %i days makes %i requests in all', async (dayCount, expectedCount) => {
    const tableSource = createTableSource();
    await renderApp({}, { tableSource });
    await returnToForegroundAfter(dayCount);
    expect(tableSource.fetchLatest).toHaveBeenCalledTimes(expectedCount);
  });

  test('a check that was skipped offline runs on reconnection', async () => {
    const tableSource = createTableSource();
    const { changeSettings } = await renderApp({ settings: { isOffline: true } }, { tableSource });
    await changeSettings({ isOffline: false });
    expect(tableSource.fetchLatest).toHaveBeenCalledTimes(1);
  });

  test('a failed check shows the version that stays in use', async () => {
    await renderApp({}, { tableSource: createTableSource({ status: 'failed', reason: 'timeout' }) });
    await press('Settings');
    expect(screen.getByText('Still using version 2026.1')).toBeOnTheScreen();
  });

  test('without an address, Settings says that the bundled tables are in use', async () => {
    await renderApp();
    await press('Settings');
    expect(screen.getByText(/tables bundled with the app are in use/)).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('a relaunch does not duplicate the reminders', async () => {
    const { services, relaunch } = await renderApp();
    await relaunch();
    expect(services.notifications.scheduledItems).toHaveLength(2);
  });

  test('denied permission turns the switches off and explains how to allow it', async () => {
    await renderApp({ settings: { areNotificationsDenied: true } });
    await press('Settings');
    expect(screen.getByRole('switch', { name: 'Remind me on the day' })).not.toBeChecked();
    expect(screen.getByText('Notifications are off for GradeStep')).toBeOnTheScreen();
  });

  test('nothing is scheduled at step 10', async () => {
    const { services } = await renderApp({ sample: 'nearRetirement' });
    expect(services.notifications.scheduledItems).toEqual([]);
  });
});

describe('data reset', () => {
  test('it leaves only the entitlement in storage and returns to onboarding', async () => {
    const { storageEntries } = await renderApp({ premium: 'active' });
    await eraseData();
    expect(await screen.findByText('Know every paycheck')).toBeOnTheScreen();
    expect([...storageEntries.keys()]).toEqual(['gradestep:entitlement']);
  });

  test('it cancels the reminders', async () => {
    const { services } = await renderApp();
    await eraseData();
    expect(services.notifications.scheduledItems).toEqual([]);
  });

  test('it clears the widget', async () => {
    const { services } = await renderApp();
    await eraseData();
    await waitFor(() => expect(JSON.stringify(services.widget.summary)).toContain('set up your pay'));
  });
});

describe('stored data', () => {
  test('an exported backup restores the paycheck on a new phone', async () => {
    const oldPhone = await renderApp();
    await press('Settings');
    await press(/^Export a backup/);
    screen.unmount();

    const { services } = await renderApp({ sample: null });
    services.documents.nextFile = new TextEncoder().encode(oldPhone.services.sharing.sharedFiles[0].text);
    await press('Restore from a backup');
    await press('Choose a file');
    await press('Restore this backup');
    expect(await screen.findByTestId('next-paycheck')).toHaveTextContent('$2,713.78');
  });

  test('a failed write is shown, and saved by Try again', async () => {
    const { changeSettings, storageEntries } = await renderApp({
      sample: 'applicant',
      settings: { storageWritesFail: true },
    });
    await press('Settings');
    await press('Dark');
    await press('See what to do');
    await changeSettings({ storageWritesFail: false });
    await press('Try again');
    expect(storageEntries.get('gradestep:preferences')).toContain('dark');
  });

  test('an unreadable record is reported while the others load', async () => {
    await renderApp({ entries: [['gradestep:positions', '{']] });
    expect(screen.getByText('Some saved data couldn’t be opened.')).toBeOnTheScreen();
    expect(screen.getByTestId('next-paycheck')).toHaveTextContent('$2,713.78');
  });
});
