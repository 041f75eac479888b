import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterText, openTab, press, renderApp } from '../support/render-app';

afterEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a field’s error is spoken when it appears', async () => {
  await renderApp();
  await press(/^Edit profile/);
  await enterText('Birth date', '2/30/1980');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a real date as month/day/year, like 6/15/2019.',
  );
});

test('the new month is spoken after a step', async () => {
  await renderApp();
  await openTab('Schedule');
  await press('Next month');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('November 2026');
});

test('the outcome of a purchase is spoken', async () => {
  await renderApp({ settings: { purchaseOutcome: 'pending' } });
  await openTab('Career');
  await press('Start free trial');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Waiting for approval'),
  );
});

test('a chart has the role that iOS maps to its adjustable trait', async () => {
  await renderApp({ premium: 'active' });
  await openTab('Career');
  expect(screen.getAllByRole('adjustable')[0].props.role).toBeUndefined();
});
