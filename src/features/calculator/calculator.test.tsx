import { screen } from '@testing-library/react-native';

import { profileRecord } from '@/store/profile';

import { SAMPLE_PROFILES } from '../../../dev/samples/profiles';
import { createEntry } from '../../../dev/samples/seed';
import { enterText, openTab, press, renderApp } from '../../../tests/support/render-app';

async function openCalculator(seed = {}) {
  await renderApp(seed);
  await openTab('Calculator');
}

async function tryGrade13() {
  await press(/^Grade,/);
  await press(/^GS-13,/);
}

async function saveOffer() {
  await openCalculator();
  await tryGrade13();
  await press('Save as position');
  await enterText('Name', ' Offer ');
  await press('Save');
  await press('Back to my position');
  await press('Saved positions');
}

test('trying a position leaves the profile unchanged', async () => {
  await openCalculator();
  await tryGrade13();
  await openTab('Home');
  expect(screen.getByTestId('next-paycheck')).toHaveTextContent('$2,713.78');
});

test('the paycheck card on Home opens the profile’s paycheck, not the trial', async () => {
  await openCalculator();
  await tryGrade13();
  await openTab('Home');
  await press(/^Next paycheck/);
  expect(screen.getByTestId('take-home')).toHaveTextContent('$2,713.78');
});

test('a line opens its arithmetic and source', async () => {
  await openCalculator();
  await press(/^Federal income tax/);
  expect(screen.getByText('$103,347.14')).toBeOnTheScreen();
  expect(screen.getByText(/Publication 15-T/)).toBeOnTheScreen();
});

test.each([
  ['-4', 'This can’t be negative.'],
  ['ten', 'Enter a number, using digits only.'],
  ['300', 'At most 256 fit in this pay period.'],
])('overtime of %j gets a message and keeps the last valid result', async (text, expectedMessage) => {
  await openCalculator();
  await press(/^Extra hours/);
  await enterText('Overtime hours', '10');
  await enterText('Overtime hours', text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  await press('Done');
  expect(screen.getByLabelText('Extra hours, 10 overtime')).toBeOnTheScreen();
});

test('the SF-50 salary replaces the table salary', async () => {
  await openCalculator();
  await press(/^Pay rate/);
  await press(/^Use the salary on my SF-50/);
  await enterText('Adjusted basic pay', '$125,220');
  await press('Done');
  expect(screen.getByLabelText('Biweekly gross, $4,800.00')).toBeOnTheScreen();
});

test('the year selector keeps the 2026 figures available in 2027', async () => {
  await openCalculator({ date: '2027-01-10' });
  await press('2026');
  expect(screen.getByTestId('take-home')).toHaveTextContent('$2,713.78');
});

test('a pay table cell loads its grade and step', async () => {
  await openCalculator();
  await press(/^Pay table/);
  await press(/^GS-14 step 2,/);
  expect(screen.getByLabelText('Grade, GS-14')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step, 2')).toBeOnTheScreen();
});

test('a saved position loads into the Calculator', async () => {
  await saveOffer();
  await press(/^Load Offer,/);
  expect(screen.getByLabelText('Grade, GS-13')).toBeOnTheScreen();
});

test('a saved position can be renamed', async () => {
  await saveOffer();
  await press('Options for Offer');
  await press('Rename');
  await enterText('Name', 'Promotion');
  await press('Save');
  expect(screen.getByText('Promotion')).toBeOnTheScreen();
});

test('deleting a saved position can be undone', async () => {
  await saveOffer();
  await press('Options for Offer');
  await press('Delete');
  expect(screen.getByText('No saved positions')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Offer')).toBeOnTheScreen();
});

test('making a saved position current changes the profile', async () => {
  await saveOffer();
  await press('Options for Offer');
  await press('Make this my current position');
  await press('Back');
  await openTab('Home');
  expect(screen.getByText('GS-13 step 4 · Arlington, VA')).toBeOnTheScreen();
});

test('a purchase continues to the pay summary, which is shared as an image', async () => {
  const { services } = await renderApp();
  await openTab('Calculator');
  await press('Share a pay summary');
  await press('Start free trial');
  await press('Share image');
  expect(services.sharing.sharedImageCount).toBe(1);
});

test('a trial can become the profile’s position', async () => {
  await openCalculator();
  await tryGrade13();
  await press('Make it mine');
  await openTab('Home');
  expect(screen.getByText('GS-13 step 4 · Arlington, VA')).toBeOnTheScreen();
});

test('a missing local tax that is added for the user’s own job is saved', async () => {
  const { profile } = SAMPLE_PROFILES.maryland;
  const taxLocation = { ...profile.taxLocation, homeLocalCodes: [] };
  await openCalculator({ entries: [createEntry(profileRecord, { ...profile, taxLocation })] });
  await press('Add local tax');
  await press('Type a local tax rate');
  await enterText('Other local tax rate', '3');
  expect(profileRecord.getValue()?.taxLocation.typedLocalPercent).toBe(3);
});
