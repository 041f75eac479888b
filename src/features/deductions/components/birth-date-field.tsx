import { DateField } from '@/components/ui';
import { addYears } from '@/domain/dates/civil-date';
import { useToday } from '@/store/clock';

import type { DraftProps } from '../hooks/use-deductions-draft';

const MINIMUM_AGE = 14;
const MAXIMUM_AGE = 100;

export function BirthDateField({ draft, hint }: DraftProps & { hint: string }) {
  const today = useToday();
  return (
    <DateField
      label="Birth date"
      hint={hint}
      error={draft.errors.profile?.birthDate?.message}
      value={draft.profile.birthDate}
      onChange={(birthDate) => draft.changeProfile({ birthDate })}
      onErrorChange={draft.trackField('birthDate')}
      minimumDate={addYears(today, -MAXIMUM_AGE)}
      maximumDate={addYears(today, -MINIMUM_AGE)}
    />
  );
}
