import { formatDate } from '@/components/format';
import { DateField } from '@/components/ui';
import { findOverdueStepIncrease } from '@/domain/career/step-increase';
import { addYears, getYear, type CivilDate } from '@/domain/dates/civil-date';
import type { Profile } from '@/domain/profile/profile';
import {
  checkBirthDate,
  checkServiceDate,
  MAXIMUM_WORKING_AGE,
  MINIMUM_WORKING_AGE,
} from '@/domain/retirement/date-checks';
import { getFederalRules } from '@/domain/tables/selectors';
import { useToday } from '@/store/clock';
import { useTables } from '@/store/tables/active-tables';

interface ProfileDateFieldProps {
  profile: Profile;
  onChange: (changes: Pick<Profile, 'birthDate' | 'serviceComputationDate' | 'lastStepIncreaseDate'>) => void;
  onErrorChange?: (error: string | undefined) => void;
  error?: string;
}

function isOfWorkingAge(birthDate: CivilDate | undefined, serviceDate: CivilDate | undefined): boolean {
  return !birthDate || !serviceDate || checkServiceDate(serviceDate, birthDate) === undefined;
}

export function BirthDateField({ profile, onChange, ...fieldProps }: ProfileDateFieldProps) {
  const today = useToday();

  function validateBirthDate(date: CivilDate): string | undefined {
    const problem = checkBirthDate(date, today);
    if (problem === 'too_young')
      return `That would make you younger than ${MINIMUM_WORKING_AGE}. Check the year.`;
    if (problem === 'too_old')
      return `That would make you older than ${MAXIMUM_WORKING_AGE}. Check the year.`;
    if (isOfWorkingAge(date, profile.serviceComputationDate)) return undefined;
    return `That makes you under ${MINIMUM_WORKING_AGE} on your service date. Check both dates.`;
  }

  return (
    <DateField
      {...fieldProps}
      label="Birth date"
      hint="Sets your TSP catch-up, life insurance rates and retirement dates."
      value={profile.birthDate}
      minimumDate={addYears(today, -MAXIMUM_WORKING_AGE)}
      maximumDate={addYears(today, -MINIMUM_WORKING_AGE)}
      validate={validateBirthDate}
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
      minimumDate={addYears(today, MINIMUM_WORKING_AGE - MAXIMUM_WORKING_AGE)}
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
  const rules = getFederalRules(useTables(), getYear(today));
  const {
    position: { step },
    lastStepIncreaseDate = today,
  } = profile;

  function validateStepDate(date: CivilDate): string | undefined {
    const increase = findOverdueStepIncrease(rules, step, date, today);
    return (
      increase &&
      `Step ${increase.nextStep} would have begun on ${formatDate(increase.effectiveDate)}. Enter the date that step ${step} began, or update your step in your profile.`
    );
  }

  return (
    <DateField
      {...fieldProps}
      label="Last step increase"
      hint={
        lastStepIncreaseDate > today
          ? `Step ${step} begins on this date. If you’re already at step ${step}, enter when it began.`
          : 'The date that your last step increase, promotion or hiring took effect.'
      }
      validate={validateStepDate}
      value={profile.lastStepIncreaseDate}
      minimumDate={addYears(today, MINIMUM_WORKING_AGE - MAXIMUM_WORKING_AGE)}
      maximumDate={addYears(today, 1)}
      onChange={(lastStepIncreaseDate) => onChange({ lastStepIncreaseDate })}
    />
  );
}
