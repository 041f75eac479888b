import { z } from 'zod';

import { civilDateSchema } from '../dates/civil-date';
import { MAXIMUM_BALANCE_HOURS, MINIMUM_BALANCE_HOURS } from '../leave/leave-settings';
import { subtractCents, sumCents, type Cents } from '../money/cents';
import { MAXIMUM_DEDUCTION_NAME_LENGTH } from '../profile/deductions';

export const MAXIMUM_STATEMENT_AMOUNT_CENTS = 999_999_99 as Cents;
export const MAXIMUM_LINE_COUNT = 40;

/** In display order. `unclassified` is a deduction whose label the parser does not know. */
export const DEDUCTION_CODES = [
  'federal_tax',
  'social_security',
  'medicare',
  'state_tax',
  'local_tax',
  'fers',
  'tsp_traditional',
  'tsp_roth',
  'fehb',
  'dental',
  'vision',
  'dental_vision',
  'health_care_fsa',
  'dependent_care_fsa',
  'hsa',
  'fegli_basic',
  'fegli_options',
  'other',
  'unclassified',
] as const;

export type DeductionCode = (typeof DEDUCTION_CODES)[number];

const amountSchema = z
  .int()
  .min(-MAXIMUM_STATEMENT_AMOUNT_CENTS)
  .max(MAXIMUM_STATEMENT_AMOUNT_CENTS)
  .brand<'Cents'>();
const balanceSchema = z.number().min(MINIMUM_BALANCE_HOURS).max(MAXIMUM_BALANCE_HOURS).optional();
const hoursSchema = z.number().nonnegative().optional();

const statementLineSchema = z.object({
  code: z.enum(DEDUCTION_CODES),
  /** Names an `other` or `unclassified` line. */
  label: z.string().max(MAXIMUM_DEDUCTION_NAME_LENGTH).optional(),
  /** Negative for a refund. */
  amount: amountSchema,
});

export type StatementLine = z.infer<typeof statementLineSchema>;

/** The figures of one Earnings and Leave Statement. */
export const statementSchema = z.object({
  id: z.string().min(1),
  source: z.enum(['typed', 'pdf']),
  periodEnd: civilDateSchema,
  gross: amountSchema,
  /** The deductions. */
  lines: z.array(statementLineSchema).max(MAXIMUM_LINE_COUNT),
  net: amountSchema,
  /** Ending balances. */
  leave: z.object({ annualHours: balanceSchema, sickHours: balanceSchema }),
  /** An absent kind takes its hours from the work schedule. */
  extraHours: z.object({
    overtime: hoursSchema,
    night: hoursSchema,
    sunday: hoursSchema,
    holiday: hoursSchema,
  }),
});

export type Statement = z.infer<typeof statementSchema>;

export type StatementAmounts = Pick<Statement, 'gross' | 'lines' | 'net'>;

/** Gross pay less the deductions. */
export function calculateNet({ gross, lines }: StatementAmounts): Cents {
  return subtractCents(gross, sumCents(lines.map((line) => line.amount)));
}

/** 0 when the lines sum to net pay; positive when deductions are missing. */
export function calculateImbalance(amounts: StatementAmounts): Cents {
  return subtractCents(calculateNet(amounts), amounts.net);
}
