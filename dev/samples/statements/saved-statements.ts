import { addDays } from '@/domain/dates/civil-date';
import { DAYS_PER_PAY_PERIOD } from '@/domain/dates/pay-periods';
import { statementSchema, type DeductionCode, type Statement } from '@/domain/statement/statement';

type Amounts = Partial<Record<DeductionCode | 'gross', number>>;

/** The paycheck of the `arlington` sample in 2026, in cents, as worked in docs/calculations.md. */
const ARLINGTON_AMOUNTS = {
  gross: 4318_40,
  federal_tax: 534_86,
  social_security: 259_83,
  medicare: 60_77,
  state_tax: 197_24,
  fers: 190_01,
  tsp_traditional: 215_92,
  fehb: 127_59,
  fegli_basic: 18_40,
};

/** The `arlington` sample's statement for the period ending 2026-10-03. Net pay follows from `changedAmounts`. */
export function createSampleStatement(
  changedAmounts: Amounts = {},
  changes: Partial<Statement> = {},
): Statement {
  const { gross, ...deductions } = { ...ARLINGTON_AMOUNTS, ...changedAmounts };
  const lines = Object.entries(deductions).map(([code, amount]) => ({ code, amount }));
  return statementSchema.parse({
    id: 'sample',
    source: 'pdf',
    periodEnd: '2026-10-03',
    gross,
    lines,
    net: lines.reduce((net, { amount }) => net - amount, gross),
    leave: { annualHours: 186, sickHours: 412 },
    extraHours: {},
    ...changes,
  });
}

/** One statement for each of `count` consecutive pay periods, latest first. */
export function createSampleHistory(count: number): Statement[] {
  return Array.from({ length: count }, (_, index) =>
    createSampleStatement(index === 0 ? { federal_tax: 559_86 } : {}, {
      id: `sample-${index}`,
      source: index % 3 === 2 ? 'typed' : 'pdf',
      periodEnd: addDays('2026-10-03', -index * DAYS_PER_PAY_PERIOD),
    }),
  );
}
