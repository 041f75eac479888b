import { toCents, roundCents, roundToWholeDollars } from './cents';

test('a half cent rounds up', () => {
  expect(roundCents(3015 * 1.5)).toBe(4523);
});

test('binary floating-point error does not lower a half cent', () => {
  expect(toCents(1.005)).toBe(101);
});

test('a negative half cent rounds away from zero', () => {
  expect(roundCents(-2.5)).toBe(-3);
});

test('a small negative amount rounds to positive zero', () => {
  expect(roundCents(-0.2)).toBe(0);
});

test('a half dollar rounds up to the whole dollar', () => {
  expect(roundToWholeDollars(12_350)).toBe(12_400);
});
