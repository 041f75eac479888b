import { useState } from 'react';

import { Button, DateField, SwitchRow, useFieldErrors } from '@/components/ui';
import { checkBirthDate, checkServiceDate } from '@/domain/retirement/date-checks';
import { useToday } from '@/store/clock';
import { retirementRecord, updateRetirementSettings } from '@/store/planning/retirement';
import { updateProfile, useProfile } from '@/store/profile';

import { describeDateProblem } from '../retirement-texts';

interface DatesFormProps {
  submitLabel: string;
  onSaved?: () => void;
}

/** The facts that every retirement tool needs. They are saved together, because each date is checked against the others. */
export function DatesForm({ submitLabel, onSaved }: DatesFormProps) {
  const today = useToday();
  const profile = useProfile();
  const savedRetirementServiceDate = retirementRecord.useSelector(
    (settings) => settings.retirementServiceDate,
  );
  const [birthDate, setBirthDate] = useState(profile.birthDate);
  const [serviceDate, setServiceDate] = useState(profile.serviceComputationDate);
  const [retirementServiceDate, setRetirementServiceDate] = useState(savedRetirementServiceDate);
  const [isSpecialCategory, setIsSpecialCategory] = useState(profile.isSpecialCategory);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { hasErrors, trackField } = useFieldErrors();

  const findServiceDateError = (date: string | undefined) =>
    date && birthDate && describeDateProblem(checkServiceDate(date, birthDate));
  const errors = {
    birthDate: birthDate ? describeDateProblem(checkBirthDate(birthDate, today)) : 'Enter your birth date.',
    serviceDate: serviceDate
      ? findServiceDateError(serviceDate)
      : 'Enter your service date, or today’s if you’re applying.',
    retirementServiceDate: findServiceDateError(retirementServiceDate),
  };
  // Two saved dates bring the user here only when one of them is impossible.
  const showsErrors = wasSubmitted || Boolean(profile.birthDate && profile.serviceComputationDate);
  const visibleErrors = showsErrors ? errors : undefined;

  function saveDates() {
    setWasSubmitted(true);
    if (hasErrors || Object.values(errors).some(Boolean)) return;
    updateProfile({ birthDate, serviceComputationDate: serviceDate, isSpecialCategory });
    updateRetirementSettings({ retirementServiceDate });
    onSaved?.();
  }

  return (
    <>
      <DateField
        label="Birth date"
        value={birthDate}
        onChange={setBirthDate}
        onErrorChange={trackField('birthDate')}
        error={visibleErrors?.birthDate}
        maximumDate={today}
      />
      <DateField
        label="Service computation date"
        hint="Block 31 of your SF-50. Not hired yet? Enter today’s date."
        value={serviceDate}
        onChange={setServiceDate}
        onErrorChange={trackField('serviceDate')}
        error={visibleErrors?.serviceDate}
        maximumDate={today}
      />
      <DateField
        label="Retirement service date, if different"
        hint="It’s later if you have military time that you haven’t bought back."
        placeholder="Same as above"
        value={retirementServiceDate}
        onChange={setRetirementServiceDate}
        onErrorChange={trackField('retirementServiceDate')}
        error={visibleErrors?.retirementServiceDate}
        maximumDate={today}
      />
      <SwitchRow
        title="Special category"
        subtitle="Law enforcement, firefighter or air traffic control. It also raises your FERS deduction."
        isOn={isSpecialCategory}
        onChange={setIsSpecialCategory}
      />
      <Button label={submitLabel} onPress={saveDates} />
    </>
  );
}
