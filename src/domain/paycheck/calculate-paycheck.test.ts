import { getNextPayday } from '@/domain/dates/pay-dates';
import { NO_EXTRA_HOURS } from '@/domain/pay/extra-hours';

import {
  createPayInputs,
  getLineAmounts,
  MARCH_2026_PAYDAY,
  type PayInputOverrides,
} from '../../../tests/support/pay-inputs';
import { calculatePaycheck } from './calculate-paycheck';
import { findLine } from './paycheck';

/** Without overrides: gross 4,318.40, TSP 215.92, income tax wages 4,102.48. */
const getPaycheck = (overrides: PayInputOverrides, payDate = MARCH_2026_PAYDAY.payDate) =>
  calculatePaycheck(createPayInputs(overrides), getNextPayday(payDate, 'dfas_friday'));
const getAmounts = (overrides: PayInputOverrides, payDate?: string) =>
  getLineAmounts(getPaycheck(overrides, payDate));
const livingIn = (stateCode: string) => ({ homeStateCode: stateCode, workStateCode: stateCode });

test('a whole paycheck matches the rules worked by hand', () => {
  const paycheck = getPaycheck({
    deductions: {
      fehb: { source: 'typed', typedPremium: 127_59 },
      fegli: { hasBasic: true },
      stateForms: { VA: { allowanceCount: 1 } },
    },
  });
  expect({ ...getLineAmounts(paycheck), net: paycheck.net }).toEqual({
    basic_pay: 4318_40,
    fers: 190_01,
    tsp_traditional: 215_92,
    fehb: 127_59,
    fegli_basic: 18_40,
    social_security: 259_83,
    medicare: 60_77,
    federal_tax: 534_86,
    state_tax: 197_24,
    net: 2713_78,
  });
});

describe('table years', () => {
  test('pay follows the period start and tax follows the pay date', () => {
    expect(getPaycheck({}, '2026-01-02').years).toEqual({ payTable: 2025, federalTax: 2026, stateTax: 2026 });
  });

  test('a year without a table uses the latest earlier one', () => {
    expect(getPaycheck({}, '2027-03-12').years).toEqual({ payTable: 2026, federalTax: 2027, stateTax: 2026 });
  });
});

describe('retirement', () => {
  test('the special category pays half a point more', () => {
    expect(getAmounts({ profile: { retirementPlan: 'FERS', isSpecialCategory: true } }).fers).toBe(56_14);
  });

  test('overtime is outside the FERS and TSP base', () => {
    const paycheck = calculatePaycheck(createPayInputs(), MARCH_2026_PAYDAY, {
      ...NO_EXTRA_HOURS,
      overtime: 10,
    });
    expect(getLineAmounts(paycheck)).toMatchObject({ fers: 190_01, tsp_traditional: 215_92 });
  });

  test('availability pay is inside the FERS base', () => {
    // (4,318.40 + 13.50 x 80) x 4.4%
    expect(getAmounts({ position: { hasAvailabilityPay: true } }).fers).toBe(237_53);
  });

  test('Roth contributions do not lower income tax', () => {
    const withRoth = getAmounts({ deductions: { tsp: { traditionalPercent: 0, rothPercent: 10 } } });
    expect(withRoth.federal_tax).toBe(
      getAmounts({ deductions: { tsp: { traditionalPercent: 0 } } }).federal_tax,
    );
  });
});

describe('insurance', () => {
  const everyOption = { hasBasic: true, hasOptionA: true, optionBMultiple: 2, optionCMultiple: 3 };

  test('FEGLI options use the age band', () => {
    expect(
      getAmounts({ profile: { birthDate: '1979-06-01' }, deductions: { fegli: everyOption } }),
    ).toMatchObject({
      fegli_option_a: 60,
      fegli_option_b: 13_56,
      fegli_option_c: 1_59,
    });
  });

  test('a birthday on the first day of the period keeps the old band for that period', () => {
    const overrides = { profile: { birthDate: '1981-02-22' }, deductions: { fegli: everyOption } };
    expect(getAmounts(overrides).fegli_option_a).toBe(30);
  });

  test('FEGLI options need Basic', () => {
    expect(
      getAmounts({ deductions: { fegli: { ...everyOption, hasBasic: false } } }).fegli_option_a,
    ).toBeUndefined();
  });

  test('a new FEHB premium starts with the first full period of January', () => {
    const overrides: PayInputOverrides = { deductions: { fehb: { source: 'plan', enrollmentCode: '111' } } };
    expect([getAmounts(overrides, '2027-01-15').fehb, getAmounts(overrides, '2027-01-29').fehb]).toEqual([
      133_77, 145_46,
    ]);
  });

  test('a discontinued FEHB plan keeps its last premium', () => {
    expect(
      getAmounts({ deductions: { fehb: { source: 'plan', enrollmentCode: '481' } } }, '2027-03-12').fehb,
    ).toBe(95_99);
  });

  test('dental, vision and account contributions lower Medicare wages', () => {
    const deductions = { dentalPremium: 18_40, visionPremium: 50_00, healthCareFsa: 100_00, hsa: 150_00 };
    expect(getAmounts({ deductions }).medicare).toBe(58_00);
  });
});

describe('W-4', () => {
  test('step 2 uses the halved table, and steps 3 and 4(c) adjust the result', () => {
    // (8,983 + 24% x (106,664.48 - 60,900) - 2,200) / 26 + 25
    const w4 = { hasMultipleJobs: true, dependentCredits: 2200_00, extraWithholding: 25_00 };
    expect(getAmounts({ deductions: { w4 } }).federal_tax).toBe(708_33);
  });

  test('an exempt employee has nothing withheld', () => {
    expect(getAmounts({ deductions: { w4: { isExempt: true } } }).federal_tax).toBe(0);
  });
});

describe('state tax', () => {
  test.each([
    ['MD', 'VA', true, 'MD'],
    ['MD', 'VA', false, 'VA'],
    ['VA', 'DC', false, 'VA'],
    ['NJ', 'NY', true, 'NY'],
    ['OR', 'WA', true, 'OR'],
  ])(
    'home %s, work %s and withholdsForHomeState %s withhold %s',
    (homeStateCode, workStateCode, withholdsForHomeState, expectedCode) => {
      const paycheck = getPaycheck({ taxLocation: { homeStateCode, workStateCode, withholdsForHomeState } });
      expect(findLine(paycheck, 'state_tax')?.state.code).toBe(expectedCode);
    },
  );

  test("one state's form does not apply to another", () => {
    const deductions = { stateForms: { MD: { allowanceCount: 5, extraWithholding: 50_00 } } };
    expect(getAmounts({ deductions }).state_tax).toBe(getAmounts({}).state_tax);
  });

  test('extra state withholding is added', () => {
    const deductions = { stateForms: { PA: { extraWithholding: 10_00 } } };
    // 4,318.40 x 3.07%; Pennsylvania taxes TSP contributions.
    expect(getAmounts({ taxLocation: livingIn('PA'), deductions }).state_tax).toBe(132_57 + 10_00);
  });

  test('Oregon adds its transit tax as a line', () => {
    expect(getAmounts({ taxLocation: livingIn('OR') })['state_wage_tax:statewide_transit_tax']).toBe(4_10);
  });

  test('Guam has federal withholding only', () => {
    expect(getAmounts({ taxLocation: livingIn('GU') }).state_tax).toBeUndefined();
  });

  test('a typed Puerto Rico amount replaces federal withholding', () => {
    const deductions = { stateForms: { PR: { typedWithholding: 700_00 } } };
    expect(getAmounts({ taxLocation: livingIn('PR'), deductions })).toMatchObject({
      federal_tax: 0,
      state_tax: 700_00,
    });
  });
});

describe('deductions above the pay', () => {
  const paycheck = getPaycheck({ deductions: { tsp: { traditionalPercent: 0, rothPercent: 100 } } });

  test('net pay stops at 0', () => {
    expect(paycheck.net).toBe(0);
  });

  test('the voluntary deduction is cut by the shortfall', () => {
    expect(findLine(paycheck, 'tsp_roth')?.uncollected).toBe(paycheck.shortfall);
  });
});
