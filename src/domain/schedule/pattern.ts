import { DAYS_PER_WEEK, getModulus, toDayIndex, type DayIndex } from '../dates/civil-date';
import { DAYS_PER_PAY_PERIOD, getOffsetInPayPeriod } from '../dates/pay-periods';
import { WEEKDAY_OFFSETS, type Schedule, type ScheduleType } from './schedule';
import { MINUTES_PER_HOUR, type Shift, type Wheel } from './wheel';

/** A repeating sequence of shifts: the common form of fixed schedules and wheels. */
export interface Pattern {
  /** The wheel's id, or the type of a fixed schedule. */
  id: string;
  type: ScheduleType;
  startDayIndex: DayIndex;
  /** One entry a day; null is a day off. */
  cycle: readonly (Shift | null)[];
  /** The shifts that a day can be swapped to. */
  shifts: readonly Shift[];
  worksHolidays: boolean;
}

/** A fixed schedule has no stored start time. This one keeps a 10-hour day outside night hours. */
const FIXED_START_MINUTE = 7 * MINUTES_PER_HOUR;

const FIXED_SHIFTS: readonly Shift[] = [8, 9, 10].map((hours) => ({
  code: `H${hours}`,
  name: 'Workday',
  color: 'blue',
  startMinute: FIXED_START_MINUTE,
  hours,
}));

function getFixedHours(schedule: Schedule, type: ScheduleType, offset: number): number {
  if (!WEEKDAY_OFFSETS.includes(offset)) return 0;
  if (type === 'aws410') return offset % DAYS_PER_WEEK === schedule.fourTenWeekdayOff ? 0 : 10;
  if (type === 'aws549') {
    if (offset === schedule.fiveFourNine.dayOffOffset) return 0;
    return offset === schedule.fiveFourNine.shortDayOffset ? 8 : 9;
  }
  return 8;
}

export function createWheelPattern(wheel: Wheel): Pattern {
  return {
    id: wheel.id,
    type: 'wheel',
    startDayIndex: toDayIndex(wheel.startDate),
    cycle: wheel.cycle.map((code) => wheel.shifts.find((shift) => shift.code === code) ?? null),
    shifts: wheel.shifts,
    worksHolidays: wheel.worksHolidays,
  };
}

/** The pattern that `schedule` selects. A wheel schedule without a wheel is 5/8. */
export function createPattern(schedule: Schedule, wheels: readonly Wheel[]): Pattern {
  const wheel = wheels.find((candidate) => candidate.id === schedule.wheelId);
  if (schedule.type === 'wheel' && wheel) return createWheelPattern(wheel);

  const type = schedule.type === 'wheel' ? 'r58' : schedule.type;
  const cycle = Array.from({ length: DAYS_PER_PAY_PERIOD }, (_, offset) => {
    const hours = getFixedHours(schedule, type, offset);
    return FIXED_SHIFTS.find((shift) => shift.hours === hours) ?? null;
  });
  const startDayIndex = -getOffsetInPayPeriod(0);
  return { id: type, type, startDayIndex, cycle, shifts: FIXED_SHIFTS, worksHolidays: false };
}

export function getPatternShift(pattern: Pattern, dayIndex: DayIndex): Shift | null {
  return pattern.cycle[getModulus(dayIndex - pattern.startDayIndex, pattern.cycle.length)] ?? null;
}

/** The average over the whole cycle. */
export function getHoursPerPayPeriod(pattern: Pattern): number {
  const cycleHours = pattern.cycle.reduce((total, shift) => total + (shift?.hours ?? 0), 0);
  return (cycleHours * DAYS_PER_PAY_PERIOD) / pattern.cycle.length;
}
