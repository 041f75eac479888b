import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import type { DeductionSection } from '@/components/paycheck';
import { Button, Screen, SegmentedControl, showToast, UnsavedChangesGuard } from '@/components/ui';
import { playSuccessHaptic } from '@/services/haptics';
import { deductionsRecord, updateProfile } from '@/store/profile';

import { DentalVisionCard, SpendingAccountsCard } from '../components/amount-cards';
import { FegliCard } from '../components/fegli-card';
import { FehbCard } from '../components/fehb-card';
import { FersCard } from '../components/fers-card';
import { OtherDeductionsCard } from '../components/other-deductions-card';
import { StateSection } from '../components/state-section';
import { TakeHomeFooter } from '../components/take-home-footer';
import { TspCard } from '../components/tsp-card';
import { TspLimitDetails } from '../components/tsp-limit-details';
import { W4Section } from '../components/w4-section';
import type { DeductionsFormValues } from '../form-schema';
import { useDeductionsDraft, type DraftProps } from '../hooks/use-deductions-draft';

const SECTION_OPTIONS: { value: DeductionSection; label: string }[] = [
  { value: 'savings', label: 'Savings' },
  { value: 'insurance', label: 'Insurance' },
  { value: 'w4', label: 'W-4' },
  { value: 'state', label: 'State' },
];

const INVALID_TEXT_MESSAGE = 'Fix the field marked in red first.';

function SectionContent({ section, draft }: DraftProps & { section: DeductionSection }) {
  switch (section) {
    case 'savings':
      return (
        <>
          <TspCard draft={draft} />
          <TspLimitDetails draft={draft} />
          <FersCard draft={draft} />
        </>
      );
    case 'insurance':
      return (
        <>
          <FehbCard draft={draft} />
          <FegliCard draft={draft} />
          <DentalVisionCard draft={draft} />
          <SpendingAccountsCard draft={draft} />
          <OtherDeductionsCard draft={draft} />
        </>
      );
    case 'w4':
      return <W4Section draft={draft} />;
    case 'state':
      return <StateSection draft={draft} />;
  }
}

export function DeductionsScreen() {
  const { params } = useRoute<RouteProp<Pick<ReactNavigation.RootParamList, 'Deductions'>>>();
  const [section, setSection] = useState(
    SECTION_OPTIONS.find(({ value }) => value === params?.section)?.value ?? 'savings',
  );
  const [isSaved, setIsSaved] = useState(false);
  const { draft, savedPaycheck, isDirty, hasInvalidText, handleSubmit } = useDeductionsDraft();

  function storeValues({ profile, deductions }: DeductionsFormValues) {
    const { retirementPlan, isSpecialCategory, birthDate, taxLocation } = profile;
    updateProfile({ retirementPlan, isSpecialCategory, birthDate, taxLocation });
    deductionsRecord.setValue(deductions);
    playSuccessHaptic();
    showToast('Deductions saved');
    setIsSaved(true);
  }

  /** Every rule of the form is about a field in the Insurance section. */
  function showFirstError({ profile, deductions }: FieldErrors<DeductionsFormValues>) {
    setSection('insurance');
    showToast(
      deductions?.fehb?.enrollmentCode?.message ??
        profile?.birthDate?.message ??
        'Name each of your other deductions.',
    );
  }

  function saveDeductions() {
    if (hasInvalidText) showToast(INVALID_TEXT_MESSAGE);
    else if (draft.paycheck.shortfall > 0) showToast('Lower a deduction before saving.');
    else void handleSubmit(storeValues, showFirstError)();
  }

  return (
    <Screen
      title="Deductions"
      actions={<Button variant="link" label="Save" onPress={saveDeductions} />}
      toolbar={
        <SegmentedControl
          accessibilityLabel="Section"
          options={SECTION_OPTIONS}
          value={section}
          // Leaving the section would drop the invalid text.
          onChange={(nextSection) =>
            hasInvalidText ? showToast(INVALID_TEXT_MESSAGE) : setSection(nextSection)
          }
        />
      }
      footer={<TakeHomeFooter paycheck={draft.paycheck} savedPaycheck={savedPaycheck} />}
      scrollKey={section}
    >
      <SectionContent section={section} draft={draft} />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty || hasInvalidText} isSaved={isSaved} />
    </Screen>
  );
}
