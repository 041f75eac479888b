import { getNextPayday, getPaydayForWorkDate, listPaydays } from './pay-dates';

test('the next pay date can belong to the previous period', () => {
  expect(getNextPayday('2027-01-10', 'dfas_friday')).toMatchObject({
    payDate: '2027-01-15',
    period: { endDate: '2027-01-09', leaveYear: 2026, number: 26 },
  });
});

test('a pay date is its own next pay date', () => {
  expect(getNextPayday('2026-10-09', 'dfas_friday').payDate).toBe('2026-10-09');
});

test('an NFC deposit on a holiday moves to the next business day', () => {
  expect(getPaydayForWorkDate('2026-10-03', 'nfc').payDate).toBe('2026-10-13');
});

test('a Friday deposit on New Year’s Day moves into the previous year', () => {
  expect(listPaydays(2026, 'dfas_friday').at(-1).payDate).toBe('2026-12-31');
});
