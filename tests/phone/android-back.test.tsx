import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { enterText, press, renderApp, waitForPendingWork } from '../support/render-app';

let listeners = [];

beforeEach(() => {
  listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => (listeners = listeners.filter((candidate) => candidate !== listener)) };
  });
});

/** Calls the newest listener first and stops at the one that handles the press, as Android does. */
async function pressBackButton() {
  await act(async () => listeners.findLast((listener) => listener()));
  await waitForPendingWork();
}

test('the back button closes a sheet and leaves its screen open', async () => {
  await renderApp();
  await press(/^Edit profile/);
  await press(/^Grade,/);
  await pressBackButton();
  expect(screen.getByLabelText(/^Grade,/)).toBeOnTheScreen();
});

test('the back button returns to the previous onboarding step', async () => {
  await renderApp({ sample: null });
  await press('Continue');
  await pressBackButton();
  expect(screen.getByText('Know every paycheck')).toBeOnTheScreen();
});

test('the back button closes a screen above onboarding and keeps the step', async () => {
  const { changeSettings } = await renderApp({ sample: null });
  await press('Continue');
  await changeSettings({ storageWritesFail: true });
  await enterText('Town, base, county or ZIP code', 'dayton');
  await press('See what to do');
  await pressBackButton();
  expect(screen.getByText('Where do you work?')).toBeOnTheScreen();
});
