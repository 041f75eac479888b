import { getNextPayday } from '@/domain/dates/pay-dates';
import { calculatePaycheck } from '@/domain/paycheck/calculate-paycheck';

import { createPayInputs, type PayInputOverrides } from '../../../tests/support/pay-inputs';

const ELSEWHERE = 'TX';

/** Gross pay is $4,000, with $200 of traditional TSP and a $150 health premium. */
function getLocalAmounts(
  homeCodes: string[],
  workCodes: string[],
  overrides: PayInputOverrides = {},
  payDate = '2026-03-13',
) {
  const inputs = createPayInputs({
    position: { salaryOverride: 104_350_00 },
    taxLocation: {
      homeStateCode: homeCodes[0]?.slice(0, 2) ?? ELSEWHERE,
      workStateCode: workCodes[0]?.slice(0, 2) ?? ELSEWHERE,
      homeLocalCodes: homeCodes,
      workLocalCodes: workCodes,
      ...overrides.taxLocation,
    },
    deductions: { fehb: { source: 'typed', typedPremium: 150_00 }, ...overrides.deductions },
  });
  return calculatePaycheck(inputs, getNextPayday(payDate, 'dfas_friday'))
    .deductions.filter((line) => line.kind === 'local_tax')
    .map((line) => line.amount);
}

describe('Maryland', () => {
  // Taxable income: 3,650 x 26 - 3,400 = 91,500.
  test('a flat county rate applies to state taxable income', () => {
    expect(getLocalAmounts(['MD-24031'], [])).toEqual([112_62]);
  });

  test('Anne Arundel County has marginal brackets', () => {
    // (50,000 x 2.7% + 41,500 x 2.94%) / 26
    expect(getLocalAmounts(['MD-24003'], [])).toEqual([98_85]);
  });

  test('Frederick County applies one rate to all income', () => {
    expect(getLocalAmounts(['MD-24021'], [])).toEqual([104_17]);
  });

  test('a new rate applies from its effective date', () => {
    // (50,000 x 2.7% + 41,500 x 3%) / 26
    expect(getLocalAmounts(['MD-24031'], [], {}, '2027-01-15')).toEqual([99_81]);
  });
});

describe('Indiana', () => {
  test('a resident pays the home county only, after exemptions', () => {
    const deductions = { stateForms: { IN: { allowanceCount: 1 } } };
    expect(getLocalAmounts(['IN-18097'], ['IN-18001'], { deductions })).toEqual([72_95]);
  });

  test('a resident of another state pays the work county', () => {
    expect(getLocalAmounts([], ['IN-18001'])).toEqual([58_40]);
  });
});

describe('Ohio', () => {
  test('a home city with a full credit adds nothing to a higher work city tax', () => {
    expect(getLocalAmounts(['OH-00142'], ['OH-18000'])).toEqual([0, 96_25]);
  });

  test('a home city without a credit charges its full rate', () => {
    expect(getLocalAmounts(['OH-03758'], ['OH-18000'])).toEqual([38_50, 96_25]);
  });

  test('a school district adds its tax on wages after TSP', () => {
    expect(getLocalAmounts(['OH-18000', 'OH-SD-2301'], ['OH-18000'])).toEqual([96_25, 73_00]);
  });
});

describe('Pennsylvania', () => {
  test('the higher rate applies once, and the workplace adds its flat tax', () => {
    expect(getLocalAmounts(['PA-210301'], ['PA-220401'])).toEqual([61_60, 6_00]);
  });

  test("Philadelphia's nonresident tax is credited against the home tax", () => {
    expect(getLocalAmounts(['PA-460101'], ['PA-510101'])).toEqual([0, 137_20]);
  });

  test('Philadelphia taxes gross pay at the rate of the pay date', () => {
    expect(getLocalAmounts(['PA-510101'], ['PA-510101'], {}, '2026-08-14')).toEqual([149_40]);
  });
});

test('New York City uses its biweekly table', () => {
  // 86.00 + (3,650 - 192.30 - 2,308) x 4.25%
  expect(getLocalAmounts(['NY-51000'], [])).toEqual([134_86]);
});

test('Kansas City charges once when it is both home and workplace', () => {
  expect(getLocalAmounts(['MO-38000'], ['MO-38000'])).toEqual([36_50]);
});

test('Louisville does not tax a resident who works elsewhere', () => {
  expect(getLocalAmounts(['KY-21111'], [])).toEqual([]);
});

test('Multnomah County is not withheld below $200,000', () => {
  expect(getLocalAmounts(['OR-41051'], [])).toEqual([]);
});

test('a typed rate applies to pay after health premiums', () => {
  expect(getLocalAmounts([], [], { taxLocation: { typedLocalPercent: 2 } })).toEqual([77_00]);
});
