import { screen } from '@testing-library/react-native';

import { profileRecord } from '@/store/profile';

import { createEntry } from '../../../../dev/samples/seed';
import { createPayInputs } from '../../../../tests/support/pay-inputs';
import { openTab, press, renderApp } from '../../../../tests/support/render-app';

test('a change in take-home says why and opens that paycheck', async () => {
  const { profile } = createPayInputs({ position: { grade: 15, step: 10 } });
  await renderApp({ entries: [createEntry(profileRecord, profile)] });
  await openTab('Calculator');
  await press(/^Paychecks through/);

  await press(/^Dec 18, Social Security stops/);
  expect(screen.getByLabelText('Social Security, limit reached, $0.00')).toBeOnTheScreen();
});
