import memoizeOne from 'memoize-one';
import { useMemo, useState } from 'react';

import { applyDueStepIncreases } from '@/domain/career/upcoming-step';
import type { PayInputs } from '@/domain/paycheck/paycheck';
import { DEFAULT_DEDUCTIONS, deductionsSchema, type Deductions } from '@/domain/profile/deductions';
import { profileSchema, type Profile } from '@/domain/profile/profile';
import type { Tables } from '@/domain/tables/tables-schema';

import { useToday } from './clock';
import { createStoredRecord } from './persistence/stored-record';
import { useTables } from './tables/active-tables';

/** Null until onboarding is finished. */
export const profileRecord = createStoredRecord({
  name: 'profile',
  label: 'Profile',
  schema: profileSchema.nullable(),
  defaultValue: null,
});

export const deductionsRecord = createStoredRecord({
  name: 'deductions',
  label: 'Deductions and W-4',
  schema: deductionsSchema,
  defaultValue: DEFAULT_DEDUCTIONS,
});

export function useHasProfile(): boolean {
  return profileRecord.useSelector((profile) => profile !== null);
}

/** For screens that follow onboarding. One that is still closing after a data reset keeps the last profile. */
export function useProfile(): Profile {
  const profile = profileRecord.useValue();
  const [lastProfile, setLastProfile] = useState(profile);
  if (profile && profile !== lastProfile) setLastProfile(profile);
  const result = profile ?? lastProfile;
  if (!result) throw new Error('useProfile requires a saved profile');
  return result;
}

export function updateProfile(changes: Partial<Profile>): void {
  profileRecord.updateValue((profile) => profile && { ...profile, ...changes });
}

export function useDeductions(): Deductions {
  return deductionsRecord.useValue();
}

const getPayInputs = memoizeOne((tables: Tables, profile: Profile, deductions: Deductions): PayInputs => ({
  tables,
  profile,
  deductions,
}));

/** The paycheck engine's inputs, as one object whose identity changes only with its members. */
export function usePayInputs(): PayInputs {
  const tables = useTables();
  const profile = useProfile();
  const deductions = useDeductions();
  return useMemo(() => getPayInputs(tables, profile, deductions), [tables, profile, deductions]);
}

/** The inputs at the step that is paid today, for results that hold one position steady. */
export function useCurrentPayInputs(): PayInputs {
  const inputs = usePayInputs();
  const today = useToday();
  return useMemo(
    () => ({ ...inputs, profile: applyDueStepIncreases(inputs.tables, inputs.profile, today) }),
    [inputs, today],
  );
}
