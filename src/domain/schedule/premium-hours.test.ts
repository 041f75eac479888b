import {
  createTestCalendar,
  createTestMark,
  createTestWheel,
} from '../../../tests/support/schedule-fixtures';
import { getPremiumHours } from './premium-hours';
import { summarizeWheel } from './wheel-summary';

const PERIOD_WITH_MONDAY_HOLIDAY = '2027-01-10';
const PERIOD_WITHOUT_HOLIDAY = '2027-01-24';

describe('getPremiumHours', () => {
  const sundayToThursdayNights = createTestWheel('NNNNN--');

  it('gives 5/8 no premium hours', () => {
    expect(getPremiumHours(createTestCalendar(), PERIOD_WITH_MONDAY_HOLIDAY)).toEqual({
      nightHours: 0,
      sundayHours: 0,
      holidayHours: 0,
    });
  });

  it('counts the 7 hours of a 23:00 shift that precede 06:00', () => {
    expect(
      getPremiumHours(createTestCalendar({ wheel: sundayToThursdayNights }), PERIOD_WITHOUT_HOLIDAY)
        .nightHours,
    ).toBe(70);
  });

  it('counts both whole shifts that overlap one Sunday', () => {
    expect(
      getPremiumHours(createTestCalendar({ wheel: createTestWheel('N-----N') }), PERIOD_WITHOUT_HOLIDAY)
        .sundayHours,
    ).toBe(32);
  });

  it('counts a worked in-lieu-of holiday', () => {
    expect(
      getPremiumHours(createTestCalendar({ wheel: createTestWheel('--DDDDD') }), PERIOD_WITH_MONDAY_HOLIDAY)
        .holidayHours,
    ).toBe(8);
  });

  it('keeps night pay but no holiday premium on an excused holiday', () => {
    const calendar = createTestCalendar({ wheel: { ...sundayToThursdayNights, worksHolidays: false } });
    expect(getPremiumHours(calendar, PERIOD_WITH_MONDAY_HOLIDAY)).toMatchObject({
      nightHours: 70,
      holidayHours: 0,
    });
  });

  it('keeps night pay during less than 8 hours of leave', () => {
    const calendar = createTestCalendar({
      wheel: sundayToThursdayNights,
      marks: [createTestMark('2027-01-25', 'annual', 4)],
    });
    expect(getPremiumHours(calendar, PERIOD_WITHOUT_HOLIDAY).nightHours).toBe(70);
  });

  it('drops night and Sunday pay for a full shift of leave', () => {
    const calendar = createTestCalendar({
      wheel: sundayToThursdayNights,
      marks: [createTestMark('2027-01-24', 'annual')],
    });
    expect(getPremiumHours(calendar, PERIOD_WITHOUT_HOLIDAY)).toMatchObject({
      nightHours: 63,
      sundayHours: 8,
    });
  });
});

describe('summarizeWheel', () => {
  it('summarizes a Monday-to-Friday wheel', () => {
    // Juneteenth, Independence Day, Christmas Day and New Year's Day fall on weekends in leave year 2027.
    expect(summarizeWheel(createTestWheel('-DDDDN-'), '2027-01-12')).toMatchObject({
      hoursPerPayPeriod: 80,
      weekendOffCount: 52,
      holidayOffCount: 4,
      nightShiftCount: 52,
      longestWorkdayRun: 5,
    });
  });

  it('joins the workdays at the end of the cycle to those at its start', () => {
    expect(summarizeWheel(createTestWheel('DD-DDD'), '2027-01-10').longestWorkdayRun).toBe(5);
  });

  it('has no longest run without a day off', () => {
    expect(summarizeWheel(createTestWheel('D'), '2027-01-10').longestWorkdayRun).toBeNull();
  });

  it('counts no premium hours for 24-hour tours', () => {
    const shifts = [{ code: 'D', name: 'Tour', color: 'blue', startMinute: 420, hours: 24 } as const];
    expect(summarizeWheel(createTestWheel('D--', { shifts }), '2027-01-10').premiumHoursByPeriod).toBeNull();
  });
});
