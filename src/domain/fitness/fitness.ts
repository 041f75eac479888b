import { z } from 'zod';

import { addDays, civilDateSchema, DAYS_PER_WEEK, getWeekday, type CivilDate } from '../dates/civil-date';

export const MAXIMUM_ACTIVITY_LENGTH = 40;
export const MAXIMUM_ENTRY_MINUTES = 720;
export const MAXIMUM_WEEKLY_ALLOWANCE_MINUTES = 2400;

/** Issue messages are error codes, which the interface maps to text. */
export const fitnessEntrySchema = z.object({
  id: z.string(),
  date: civilDateSchema,
  minutes: z
    .int('minutes_out_of_range')
    .min(1, 'minutes_out_of_range')
    .max(MAXIMUM_ENTRY_MINUTES, 'minutes_out_of_range'),
  activity: z.string().trim().min(1, 'activity_empty').max(MAXIMUM_ACTIVITY_LENGTH, 'activity_too_long'),
});

export type FitnessEntry = z.infer<typeof fitnessEntrySchema>;

export const fitnessLogSchema = z.object({
  entries: z.array(fitnessEntrySchema),
  /** Null is the usual allowance from the tables. */
  weeklyAllowanceMinutes: z.int().min(1).max(MAXIMUM_WEEKLY_ALLOWANCE_MINUTES).nullable(),
});

export interface FitnessWeek {
  /** A Sunday. */
  startDate: CivilDate;
  endDate: CivilDate;
  totalMinutes: number;
  /** Newest first. */
  entries: FitnessEntry[];
}

function sortNewestFirst(entries: readonly FitnessEntry[]): FitnessEntry[] {
  return [...entries]
    .reverse()
    .sort((left, right) => Number(right.date > left.date) - Number(right.date < left.date));
}

/** The Sunday-to-Saturday week that contains `date`. */
export function getFitnessWeek(entries: readonly FitnessEntry[], date: CivilDate): FitnessWeek {
  const startDate = addDays(date, -getWeekday(date));
  const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
  const weekEntries = entries.filter((entry) => entry.date >= startDate && entry.date <= endDate);
  const totalMinutes = weekEntries.reduce((total, entry) => total + entry.minutes, 0);
  return { startDate, endDate, totalMinutes, entries: sortNewestFirst(weekEntries) };
}

/** The `weekCount` weeks that end with the week of `date`, oldest first, empty weeks included. */
export function listRecentWeeks(
  entries: readonly FitnessEntry[],
  date: CivilDate,
  weekCount: number,
): FitnessWeek[] {
  return Array.from({ length: weekCount }, (_, index) =>
    getFitnessWeek(entries, addDays(date, (index + 1 - weekCount) * DAYS_PER_WEEK)),
  );
}

/** The newest `maxWeekCount` weeks that have entries, newest first. */
export function listLoggedWeeks(entries: readonly FitnessEntry[], maxWeekCount: number): FitnessWeek[] {
  const weeks: FitnessWeek[] = [];
  for (const { date } of sortNewestFirst(entries)) {
    const lastWeek = weeks.at(-1);
    if (lastWeek && date >= lastWeek.startDate) continue;
    if (weeks.length === maxWeekCount) break;
    weeks.push(getFitnessWeek(entries, date));
  }
  return weeks;
}

/** Distinct activities, most recently logged first, followed by those of `defaults` that are not among them. */
export function listActivitySuggestions(
  entries: readonly FitnessEntry[],
  defaults: readonly string[],
): string[] {
  const activitiesByKey = new Map<string, string>();
  for (const activity of [...sortNewestFirst(entries).map((entry) => entry.activity), ...defaults]) {
    if (!activitiesByKey.has(activity.toLowerCase())) activitiesByKey.set(activity.toLowerCase(), activity);
  }
  return [...activitiesByKey.values()].slice(0, defaults.length);
}
