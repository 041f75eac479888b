// Sample schedules and trackers, dated around the default seed date, 2026-10-07.
import { addDays } from '@/domain/dates/civil-date';
import { DEFAULT_LEAVE_SETTINGS } from '@/domain/leave/leave-settings';
import type { DayMark } from '@/domain/schedule/day-mark';
import { DEFAULT_SCHEDULE } from '@/domain/schedule/schedule';
import type { Wheel } from '@/domain/schedule/wheel';
import { WHEEL_TEMPLATES } from '@/domain/schedule/wheel-templates';
import { marksRecord, scheduleRecord, wheelsRecord } from '@/store/schedule/schedule';
import { fitnessRecord } from '@/store/trackers/fitness';
import { leaveRecord } from '@/store/trackers/leave';

import { createEntry, type StorageEntry } from './seed';

const SAMPLE_MARKS: DayMark[] = [
  { id: 'mark-1', date: '2026-10-01', kind: 'sick', hours: 3, note: 'Dentist' },
  { id: 'mark-2', date: '2026-10-20', kind: 'custom', hours: 0, note: 'Training' },
  { id: 'mark-3', date: '2026-10-27', kind: 'annual', hours: 12, note: '' },
  { id: 'mark-4', date: '2026-10-28', kind: 'annual', hours: 12, note: '' },
  { id: 'mark-5', date: '2026-10-29', kind: 'annual', hours: 12, note: '' },
];

export const MARK_ENTRY = createEntry(marksRecord, SAMPLE_MARKS);

export const FIVE_FOUR_NINE_ENTRIES = [
  createEntry(scheduleRecord, { ...DEFAULT_SCHEDULE, type: 'aws549' }),
  MARK_ENTRY,
];

/** `wheelCount` wheels from the templates, with the first on the calendar. */
export function createWheelEntries(wheelCount: number): StorageEntry[] {
  const templates = [...WHEEL_TEMPLATES.slice(1), ...WHEEL_TEMPLATES].slice(0, wheelCount);
  const wheels = templates.map(({ cycle, shifts }, index): Wheel => ({
    id: `wheel-${index}`,
    name: `Crew ${String.fromCharCode(65 + index)}`,
    startDate: addDays('2026-10-04', index),
    cycle,
    shifts,
    worksHolidays: true,
  }));
  return [
    createEntry(wheelsRecord, wheels),
    createEntry(scheduleRecord, { ...DEFAULT_SCHEDULE, type: 'wheel', wheelId: 'wheel-0' }),
  ];
}

export const LEAVE_ENTRY = createEntry(leaveRecord, {
  ...DEFAULT_LEAVE_SETTINGS,
  annual: { hours: 176, periodEndDate: '2026-05-02' },
  sick: { hours: 371, periodEndDate: '2026-05-02' },
});

const WORKOUT_MINUTES = [45, 60, 30, 60, 60, 75, 60, 40];
const ACTIVITIES = ['Run', 'Weights', 'Walk'];

export const FITNESS_ENTRY = createEntry(fitnessRecord, {
  weeklyAllowanceMinutes: null,
  entries: Array.from({ length: 30 }, (_, index) => ({
    id: `workout-${index}`,
    date: addDays('2026-10-07', -Math.floor(index * 2.6)),
    minutes: WORKOUT_MINUTES[index % WORKOUT_MINUTES.length] ?? 0,
    activity: ACTIVITIES[index % ACTIVITIES.length] ?? '',
  })),
});
