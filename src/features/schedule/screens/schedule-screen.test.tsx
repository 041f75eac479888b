import { screen } from '@testing-library/react-native';

import { createWheelEntries, FIVE_FOUR_NINE_ENTRIES } from '../../../../dev/samples/schedule';
import { enterText, openTab, press, renderApp } from '../../../../tests/support/render-app';

async function openSchedule(seed: Parameters<typeof renderApp>[0]) {
  await renderApp({ premium: 'active', ...seed });
  await openTab('Schedule');
}

test('a range of leave charges workdays and skips the weekend and the holiday', async () => {
  await openSchedule({});
  await press(/^Friday, October 9/);
  await press('Add annual leave');
  await enterText('Last day', 'oct 13 2026');
  await press('Save');

  const labels = screen
    .getAllByLabelText(/October \d+,.*Annual leave$/)
    .map((cell) => cell.props.accessibilityLabel);
  expect(labels).toEqual([expect.stringContaining('October 9'), expect.stringContaining('October 13')]);
});

test('deleting a mark can be undone', async () => {
  await openSchedule({ entries: FIVE_FOUR_NINE_ENTRIES });
  await press(/^Thursday, October 1,/);
  await press('Delete sick leave');
  expect(screen.queryByLabelText(/October 1,.*Sick leave/)).toBeNull();

  await press('Undo');
  expect(screen.getByLabelText(/October 1,.*Sick leave/)).toBeOnTheScreen();
});

test('closing the day sheet keeps the typed note', async () => {
  await openSchedule({});
  await press(/^Tuesday, October 20/);
  await press('Add custom mark');
  await enterText('Note', 'Range day');
  await press('Close');
  await press(/^Tuesday, October 20/);

  expect(screen.getByDisplayValue('Range day')).toBeOnTheScreen();
});

test('swapping a shift changes only that day', async () => {
  await openSchedule({ entries: createWheelEntries(1) });
  await press(/^Sunday, October 4, Day shift/);
  await press('Night shift');
  await press('Close');
  await press('Next month');
  expect(screen.getByLabelText(/November 1, Day shift/)).toBeOnTheScreen();

  await press('Today');
  expect(screen.getByLabelText(/October 4, Night shift, Swapped/)).toBeOnTheScreen();
});

test('a lapsed user sees 5/8, and the saved pattern returns after a purchase', async () => {
  await openSchedule({ premium: 'lapsed', entries: FIVE_FOUR_NINE_ENTRIES });
  expect(screen.getByLabelText('Tuesday, October 27, Workday, 8 hours')).toBeOnTheScreen();

  await press('Renew Premium');
  await press(/^(Start free trial|Subscribe)$/);
  expect(
    await screen.findByLabelText('Tuesday, October 27, Workday, 9 hours, Annual leave'),
  ).toBeOnTheScreen();
});

test('deleting the wheel in use says that the calendar will show 5/8', async () => {
  await openSchedule({ entries: createWheelEntries(1) });
  await press('My wheels, Crew A');
  await press(/^Crew A, 28 days/);
  await press('Delete');

  expect(screen.getByText(/will show the regular 5\/8 schedule instead/)).toBeOnTheScreen();
});

test('a pasted cycle of 57 days is refused and its text is kept', async () => {
  await openSchedule({});
  await press('Wheel');
  await press('Create a wheel');
  await press('Type or paste');
  await enterText('Cycle', 'D'.repeat(57));
  await press('Use this cycle');

  expect(screen.getByText('That is 57 days. A cycle can be at most 56 days.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('D'.repeat(57))).toBeOnTheScreen();
});

test('one tap sends the pay period’s premium hours to the Calculator', async () => {
  await openSchedule({ entries: createWheelEntries(1) });
  await press('Next pay period');
  await press('Send to Calculator');
  await press(/^Extra hours/);

  // October 18 to 31 has seven 12-hour night shifts, limited to the basic 80 hours.
  expect(screen.getByLabelText('Night hours')).toHaveDisplayValue('80');
});
