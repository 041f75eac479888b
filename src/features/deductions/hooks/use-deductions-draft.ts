import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { z } from 'zod';

import { useFieldErrors } from '@/components/ui';
import { getYear } from '@/domain/dates/civil-date';
import { getNextPayday } from '@/domain/dates/pay-dates';
import { calculatePayYear, getPaycheckOnOrAfter, type PayYear } from '@/domain/paycheck/pay-year';
import type { Paycheck, PayInputs } from '@/domain/paycheck/paycheck';
import { calculatePaycheckInYear } from '@/domain/paycheck/paycheck-sequence';
import type { Deductions } from '@/domain/profile/deductions';
import type { Profile } from '@/domain/profile/profile';
import type { FederalRules } from '@/domain/tables/federal-rules-schema';
import { getFederalRules } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { usePayInputs } from '@/store/profile';

import { deductionsFormSchema, type DeductionsFormValues } from '../form-schema';

/** The unsaved elections, their effect on the next paycheck, and the ways to change them. */
export interface DeductionsDraft extends PayInputs {
  rules: FederalRules;
  payYear: PayYear;
  paycheck: Paycheck;
  errors: FieldErrors<DeductionsFormValues>;
  changeProfile: (changes: Partial<Profile>) => void;
  changeDeductions: (changes: Partial<Deductions>) => void;
  trackField: ReturnType<typeof useFieldErrors>['trackField'];
}

export interface DraftProps {
  draft: DeductionsDraft;
}

export function useDeductionsDraft() {
  const savedInputs = usePayInputs();
  const { tables } = savedInputs;
  const today = useToday();
  const fieldErrors = useFieldErrors();
  const { control, formState, handleSubmit, trigger } = useForm<DeductionsFormValues>({
    defaultValues: { profile: savedInputs.profile, deductions: savedInputs.deductions },
    // The draft starts from parsed values, so its input type is the schema's output type.
    resolver: zodResolver(z.preprocess((values: DeductionsFormValues) => values, deductionsFormSchema)),
  });
  const { field: profileField } = useController({ control, name: 'profile' });
  const { field: deductionsField } = useController({ control, name: 'deductions' });
  const profile = profileField.value;
  const deductions = deductionsField.value;

  const payday = useMemo(
    () => getNextPayday(today, profile.payrollProvider),
    [today, profile.payrollProvider],
  );
  const year = getYear(payday.payDate);
  const savedPaycheck = useMemo(() => calculatePaycheckInYear(savedInputs, payday), [savedInputs, payday]);
  const payYear = useMemo(
    () => calculatePayYear({ tables, profile, deductions }, year),
    [tables, profile, deductions, year],
  );

  /** One rule spans both fields, so a change to either validates the whole form. */
  function revalidateForm() {
    if (formState.isSubmitted) void trigger();
  }

  const draft: DeductionsDraft = {
    tables,
    profile,
    deductions,
    rules: getFederalRules(tables, year),
    payYear,
    paycheck: getPaycheckOnOrAfter(payYear, payday.payDate),
    errors: formState.errors,
    trackField: fieldErrors.trackField,
    changeProfile(changes) {
      profileField.onChange({ ...profile, ...changes });
      revalidateForm();
    },
    changeDeductions(changes) {
      deductionsField.onChange({ ...deductions, ...changes });
      revalidateForm();
    },
  };
  return {
    draft,
    savedPaycheck,
    isDirty: formState.isDirty,
    hasInvalidText: fieldErrors.hasErrors,
    handleSubmit,
  };
}
