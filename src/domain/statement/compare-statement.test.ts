import { bundledTables } from '@/store/tables/bundled-tables';

import { SAMPLE_PROFILES } from '../../../dev/samples/profiles';
import { createSampleStatement } from '../../../dev/samples/statements/saved-statements';
import { NO_EXTRA_HOURS } from '../pay/extra-hours';
import { compareStatement, getStatementCode } from './compare-statement';
import { findCauses } from './find-causes';
import { applySettingChange } from './setting-change';
import { calculateImbalance } from './statement';

const ARLINGTON = { tables: bundledTables, ...SAMPLE_PROFILES.arlington };
const MARYLAND = { tables: bundledTables, ...SAMPLE_PROFILES.maryland };

function listDifferingCodes(statement, inputs = ARLINGTON, scheduledHours = NO_EXTRA_HOURS) {
  return compareStatement(inputs, statement, scheduledHours).differingRows.map(({ code }) => code);
}

function diagnoseStatement(statement, inputs = ARLINGTON) {
  return findCauses({ inputs, statement, comparison: compareStatement(inputs, statement, NO_EXTRA_HOURS) });
}

/** The statement that payroll would issue for `inputs`. */
function createStatementFor(inputs) {
  const { gross, net, deductions } = compareStatement(
    inputs,
    createSampleStatement(),
    NO_EXTRA_HOURS,
  ).paycheck;
  const lines = deductions.map((line) => ({ code: getStatementCode(line), amount: line.amount }));
  return createSampleStatement({}, { gross, net, lines });
}

describe('compareStatement', () => {
  test('the worked example matches on every line', () => {
    expect(listDifferingCodes(createSampleStatement())).toEqual([]);
  });

  test.each([535_86, 533_86])('a difference of $1.00 matches: %i', (amount) => {
    expect(listDifferingCodes(createSampleStatement({ federal_tax: amount }))).toEqual([]);
  });

  test.each([535_87, 533_85])('a difference of $1.01 does not match: %i', (amount) => {
    expect(listDifferingCodes(createSampleStatement({ federal_tax: amount }))).toEqual(['federal_tax']);
  });

  test('a line on the statement only differs, however small', () => {
    expect(listDifferingCodes(createSampleStatement({ vision: 50 }))).toEqual(['vision']);
  });

  test('a line in the estimate only differs', () => {
    expect(listDifferingCodes(createSampleStatement({ fegli_basic: 0 }))).toEqual(['fegli_basic']);
  });

  test('Maryland state and county tax match as one line', () => {
    const statement = createStatementFor(MARYLAND);
    const lines = statement.lines.map((line) =>
      line.code === 'local_tax' ? { ...line, code: 'state_tax' } : line,
    );

    expect(listDifferingCodes({ ...statement, lines }, MARYLAND)).toEqual([]);
  });

  test('Maryland state and county tax match as two lines', () => {
    expect(listDifferingCodes(createStatementFor(MARYLAND), MARYLAND)).toEqual([]);
  });

  test('a combined dental and vision line matches the sum of both premiums', () => {
    const inputs = {
      ...ARLINGTON,
      deductions: { ...ARLINGTON.deductions, dentalPremium: 20_00, visionPremium: 6_00 },
    };

    expect(listDifferingCodes(createSampleStatement({ dental_vision: 26_00 }), inputs)).not.toContain(
      'dental_vision',
    );
  });

  test('stated hours replace the scheduled hours of their kind only', () => {
    const statement = createSampleStatement({}, { extraHours: { night: 0, overtime: 4 } });

    const { paycheck } = compareStatement(ARLINGTON, statement, { ...NO_EXTRA_HOURS, night: 40, sunday: 8 });

    expect(paycheck.extraHours).toEqual({ overtime: 4, night: 0, sunday: 8, holiday: 0 });
  });
});

test('a missing deduction is the imbalance', () => {
  expect(calculateImbalance({ ...createSampleStatement({ fehb: 0 }), net: 2713_78 })).toBe(127_59);
});

describe('findCauses', () => {
  test.each([
    { kind: 'step', step: 5, periodStartDate: '2026-09-20' },
    { kind: 'fers', retirementPlan: 'FERS', isSpecialCategory: false },
    { kind: 'tsp_percent', traditionalPercent: 10, rothPercent: 3 },
    { kind: 'tsp_amount', traditionalAmount: 500_00, rothAmount: 0 },
    { kind: 'fehb', premium: 210_45 },
    { kind: 'amount', setting: 'dentalPremium', amount: 21_50 },
    {
      kind: 'fegli',
      election: { hasBasic: true, hasOptionA: false, optionBMultiple: 2, optionCMultiple: 0 },
    },
    { kind: 'filing_status', filingStatus: 'head_household', hasMultipleJobs: false },
    { kind: 'federal_extra', extraWithholding: 25_00 },
    { kind: 'state_allowances', stateCode: 'VA', allowanceCount: 3 },
    { kind: 'state_extra', stateCode: 'VA', extraWithholding: 15_00 },
  ])('names a changed $kind as the only cause', (change) => {
    const statement = createStatementFor(applySettingChange(ARLINGTON, change));

    expect(diagnoseStatement(statement)).toMatchObject({
      causes: [{ change }],
      dependentRows: [],
      unexplainedRows: [],
    });
  });

  test('suggests nothing for an amount that no setting produces', () => {
    expect(diagnoseStatement(createSampleStatement({ federal_tax: 552_19 }))).toMatchObject({
      causes: [],
      unexplainedRows: [{ code: 'federal_tax' }],
    });
  });

  test('does not blame withholding while taxable wages differ', () => {
    const { causes, dependentRows } = diagnoseStatement(
      createSampleStatement({ gross: 4500_00, federal_tax: 574_86 }),
    );

    expect([causes, dependentRows.map(({ code }) => code)]).toEqual([[], ['federal_tax']]);
  });

  test('suggests nothing while the lines do not sum to net pay', () => {
    expect(diagnoseStatement({ ...createSampleStatement({ fehb: 0 }), net: 2713_78 }).causes).toEqual([]);
  });

  test('does not suggest a negative premium for a refund', () => {
    expect(diagnoseStatement(createSampleStatement({ fehb: -20_00 })).causes).toEqual([]);
  });

  test('offers to add an allotment to the deductions', () => {
    const statement = createSampleStatement();
    const lines = [...statement.lines, { code: 'other', label: 'Allotment', amount: 100_00 }];

    expect(
      diagnoseStatement({ ...statement, lines, net: statement.net - 100_00 }).causes[0].change
        .otherDeductions,
    ).toMatchObject([{ name: 'Allotment', amount: 100_00 }]);
  });

  test('a step from before the last increase leaves the current step alone', () => {
    const { profile } = applySettingChange(ARLINGTON, {
      kind: 'step',
      step: 3,
      periodStartDate: '2024-12-15',
    });

    expect([profile.position.step, profile.previousPosition.step]).toEqual([4, 3]);
  });
});
