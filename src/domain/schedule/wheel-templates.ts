import { DAYS_PER_WEEK } from '../dates/civil-date';
import { BUILT_IN_SHIFTS, MINUTES_PER_HOUR, OFF_CODE, type Shift } from './wheel';

export interface WheelTemplate {
  name: string;
  shiftHours: number;
  cycle: string[];
  shifts: Shift[];
}

/** `notation` has one character a day, with `-` for a day off. `startHours` overrides start times by shift code. */
function createTemplate(
  name: string,
  notation: string,
  shiftHours: number,
  startHours: Record<string, number> = {},
): WheelTemplate {
  const cycle = [...notation].map((character) => (character === '-' ? OFF_CODE : character));
  const shifts = BUILT_IN_SHIFTS.map((shift) => {
    const startHour = startHours[shift.code];
    return startHour === undefined
      ? shift
      : { ...shift, startMinute: startHour * MINUTES_PER_HOUR, hours: shiftHours };
  });
  return { name, shiftHours, cycle, shifts };
}

/** Seven weeks from a Sunday; week `w` has weekdays `w` and `w + 1` off. */
const ROTATING_DAYS_OFF_NOTATION = Array.from({ length: DAYS_PER_WEEK ** 2 }, (_, index) => {
  const week = Math.floor(index / DAYS_PER_WEEK);
  const weekday = index % DAYS_PER_WEEK;
  return weekday === week || weekday === (week + 1) % DAYS_PER_WEEK ? '-' : 'D';
}).join('');

const TWELVE_HOUR_STARTS = { D: 6, N: 18 };
const FIREFIGHTER_STARTS = { D: 7 };

export const WHEEL_TEMPLATES: readonly WheelTemplate[] = [
  createTemplate('Panama 2-2-3', 'DD--DDD--DD---', 12, TWELVE_HOUR_STARTS),
  createTemplate('Panama 2-2-3, rotating', 'DD--DDD--DD---NN--NNN--NN---', 12, TWELVE_HOUR_STARTS),
  createTemplate('Panama 2-2-3, nights', 'NN--NNN--NN---', 12, TWELVE_HOUR_STARTS),
  createTemplate('DuPont', 'NNNN---DDD-NNN---DDDD-------', 12, TWELVE_HOUR_STARTS),
  createTemplate('4 on, 4 off', 'DDDD----', 12, TWELVE_HOUR_STARTS),
  createTemplate('4 on, 4 off, rotating', 'DDDD----NNNN----', 12, TWELVE_HOUR_STARTS),
  createTemplate('2 days, 2 nights, 4 off', 'DDNN----', 12, TWELVE_HOUR_STARTS),
  createTemplate('Air traffic 2-2-1', 'EEDDN--', 8, { E: 13, D: 6, N: 0 }),
  createTemplate('6 on, 2 off', 'DDDDDD--', 8),
  createTemplate('Rotating days off', ROTATING_DAYS_OFF_NOTATION, 8),
  createTemplate('Firefighter 24/48', 'D--', 24, FIREFIGHTER_STARTS),
  createTemplate('Firefighter 48/96', 'DD----', 24, FIREFIGHTER_STARTS),
  createTemplate('Federal firefighter, 72 hours', 'D-D-D-D-D-D---', 24, FIREFIGHTER_STARTS),
];
