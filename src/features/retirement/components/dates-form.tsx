import { useState } from 'react';

import { BirthDateField, ServiceDateField } from '@/components/position/profile-date-fields';
import { Button, DateField, NumberField, SwitchRow, useFieldErrors } from '@/components/ui';
import type { CivilDate } from '@/domain/dates/civil-date';
import { checkBirthDate, checkServiceDate } from '@/domain/retirement/date-checks';
import { RETIREMENT_LIMITS, type RetirementSettings } from '@/domain/retirement/retirement-settings';
import { useToday } from '@/store/clock';
import { retirementRecord, updateRetirementSettings } from '@/store/planning/retirement';
import { updateProfile, useProfile } from '@/store/profile';

import { describeDateProblem } from '../retirement-texts';

type OtherService = Pick<RetirementSettings, 'retirementServiceDate' | 'militaryYears'>;

const NO_OTHER_SERVICE: OtherService = { retirementServiceDate: undefined, militaryYears: 0 };

function getSavedOtherService(): OtherService | undefined {
  const { retirementServiceDate, militaryYears } = retirementRecord.getValue();
  return retirementServiceDate || militaryYears > 0 ? { retirementServiceDate, militaryYears } : undefined;
}

/** The facts that every retirement tool needs. They are saved together, so that a half-typed date changes nothing. */
export function DatesForm({ submitLabel, onSaved }: { submitLabel: string; onSaved?: () => void }) {
  const today = useToday();
  const profile = useProfile();
  const [draft, setDraft] = useState(profile);
  const [otherService, setOtherService] = useState(getSavedOtherService);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { hasErrors, trackField } = useFieldErrors();
  const { birthDate, serviceComputationDate, isSpecialCategory } = draft;
  const changeDraft = (changes: Partial<typeof draft>) => setDraft({ ...draft, ...changes });

  const findServiceDateError = (date: CivilDate | undefined) =>
    date && birthDate && describeDateProblem(checkServiceDate(date, birthDate));
  const errors = {
    birthDate: birthDate ? describeDateProblem(checkBirthDate(birthDate, today)) : 'Enter your birth date.',
    serviceDate: serviceComputationDate
      ? findServiceDateError(serviceComputationDate)
      : 'Enter your service date, or the day you expect to start.',
    retirementServiceDate: findServiceDateError(otherService?.retirementServiceDate),
  };
  // Two saved dates lead to the set-up screen only when one of them is impossible.
  const showsErrors = wasSubmitted || Boolean(profile.birthDate && profile.serviceComputationDate);
  const trackErrors = (name: keyof typeof errors) => ({
    error: showsErrors ? errors[name] : undefined,
    onErrorChange: trackField(name),
  });

  function saveDates() {
    setWasSubmitted(true);
    if (hasErrors || Object.values(errors).some(Boolean)) return;
    updateProfile({ birthDate, serviceComputationDate, isSpecialCategory });
    updateRetirementSettings(otherService ?? NO_OTHER_SERVICE);
    onSaved?.();
  }

  return (
    <>
      <BirthDateField profile={draft} onChange={changeDraft} {...trackErrors('birthDate')} />
      <ServiceDateField profile={draft} onChange={changeDraft} {...trackErrors('serviceDate')} />
      <SwitchRow
        title="Military or temporary time"
        subtitle="It may count differently toward retirement."
        isOn={otherService !== undefined}
        onChange={(isOn) => setOtherService(isOn ? NO_OTHER_SERVICE : undefined)}
      />
      {otherService && (
        <>
          <DateField
            label="Retirement service date"
            hint="Counts military time only if you bought it back. Your HR office has this date."
            placeholder="Same as above"
            value={otherService.retirementServiceDate}
            onChange={(retirementServiceDate) => setOtherService({ ...otherService, retirementServiceDate })}
            maximumDate={today}
            {...trackErrors('retirementServiceDate')}
          />
          <NumberField
            label="Military time bought back"
            unit="years"
            hint="The part of that service that is military. It earns no supplement or incentive."
            value={otherService.militaryYears}
            onChange={(militaryYears) => setOtherService({ ...otherService, militaryYears })}
            onErrorChange={trackField('militaryYears')}
            maximum={RETIREMENT_LIMITS.militaryYears}
          />
        </>
      )}
      <SwitchRow
        title="Special category"
        subtitle="Law enforcement, firefighter or air traffic control. It also raises your FERS deduction."
        isOn={isSpecialCategory}
        onChange={(isOn) => changeDraft({ isSpecialCategory: isOn })}
      />
      <Button label={submitLabel} onPress={saveDates} />
    </>
  );
}
