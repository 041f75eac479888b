import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../support/render-app';

test('a purchase from a locked Home card unlocks the trackers', async () => {
  await renderApp();
  await press(/^Pay period tracker, locked/);
  await press('Start free trial');
  expect(await screen.findByText('Pay period 20')).toBeOnTheScreen();
});

test('a sheet opens', async () => {
  await renderApp({ sample: null });
  await press(/^Series/);
  await press(/^2210/);
  expect(await screen.findByLabelText(/^Series, 2210/)).toBeOnTheScreen();
});
