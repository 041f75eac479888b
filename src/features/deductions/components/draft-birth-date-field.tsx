import { BirthDateField } from '@/components/position/profile-date-fields';

import type { DraftProps } from '../hooks/use-deductions-draft';

export function DraftBirthDateField({ draft }: DraftProps) {
  return (
    <BirthDateField
      profile={draft.profile}
      onChange={draft.changeProfile}
      error={draft.errors.profile?.birthDate?.message}
      onErrorChange={draft.trackField('birthDate')}
    />
  );
}
