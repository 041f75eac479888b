import fc from 'fast-check';

import { payrollProviderSchema } from '@/domain/dates/pay-dates';
import { sumCents } from '@/domain/money/cents';
import { filingStatusSchema } from '@/domain/tables/common-schemas';
import { getFederalRules, getStateTaxRules } from '@/domain/tables/selectors';
import { bundledTables } from '@/store/tables/bundled-tables';

import { MARCH_2026_PAYDAY, createPayInputs } from '../../../tests/support/pay-inputs';
import { payYearArbitrary } from '../../../tests/support/pay-year-arbitrary';
import { calculatePaycheck } from './calculate-paycheck';
import type { PayYear } from './pay-year';
import { sumLines, type Paycheck } from './paycheck';

function assertForEveryYear(check: (payYear: PayYear) => void) {
  fc.assert(fc.property(payYearArbitrary, check), { seed: 2026, numRuns: 300 });
}

function listInvalidLineIds({ deductions }: Paycheck): string[] {
  return deductions.filter(({ amount }) => !Number.isInteger(amount) || amount < 0).map(({ id }) => id);
}

test('the lines of every paycheck sum to its net pay', () => {
  assertForEveryYear(({ paychecks }) => {
    const differences = paychecks.map(
      ({ earnings, deductions, net }) =>
        sumCents(earnings.map((line) => line.amount)) - sumCents(deductions.map((line) => line.amount)) - net,
    );
    expect(new Set(differences)).toEqual(new Set([0]));
  });
});

test('every deduction is a non-negative number of cents', () => {
  assertForEveryYear(({ paychecks }) => expect(paychecks.flatMap(listInvalidLineIds)).toEqual([]));
});

test('no annual limit is exceeded', () => {
  assertForEveryYear(({ year, paychecks }) => {
    const { fica, preTaxAccountLimits } = getFederalRules(bundledTables, year);
    const lines = paychecks.flatMap((paycheck) => paycheck.deductions);
    const roundingCents = paychecks.length;
    expect(sumLines(lines, 'tsp_traditional') + sumLines(lines, 'tsp_roth')).toBeLessThanOrEqual(
      paychecks[0]?.tsp.annualLimit ?? 0,
    );
    expect(sumLines(lines, 'social_security')).toBeLessThanOrEqual(
      fica.oasdiWageBase * fica.oasdiRate * 100 + roundingCents,
    );
    expect(sumLines(lines, 'health_care_fsa')).toBeLessThanOrEqual(preTaxAccountLimits.healthCareFsa * 100);
  });
});

test('every change in net pay above rounding has a reason', () => {
  assertForEveryYear(({ paychecks, changes }) => {
    const unexplained = paychecks.filter(
      (paycheck, index) =>
        Math.abs(paycheck.net - (paychecks[index - 1] ?? paycheck).net) > 105 && !changes[index],
    );
    expect(unexplained.map(({ payday }) => payday.payDate)).toEqual([]);
  });
});

const GRADES = [1, 9, 15];

test.each(bundledTables.states.map(({ code }) => code))(
  'every schedule of %s gives a valid amount',
  (stateCode) => {
    const scheduleIds = Object.keys(
      getStateTaxRules(bundledTables, 2026).withholding[stateCode]?.schedules ?? { none: 0 },
    );
    const inputsArbitrary = fc
      .record({
        grade: fc.constantFrom(...GRADES),
        scheduleId: fc.constantFrom(...scheduleIds),
        allowanceCount: fc.nat(15),
        filingStatus: fc.constantFrom(...filingStatusSchema.options),
        payrollProvider: fc.constantFrom(...payrollProviderSchema.options),
      })
      .map(({ grade, filingStatus, payrollProvider, ...form }) =>
        createPayInputs({
          position: { grade },
          profile: { payrollProvider },
          taxLocation: { homeStateCode: stateCode, workStateCode: stateCode },
          deductions: { w4: { filingStatus }, stateForms: { [stateCode]: form } },
        }),
      );
    fc.assert(
      fc.property(
        inputsArbitrary,
        (inputs) => listInvalidLineIds(calculatePaycheck(inputs, MARCH_2026_PAYDAY)).length === 0,
      ),
      { seed: 2026 },
    );
  },
);

test.each(['home', 'work'] as const)(
  'every local jurisdiction gives a plausible amount as the %s address',
  (side) => {
    const implausibleCodes = bundledTables.localTax.groups.flatMap(({ stateCode, jurisdictions }) =>
      jurisdictions
        .map(({ code }) => code)
        .filter((code) => {
          const taxLocation = { [`${side}StateCode`]: stateCode, [`${side}LocalCodes`]: [code] };
          const paycheck = calculatePaycheck(createPayInputs({ taxLocation }), MARCH_2026_PAYDAY);
          const localTax = sumLines(paycheck.deductions, 'local_tax');
          return !(Number.isInteger(localTax) && localTax >= 0 && localTax < 0.05 * paycheck.gross);
        }),
    );
    expect(implausibleCodes).toEqual([]);
  },
);
