import { createOutlook } from '../../../tests/support/retirement-outlook';
import { createPattern } from '../schedule/pattern';
import { DEFAULT_SCHEDULE } from '../schedule/schedule';
import { estimateLeaveCashOut } from './leave-cash-out';

/** The hours and hourly rate of each part of a payment for 240 hours. */
function listParts(separationDate: string, overrides: Parameters<typeof createOutlook>[0]) {
  const { inputs, career } = createOutlook(overrides);
  const pattern = createPattern(DEFAULT_SCHEDULE, []);
  const { parts } = estimateLeaveCashOut(inputs, career, { annualLeaveHours: 240, separationDate, pattern });
  return parts.map(({ hours, hourlyRate }) => [hours, hourlyRate]);
}

test('hours that end before the January raise use the current rate', () => {
  expect(listParts('2027-06-30', { yearlyRaisePercent: 2 })).toEqual([[240, 51_00]]);
});

test('hours from the January raise use the raised rate, and a holiday consumes hours', () => {
  // December 31, a holiday, and January 3 to 7 precede the raise on January 9, 2028.
  expect(listParts('2027-12-30', { yearlyRaisePercent: 2 })).toEqual([
    [48, 51_00],
    [192, 52_02],
  ]);
});

describe('a step increase whose wait ends on 2027-06-12', () => {
  // GS-11 in Rest of US pays 35.78 an hour at step 1 and 36.98 at step 2.
  const overrides = {
    position: { grade: 11, step: 1, localityCode: 'RUS', salaryOverride: undefined },
    profile: { lastStepIncreaseDate: '2026-06-14' },
  };

  test('counts for a separation on that day', () => {
    expect(listParts('2027-06-12', overrides)).toEqual([[240, 36_98]]);
  });

  test('does not count for a separation the day before', () => {
    expect(listParts('2027-06-11', overrides)).toEqual([[240, 35_78]]);
  });
});
