import { NO_EXTRA_HOURS } from '@/domain/pay/extra-hours';

import { createPayInputs, type PayInputOverrides } from '../../../tests/support/pay-inputs';
import { calculatePayYear, getPaycheckOnOrAfter, listLineRuns, type PayYear } from './pay-year';
import { calculatePaycheckInYear } from './paycheck-sequence';
import { getTspOutlook } from './tsp-outlook';

/** 2026 has 27 Friday pay dates, from January 2 to December 31. The first two are on the 2025 pay table. */
const getYear2026 = (overrides: PayInputOverrides) => calculatePayYear(createPayInputs(overrides), 2026);

function getTotal(payYear: PayYear, lineId: string) {
  return [...payYear.earnings, ...payYear.deductions].find(({ line }) => line.id === lineId)?.amount;
}

function findFirstPayDate(payYear: PayYear, reason: string) {
  const index = payYear.changes.findIndex((change) =>
    change?.reasons.some((candidate) => candidate === reason),
  );
  return payYear.paychecks[index]?.payday.payDate;
}

const tspAmount = (traditionalAmount: number) => ({ mode: 'amount', traditionalAmount }) as const;
const topOfScale = { grade: 15, step: 10 };

describe('annual limits', () => {
  test('Social Security totals 6.2% of the wage base, within rounding', () => {
    expect((getTotal(getYear2026({ position: topOfScale }), 'social_security') ?? 0) / 100).toBeCloseTo(
      11_439,
      0,
    );
  });

  test('Social Security stops after the paycheck that reaches the wage base', () => {
    // 2 x 7,482.40 + 23 x 7,559.20 passes 184,500 on the 25th pay date, December 4.
    expect(findFirstPayDate(getYear2026({ position: topOfScale }), 'social_security_stops')).toBe(
      '2026-12-18',
    );
  });

  test('additional Medicare starts above $200,000', () => {
    expect(findFirstPayDate(getYear2026({ position: topOfScale }), 'additional_medicare')).toBe('2026-12-31');
  });

  test.each([
    [undefined, 24_500_00],
    ['1976-12-31', 32_500_00],
    ['1966-01-01', 35_750_00],
    ['1962-01-01', 32_500_00],
  ])('with birth date %s, TSP stops at %d cents', (birthDate, expectedTotal) => {
    const payYear = getYear2026({ profile: { birthDate }, deductions: { tsp: tspAmount(2000_00) } });
    expect(getTotal(payYear, 'tsp_traditional')).toBe(expectedTotal);
  });

  test("a high earner's catch-up contributions are Roth", () => {
    const payYear = getYear2026({
      position: topOfScale,
      profile: { birthDate: '1970-01-01' },
      deductions: { tsp: tspAmount(2000_00) },
    });
    expect([getTotal(payYear, 'tsp_traditional'), getTotal(payYear, 'tsp_roth')]).toEqual([
      24_500_00, 8000_00,
    ]);
  });

  test('an FSA stops at its limit', () => {
    expect(getTotal(getYear2026({ deductions: { healthCareFsa: 200_00 } }), 'health_care_fsa')).toBe(3400_00);
  });
});

describe('changes in net pay', () => {
  test.each<[string, string, PayInputOverrides]>([
    ['new_pay_table', '2026-01-30', {}],
    ['step_increase', '2026-06-18', { profile: { lastStepIncreaseDate: '2024-06-02' } }],
    ['tsp_limit_reached', '2026-06-18', { deductions: { tsp: tspAmount(2000_00) } }],
    [
      'fegli_age_band',
      '2026-03-27',
      { profile: { birthDate: '1981-03-01' }, deductions: { fegli: { hasBasic: true, optionBMultiple: 1 } } },
    ],
    ['local_rate', '2026-07-02', { taxLocation: { homeStateCode: 'PA', homeLocalCodes: ['PA-510101'] } }],
    ['state_deduction_used', '2026-02-13', { taxLocation: { homeStateCode: 'MA', workStateCode: 'MA' } }],
  ])('%s is first reported on %s', (reason, expectedPayDate, overrides) => {
    expect(findFirstPayDate(getYear2026(overrides), reason)).toBe(expectedPayDate);
  });
});

test('the previous position pays the periods before the last step increase', () => {
  const previousPosition = { grade: 12, step: 3, localityCode: 'DCB' };
  const payYear = getYear2026({ profile: { previousPosition, lastStepIncreaseDate: '2026-05-31' } });
  expect(findFirstPayDate(payYear, 'step_increase')).toBe('2026-06-18');
});

test('extra hours apply to one paycheck only', () => {
  const extraHours = { payDate: '2026-03-13', hours: { ...NO_EXTRA_HOURS, overtime: 10 } };
  expect(listLineRuns(calculatePayYear(createPayInputs(), 2026, extraHours), 'overtime')).toEqual([
    { firstPayDate: '2026-03-13', paycheckCount: 1, amount: 558_90, total: 558_90 },
  ]);
});

test('a single paycheck equals the same paycheck in its year', () => {
  const inputs = createPayInputs({ position: topOfScale, deductions: { tsp: tspAmount(1500_00) } });
  const december = getPaycheckOnOrAfter(calculatePayYear(inputs, 2026), '2026-12-10');
  expect(calculatePaycheckInYear(inputs, december.payday).net).toBe(december.net);
});

describe('a typed TSP year-to-date amount', () => {
  const yearToDate = { amount: 24_400_00, beforeDate: '2026-12-18' };

  test('leaves only the rest of the limit', () => {
    const payYear = getYear2026({ deductions: { tsp: { yearToDate } } });
    expect(getPaycheckOnOrAfter(payYear, '2026-12-18').tsp.traditional).toBe(100_00);
  });

  test('is ignored in the next year', () => {
    const payYear = calculatePayYear(createPayInputs({ deductions: { tsp: { yearToDate } } }), 2027);
    expect(payYear.paychecks[0]?.tsp.yearToDateContributions).toBe(0);
  });
});

describe('getTspOutlook', () => {
  function getOutlook(overrides: PayInputOverrides, date: string) {
    const inputs = createPayInputs(overrides);
    const payYear = calculatePayYear(inputs, 2026);
    return getTspOutlook(inputs, payYear, getPaycheckOnOrAfter(payYear, date));
  }

  test('a 5% election loses no match', () => {
    expect(getOutlook({}, '2026-01-01').lostMatch).toBe(0);
  });

  test('reaching the limit early loses the match of the later paychecks', () => {
    // 14 paychecks after June 18, each with a match of 172.74.
    expect(getOutlook({ deductions: { tsp: tspAmount(2000_00) } }, '2026-03-01')).toMatchObject({
      earlyLimitPayDate: '2026-06-18',
      lostMatch: 14 * 172_74,
    });
  });

  test('the maximum election reaches the limit on the last pay date', () => {
    const election = getOutlook({}, '2026-06-01').maximumElection?.election;
    expect(getOutlook({ deductions: { tsp: election } }, '2026-06-01')).toMatchObject({
      projectedContributions: 24_500_00,
      earlyLimitPayDate: undefined,
      lostMatch: 0,
    });
  });

  test('there is no maximum election that the pay cannot cover', () => {
    expect(getOutlook({}, '2026-12-10').maximumElection).toBeUndefined();
  });
});

test('a promotion to the same step is the reason for its change in net pay', () => {
  const previousPosition = { grade: 11, step: 4, localityCode: 'DCB' };
  const payYear = getYear2026({ profile: { previousPosition, lastStepIncreaseDate: '2026-05-31' } });
  expect(findFirstPayDate(payYear, 'promotion')).toBe('2026-06-18');
});

test('every unconfirmed step increase is paid', () => {
  // Step 5 from 2023-01-15 and step 6 from 2025-01-12.
  const payYear = getYear2026({ profile: { lastStepIncreaseDate: '2021-01-17' } });
  expect(payYear.paychecks[0]?.position.step).toBe(6);
});
