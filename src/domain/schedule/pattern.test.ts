import fc from 'fast-check';

import { createTestCalendar, createTestWheel } from '../../../tests/support/schedule-fixtures';
import { toDayIndex } from '../dates/civil-date';
import {
  createPattern,
  createWheelPattern,
  getHoursPerPayPeriod,
  getPatternShift,
  type Pattern,
} from './pattern';
import { DEFAULT_SCHEDULE, moveFiveFourNineDay, WEEKDAY_OFFSETS } from './schedule';

const PERIOD_START = toDayIndex('2027-01-10');

function listPeriodHours(pattern: Pattern, startDayIndex = PERIOD_START): number[] {
  return Array.from(
    { length: 14 },
    (_, offset) => getPatternShift(pattern, startDayIndex + offset)?.hours ?? 0,
  );
}

describe('fixed patterns', () => {
  it('gives 4×10 the chosen weekday off in both weeks', () => {
    const pattern = createPattern({ ...DEFAULT_SCHEDULE, type: 'aws410', fourTenWeekdayOff: 3 }, []);
    expect(listPeriodHours(pattern)).toEqual([0, 10, 10, 0, 10, 10, 0, 0, 10, 10, 0, 10, 10, 0]);
  });

  it('gives 5/4/9 one 8-hour day and one day off', () => {
    const pattern = createPattern({ ...DEFAULT_SCHEDULE, type: 'aws549' }, []);
    expect(listPeriodHours(pattern)).toEqual([0, 9, 9, 9, 9, 8, 0, 0, 9, 9, 9, 9, 0, 0]);
  });

  it('totals 80 hours in every pay period', () => {
    const property = fc.property(
      fc.constantFrom('r58', 'aws410', 'aws549'),
      fc.integer({ min: 1, max: 5 }),
      fc.constantFrom(...WEEKDAY_OFFSETS),
      fc.constantFrom(...WEEKDAY_OFFSETS),
      fc.integer({ min: -2000, max: 2000 }),
      (type, fourTenWeekdayOff, dayOffOffset, shortDayOffset, periodOffset) => {
        fc.pre(dayOffOffset !== shortDayOffset);
        const fiveFourNine = { dayOffOffset, shortDayOffset };
        const pattern = createPattern({ ...DEFAULT_SCHEDULE, type, fourTenWeekdayOff, fiveFourNine }, []);
        const hours = listPeriodHours(pattern, PERIOD_START + periodOffset * 14);
        expect(hours.reduce((total, dayHours) => total + dayHours)).toBe(80);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('exchanges the 5/4/9 days when one moves onto the other', () => {
    expect(moveFiveFourNineDay({ dayOffOffset: 12, shortDayOffset: 5 }, 'dayOffOffset', 5)).toEqual({
      dayOffOffset: 5,
      shortDayOffset: 12,
    });
  });
});

describe('wheels', () => {
  it('repeats the cycle before and after the start date', () => {
    const property = fc.property(
      fc.stringMatching(/^[DEN-]{1,56}$/),
      fc.integer({ min: -500, max: 500 }),
      (notation, cycleOffset) => {
        const pattern = createWheelPattern(createTestWheel(notation));
        const startDayIndex = PERIOD_START + cycleOffset * notation.length;
        const codes = [...notation].map(
          (_, index) => getPatternShift(pattern, startDayIndex + index)?.code ?? '-',
        );
        expect(codes.join('')).toBe(notation);
      },
    );
    fc.assert(property, { seed: 2 });
  });

  it('averages hours over the whole cycle', () => {
    expect(getHoursPerPayPeriod(createWheelPattern(createTestWheel('DDDDDD--')))).toBe(84);
  });

  it('falls back to 5/8 when the selected wheel does not exist', () => {
    expect(createPattern({ ...DEFAULT_SCHEDULE, type: 'wheel', wheelId: 'deleted' }, []).type).toBe('r58');
  });
});

describe('swaps', () => {
  const wheel = createTestWheel('D-');
  const swaps = [{ patternId: wheel.id, date: '2027-01-10', shiftCode: 'N' }];

  it('changes only the swapped day', () => {
    const calendar = createTestCalendar({ wheel, swaps });
    expect([0, 2].map((offset) => calendar.getShift(PERIOD_START + offset)?.code)).toEqual(['N', 'D']);
  });

  it('ignores a swap made under another pattern', () => {
    const calendar = createTestCalendar({ wheel: { ...wheel, id: 'wheel-2' }, swaps });
    expect(calendar.getShift(PERIOD_START)?.code).toBe('D');
  });
});
