import { screen } from '@testing-library/react-native';

import { savedPositionsRecord } from '@/store/positions';

import { SAMPLE_PROFILES } from '../../../../dev/samples/profiles';
import { createEntry } from '../../../../dev/samples/seed';
import { enterText, openTab, press } from '../../../../tests/support/render-app';
import { getAnswer, openTool } from '../../../../tests/support/tool-screens';

describe('pay raise', () => {
  test('a decimal percentage updates the salary', async () => {
    await openTool('Pay raise');
    await enterText('Raise', '2.5 %');
    // 84,110 x 1.025 = 86,213; x 1.3394 = 115,474.
    expect(screen.getByLabelText('New salary, $115,474')).toBeVisible();
  });

  test('a negative percentage is refused and the last result stays', async () => {
    await openTool('Pay raise');
    await enterText('Raise', '0');
    await enterText('Raise', '-2');
    expect(screen.getByText('This can’t be negative.')).toBeVisible();
    expect(getAnswer()).toHaveTextContent('$0.00');
  });

  test('the hub tile remembers the percentage after a restart', async () => {
    const app = await openTool('Pay raise');
    await press('4.7% in 2024');
    await app.relaunch();
    await openTab('Tools');
    expect(screen.getByLabelText(/^Pay raise, .* at 4\.7%$/)).toBeVisible();
  });
});

describe('position comparison', () => {
  test('a saved position is compared with its own local tax', async () => {
    const { position, taxLocation } = SAMPLE_PROFILES.maryland.profile;
    const entries = [
      createEntry(savedPositionsRecord, [{ id: 'offer', label: 'Offer', position, taxLocation }]),
    ];
    await openTool('Compare positions', { entries });
    expect(screen.getByLabelText('Salary, A $112,657, B $138,024, +$25,367')).toBeVisible();
    expect(screen.getByLabelText(/^Local income tax, A \$0\.00, B \$[1-9]/)).toBeVisible();
  });

  test('the current position is at a step that has taken effect but is not confirmed', async () => {
    await openTool('Compare positions', { date: '2027-01-10' });
    expect(screen.getByLabelText(/^Salary, A \$116,071,/)).toBeVisible();
  });

  test('a position entered on the spot replaces the current one', async () => {
    await openTool('Compare positions');
    await press(/^Position A · Current/);
    await press(/^Step, /);
    await press(/^Step 5/);
    await press('Done');
    expect(screen.getByLabelText(/^Salary, A \$116,071, B \$121,785/)).toBeVisible();
  });
});

describe('private sector', () => {
  test('an offer at the break-even salary has the total of the GS job, for a job seeker', async () => {
    await openTool('Private sector', { sample: 'applicant' });
    expect(getAnswer()).toHaveTextContent('$57,893');
    await enterText('Salary', '$57,893');
    expect(screen.getByLabelText(/^Total compensation, GS \$65,313, Private \$65,31[34]/)).toBeVisible();
  });
});
