import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { DEFAULT_DEDUCTIONS, type Deductions } from '@/domain/profile/deductions';
import { profileSchema, type Profile } from '@/domain/profile/profile';
import { playSuccessHaptic } from '@/services/haptics';
import { onboardingRecord, type OnboardingDraft } from '@/store/onboarding';
import { deductionsRecord, profileRecord } from '@/store/profile';

import { onboardingFormSchema } from '../onboarding-form';

/** The profile and deductions that `draft` describes, or undefined while it has no tax location. */
export function resolveDraft(
  draft: OnboardingDraft,
  baseDeductions = DEFAULT_DEDUCTIONS,
): { profile: Profile; deductions: Deductions } | undefined {
  if (!draft.taxLocation) return undefined;
  return {
    profile: profileSchema.parse(draft),
    deductions: { ...baseDeductions, w4: { ...baseDeductions.w4, filingStatus: draft.filingStatus } },
  };
}

/** The onboarding form. Every change is saved, so progress survives a restart. */
export function useOnboardingForm(stepCount: number) {
  const form = useForm({
    resolver: zodResolver(onboardingFormSchema),
    defaultValues: onboardingRecord.getValue(),
  });
  const draft = useWatch({ control: form.control }) as OnboardingDraft;

  function changeDraft(changes: Partial<OnboardingDraft>) {
    const changedDraft = { ...draft, ...changes };
    form.reset(changedDraft);
    onboardingRecord.setValue(changedDraft);
  }

  function finishOnboarding() {
    const result = resolveDraft(draft, deductionsRecord.getValue());
    if (!result) return;
    playSuccessHaptic();
    deductionsRecord.setValue(result.deductions);
    profileRecord.setValue(result.profile);
    onboardingRecord.setValue(onboardingRecord.defaultValue);
  }

  return {
    draft,
    errors: form.formState.errors,
    changeDraft,
    submitStep: form.handleSubmit(() =>
      draft.stepIndex === stepCount - 1
        ? finishOnboarding()
        : changeDraft({ stepIndex: draft.stepIndex + 1 }),
    ),
  };
}
