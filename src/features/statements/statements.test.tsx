import { act, screen } from '@testing-library/react-native';

import { deductionsRecord } from '@/store/profile';
import { statementsRecord } from '@/store/statements/statements';
import { leaveRecord } from '@/store/trackers/leave';

import { createEntry } from '../../../dev/samples/seed';
import { createParagraph } from '../../../dev/samples/statements/layout';
import { DFAS_PAGES } from '../../../dev/samples/statements/providers';
import { createSampleHistory, createSampleStatement } from '../../../dev/samples/statements/saved-statements';
import { writePdf } from '../../../dev/samples/statements/write-pdf';
import { enterText, openTab, press, renderApp, waitForPendingWork } from '../../../tests/support/render-app';
import { CODE_LABELS } from './line-texts';

async function openStatements(statements = [], serviceOverrides = {}) {
  const app = await renderApp(
    { premium: 'active', entries: [createEntry(statementsRecord, statements)] },
    serviceOverrides,
  );
  await openTab('Tools');
  await press(/^Check a statement/);
  return app;
}

async function openResult(statement = createSampleStatement({ federal_tax: 559_86 })) {
  await openStatements([statement]);
  await press(/^Latest statement/);
}

async function typeTotals(gross: string, net: string) {
  await openStatements();
  await press('Type lines');
  await enterText('Gross pay', gross);
  await enterText('Net pay', net);
}

describe('typing lines', () => {
  test('saves the typed amounts and drops the empty lines', async () => {
    await typeTotals('$4,318.40', ' 3783.54 ');
    await enterText('Pay period end', 'oct 3 2026');
    await enterText('Federal income tax', '534.86');
    await press('Save and compare');

    expect(await screen.findByText('2 of 9 lines match')).toBeOnTheScreen();
    expect(statementsRecord.getValue()).toMatchObject([
      {
        source: 'typed',
        periodEnd: '2026-10-03',
        gross: 4318_40,
        lines: [{ code: 'federal_tax', amount: 534_86 }],
      },
    ]);
  });

  test('notices when the lines do not sum to net pay', async () => {
    await typeTotals('1000', '900');
    await enterText('Medicare', '14.50');

    expect(screen.getByText('$85.50 of deductions is missing.')).toBeOnTheScreen();
  });

  test('an added line counts toward the sum, and a removed one does not', async () => {
    await typeTotals('1000', '900');
    await enterText('Medicare', '14.50');
    await press('Add a deduction');
    await press('Roth TSP');
    await enterText('Roth TSP', '100');
    await press('Remove Medicare');

    expect(screen.getByText('The lines add up to net pay.')).toBeOnTheScreen();
  });

  test('refuses a date on which no pay period ends', async () => {
    await typeTotals('1000', '900');
    await enterText('Pay period end', '10/9/2026');
    await press('Save and compare');

    expect(screen.getAllByText(/The one before it ended Oct 3, 2026/)).not.toHaveLength(0);
    expect(statementsRecord.getValue()).toEqual([]);
  });

  test('asks before discarding typed lines', async () => {
    await typeTotals('1000', '900');
    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  test('an unrecognized deduction can be classified', async () => {
    const { services } = await openStatements();
    services.documents.nextFile = await writePdf([
      [createParagraph('Gross pay 1,000.00', 'Net pay 955.00', 'Deductions', 'Eye plan 45.00')],
    ]);
    await press('Import PDF');
    await press('Choose what it is');
    await press('Vision insurance');

    expect(
      screen.getAllByLabelText('Vision insurance').find(({ type }) => type === 'TextInput'),
    ).toHaveDisplayValue('45');
  });

  test.each([
    ['left unclassified', []],
    ['classified as another deduction', ['Choose what it is', CODE_LABELS.other]],
  ])('the printed label of a deduction that is %s is not stored', async (_, controlLabels) => {
    const { services, storageEntries } = await openStatements();
    services.documents.nextFile = await writePdf([
      [createParagraph('Gross pay 1,000.00', 'Net pay 955.00', 'Deductions', 'Payee Surname 45.00')],
    ]);
    await press('Import PDF');
    await enterText('Pay period end', '10/3/2026');
    for (const label of [...controlLabels, 'Save and compare']) await press(label);
    await waitForPendingWork();

    expect(JSON.parse(storageEntries.get(statementsRecord.storageKey)).value[0].lines).toEqual([
      expect.objectContaining({ label: CODE_LABELS.other, amount: 45_00 }),
    ]);
  });

  test('Cancel discards a file that arrives later', async () => {
    let finishPicking;
    await openStatements([], {
      documents: { pickDocument: () => new Promise((resolve) => (finishPicking = resolve)) },
    });
    const bytes = await writePdf(DFAS_PAGES);
    await press('Import PDF');
    await press('Cancel');
    await act(async () => finishPicking({ status: 'picked', bytes }));
    await waitForPendingWork();

    expect(screen.getByLabelText('Import PDF')).toBeOnTheScreen();
    expect(screen.queryByText('Review the lines')).toBeNull();
  });

  test('a file that cannot be opened shows a message', async () => {
    await openStatements([], { documents: { pickDocument: () => Promise.reject(new Error('Read failed')) } });
    await press('Import PDF');

    expect(await screen.findByText('This file couldn’t be opened')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('applying the likely cause removes the difference', async () => {
    await openResult();
    await press('Use $25 extra on my W-4');

    expect(screen.getByText('Your statement matches')).toBeOnTheScreen();
  });

  test('Undo restores the setting', async () => {
    await openResult();
    await press('Use $25 extra on my W-4');
    await press('Undo');

    expect(deductionsRecord.getValue().w4.extraWithholding).toBe(0);
  });

  test('the leave balances go to the tracker', async () => {
    await openResult();
    await press('Use in my leave tracker');

    expect(leaveRecord.getValue()).toMatchObject({
      annual: { hours: 186, periodEndDate: '2026-10-03' },
      sick: { hours: 412 },
    });
  });

  test('an edit updates the comparison', async () => {
    await openResult();
    await press('Edit lines');
    await enterText('Federal income tax', '534.86');
    await enterText('Net pay', '2713.78');
    await press('Save and compare');

    expect(await screen.findByText('Your statement matches')).toBeOnTheScreen();
    expect(statementsRecord.getValue()).toHaveLength(1);
  });

  test('a deleted statement can be restored', async () => {
    await openResult();
    await press('Delete statement');
    expect(await screen.findByText('Was your paycheck right?')).toBeOnTheScreen();
    await press('Undo');

    expect(statementsRecord.getValue()).toHaveLength(1);
  });
});

test('the Tools tile counts the differing lines of the latest statement', async () => {
  await openStatements(createSampleHistory(2));
  await press('Back');

  expect(await screen.findByText('1 line differs')).toBeOnTheScreen();
});
