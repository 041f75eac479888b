import { useMemo, useState } from 'react';

import { formatMoney } from '@/components/format';
import { PayrollProviderField } from '@/components/position/payroll-provider-field';
import { PositionEditor } from '@/components/position/position-editor';
import {
  BirthDateField,
  LastStepDateField,
  ServiceDateField,
} from '@/components/position/profile-date-fields';
import {
  Button,
  Card,
  Notice,
  Row,
  Screen,
  SectionHeader,
  showToast,
  Text,
  UnsavedChangesGuard,
  useFieldErrors,
} from '@/components/ui';
import { getNextPayday } from '@/domain/dates/pay-dates';
import { calculatePaycheckInYear } from '@/domain/paycheck/paycheck-sequence';
import { changeDraftJob, resolveProfileDraft } from '@/domain/profile/edit-profile';
import { isSameGradeAndStep, type Profile } from '@/domain/profile/profile';
import { playSuccessHaptic } from '@/services/haptics';
import { useToday } from '@/store/clock';
import { profileRecord, usePayInputs } from '@/store/profile';

export function ProfileScreen() {
  const today = useToday();
  const { tables, profile, deductions } = usePayInputs();
  const [draft, setDraft] = useState(profile);
  const [isSaved, setIsSaved] = useState(false);
  const { hasErrors, trackField } = useFieldErrors();
  const paycheck = useMemo(
    () =>
      calculatePaycheckInYear(
        { tables, profile: resolveProfileDraft(profile, draft), deductions },
        getNextPayday(today, draft.payrollProvider),
      ),
    [tables, profile, draft, deductions, today],
  );

  const updateDraft = (changes: Partial<Profile>) => setDraft({ ...draft, ...changes });

  function saveProfile() {
    if (hasErrors) return showToast('Fix the highlighted date first');
    profileRecord.setValue(resolveProfileDraft(profile, draft));
    playSuccessHaptic();
    setIsSaved(true);
  }

  const needsStepDate =
    !isSameGradeAndStep(draft.position, profile.position) && draft.lastStepIncreaseDate === undefined;

  return (
    <Screen
      title="Profile"
      actions={<Button variant="link" label="Save" onPress={saveProfile} />}
      footer={
        <Row justify="space-between" wrap>
          <Text variant="caption" color="textMuted">
            Next paycheck
          </Text>
          <Text variant="figure">{formatMoney(paycheck.net)}</Text>
        </Row>
      }
    >
      <SectionHeader title="Your position" />
      <PositionEditor value={draft} onChange={(job) => setDraft(changeDraftJob(profile, draft, job))} />
      {needsStepDate && (
        <Notice message="Add the date of this promotion or step increase below, so that your paycheck changes at the right time." />
      )}
      <PayrollProviderField
        value={draft.payrollProvider}
        onChange={(payrollProvider) => updateDraft({ payrollProvider })}
      />
      <SectionHeader title="Dates, all optional" />
      <Card>
        <LastStepDateField
          profile={draft}
          onChange={updateDraft}
          onErrorChange={trackField('lastStepIncreaseDate')}
        />
        <ServiceDateField
          profile={draft}
          onChange={updateDraft}
          onErrorChange={trackField('serviceComputationDate')}
        />
        <BirthDateField profile={draft} onChange={updateDraft} onErrorChange={trackField('birthDate')} />
      </Card>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasErrors || JSON.stringify(draft) !== JSON.stringify(profile)}
        isSaved={isSaved}
      />
    </Screen>
  );
}
