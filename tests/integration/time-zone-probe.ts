// Prints date results for the time zone in TZ. Jest cannot change its own zone, so the test runs this in a child process.
import { addMonths, fromLocalDateTime, toLocalDateTime } from '@/domain/dates/civil-date';
import { listMonthWeeks } from '@/domain/schedule/calendar-days';
import { getShiftTimes } from '@/domain/schedule/export-items';
import type { Shift } from '@/domain/schedule/wheel';

import { createTestCalendar, createTestWheel } from '../support/schedule-fixtures';

const nightShift: Shift = { code: 'N', name: 'Night', color: 'violet', startMinute: 23 * 60, hours: 8 };
const calendar = createTestCalendar({ wheel: createTestWheel('DN--', { startDate: '2027-03-01' }) });
const marchDays = listMonthWeeks(calendar, 'gsa', '2027-03-01').flatMap((week) => week.days);

console.log(
  JSON.stringify({
    marchShiftCodes: marchDays.map((day) => day.shift?.code ?? '-').join(''),
    marchPayDates: marchDays.filter((day) => day.payday).map((day) => day.date),
    localMidnightDate: fromLocalDateTime(toLocalDateTime('2027-03-14', 0)),
    monthAfterJanuaryEnd: addMonths('2027-01-31', 1),
    springShift: getShiftTimes(nightShift, '2027-03-13'),
    autumnShift: getShiftTimes(nightShift, '2027-11-06'),
  }),
);
