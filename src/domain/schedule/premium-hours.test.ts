import { bundledTables } from '@/store/tables/bundled-tables';

import {
  createTestCalendar,
  createTestMark,
  createTestWheel,
} from '../../../tests/support/schedule-fixtures';
import { resolvePremiumRates } from '../pay/hourly-rates';
import { positionSchema } from '../pay/position';
import { getFederalRules, getPayTableForYear } from '../tables/selectors';
import { createWheelPattern } from './pattern';
import { getExcessHours, getPremiumHours } from './premium-hours';
import { listCommonDaysOff, summarizeWheel } from './wheel-summary';

const rules = getFederalRules(bundledTables, 2026).pay;
const position = positionSchema.parse({ grade: 11, step: 1, localityCode: 'RUS' });
const rates = resolvePremiumRates(getPayTableForYear(bundledTables, 2026), rules, position);

const PERIOD_WITH_MONDAY_HOLIDAY = '2027-01-10';
const PERIOD_WITHOUT_HOLIDAY = '2027-01-24';

describe('getPremiumHours', () => {
  const sundayToThursdayNights = createTestWheel('NNNNN--');

  it('gives 5/8 no premium hours', () => {
    expect(getPremiumHours(createTestCalendar(), rules, PERIOD_WITH_MONDAY_HOLIDAY)).toEqual({
      overtime: 0,
      night: 0,
      sunday: 0,
      holiday: 0,
    });
  });

  it('counts the 7 hours of a 23:00 shift that precede 06:00', () => {
    expect(
      getPremiumHours(createTestCalendar({ wheel: sundayToThursdayNights }), rules, PERIOD_WITHOUT_HOLIDAY)
        .night,
    ).toBe(70);
  });

  it('counts both whole shifts that overlap one Sunday', () => {
    expect(
      getPremiumHours(
        createTestCalendar({ wheel: createTestWheel('N-----N') }),
        rules,
        PERIOD_WITHOUT_HOLIDAY,
      ).sunday,
    ).toBe(32);
  });

  it('counts a worked in-lieu-of holiday', () => {
    expect(
      getPremiumHours(
        createTestCalendar({ wheel: createTestWheel('--DDDDD') }),
        rules,
        PERIOD_WITH_MONDAY_HOLIDAY,
      ).holiday,
    ).toBe(8);
  });

  it('keeps night pay but no holiday premium on an excused holiday', () => {
    const calendar = createTestCalendar({ wheel: { ...sundayToThursdayNights, worksHolidays: false } });
    expect(getPremiumHours(calendar, rules, PERIOD_WITH_MONDAY_HOLIDAY)).toMatchObject({
      night: 70,
      holiday: 0,
    });
  });

  it('keeps night pay during less than 8 hours of leave', () => {
    const calendar = createTestCalendar({
      wheel: sundayToThursdayNights,
      marks: [createTestMark('2027-01-25', 'annual', 4)],
    });
    expect(getPremiumHours(calendar, rules, PERIOD_WITHOUT_HOLIDAY).night).toBe(70);
  });

  it('drops night and Sunday pay for a full shift of leave', () => {
    const calendar = createTestCalendar({
      wheel: sundayToThursdayNights,
      marks: [createTestMark('2027-01-24', 'annual')],
    });
    expect(getPremiumHours(calendar, rules, PERIOD_WITHOUT_HOLIDAY)).toMatchObject({
      night: 63,
      sunday: 8,
    });
  });
});

describe('listCommonDaysOff', () => {
  it('lists the days on which no wheel has a shift', () => {
    const patterns = ['DD--', '-DD-'].map((notation) => createWheelPattern(createTestWheel(notation)));
    expect(listCommonDaysOff(patterns, '2027-01-10').slice(0, 2)).toEqual(['2027-01-13', '2027-01-17']);
  });
});

describe('summarizeWheel', () => {
  it('summarizes a Monday-to-Friday wheel', () => {
    // Juneteenth, Independence Day, Christmas Day and New Year's Day fall on weekends in leave year 2027.
    expect(summarizeWheel(createTestWheel('-DDDDN-'), rates, '2027-01-12')).toMatchObject({
      hoursPerPayPeriod: 80,
      weekendOffCount: 52,
      holidayOffCount: 4,
      nightShiftCount: 52,
      longestWorkdayRun: 5,
    });
  });

  it('values night and Sunday hours at the premium rates', () => {
    // $35.78 an hour: 52 Sunday nights of 7 night hours at $3.58 and 8 Sunday hours at $8.95.
    const wheel = createTestWheel('N------', { worksHolidays: false });
    const excusedSundayCount = 11; // Each holiday moves to a Sunday, the only workday.
    expect(summarizeWheel(wheel, rates, '2027-01-10').premiums?.pay).toBe(
      52 * 7 * 358 + (52 - excusedSundayCount) * 8 * 895,
    );
  });

  it('joins the workdays at the end of the cycle to those at its start', () => {
    expect(summarizeWheel(createTestWheel('DD-DDD'), rates, '2027-01-10').longestWorkdayRun).toBe(5);
  });

  it('has no longest run without a day off', () => {
    expect(summarizeWheel(createTestWheel('D'), rates, '2027-01-10').longestWorkdayRun).toBeNull();
  });

  it('estimates no premium pay for 24-hour tours', () => {
    const shifts = [{ code: 'D', name: 'Tour', color: 'blue', startMinute: 420, hours: 24 } as const];
    expect(summarizeWheel(createTestWheel('D--', { shifts }), rates, '2027-01-10').premiums).toBeNull();
  });
});

describe('getExcessHours', () => {
  it('counts the hours above 80', () => {
    const calendar = createTestCalendar({ wheel: createTestWheel('DDDDDD-') });
    expect(getExcessHours(calendar, rules, PERIOD_WITHOUT_HOLIDAY)).toBe(16);
  });

  it('is zero for a period below 80 hours', () => {
    const calendar = createTestCalendar({ wheel: createTestWheel('DDDD---') });
    expect(getExcessHours(calendar, rules, PERIOD_WITHOUT_HOLIDAY)).toBe(0);
  });
});
