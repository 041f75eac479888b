import { act, screen } from '@testing-library/react-native';

import { LEAVE_ENTRY } from '../../dev/samples/schedule';
import { openTab, press, renderApp } from '../support/render-app';

test('acceptance check 5: the Career tab shows the paywall and opens after a purchase', async () => {
  await renderApp();
  await openTab('Career');
  expect(screen.getByText('Plan your whole career')).toBeOnTheScreen();
  expect(screen.queryByText('Timeline')).toBeNull();

  await press('Start free trial');
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('acceptance check 6: entries outlast an expired subscription and reappear after repurchase', async () => {
  const { services, storageEntries, relaunch } = await renderApp({
    premium: 'active',
    entries: [LEAVE_ENTRY],
  });
  const balanceLabel = screen.getByLabelText(/^Annual leave, \d+/).props.accessibilityLabel;

  await act(async () => services.billing.expireSubscription());
  await relaunch();
  expect(screen.queryByLabelText(balanceLabel)).toBeNull();
  expect(storageEntries.get(LEAVE_ENTRY[0])).toBe(LEAVE_ENTRY[1]);

  await press(/^Leave balances, locked/);
  await press('Subscribe');
  expect(await screen.findByLabelText(balanceLabel)).toBeOnTheScreen();
});
