import { screen } from '@testing-library/react-native';

import { bundledTables } from '@/store/tables/bundled-tables';

import { press, renderApp } from '../support/render-app';

test('acceptance check 11: an offline launch uses the stored tables and shows their version', async () => {
  const text = JSON.stringify({ ...bundledTables, version: '2030.4' });
  const tableSource = { fetchLatest: jest.fn(async () => ({ status: 'downloaded', text })) };
  const { changeSettings, relaunch } = await renderApp({}, { tableSource });
  await screen.findByText(/^Updated tables/);
  tableSource.fetchLatest.mockClear();

  await changeSettings({ isOffline: true });
  await relaunch();
  expect(screen.getByTestId('next-paycheck')).toHaveTextContent('$2,713.78');
  await press('Settings');

  expect(screen.getByText('Version 2030.4')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(tableSource.fetchLatest).not.toHaveBeenCalled();
});
