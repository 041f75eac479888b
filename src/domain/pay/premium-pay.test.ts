import { toCents } from '@/domain/money/cents';
import { getFederalRules } from '@/domain/tables/selectors';
import { bundledTables } from '@/store/tables/bundled-tables';

import { createPayInputs, type PayInputOverrides } from '../../../tests/support/pay-inputs';
import { NO_EXTRA_HOURS, validateExtraHours, type ExtraHours } from './extra-hours';
import { resolvePremiumRates } from './hourly-rates';
import { calculatePremiumPay, type AnnualCapContext } from './premium-pay';

/** GS-13 step 1 in Rest of US earns $51.00 an hour and $4,080.00 a period; its cap is $7,372.80. */
function getPremiumPay(
  hours: Partial<ExtraHours>,
  overrides: PayInputOverrides['position'] = {},
  annualContext?: AnnualCapContext,
) {
  const { position } = createPayInputs({
    position: { grade: 13, step: 1, localityCode: 'RUS', ...overrides },
  }).profile;
  const rates = resolvePremiumRates(bundledTables, getFederalRules(bundledTables, 2026).pay, position);
  return calculatePremiumPay(rates, { ...NO_EXTRA_HOURS, ...hours }, annualContext);
}

describe('calculatePremiumPay', () => {
  test('capped overtime is not below the hourly rate', () => {
    expect(getPremiumPay({ overtime: 10 }).overtimePay).toBe(510_00);
  });

  test('FLSA overtime has no GS-10 limit', () => {
    expect(getPremiumPay({ overtime: 10 }, { flsaStatus: 'non_exempt' }).overtimePay).toBe(765_00);
  });

  test('night pay raises the FLSA regular rate', () => {
    // (51.00 x 90 + 204.00) / 90 = 53.27; half is 26.64
    expect(getPremiumPay({ overtime: 10, night: 40 }, { flsaStatus: 'non_exempt' }).overtimePay).toBe(776_40);
  });

  test('night, Sunday and holiday premiums add without compounding', () => {
    expect(getPremiumPay({ night: 8, sunday: 8, holiday: 8 })).toMatchObject({
      nightPay: 40_80,
      sundayPay: 102_00,
      holidayPay: 408_00,
      payablePay: 550_80,
    });
  });

  test('holiday work pays at least two hours', () => {
    expect(getPremiumPay({ holiday: 0.5 }).holidayPay).toBe(102_00);
  });

  test('premium pay above the biweekly cap is forfeited', () => {
    expect(getPremiumPay({ overtime: 80 })).toMatchObject({ payablePay: 3292_80, forfeitedPay: 787_20 });
  });

  test('FLSA overtime is outside the cap', () => {
    expect(getPremiumPay({ overtime: 80 }, { flsaStatus: 'non_exempt' }).forfeitedPay).toBe(0);
  });

  test('availability pay is paid before other premium pay', () => {
    expect(getPremiumPay({ overtime: 80 }, { hasAvailabilityPay: true }).payableAvailabilityPay).toBe(
      1020_00,
    );
  });

  test('the annual cap lets one period exceed the biweekly cap', () => {
    const context = { payDateCount: 26, remainingPayDateCount: 26, yearToDatePay: toCents(0) };
    expect(getPremiumPay({ overtime: 80 }, { premiumCapBasis: 'annual' }, context).forfeitedPay).toBe(0);
  });

  test('the annual cap reserves the basic pay of the remaining periods', () => {
    // 26 x 7,372.80 - 183,000 - 2 x 4,080
    const context = { payDateCount: 26, remainingPayDateCount: 2, yearToDatePay: toCents(183_000) };
    expect(getPremiumPay({ overtime: 80 }, { premiumCapBasis: 'annual' }, context).payablePay).toBe(532_80);
  });
});

describe('validateExtraHours', () => {
  test.each([
    [{ overtime: -1 }, { overtime: { code: 'negative' } }],
    [{ sunday: NaN }, { sunday: { code: 'not_a_number' } }],
    [{ overtime: 257 }, { overtime: { code: 'too_many', maximumHours: 256 } }],
    [{ overtime: 10, night: 91 }, { night: { code: 'too_many', maximumHours: 90 } }],
    [{ overtime: 10, night: 90, sunday: 16, holiday: 8 }, {}],
  ])('%j gives %j', (hours, expectedErrors) => {
    expect(validateExtraHours({ ...NO_EXTRA_HOURS, ...hours })).toEqual(expectedErrors);
  });
});
