import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { preferencesRecord } from '@/store/preferences';

import { createEntry } from '../../dev/samples/seed';
import { press, renderApp, waitForPendingWork } from '../support/render-app';

afterEach(() => jest.restoreAllMocks());

async function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
  await act(async () => listener({ url }));
  await waitForPendingWork();
}

test('the saved appearance reaches native pickers and dialogs at launch', async () => {
  const preferences = { ...preferencesRecord.defaultValue, appearance: 'dark' };
  const { services } = await renderApp({ entries: [createEntry(preferencesRecord, preferences)] });
  expect(services.systemUi.appearance).toBe('dark');
});

test('a link on a cold start opens its screen above Home', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('gradestep://privacy');
  await renderApp();
  await press('Back');
  expect(screen.getByLabelText('Home tab')).toBeSelected();
});

test('a link on a cold start without a profile opens onboarding', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('gradestep://home');
  await renderApp({ sample: null });
  expect(screen.getByText('Know every paycheck')).toBeOnTheScreen();
});

test('the widget link closes the pushed screens', async () => {
  await renderApp();
  await press('Settings');
  await openLink('gradestep://home');
  expect(screen.queryByLabelText('Back', { includeHiddenElements: true })).toBeNull();
});

test('the widget link closes a sheet of another tab', async () => {
  await renderApp();
  await press('Calculator tab');
  await press(/^Grade,/);
  await openLink('gradestep://home');
  expect(screen.queryByLabelText('Close')).toBeNull();
});
