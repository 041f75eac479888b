import { getYear, toDayIndex, type CivilDate, type DayIndex } from '../dates/civil-date';
import { listHolidays, type Holiday } from '../dates/holidays';
import type { DayMark } from './day-mark';
import { getInaugurationDay, scheduleHolidays, type ScheduledHoliday } from './in-lieu-holidays';
import { createPattern, getPatternShift, type Pattern } from './pattern';
import { DEFAULT_SCHEDULE, type Schedule } from './schedule';
import { OFF_CODE, type Shift, type Wheel } from './wheel';

interface WorkCalendarInput {
  schedule: Schedule;
  wheels: readonly Wheel[];
  marks: readonly DayMark[];
  observesInaugurationDay: boolean;
}

/** A pattern with its swaps, holidays and marks applied, indexed for lookup by day. */
export interface WorkCalendar {
  pattern: Pattern;
  patternChangeDate: CivilDate | null;
  marksByDate: ReadonlyMap<CivilDate, readonly DayMark[]>;
  /** The shift that starts on the day, after swaps. */
  getShift(dayIndex: DayIndex): Shift | null;
  /** The holiday whose actual date or in-lieu-of date is `date`. */
  getHoliday(date: CivilDate): ScheduledHoliday | null;
}

const USER_HOLIDAY_NAME = 'Holiday';

function indexSwaps({ swaps }: Schedule, pattern: Pattern): Map<DayIndex, Shift | null> {
  const shiftsByDayIndex = new Map<DayIndex, Shift | null>();
  for (const { patternId, date, shiftCode } of swaps) {
    if (patternId !== pattern.id) continue;
    const shift = shiftCode === OFF_CODE ? null : pattern.shifts.find(({ code }) => code === shiftCode);
    if (shift !== undefined) shiftsByDayIndex.set(toDayIndex(date), shift);
  }
  return shiftsByDayIndex;
}

export function createWorkCalendar(input: WorkCalendarInput): WorkCalendar {
  const { schedule, wheels, marks, observesInaugurationDay } = input;
  const pattern = createPattern(schedule, wheels);
  const swappedShifts = indexSwaps(schedule, pattern);

  const marksByDate = new Map<CivilDate, DayMark[]>();
  const holidayMarks: DayMark[] = [];
  for (const mark of marks) {
    const dayMarks = marksByDate.get(mark.date);
    if (dayMarks) dayMarks.push(mark);
    else marksByDate.set(mark.date, [mark]);
    if (mark.kind === 'holiday') holidayMarks.push(mark);
  }

  function getShift(dayIndex: DayIndex): Shift | null {
    const swappedShift = swappedShifts.get(dayIndex);
    return swappedShift === undefined ? getPatternShift(pattern, dayIndex) : swappedShift;
  }

  /** An in-lieu-of day can cross a year boundary, so this includes the adjacent quarters. */
  function listHolidaysAround(year: number): Holiday[] {
    const startDate = `${year - 1}-10-01`;
    const endDate = `${year + 1}-03-31`;
    const holidaysByDate = new Map<CivilDate, Holiday>();
    const addHoliday = (holiday: Holiday | null) => {
      if (!holiday || holiday.date < startDate || holiday.date > endDate) return;
      if (!holidaysByDate.has(holiday.date)) holidaysByDate.set(holiday.date, holiday);
    };
    for (const holidayYear of [year - 1, year, year + 1]) {
      listHolidays(holidayYear).forEach(addHoliday);
      if (observesInaugurationDay) addHoliday(getInaugurationDay(holidayYear));
    }
    for (const { note, date } of holidayMarks) addHoliday({ name: note || USER_HOLIDAY_NAME, date });
    return [...holidaysByDate.values()].sort((left, right) => (left.date < right.date ? -1 : 1));
  }

  const holidayIndexesByYear = new Map<number, Map<CivilDate, ScheduledHoliday>>();

  function getHoliday(date: CivilDate): ScheduledHoliday | null {
    const year = getYear(date);
    let holidaysByDate = holidayIndexesByYear.get(year);
    if (!holidaysByDate) {
      holidaysByDate = new Map();
      const isWorkday = (dayIndex: DayIndex) => getShift(dayIndex) !== null;
      for (const holiday of scheduleHolidays(listHolidaysAround(year), isWorkday, schedule.inLieuOverrides)) {
        holidaysByDate.set(holiday.date, holiday).set(holiday.observedDate ?? holiday.date, holiday);
      }
      holidayIndexesByYear.set(year, holidaysByDate);
    }
    return holidaysByDate.get(date) ?? null;
  }

  return { pattern, patternChangeDate: schedule.patternChangeDate, marksByDate, getShift, getHoliday };
}

/** The calendar of `wheel` alone: no swaps, marks or regional holidays. */
export function createWheelCalendar(wheel: Wheel): WorkCalendar {
  return createWorkCalendar({
    schedule: { ...DEFAULT_SCHEDULE, type: 'wheel', wheelId: wheel.id },
    wheels: [wheel],
    marks: [],
    observesInaugurationDay: false,
  });
}
