import { deviceClock } from './clock.device';

test('the clock notifies at midnight', () => {
  jest.useFakeTimers({ now: new Date(2026, 9, 7, 23, 59, 20) });
  const notificationTimes = [];
  const unsubscribe = deviceClock.subscribe(() => notificationTimes.push(deviceClock.getNow()));
  jest.advanceTimersByTime(45_000);
  unsubscribe();
  expect(notificationTimes).toEqual([new Date(2026, 9, 8)]);
});
