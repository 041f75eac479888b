import { screen, waitFor } from '@testing-library/react-native';

import { profileRecord } from '@/store/profile';

import { SAMPLE_PROFILES } from '../../../dev/samples/profiles';
import { createEntry } from '../../../dev/samples/seed';
import { enterText, press, renderApp } from '../../../tests/support/render-app';

test('the pay period rolls over with the date', async () => {
  const { changeSettings } = await renderApp({ premium: 'active', date: '2026-10-17' });
  await changeSettings({ date: '2026-10-18' });
  expect(screen.getByLabelText('Pay period 21, Day 1 of 14 · ends Oct 31')).toBeOnTheScreen();
});

test('the step countdown shows the days and the raise', async () => {
  await renderApp({ premium: 'active' });
  expect(
    screen.getByLabelText('Step 5 on Jan 10, 2027, in 95 days, +$3,414 a year before tax'),
  ).toBeOnTheScreen();
});

test('step 10 shows the maximum step instead of a countdown', async () => {
  await renderApp({ premium: 'active', sample: 'nearRetirement' });
  expect(screen.getByText('You’re at the maximum step')).toBeOnTheScreen();
});

test('confirming a due step updates the profile', async () => {
  await renderApp({ date: '2027-01-10' });
  await press('Yes, I’m at step 5');
  expect(screen.getByText('GS-12 step 5 · Arlington, VA')).toBeOnTheScreen();
});

test('a confirmed step does not raise the paycheck for the period before it', async () => {
  await renderApp({ date: '2027-01-10' });
  await press('Yes, I’m at step 5');
  expect(screen.getByText('$4,318.40')).toBeOnTheScreen();
});

test('a locality that the tables lack falls back visibly and stays saved', async () => {
  const { profile } = SAMPLE_PROFILES.arlington;
  const entry = createEntry(profileRecord, {
    ...profile,
    position: { ...profile.position, localityCode: 'XYZ' },
  });
  const { storageEntries } = await renderApp({ entries: [entry] });
  expect(screen.getByText(/Locality XYZ isn’t in the 2026 tables/)).toBeOnTheScreen();
  expect(storageEntries.get(entry[0])).toBe(entry[1]);
});

test('a saved profile change shows on Home', async () => {
  await renderApp();
  await press(/^Edit profile/);
  await press(/^Step,/);
  await press(/^Step 6,/);
  await press('Save');
  expect(await screen.findByText('GS-12 step 6 · Arlington, VA')).toBeOnTheScreen();
});

test('leaving a changed profile asks first', async () => {
  await renderApp();
  await press(/^Edit profile/);
  await enterText('Birth date', '3/15/1990');
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the widget receives the paycheck that Home shows', async () => {
  const { services } = await renderApp();
  await waitFor(() => expect(services.widget.summary?.entries[0].paycheck.figure).toBe('$2,713.78'));
});

test('a promotion does not raise the paycheck for the period before it', async () => {
  await renderApp({ date: '2027-01-10' });
  await press(/^Edit profile/);
  await press(/^Grade,/);
  await press(/^GS-13,/);
  await enterText('Last step increase', '1/10/2027');
  await press('Save');
  expect(await screen.findByText('This paycheck covers a pay period at GS-12 step 4.')).toBeOnTheScreen();
});

test('a step date that is too old for the step is refused with the reason', async () => {
  await renderApp({ sample: 'applicant' });
  await press(/^Get step increase reminders/);
  await enterText('Last step increase', '6/15/2019');
  expect(screen.getByText(/^Step 2 would have begun on Jun 21, 2020/)).toBeOnTheScreen();
});
