import { z } from 'zod';

import { statementSchema, type Statement } from '@/domain/statement/statement';

import { createStoredRecord } from '../persistence/stored-record';

/** Latest pay period first. */
export const statementsRecord = createStoredRecord({
  name: 'statements',
  label: 'Statements',
  schema: z.array(statementSchema),
  defaultValue: [],
  countEntries: (statements) => statements.length,
});

export function useStatement(statementId: string | undefined): Statement | undefined {
  return statementsRecord.useSelector((statements) => statements.find(({ id }) => id === statementId));
}

export function useLatestStatement(): Statement | undefined {
  return statementsRecord.useSelector((statements) => statements[0]);
}

/** Adds `statement`, or replaces the one with its id. */
export function saveStatement(statement: Statement): void {
  statementsRecord.updateValue((statements) => {
    const otherStatements = statements.filter(({ id }) => id !== statement.id);
    return [
      ...otherStatements.filter(({ periodEnd }) => periodEnd > statement.periodEnd),
      statement,
      ...otherStatements.filter(({ periodEnd }) => periodEnd <= statement.periodEnd),
    ];
  });
}

export function deleteStatement(statementId: string): void {
  statementsRecord.updateValue((statements) => statements.filter(({ id }) => id !== statementId));
}
