import { addServiceLengths, getServiceLength, getSickLeaveCredit, toServiceYears } from './service';

test('service includes the separation date', () => {
  expect(getServiceLength('1997-01-01', '2026-12-31')).toEqual({ years: 30, months: 0, days: 0 });
});

test('service borrows 30 days for a month', () => {
  expect(getServiceLength('2000-03-20', '2027-03-04')).toEqual({ years: 26, months: 11, days: 15 });
});

test('leftover days of service and sick leave complete a month', () => {
  const service = { years: 30, months: 0, days: 14 };
  expect(toServiceYears(addServiceLengths(service, getSickLeaveCredit(441, 2087)))).toBe(30.25);
});

test.each([
  [0, { years: 0, months: 0, days: 0 }],
  [6.25, { years: 0, months: 0, days: 2 }],
  [2086, { years: 1, months: 0, days: 0 }],
  [2087 + 174, { years: 1, months: 1, days: 0 }],
])('%d sick leave hours are credited as %j', (hours, expected) => {
  expect(getSickLeaveCredit(hours, 2087)).toEqual(expected);
});
