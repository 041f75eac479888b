import { screen } from '@testing-library/react-native';

import { deductionsRecord, profileRecord } from '@/store/profile';

import { enterText, openTab, press, renderApp } from '../../../../tests/support/render-app';

/** The default sample takes home $2,713.78. */
async function openEditor(section: string, seed = {}) {
  const app = await renderApp(seed);
  await openTab('Calculator');
  await press(/^Federal income tax/);
  await press('Edit W-4');
  await press(section);
  return app;
}

test('the take-home and its change follow a typed amount', async () => {
  await openEditor('W-4');
  await enterText('4(c) Extra withholding', '$1,234.50');
  expect(screen.getByLabelText('Take-home, $1,479.28')).toBeOnTheScreen();
  expect(screen.getByText('$1,234.50 less than now')).toBeOnTheScreen();
});

test('the dependents helper fills step 3, and the saved form survives a restart', async () => {
  const app = await openEditor('W-4');
  await press('Increase Children under 17');
  await press('Increase Other dependents');
  await press('Save');
  await app.relaunch();
  expect(deductionsRecord.getValue().w4.dependentCredits).toBe(2700_00);
});

test('invalid text blocks saving', async () => {
  await openEditor('W-4');
  await enterText('4(c) Extra withholding', '25');
  await enterText('4(c) Extra withholding', '25x');
  await press('Save');
  expect(screen.getByText('Enter a number, using digits only.')).toBeOnTheScreen();
  expect(deductionsRecord.getValue().w4.extraWithholding).toBe(0);
});

test('deductions above the pay are explained and not saved', async () => {
  await openEditor('W-4');
  await enterText('4(c) Extra withholding', '3000');
  await press('Save');
  expect(screen.getByText(/^Deductions exceed this paycheck by \$286\.22/)).toBeOnTheScreen();
  expect(deductionsRecord.getValue().w4.extraWithholding).toBe(0);
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor('Savings');
  await press('Increase Roth');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByText('$43.18 less than now')).toBeOnTheScreen();
});

test('one tap elects the amount that reaches the TSP limit', async () => {
  await openEditor('Savings', { date: '2027-01-01' });
  await press(/^Max out with/);
  expect(screen.getByText('$25,500 of the $25,500 limit')).toBeOnTheScreen();
});

test('a FEGLI option is saved only with a birth date', async () => {
  await openEditor('Insurance', { sample: 'applicant' });
  await press(/^Basic, /);
  await press('Increase Option B');
  await press('Save');
  expect(deductionsRecord.getValue().fegli.optionBMultiple).toBe(0);

  await enterText('Birth date', '3/14/1979');
  await press('Save');
  expect(deductionsRecord.getValue().fegli.optionBMultiple).toBe(1);
});

test('a health plan is chosen by plan, option and enrollment', async () => {
  await openEditor('Insurance');
  await press('Pick a plan');
  await press(/^Plan, /);
  await press('GEHA');
  await press(/^Option, /);
  await press(/^Standard, /);
  await press('Family');
  await press('Save');
  expect(deductionsRecord.getValue().fehb.enrollmentCode).toBe('315');
});

test('a move to Maryland asks for the county until one is chosen', async () => {
  await openEditor('State');
  await press(/^Home state/);
  await enterText('Search states and territories', 'md');
  await press(/^Maryland/);
  expect(screen.getByText('County tax is missing')).toBeOnTheScreen();

  await press(/^Home county/);
  await enterText('Search by county', 'prince georges');
  await press(/^Prince George/);
  expect(screen.queryByText('County tax is missing')).toBeNull();
});

test('a home town sets the state and the local tax', async () => {
  await openEditor('State');
  await press(/^Home town/);
  await enterText('Town, county or ZIP code', 'bethesda md');
  await press(/^Bethesda, MD/);
  await press('Save');
  expect(profileRecord.getValue()?.taxLocation).toMatchObject({
    homeStateCode: 'MD',
    homeLocalCodes: ['MD-24031'],
  });
});
