import type { PayTable } from '@/domain/tables/pay-table-schema';
import { onboardingDraftSchema, type OnboardingDraft } from '@/store/onboarding';

export const WORKPLACE_STEP_INDEX = 1;
const HOME_STEP_INDEX = 2;

/** The draft, with the answers that the steps up to the current one require. */
export const onboardingFormSchema = onboardingDraftSchema
  .refine((draft) => draft.stepIndex < WORKPLACE_STEP_INDEX || draft.hasChosenWorkplace, {
    path: ['hasChosenWorkplace'],
    message: 'Choose a place from the list, or browse all areas.',
  })
  .refine((draft) => draft.stepIndex < HOME_STEP_INDEX || draft.taxLocation !== null, {
    path: ['taxLocation'],
    message: 'Choose your state to continue.',
  });

export interface OnboardingStepProps {
  draft: OnboardingDraft;
  errors: Partial<Record<'hasChosenWorkplace' | 'taxLocation', { message?: string }>>;
  payTable: PayTable;
  onChange: (changes: Partial<OnboardingDraft>) => void;
}
