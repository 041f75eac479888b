import type { CivilDate } from '@/domain/dates/civil-date';
import type { DayMark, MarkKind } from '@/domain/schedule/day-mark';
import { DEFAULT_SCHEDULE, type Schedule } from '@/domain/schedule/schedule';
import { BUILT_IN_SHIFTS, OFF_CODE, type Wheel } from '@/domain/schedule/wheel';
import { createWorkCalendar, type WorkCalendar } from '@/domain/schedule/work-calendar';

/** `notation` has one character a day, with `-` for a day off. It starts on the first Sunday of leave year 2027. */
export function createTestWheel(notation: string, overrides: Partial<Wheel> = {}): Wheel {
  return {
    id: 'wheel-1',
    name: 'Crew A',
    startDate: '2027-01-10',
    cycle: [...notation].map((character) => (character === '-' ? OFF_CODE : character)),
    shifts: [...BUILT_IN_SHIFTS],
    worksHolidays: true,
    ...overrides,
  };
}

export function createTestMark(date: CivilDate, kind: MarkKind, hours = 8, note = ''): DayMark {
  return { id: `${kind}-${date}`, date, kind, hours, note };
}

interface TestCalendarOptions extends Partial<Schedule> {
  wheel?: Wheel;
  marks?: DayMark[];
  observesInaugurationDay?: boolean;
}

/** A 5/8 calendar unless `type` or `wheel` says otherwise. */
export function createTestCalendar(options: TestCalendarOptions = {}): WorkCalendar {
  const { wheel, marks = [], observesInaugurationDay = false, ...schedule } = options;
  return createWorkCalendar({
    schedule: { ...DEFAULT_SCHEDULE, ...(wheel && { type: 'wheel', wheelId: wheel.id }), ...schedule },
    wheels: wheel ? [wheel] : [],
    marks,
    observesInaugurationDay,
  });
}
