import { DateField } from '@/components/ui';
import { addYears, countFullYearsBetween, type CivilDate } from '@/domain/dates/civil-date';
import type { Profile } from '@/domain/profile/profile';
import { useToday } from '@/store/clock';

const MINIMUM_WORKING_AGE = 14;
const MAXIMUM_AGE = 100;

interface ProfileDateFieldProps {
  profile: Pick<Profile, 'birthDate' | 'serviceComputationDate' | 'lastStepIncreaseDate'>;
  onChange: (changes: ProfileDateFieldProps['profile']) => void;
  onErrorChange?: (error: string | undefined) => void;
  error?: string;
}

function isOfWorkingAge(birthDate: CivilDate | undefined, serviceDate: CivilDate | undefined): boolean {
  return !birthDate || !serviceDate || countFullYearsBetween(birthDate, serviceDate) >= MINIMUM_WORKING_AGE;
}

export function BirthDateField({ profile, onChange, ...fieldProps }: ProfileDateFieldProps) {
  const today = useToday();
  return (
    <DateField
      {...fieldProps}
      label="Birth date"
      hint="Sets your TSP catch-up, life insurance rates and retirement dates."
      value={profile.birthDate}
      minimumDate={addYears(today, -MAXIMUM_AGE)}
      maximumDate={addYears(today, -MINIMUM_WORKING_AGE)}
      validate={(date) =>
        isOfWorkingAge(date, profile.serviceComputationDate)
          ? undefined
          : `That makes you under ${MINIMUM_WORKING_AGE} on your service date. Check both dates.`
      }
      onChange={(birthDate) => onChange({ birthDate })}
    />
  );
}

export function ServiceDateField({ profile, onChange, ...fieldProps }: ProfileDateFieldProps) {
  const today = useToday();
  return (
    <DateField
      {...fieldProps}
      label="Service computation date"
      hint="Block 31 of your SF-50, or your start date."
      value={profile.serviceComputationDate}
      minimumDate={addYears(today, MINIMUM_WORKING_AGE - MAXIMUM_AGE)}
      maximumDate={addYears(today, 1)}
      validate={(date) =>
        isOfWorkingAge(profile.birthDate, date)
          ? undefined
          : `You were under ${MINIMUM_WORKING_AGE} then. Check this and your birth date.`
      }
      onChange={(serviceComputationDate) => onChange({ serviceComputationDate })}
    />
  );
}

export function LastStepDateField({ profile, onChange, ...fieldProps }: ProfileDateFieldProps) {
  const today = useToday();
  return (
    <DateField
      {...fieldProps}
      label="Last step increase"
      hint="The effective date of your last step increase, promotion or hiring."
      value={profile.lastStepIncreaseDate}
      minimumDate={addYears(today, MINIMUM_WORKING_AGE - MAXIMUM_AGE)}
      maximumDate={addYears(today, 1)}
      onChange={(lastStepIncreaseDate) => onChange({ lastStepIncreaseDate })}
    />
  );
}
