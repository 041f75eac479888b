import { getYear } from '@/domain/dates/civil-date';
import {
  fitnessLogSchema,
  getFitnessWeek,
  type FitnessEntry,
  type FitnessWeek,
} from '@/domain/fitness/fitness';
import { getFederalRules } from '@/domain/tables/selectors';

import { useToday } from '../clock';
import { createStoredRecord } from '../persistence/stored-record';
import { useTables } from '../tables/active-tables';

export const fitnessRecord = createStoredRecord({
  name: 'fitness',
  label: 'Fitness log',
  schema: fitnessLogSchema,
  defaultValue: { entries: [], weeklyAllowanceMinutes: null },
  countEntries: (log) => log.entries.length,
});

/** Replaces the entry with the same id, or adds `entry`. */
export function saveFitnessEntry(entry: FitnessEntry): void {
  fitnessRecord.updateValue((log) => ({
    ...log,
    entries: [...log.entries.filter(({ id }) => id !== entry.id), entry],
  }));
}

export function deleteFitnessEntry(entryId: string): void {
  fitnessRecord.updateValue((log) => ({ ...log, entries: log.entries.filter(({ id }) => id !== entryId) }));
}

export function setWeeklyAllowance(weeklyAllowanceMinutes: number): void {
  fitnessRecord.updateValue((log) => ({ ...log, weeklyAllowanceMinutes }));
}

/** The current week, with the user's allowance or else the usual one. */
export function useFitnessWeek(): FitnessWeek & { allowanceMinutes: number; usualDailyMinutes: number } {
  const today = useToday();
  const { leave } = getFederalRules(useTables(), getYear(today));
  const { entries, weeklyAllowanceMinutes } = fitnessRecord.useValue();
  return {
    ...getFitnessWeek(entries, today),
    allowanceMinutes: weeklyAllowanceMinutes ?? leave.usualFitnessMinutesPerWeek,
    usualDailyMinutes: leave.usualFitnessMinutesPerDay,
  };
}
