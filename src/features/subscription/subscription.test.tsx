import { act, screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '../../../tests/support/render-app';

async function openPaywall(settings = {}) {
  const app = await renderApp({ settings });
  await openTab('Career');
  return app;
}

test('the annual plan states its trial terms', async () => {
  await openPaywall();
  expect(await screen.findByText('Free for 3 days, then $19.99 a year until you cancel.')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The store declined the purchase'],
])('a %s purchase says so', async (purchaseOutcome, expectedTitle) => {
  await openPaywall({ purchaseOutcome });
  await press('Start free trial');
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a pending purchase unlocks once the store approves it', async () => {
  const { services } = await openPaywall({ purchaseOutcome: 'pending' });
  await press('Start free trial');
  await act(async () => services.billing.grantSubscription('annual'));
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('a purchase that completes after Cancel is honoured', async () => {
  const { changeSettings } = await openPaywall();
  await changeSettings({ isStoreSlow: true });
  await press('Start free trial');
  await press('Cancel');
  await changeSettings({ isStoreSlow: false });
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('an unreachable store shows that plans are unavailable', async () => {
  await openPaywall({ isStoreUnreachable: true });
  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
});

test('restoring without a purchase says that there is nothing to restore', async () => {
  await openPaywall();
  await press('Restore purchases');
  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('the stored entitlement works while the store is unreachable', async () => {
  await renderApp({ premium: 'active', settings: { isStoreUnreachable: true } });
  expect(screen.getByText('Pay period 20')).toBeOnTheScreen();
});

test('a trial that expires while the app is open locks the screen', async () => {
  const { changeSettings } = await openPaywall();
  await press('Start free trial');
  await changeSettings({ date: '2026-10-11', isStoreUnreachable: true });
  expect(screen.getByText('Premium has ended')).toBeOnTheScreen();
  expect(screen.queryByText('Timeline')).toBeNull();
  expect(screen.getByText('Timeline', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Settings shows the plan and its end date', async () => {
  await openPaywall();
  await press('Start free trial');
  await openTab('Home');
  await press('Settings');
  expect(screen.getByLabelText(/^Premium, annual plan, Free trial until Oct 10, 2026/)).toBeOnTheScreen();
});
