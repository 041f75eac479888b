import { dollarsToCents } from '../money/cents';
import { createPattern } from '../schedule/pattern';
import { DEFAULT_SCHEDULE } from '../schedule/schedule';
import { calculateLumpSum } from './leave-cash-out';

const input = {
  annualLeaveHours: 240,
  pattern: createPattern(DEFAULT_SCHEDULE, []),
  hourlyRate: dollarsToCents(50),
  raisedHourlyRate: dollarsToCents(51),
};

test('hours that end before the January raise use the current rate', () => {
  expect(calculateLumpSum({ ...input, separationDate: '2027-06-30' }).grossAmount).toBe(1_200_000);
});

test('hours from the January raise use the raised rate, and a holiday consumes hours', () => {
  // December 31, a holiday, and January 3 to 7 precede the raise on January 9, 2028.
  expect(calculateLumpSum({ ...input, separationDate: '2027-12-30' })).toMatchObject({
    beforeRaise: { hours: 48 },
    afterRaise: { hours: 192 },
    grossAmount: 48 * 5000 + 192 * 5100,
  });
});
