import { toDollars, toCents, sumCents, ZERO_CENTS } from '@/domain/money/cents';
import { filingStatusSchema, type FilingStatus } from '@/domain/tables/common-schemas';
import { getStateTaxRules } from '@/domain/tables/selectors';
import { calculateLocalTaxes } from '@/domain/tax/local-tax';
import { evaluateStateFormula } from '@/domain/tax/state-formula';
import { taxLocationSchema } from '@/domain/tax/tax-location';
import { bundledTables } from '@/store/tables/bundled-tables';

import { expectWithinTolerance, readCases, readRows, testEachCase } from './published-values';

const stateRules = getStateTaxRules(bundledTables, bundledTables.year);

/** Amounts are dollars per period; a missing one is 0. */
interface StateInput {
  state: string;
  pay_period_count: number;
  gross_wages: number;
  schedule?: string;
  filing_status?: FilingStatus;
  traditional_tsp?: number;
  pretax_fehb?: number;
  allowance_count?: number;
  additional_allowance_count?: number;
  dependent_count?: number;
  federal_income_tax?: number;
  retirement_contributions?: number;
  retirement_contributions_ytd?: number;
  extra_withholding?: number;
}

function getWages(input: Omit<StateInput, 'state'>) {
  return {
    gross: toCents(input.gross_wages),
    traditionalTsp: toCents(input.traditional_tsp ?? 0),
    pretaxBenefits: toCents(input.pretax_fehb ?? 0),
  };
}

function calculateStateTax(kind: 'withholding' | 'annualTax', input: StateInput) {
  const formula = stateRules[kind][input.state];
  return (
    formula &&
    evaluateStateFormula(formula, {
      wages: getWages(input),
      periodCount: input.pay_period_count,
      filingStatus: input.filing_status ?? 'single',
      scheduleId: input.schedule,
      allowanceCount: input.allowance_count ?? 0,
      additionalAllowanceCount: input.additional_allowance_count ?? 0,
      dependentCount: input.dependent_count ?? 0,
      federalIncomeTax: toCents(input.federal_income_tax ?? 0),
      retirementContributions: toCents(input.retirement_contributions ?? 0),
      yearToDateRetirementContributions: toCents(input.retirement_contributions_ytd ?? 0),
    })
  );
}

for (const [kind, relativePath] of [
  ['withholding', 'state-tax/withholding_published.json'],
  ['annualTax', 'state-tax/annual_liability.json'],
] as const) {
  testEachCase(
    relativePath,
    readCases<{ id: string; input: StateInput; expected: number; tolerance: number }>(relativePath),
    ({ id }) => id,
    ({ input, expected, tolerance }) => {
      const tax = toDollars(calculateStateTax(kind, input)?.amount ?? ZERO_CENTS);
      expectWithinTolerance(tax + (input.extra_withholding ?? 0), expected, tolerance);
    },
  );
}

/** An empty code stands for an address in a state without local taxes. */
function calculateLocalTotal(
  homeCode: string,
  workCode: string,
  date: string,
  input: Omit<StateInput, 'state'>,
) {
  const taxes = calculateLocalTaxes({
    tables: bundledTables,
    location: taxLocationSchema.parse({
      homeStateCode: homeCode.slice(0, 2) || 'TX',
      workStateCode: workCode.slice(0, 2) || 'TX',
      homeLocalCodes: homeCode ? [homeCode] : [],
      workLocalCodes: workCode ? [workCode] : [],
    }),
    date,
    periodCount: input.pay_period_count,
    wages: getWages(input),
    yearToDateGross: ZERO_CENTS,
    filingStatus: input.filing_status ?? 'single',
    getAllowanceCount: () => input.allowance_count ?? 0,
    getStateTax: (state) => calculateStateTax('withholding', { ...input, state }),
  });
  return toDollars(sumCents(taxes.map((tax) => tax.amount)));
}

testEachCase(
  'local-tax/published_examples.csv',
  readRows<string>('local-tax/published_examples.csv'),
  (row, index) => `${row.jurisdiction_code}, row ${index + 1}`,
  ({ jurisdiction_code: code = '', ...row }) => {
    const total = calculateLocalTotal(
      row.is_resident === 'true' ? code : '',
      code,
      bundledTables.effectiveDate,
      {
        pay_period_count: Number(row.periods_per_year),
        gross_wages: Number(row.period_wages),
        filing_status: filingStatusSchema.parse(row.filing_status),
        allowance_count: Number(row.allowance_count),
      },
    );
    expectWithinTolerance(total, Number(row.expected_withholding), Number(row.tolerance));
  },
);

testEachCase(
  'local-tax/derived_examples.csv',
  readRows<string>('local-tax/derived_examples.csv'),
  (_row, index) => `row ${index + 1}`,
  ({
    home_jurisdiction_code: homeCode = '',
    work_jurisdiction_code: workCode = '',
    pay_date: date = '',
    ...row
  }) => {
    const total = calculateLocalTotal(homeCode, workCode, date, {
      pay_period_count: 26,
      gross_wages: Number(row.biweekly_gross),
      traditional_tsp: Number(row.traditional_tsp),
      pretax_fehb: Number(row.pretax_health_premium),
      filing_status: filingStatusSchema.parse(row.filing_status),
      allowance_count: Number(row.allowance_count),
    });
    expectWithinTolerance(total, Number(row.expected_withholding));
  },
);
