import memoizeOne from 'memoize-one';
import { useMemo } from 'react';

import {
  careerSettingsSchema,
  DEFAULT_CAREER_SETTINGS,
  type CareerSettings,
} from '@/domain/career/career-settings';
import { projectCareer, type Career } from '@/domain/career/projection';

import { useToday } from '../clock';
import { createStoredRecord } from '../persistence/stored-record';
import { useProfile } from '../profile';
import { useTables } from '../tables/active-tables';

export const careerRecord = createStoredRecord({
  name: 'career',
  label: 'Career assumptions',
  schema: careerSettingsSchema,
  defaultValue: DEFAULT_CAREER_SETTINGS,
});

export function updateCareerSettings(changes: Partial<CareerSettings>): void {
  careerRecord.updateValue((settings) => ({ ...settings, ...changes }));
}

const getCareer = memoizeOne(projectCareer);

export function useCareer(): Career {
  const tables = useTables();
  const profile = useProfile();
  const settings = careerRecord.useValue();
  const today = useToday();
  return useMemo(() => getCareer(tables, profile, settings, today), [tables, profile, settings, today]);
}
