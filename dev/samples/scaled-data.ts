// Data sets for the screen benchmark.
import { addDays } from '@/domain/dates/civil-date';
import { MAXIMUM_WHEEL_COUNT } from '@/domain/schedule/wheel';
import { savedPositionsRecord } from '@/store/positions';
import { marksRecord } from '@/store/schedule/schedule';
import { statementsRecord } from '@/store/statements/statements';
import { fitnessRecord } from '@/store/trackers/fitness';

import { SAMPLE_PROFILES } from './profiles';
import { createWheelEntries, LEAVE_ENTRY } from './schedule';
import { createEntry, type StorageEntry } from './seed';
import { createSampleHistory } from './statements/saved-statements';

function createRows<Row>(rowCount: number, createRow: (index: number) => Row): Row[] {
  return Array.from({ length: rowCount }, (_, index) => createRow(index));
}

/** `scale` is 1 for a heavy user's data, and 10 for ten times as much. */
export function createScaledEntries(scale: 1 | 10): StorageEntry[] {
  const { position, taxLocation } = SAMPLE_PROFILES.maryland.profile;
  const positions = createRows(50 * scale, (index) => ({
    id: `position-${index}`,
    label: `Position ${index + 1}`,
    position: { ...position, grade: (index % 15) + 1, step: (index % 10) + 1 },
    taxLocation,
  }));
  const marks = createRows(500 * scale, (index) => ({
    id: `mark-${index}`,
    date: addDays('2027-12-31', -index),
    kind: index % 12 === 0 ? ('annual' as const) : ('custom' as const),
    hours: index % 12 === 0 ? 8 : 0,
    note: `Note ${index}`,
  }));
  const workouts = createRows(500 * scale, (index) => ({
    id: `workout-${index}`,
    date: addDays('2026-10-07', -index),
    minutes: 20 + (index % 5) * 10,
    activity: 'Run',
  }));
  return [
    createEntry(savedPositionsRecord, positions),
    createEntry(marksRecord, marks),
    createEntry(fitnessRecord, { weeklyAllowanceMinutes: null, entries: workouts }),
    ...createWheelEntries(scale === 1 ? 4 : MAXIMUM_WHEEL_COUNT),
    createEntry(statementsRecord, createSampleHistory(26 * scale)),
    LEAVE_ENTRY,
  ];
}
