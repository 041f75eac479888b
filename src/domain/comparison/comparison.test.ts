import { createPayInputs } from '../../../tests/support/pay-inputs';
import { toCents } from '../money/cents';
import { DEFAULT_COMPARISON_SETTINGS } from './comparison-settings';
import { comparePay } from './difference';
import { comparePrivateSector } from './private-sector';
import { applyRaise } from './raise-comparison';
import { calculateRegularPaycheck, calculateSteadyPay } from './steady-pay';

const TODAY = '2026-03-01';
const TEXAS = { homeStateCode: 'TX', workStateCode: 'TX' };

describe('applyRaise', () => {
  const getSalary = (position: object, raisePercent: number) =>
    calculateRegularPaycheck(applyRaise(createPayInputs({ position }), raisePercent, TODAY), TODAY).salary;

  test('raises the base rate before adding locality pay', () => {
    // 63,795 x 1.025 = 65,390; x 1.1706 = 76,546.
    expect(getSalary({ grade: 11, step: 1, localityCode: 'RUS' }, 2.5).annualRate).toBe(76_546_00);
  });

  test('stops at the pay cap', () => {
    expect(getSalary({ grade: 15, step: 5 }, 10).annualRate).toBe(197_200_00);
  });
});

describe('calculateSteadyPay', () => {
  test('a year is 26 paychecks on today’s table, also in a year with 27 pay dates', () => {
    expect(calculateSteadyPay(createPayInputs(), TODAY).year.gross).toBe(26 * 4318_40);
  });
});

describe('comparePay', () => {
  const virginia = calculateSteadyPay(createPayInputs(), TODAY).paycheck;
  const maryland = calculateSteadyPay(
    createPayInputs({
      position: { grade: 13 },
      taxLocation: { homeStateCode: 'MD', workStateCode: 'MD', typedLocalPercent: 3 },
    }),
    TODAY,
  ).paycheck;
  const { gross, deductions, net } = comparePay(virginia, maryland);

  test('lists a deduction that only one side has', () => {
    expect(deductions.find(({ line }) => line.kind === 'local_tax')?.first).toBe(0);
  });

  test('the changes in the lines sum to the change in take-home', () => {
    expect(deductions.reduce((total, { change }) => total - change, gross.change as number)).toBe(net.change);
  });
});

describe('comparePrivateSector', () => {
  const inputs = createPayInputs({ position: { salaryOverride: 104_350_00 }, taxLocation: TEXAS });
  const offer = DEFAULT_COMPARISON_SETTINGS.privateOffer;
  const comparison = comparePrivateSector(inputs, offer, TODAY);

  test('values the benefits of a job seeker with no service', () => {
    // 13 days of leave and 11 holidays at 400 a day; a pension of 1,044 a year for 15 years.
    expect(comparison.federal).toMatchObject({
      employerSavings: 5218_00,
      leaveValue: 9600_00,
      pensionValue: 15_660_00,
      pensionContribution: 4591_00,
      total: toCents(104_350 + 5218 + 9600 + 15_660 - 4591),
    });
  });

  test.each(['total', 'takeHome'] as const)('the break-even salary equalizes %s', (measure) => {
    const result = comparePrivateSector(inputs, { ...offer, salary: comparison.breakEven[measure] }, TODAY);
    expect(Math.abs(result.private[measure] - result.federal[measure])).toBeLessThanOrEqual(3_00);
  });

  test('the 401(k) match is at most the employee’s contribution', () => {
    expect(comparePrivateSector(inputs, { ...offer, matchPercent: 10 }, TODAY).private.employerSavings).toBe(
      5218_00,
    );
  });
});
