import { screen } from '@testing-library/react-native';

import { enterText, openTab, press, renderApp } from '../../../../tests/support/render-app';

/** The sample profile has 10 years of service. One pay period has ended since the statement's, September 19. */
async function enterBalances() {
  await renderApp({ premium: 'active' });
  await openTab('Tools');
  await press(/^Leave(,|$)/);
  await press('Enter my balances');
  await enterText('Annual leave', '230');
  await enterText('Sick leave', '100.5');
}

test('a statement’s balance gives today’s balance and use-or-lose', async () => {
  await enterBalances();
  await press('Save balances');

  expect(screen.getByText('236 hours')).toBeOnTheScreen();
  // Periods 20 to 25 earn 6 hours and period 26 earns 10: 236 + 46 - 240.
  expect(screen.getByText('42 h at risk')).toBeOnTheScreen();
});

test('a future date shows annual leave after the year-end forfeiture', async () => {
  await enterBalances();
  await press('Save balances');
  await enterText('What will I have on', '1/23/2027');

  expect(screen.getByLabelText('Annual leave, 246 h')).toBeOnTheScreen();
});

test('a date that ends no pay period is refused with the nearest end dates', async () => {
  await enterBalances();
  await enterText('Pay period ending', '9/25/2026');

  expect(screen.getByText(/The nearest end on Sep 19, 2026 and Oct 3, 2026/)).toBeOnTheScreen();
});
