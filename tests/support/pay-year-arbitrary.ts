import fc from 'fast-check';

import { addDays } from '@/domain/dates/civil-date';
import { listPaydays, payrollProviderSchema } from '@/domain/dates/pay-dates';
import { calculatePayYear } from '@/domain/paycheck/pay-year';
import { filingStatusSchema } from '@/domain/tables/common-schemas';
import { bundledTables } from '@/store/tables/bundled-tables';

import { createPayInputs } from './pay-inputs';

const optional = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const dateAfter = (firstDate: string, dayCount: number) =>
  fc.nat(dayCount).map((offset) => addDays(firstDate, offset));

/** A state without a local tax, or a jurisdiction of any tax base. */
const addressArbitrary = fc.oneof(
  fc.constantFrom(...bundledTables.states).map(({ code }) => ({ stateCode: code, codes: [] as string[] })),
  fc
    .constantFrom(...bundledTables.localTax.groups)
    .chain(({ stateCode, jurisdictions }) =>
      fc
        .nat(jurisdictions.length - 1)
        .map((index) => ({ stateCode, codes: [jurisdictions[index]?.code ?? ''] })),
    ),
);

const inputsArbitrary = fc
  .record({
    position: fc.record({
      series: fc.constantFrom(undefined, '0343', '2210', '1811', '0801'),
      grade: fc.integer({ min: 1, max: 15 }),
      step: fc.integer({ min: 1, max: 10 }),
      localityCode: fc.constantFrom(...bundledTables.localities.map(({ code }) => code)),
      flsaStatus: fc.constantFrom('exempt', 'non_exempt'),
      hasAvailabilityPay: fc.boolean(),
      premiumCapBasis: fc.constantFrom('biweekly', 'annual'),
    }),
    taxLocation: fc.tuple(addressArbitrary, optional(addressArbitrary)).map(([home, work = home]) => ({
      homeStateCode: home.stateCode,
      homeLocalCodes: home.codes,
      workStateCode: work.stateCode,
      workLocalCodes: work.codes,
    })),
    profile: fc.record({
      payrollProvider: fc.constantFrom(...payrollProviderSchema.options),
      birthDate: optional(dateAfter('1950-01-01', 18_000)),
      lastStepIncreaseDate: optional(dateAfter('2023-01-01', 1400)),
    }),
    deductions: fc.record({
      tsp: fc.record({
        traditionalPercent: fc.nat(40),
        rothPercent: fc.nat(20),
        yearToDate: optional(
          fc.record({ amount: fc.nat(20_000_00), beforeDate: dateAfter('2026-01-01', 700) }),
        ),
      }),
      fehb: fc.record({
        source: fc.constantFrom('none', 'plan', 'typed'),
        enrollmentCode: fc.constantFrom('105', '481'),
      }),
      dentalPremium: fc.nat(50_00),
      visionPremium: fc.nat(20_00),
      healthCareFsa: fc.nat(200_00),
      dependentCareFsa: fc.nat(350_00),
      hsa: fc.nat(200_00),
      fegli: fc.record({
        hasBasic: fc.boolean(),
        hasOptionA: fc.boolean(),
        optionBMultiple: fc.nat(5),
        optionCMultiple: fc.nat(5),
      }),
      otherDeductions: fc.array(fc.constant({ id: 'dues', name: 'Union dues', amount: 20_00 }), {
        maxLength: 1,
      }),
      w4: fc.record({
        filingStatus: fc.constantFrom(...filingStatusSchema.options),
        hasMultipleJobs: fc.boolean(),
        dependentCredits: fc.nat(6600_00),
        extraWithholding: fc.nat(100_00),
      }),
    }),
  })
  .map(createPayInputs);

const hoursArbitrary = fc.record({
  overtime: fc.nat(100),
  sunday: fc.nat(16),
  night: fc.nat(80),
  holiday: fc.nat(8),
});

/** The year of paychecks of any employee, with extra hours in one paycheck. */
export const payYearArbitrary = fc
  .tuple(inputsArbitrary, fc.integer({ min: 2025, max: 2028 }), hoursArbitrary, fc.nat(25))
  .map(([inputs, year, hours, paydayIndex]) => {
    const payDate = listPaydays(year, inputs.profile.payrollProvider)[paydayIndex]?.payDate ?? '';
    return calculatePayYear(inputs, year, { payDate, hours });
  });
