import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useFieldErrors } from '@/components/ui';
import { addDays } from '@/domain/dates/civil-date';
import { getNextPayday, getPaydayForWorkDate } from '@/domain/dates/pay-dates';
import { calculatePaycheck } from '@/domain/paycheck/calculate-paycheck';
import type { ParsedStatement } from '@/domain/statement/parser/parse-statement';
import type { Statement } from '@/domain/statement/statement';
import { useToday } from '@/store/clock';
import { usePayInputs } from '@/store/profile';

import {
  createBlankDraft,
  createImportedDraft,
  statementFormSchema,
  type StatementDraft,
} from '../statement-form';

/** The form of a saved statement, an imported one, or else a blank one for the last period that was paid. */
export function useStatementForm(
  savedStatement: Statement | undefined,
  parsedStatement: ParsedStatement | undefined,
) {
  const inputs = usePayInputs();
  const today = useToday();
  const [defaultValues] = useState((): StatementDraft => {
    if (savedStatement) return savedStatement;
    if (parsedStatement) return createImportedDraft(parsedStatement);
    const { payrollProvider } = inputs.profile;
    const nextPeriod = getNextPayday(addDays(today, 1), payrollProvider).period;
    const lastPayday = getPaydayForWorkDate(addDays(nextPeriod.startDate, -1), payrollProvider);
    return createBlankDraft(calculatePaycheck(inputs, lastPayday));
  });
  const { control, formState, setValue, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(statementFormSchema),
  });
  const { hasErrors: hasInvalidText, trackField } = useFieldErrors();
  const changeField: typeof setValue = (name, value) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: true });

  return {
    control,
    draft: useWatch({ control }) as StatementDraft,
    errors: formState.errors,
    isDirty: formState.isDirty,
    hasInvalidText,
    trackField,
    handleSubmit,
    changeField,
  };
}

export interface StatementFormProps {
  form: ReturnType<typeof useStatementForm>;
}
