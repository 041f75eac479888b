import { screen } from '@testing-library/react-native';

import { DEFAULT_LEAVE_SETTINGS } from '@/domain/leave/leave-settings';
import { leaveRecord } from '@/store/trackers/leave';

import { createEntry } from '../../../../dev/samples/seed';
import { enterText, press } from '../../../../tests/support/render-app';
import { getAnswer, openTool } from '../../../../tests/support/tool-screens';

describe('annuity', () => {
  test('a high-3 of $56,810 with 30 years and 1,759 sick hours gives $17,516.42 a year', async () => {
    await openTool('Annuity', { sample: 'nearRetirement' });
    await enterText('Retirement date', '9/12/2028');
    await enterText('High-3 salary', '$56,810');
    await enterText('Sick leave at retirement', '1,759');
    await press(/^Survivor annuity, /);
    await press(/^None, /);
    expect(screen.getByLabelText('A year, $17,516.42')).toBeVisible();
  });

  test('a retirement date before the hire date is refused with the reason', async () => {
    await openTool('Annuity');
    await enterText('Retirement date', '1/1/2010');
    expect(screen.getByText(/before you were hired/)).toBeVisible();
  });

  test.each(['At 60', 'At 62'])(
    'the shortcut %s replaces invalid text after At 60 was chosen',
    async (label) => {
      await openTool('Annuity');
      await press('At 60');
      await enterText('Retirement date', '1/1/2010');
      await press(label);
      expect(screen.queryByText(/before you were hired/)).toBeNull();
    },
  );

  test('leaving before vesting names the date that would qualify', async () => {
    await openTool('Annuity', { sample: 'shiftWorker' });
    await enterText('Birth date', '6/15/95');
    await press('Show my estimate');
    await enterText('Retirement date', '12/31/2026');
    expect(getAnswer()).toHaveTextContent('No annuity yet');
    expect(screen.getByText(/5 years of civilian service, which you complete on Apr 9, 2027/)).toBeVisible();
  });
});

describe('TSP projector', () => {
  test('without growth the balance is today’s plus the contributions of one pay date', async () => {
    await openTool('TSP projector');
    await enterText('TSP balance today', '10,000');
    await enterText('Yearly return', '0');
    await enterText('Retirement date', 'Oct 9, 2026');
    // 215.92 from the employee and as much from the agency.
    expect(getAnswer()).toHaveTextContent('$10,432');
  });

  test('an impossible birth date is refused', async () => {
    await openTool('TSP projector', { sample: 'shiftWorker' });
    await enterText('Birth date', '3/14/2020');
    await press('Show my estimate');
    expect(screen.getByText('That would make you younger than 14. Check the year.')).toBeVisible();
  });
});

describe('early retirement', () => {
  test('shows the date on which VERA begins and the break-even age', async () => {
    await openTool('Early retirement');
    expect(getAnswer()).toHaveTextContent('From Mar 14, 2040');
    expect(screen.getByText(/^Waiting pulls ahead at \d\d$/)).toBeVisible();
  });

  test('the incentive is the lower offer, less taxes', async () => {
    await openTool('Early retirement');
    await enterText('Incentive offered (VSIP)', '10,000');
    // 22% federal, 7.65% FICA and 5.75% Virginia tax.
    expect(screen.getByLabelText('After tax, $6,460.00')).toBeVisible();
  });
});

describe('leave cash-out', () => {
  test('hours after the January raise are paid at the raised rate', async () => {
    await openTool('Leave cash-out', { sample: 'nearRetirement' });
    await enterText('Annual leave when you leave', '100');
    await press('End of the leave year');
    await press(/^Yearly raise, /);
    await press('1% in 2026');
    await press('Done');
    // 182,316 x 1.01 = 184,139, or 88.23 an hour.
    expect(getAnswer()).toHaveTextContent('$8,823.00');
  });

  test('starts from the leave tracker’s balance', async () => {
    const leave = { ...DEFAULT_LEAVE_SETTINGS, annual: { hours: 186, periodEndDate: '2026-10-03' } };
    await openTool('Leave cash-out', { entries: [createEntry(leaveRecord, leave)] });
    expect(screen.getByText('For 186 hours of annual leave')).toBeVisible();
  });
});

describe('dashboard', () => {
  test('counts down to the first full eligibility', async () => {
    await openTool('Retirement dashboard');
    expect(getAnswer()).toHaveTextContent('20 years 5 months');
  });

  test('a Social Security estimate entered in another tool becomes the supplement', async () => {
    await openTool('Annuity');
    await enterText('Social Security at 62', '2,000');
    await press('Back');
    await press(/^Retirement dashboard, /);
    // 2,000 x 31 / 40.
    expect(screen.getByLabelText('FERS supplement, $1,550')).toBeVisible();
  });
});
