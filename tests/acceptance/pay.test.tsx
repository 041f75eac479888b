import { screen } from '@testing-library/react-native';

import { chooseWorkplace, pickNumber } from '../support/onboarding';
import { enterText, openTab, press, renderApp } from '../support/render-app';

async function completeOnboardingInRestOfUs(grade) {
  await renderApp({ sample: null, date: '2027-01-10' });
  await pickNumber('Grade', grade);
  await pickNumber('Step', 1);
  await press('Continue');
  await press('Browse all 58 areas');
  await press(/^Rest of US/);
  await press('Continue');
  await press(/^Home state/);
  await enterText('Search states and territories', 'texas');
  await press(/^Texas/);
  await press('Continue');
  await press('See my paycheck');
}

test('acceptance check 1: GS-11 step 1 in Rest of US shows the base, locality and biweekly pay of the table', async () => {
  await completeOnboardingInRestOfUs(11);
  await openTab('Calculator');

  expect(screen.getByLabelText('Base pay, $63,795')).toBeOnTheScreen();
  expect(screen.getByLabelText('Locality, 17.06%, +$10,883')).toBeOnTheScreen();
  expect(screen.getByLabelText('Salary, $35.78 an hour, $74,678')).toBeOnTheScreen();
  expect(screen.getByLabelText('Biweekly gross, $2,862.40')).toBeOnTheScreen();
});

test('acceptance check 2: a town of a listed locality selects that area', async () => {
  await renderApp();
  await openTab('Calculator');
  await press(/^Locality ·/);
  await chooseWorkplace('st louis', /^St\. Louis, MO, St\. Louis-St\. Charles-Farmington/);

  expect(screen.getByLabelText('Locality · 20.03%, St. Louis, MO')).toBeOnTheScreen();
});

test('acceptance check 4: ten overtime hours at GS-13 use the capped rate', async () => {
  await completeOnboardingInRestOfUs(13);
  await openTab('Calculator');
  await press(/^Extra hours/);
  await enterText('Overtime hours', '10');
  await press('Done');

  expect(screen.getByLabelText(/^Overtime.*capped rate.*\$510\.00$/)).toBeOnTheScreen();
});
