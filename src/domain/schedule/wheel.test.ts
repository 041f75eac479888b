import { createTestWheel } from '../../../tests/support/schedule-fixtures';
import {
  BUILT_IN_SHIFTS,
  offsetWheel,
  removeShift,
  resizeCycle,
  shiftSchema,
  upsertShift,
  wheelSchema,
  type Shift,
} from './wheel';
import { WHEEL_TEMPLATES } from './wheel-templates';

const midShift: Shift = { code: 'M', name: 'Mid', color: 'green', startMinute: 660, hours: 10 };

describe('wheelSchema', () => {
  it.each([
    ['', 'cycle_empty'],
    ['---', 'cycle_empty'],
    ['D'.repeat(57), 'cycle_too_long'],
    ['DQ', 'cycle_unknown_code'],
  ])('rejects the cycle "%s" with %s', (notation, errorCode) => {
    expect(wheelSchema.safeParse(createTestWheel(notation)).error?.issues[0]?.message).toBe(errorCode);
  });

  it.each(WHEEL_TEMPLATES)('accepts the template $name', ({ name, cycle, shifts }) => {
    expect(wheelSchema.safeParse(createTestWheel('', { name, cycle, shifts })).success).toBe(true);
  });
});

describe('shiftSchema', () => {
  it('rejects more than 24 hours', () => {
    expect(shiftSchema.safeParse({ ...midShift, hours: 25 }).error?.issues[0]?.message).toBe(
      'hours_above_day',
    );
  });

  it('normalizes the code', () => {
    expect(shiftSchema.parse({ ...midShift, code: ' m2 ' }).code).toBe('M2');
  });
});

describe('wheel edits', () => {
  const wheel = createTestWheel('DM-', { shifts: [...BUILT_IN_SHIFTS, midShift] });

  it('renames a changed shift code in the cycle', () => {
    expect(upsertShift(wheel, { ...midShift, code: 'S' }, 'M').cycle).toEqual(['D', 'S', 'OFF']);
  });

  it('turns the days of a removed shift into days off', () => {
    expect(removeShift(wheel, 'M').cycle).toEqual(['D', 'OFF', 'OFF']);
  });

  it('pads a lengthened cycle with days off', () => {
    expect(resizeCycle(['D'], 3)).toEqual(['D', 'OFF', 'OFF']);
  });

  it('starts an offset wheel later', () => {
    expect(offsetWheel(wheel, 7).startDate).toBe('2027-01-17');
  });
});
