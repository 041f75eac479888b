import { z } from 'zod';

import type { CivilDate } from '@/domain/dates/civil-date';
import { dayMarkSchema, type DayMark } from '@/domain/schedule/day-mark';
import { recordPastCharges } from '@/domain/schedule/leave-charges';
import { DEFAULT_SCHEDULE, scheduleSchema, type Schedule } from '@/domain/schedule/schedule';
import { MAXIMUM_WHEEL_COUNT, wheelSchema } from '@/domain/schedule/wheel';
import { createWorkCalendar } from '@/domain/schedule/work-calendar';

import { useClockStore } from '../clock';
import { createId } from '../create-id';
import { createStoredRecord } from '../persistence/stored-record';

export const scheduleRecord = createStoredRecord({
  name: 'schedule',
  label: 'Schedule',
  schema: scheduleSchema,
  defaultValue: DEFAULT_SCHEDULE,
});

export const wheelsRecord = createStoredRecord({
  name: 'wheels',
  label: 'Wheels',
  schema: z.array(wheelSchema).max(MAXIMUM_WHEEL_COUNT),
  defaultValue: [],
  countEntries: (wheels) => wheels.length,
});

export const marksRecord = createStoredRecord({
  name: 'marks',
  label: 'Calendar marks',
  schema: z.array(dayMarkSchema),
  defaultValue: [],
  countEntries: (marks) => marks.length,
});

type PatternChanges = Partial<Pick<Schedule, 'type' | 'fourTenWeekdayOff' | 'fiveFourNine' | 'wheelId'>>;

/** Leave before today keeps the hours that the outgoing pattern charged for it. */
export function changePattern(changes: PatternChanges): void {
  const patternChangeDate = useClockStore.getState().today;
  const schedule = scheduleRecord.getValue();
  const marks = marksRecord.getValue();
  const outgoingCalendar = createWorkCalendar({
    schedule,
    marks,
    wheels: wheelsRecord.getValue(),
    observesInaugurationDay: false,
  });
  marksRecord.setValue(recordPastCharges(outgoingCalendar, marks, patternChangeDate));
  scheduleRecord.setValue({ ...schedule, ...changes, patternChangeDate });
}

/** A null `shiftCode` restores the pattern's own shift. */
export function swapShift(patternId: string, date: CivilDate, shiftCode: string | null): void {
  scheduleRecord.updateValue((schedule) => {
    const otherSwaps = schedule.swaps.filter((swap) => swap.patternId !== patternId || swap.date !== date);
    return {
      ...schedule,
      swaps: shiftCode === null ? otherSwaps : [...otherSwaps, { patternId, date, shiftCode }],
    };
  });
}

export function setInLieuDate(holidayDate: CivilDate, inLieuDate: CivilDate): void {
  scheduleRecord.updateValue((schedule) => ({
    ...schedule,
    inLieuOverrides: { ...schedule.inLieuOverrides, [holidayDate]: inLieuDate },
  }));
}

/** Removes `removedMarks` and adds `newMarks` in one change. Returns the function that undoes it. */
export function replaceMarks(
  removedMarks: readonly DayMark[],
  newMarks: readonly Omit<DayMark, 'id'>[],
): () => void {
  const addedMarks = newMarks.map((mark) => ({ ...mark, id: createId() }));
  function exchangeMarks(outgoing: readonly DayMark[], incoming: readonly DayMark[]) {
    const outgoingIds = new Set(outgoing.map((mark) => mark.id));
    marksRecord.updateValue((marks) => [...marks.filter((mark) => !outgoingIds.has(mark.id)), ...incoming]);
  }
  exchangeMarks(removedMarks, addedMarks);
  return () => exchangeMarks(addedMarks, removedMarks);
}
