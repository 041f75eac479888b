import { getWeekdayOfDayIndex } from '@/domain/dates/civil-date';
import { listHolidays } from '@/domain/dates/holidays';
import { getPaydayForWorkDate, listPaydays, type PayrollProvider } from '@/domain/dates/pay-dates';
import { getLeaveYear } from '@/domain/dates/pay-periods';
import { scheduleHolidays } from '@/domain/schedule/in-lieu-holidays';

import { createTestCalendar } from '../support/schedule-fixtures';
import { testPublishedCases } from './published-values';

const WEEKDAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

testPublishedCases('federal/calendar.json', {
  deposit_date: (input: { payroll_provider: PayrollProvider; pay_period_start_date: string }) => ({
    deposit_date: getPaydayForWorkDate(input.pay_period_start_date, input.payroll_provider).payDate,
  }),

  pay_date_count: (input: { payroll_provider: PayrollProvider; calendar_year: number }) => ({
    pay_date_count: listPaydays(input.calendar_year, input.payroll_provider).length,
  }),

  leave_year: (input: { leave_year: number }) => {
    const leaveYear = getLeaveYear(input.leave_year);
    return {
      start_date: leaveYear.startDate,
      end_date: leaveYear.endDate,
      pay_period_count: leaveYear.payPeriodCount,
      use_or_lose_scheduling_deadline: leaveYear.schedulingDeadline,
    };
  },

  observed_holidays: (input: { year: number; schedule: string }) => {
    expect(input.schedule).toBe('monday_to_friday');
    const calendar = createTestCalendar();
    return {
      dates: listHolidays(input.year).map((holiday) => calendar.getHoliday(holiday.date)?.observedDate),
    };
  },

  in_lieu_of_holiday: (input: { days_off: string[]; holiday_dates: string[] }) => {
    const holidays = [...input.holiday_dates].sort().map((date) => ({ name: date, date }));
    const isWorkday = (dayIndex: number) =>
      !input.days_off.includes(WEEKDAY_NAMES[getWeekdayOfDayIndex(dayIndex)] ?? '');
    return {
      observed_dates: scheduleHolidays(holidays, isWorkday)
        .map((holiday) => holiday.observedDate)
        .sort(),
    };
  },
});
