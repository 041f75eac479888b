import { screen } from '@testing-library/react-native';

import { DEFAULT_DEDUCTIONS } from '@/domain/profile/deductions';
import { deductionsRecord, profileRecord } from '@/store/profile';

import { createEntry } from '../../dev/samples/seed';
import { createPayInputs } from '../support/pay-inputs';
import { openTab, press, renderApp } from '../support/render-app';

test('acceptance check 3: 5% savings and the FRAE plan come out of basic pay, with each tax on its own line', async () => {
  const { profile } = createPayInputs({
    position: { grade: 11, step: 1, localityCode: 'RUS' },
    profile: { retirementPlan: 'FERS' },
  });
  const deductions = { ...DEFAULT_DEDUCTIONS, tsp: { ...DEFAULT_DEDUCTIONS.tsp, traditionalPercent: 0 } };
  await renderApp({
    entries: [createEntry(profileRecord, profile), createEntry(deductionsRecord, deductions)],
  });
  await openTab('Calculator');
  await press(/^FERS pension/);
  await press('Edit retirement plan');

  for (let percent = 1; percent <= 5; percent++) await press('Increase Traditional');
  await press(/^Hired 2014 or later/);
  await press('Save');

  // Basic pay is 2,862.40, and income tax wages are 2,719.28 x 26 = 70,701.28.
  for (const line of [
    /^Traditional TSP.*−\$143\.12$/,
    /^FERS pension.*−\$125\.95$/,
    /^Social Security.*−\$177\.47$/,
    /^Medicare.*−\$41\.50$/,
    // (5,800 + 22% x (70,701.28 - 8,600 - 57,900)) / 26
    /^Federal income tax.*−\$258\.63$/,
    // (720 + 5.75% x (70,701.28 - 8,750 - 17,000)) / 26
    /^Virginia income tax.*−\$127\.10$/,
  ]) {
    expect(screen.getByLabelText(line)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('$1,988.63')).not.toHaveLength(0);
});
