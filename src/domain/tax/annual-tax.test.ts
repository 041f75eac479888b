import { toCents, ZERO_CENTS } from '@/domain/money/cents';

import { createPayInputs, type PayInputOverrides } from '../../../tests/support/pay-inputs';
import { calculateAnnualTax, type AnnualTaxInput } from './annual-tax';

const wages = { gross: toCents(100_000), traditionalTsp: ZERO_CENTS, pretaxBenefits: ZERO_CENTS };

function getAnnualTax(overrides: PayInputOverrides, input: Partial<AnnualTaxInput> = {}) {
  const { tables, profile, deductions } = createPayInputs(overrides);
  return calculateAnnualTax({
    tables,
    year: 2026,
    taxLocation: profile.taxLocation,
    w4: deductions.w4,
    wages,
    ...input,
  });
}

test('a single Virginian with $100,000 owes the amounts worked by hand', () => {
  // Federal: 5,800 + 22% x (83,900 - 50,400). Virginia: 720 + 5.75% x (100,000 - 8,750 - 930 - 17,000).
  expect(getAnnualTax({})).toMatchObject({
    federal: 13_170_00,
    socialSecurity: 6200_00,
    medicare: 1450_00,
    state: 4935_90,
    local: 0,
  });
});

test('dependent credits lower the federal tax', () => {
  expect(getAnnualTax({ deductions: { w4: { dependentCredits: 2200_00 } } }).federal).toBe(10_970_00);
});

test('qualified overtime is deducted from taxable income', () => {
  expect(getAnnualTax({}, { qualifiedOvertimePay: toCents(1000) }).federal).toBe(12_950_00);
});

test('a work state without reciprocity taxes a resident of an untaxed state', () => {
  expect(getAnnualTax({ taxLocation: { homeStateCode: 'TN' } }).state).toBe(4935_90);
});

test('New Jersey excludes a 401(k) contribution but not a TSP contribution', () => {
  const overrides = { taxLocation: { homeStateCode: 'NJ', workStateCode: 'NJ' } };
  const input = { wages: { ...wages, traditionalTsp: toCents(10_000) } };
  // 10,000 x 6.37%
  expect(
    getAnnualTax(overrides, input).state -
      getAnnualTax(overrides, { ...input, isPrivateEmployer: true }).state,
  ).toBe(637_00);
});

test('local tax is included', () => {
  expect(getAnnualTax({ taxLocation: { homeStateCode: 'MO', homeLocalCodes: ['MO-38000'] } }).local).toBe(
    1000_00,
  );
});
