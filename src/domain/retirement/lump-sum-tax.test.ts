import { createPayInputs } from '../../../tests/support/pay-inputs';
import { toCents } from '../money/cents';
import { estimateLumpSumTax } from './lump-sum-tax';

function estimateTax(stateCode: string, salaryDollars: number) {
  const inputs = createPayInputs({ taxLocation: { homeStateCode: stateCode, workStateCode: stateCode } });
  const path = [{ date: '2026-01-01', annualRate: toCents(salaryDollars) }];
  return estimateLumpSumTax(inputs, path, '2026-12-31', toCents(10_000));
}

test('a lump sum pays 22% federal tax, Social Security and Medicare', () => {
  expect(estimateTax('TX', 100_000).netAmount).toBe(10_000_00 - 2200_00 - 620_00 - 145_00);
});

test('state tax is at the marginal rate', () => {
  expect(estimateTax('VA', 100_000).stateAndLocal).toBe(575_00);
});

test('Social Security tax stops at the wage base', () => {
  expect(estimateTax('TX', 190_000).socialSecurity).toBe(0);
});
