import fc from 'fast-check';

import {
  createTestCalendar,
  createTestMark,
  createTestWheel,
} from '../../../tests/support/schedule-fixtures';
import { getCalendarDay, listInLieuChoices, listMonthWeeks } from './calendar-days';
import { listUpcomingItems } from './coming-up';
import { listHolidays } from '../dates/holidays';

describe('in-lieu-of holidays', () => {
  it.each([
    ['a Saturday holiday to Thursday with Friday off', 5, '2027-12-25', '2027-12-23'],
    ['a Monday holiday to the previous Friday with Monday off', 1, '2027-01-18', '2027-01-15'],
    ['a Sunday holiday to Tuesday with Monday off', 1, '2027-07-04', '2027-07-06'],
  ])('moves %s', (_, fourTenWeekdayOff, date, expectedDate) => {
    const calendar = createTestCalendar({ type: 'aws410', fourTenWeekdayOff });
    expect(calendar.getHoliday(date)?.observedDate).toBe(expectedDate);
  });

  it('crosses a year boundary', () => {
    expect(createTestCalendar().getHoliday('2027-12-31')?.date).toBe('2028-01-01');
  });

  it('skips a workday that the user marked as a holiday', () => {
    const calendar = createTestCalendar({ marks: [createTestMark('2027-12-24', 'holiday')] });
    expect(calendar.getHoliday('2027-12-25')?.observedDate).toBe('2027-12-23');
  });

  it('uses the date that the agency designated', () => {
    const calendar = createTestCalendar({ inLieuOverrides: { '2027-12-25': '2027-12-27' } });
    expect(calendar.getHoliday('2027-12-25')?.observedDate).toBe('2027-12-27');
  });

  it('ignores a designated date that is a day off', () => {
    const calendar = createTestCalendar({ inLieuOverrides: { '2027-12-25': '2027-12-26' } });
    expect(calendar.getHoliday('2027-12-25')?.observedDate).toBe('2027-12-24');
  });

  it('offers no other holiday as an in-lieu-of choice', () => {
    const christmas = { name: 'Christmas Day', date: '2027-12-25', observedDate: '2027-12-24' };
    expect(listInLieuChoices(createTestCalendar(), christmas)).not.toContain('2027-12-31');
  });

  it('assigns no day in a cycle without workdays', () => {
    expect(
      createTestCalendar({ wheel: createTestWheel('-') }).getHoliday('2027-07-04')?.observedDate,
    ).toBeNull();
  });

  it('never assigns two holidays the same day', () => {
    const property = fc.property(
      fc.stringMatching(/^[D-]{1,56}$/),
      fc.integer({ min: 2000, max: 2090 }),
      (notation, year) => {
        const calendar = createTestCalendar({ wheel: createTestWheel(notation) });
        const observedDates = [...listHolidays(year), ...listHolidays(year + 1)].flatMap(
          (holiday) => calendar.getHoliday(holiday.date)?.observedDate ?? [],
        );
        expect(new Set(observedDates).size).toBe(observedDates.length);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});

describe('Inauguration Day', () => {
  it('is a holiday where it is observed', () => {
    expect(createTestCalendar({ observesInaugurationDay: true }).getHoliday('2033-01-20')?.observedDate).toBe(
      '2033-01-20',
    );
  });

  it('is a workday elsewhere', () => {
    expect(createTestCalendar().getHoliday('2033-01-20')).toBeNull();
  });

  it('has no in-lieu-of day', () => {
    expect(
      createTestCalendar({ observesInaugurationDay: true }).getHoliday('2029-01-20')?.observedDate,
    ).toBeNull();
  });
});

describe('calendar days', () => {
  it('distinguishes a holiday on a day off from its in-lieu-of day', () => {
    const roles = ['2027-12-24', '2027-12-25'].map(
      (date) => getCalendarDay(createTestCalendar(), 'gsa', date).holiday?.role,
    );
    expect(roles).toEqual(['in_lieu', 'on_day_off']);
  });

  it('numbers the 27th pay period of leave year 2034', () => {
    const weeks = listMonthWeeks(createTestCalendar(), 'gsa', '2035-01-01');
    expect(weeks.map((week) => week.payPeriodNumber)).toEqual([27, 27, 1, 1, 2]);
  });

  it('shows the 27th pay date of 2026', () => {
    const days = listMonthWeeks(createTestCalendar(), 'gsa', '2026-12-01').flatMap((week) => week.days);
    expect(days.filter((day) => day.payday).map((day) => day.date)).toEqual([
      '2026-12-04',
      '2026-12-18',
      '2026-12-31',
    ]);
  });
});

describe('listUpcomingItems', () => {
  it('lists the next pay day and holiday in date order', () => {
    expect(listUpcomingItems(createTestCalendar(), 'gsa', '2027-01-10')).toMatchObject([
      { type: 'payday', date: '2027-01-15' },
      { type: 'holiday', date: '2027-01-18', hours: 8 },
    ]);
  });

  it('lists the next shift of a wheel that is not on leave', () => {
    const calendar = createTestCalendar({
      wheel: createTestWheel('DN--'),
      marks: [createTestMark('2027-01-10', 'sick')],
    });
    expect(
      listUpcomingItems(calendar, 'gsa', '2027-01-10').filter((item) => item.type === 'shift'),
    ).toMatchObject([{ date: '2027-01-11', shift: { code: 'N' } }]);
  });

  it('joins leave across a weekend and a holiday', () => {
    const marks = [createTestMark('2027-01-15', 'annual'), createTestMark('2027-01-19', 'annual')];
    const items = listUpcomingItems(createTestCalendar({ marks }), 'gsa', '2027-01-10');
    expect(items.filter((item) => item.type === 'leave')).toEqual([
      { type: 'leave', kind: 'annual', date: '2027-01-15', endDate: '2027-01-19', hours: 16 },
    ]);
  });
});
