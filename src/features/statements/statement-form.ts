import type { z } from 'zod';

import { formatDate } from '@/components/format';
import { getPeriodEndOnOrBefore } from '@/domain/leave/leave-settings';
import { ZERO_CENTS } from '@/domain/money/cents';
import type { Paycheck } from '@/domain/paycheck/paycheck';
import { getStatementCode, hasMarylandCountyTax } from '@/domain/statement/compare-statement';
import type { ParsedStatement } from '@/domain/statement/parser/parse-statement';
import { statementSchema, type Statement, type StatementLine } from '@/domain/statement/statement';
import { createId } from '@/store/create-id';

import { CODE_LABELS } from './line-texts';

/** The stored schema, plus the rules that an unfinished draft can break. */
export const statementFormSchema = statementSchema
  .extend({ periodEnd: statementSchema.shape.periodEnd.nullable() })
  .superRefine(({ periodEnd, gross, net }, context) => {
    const addError = (field: keyof Statement, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const lastPeriodEnd = periodEnd && getPeriodEndOnOrBefore(periodEnd);
    if (lastPeriodEnd === null) {
      addError('periodEnd', 'Enter the last day of the pay period.');
    } else if (lastPeriodEnd !== periodEnd) {
      addError(
        'periodEnd',
        `No pay period ends that day. The one before it ended ${formatDate(lastPeriodEnd)}.`,
      );
    }
    if (gross <= 0) addError('gross', 'Enter the gross pay.');
    if (net <= 0) addError('net', 'Enter the net pay.');
  });

export type StatementDraft = z.output<typeof statementFormSchema>;

/** An empty line for each deduction of `paycheck`, so that only the amounts need typing. */
export function createBlankDraft(paycheck: Paycheck): StatementDraft {
  const codes = new Set(paycheck.deductions.filter(({ amount }) => amount > 0).map(getStatementCode));
  if (hasMarylandCountyTax(paycheck)) codes.delete('local_tax');
  return {
    id: createId(),
    source: 'typed',
    periodEnd: paycheck.payday.period.endDate,
    gross: ZERO_CENTS,
    lines: [...codes].map((code) => ({ code, amount: ZERO_CENTS })),
    net: ZERO_CENTS,
    leave: {},
    extraHours: {},
  };
}

export function createImportedDraft({
  periodEnd,
  gross,
  lines,
  net,
  leave,
  extraHours,
}: ParsedStatement): StatementDraft {
  return {
    id: createId(),
    source: 'pdf',
    periodEnd: periodEnd ?? null,
    gross: gross ?? ZERO_CENTS,
    lines,
    net: net ?? ZERO_CENTS,
    leave,
    extraHours,
  };
}

/** The printed label of an unclassified line can name a person, so only the review shows it. */
function removePrintedLabel(line: StatementLine): StatementLine {
  return line.code === 'unclassified' ? { ...line, label: CODE_LABELS.other } : line;
}

/** Drops the empty lines. Throws when `draft` has no period end. */
export function convertDraft(draft: StatementDraft): Statement {
  const lines = draft.lines.filter(({ amount }) => amount !== 0).map(removePrintedLabel);
  return statementSchema.parse({ ...draft, lines });
}
