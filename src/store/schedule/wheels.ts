import type { Schedule } from '@/domain/schedule/schedule';
import { MAXIMUM_WHEEL_COUNT, type Wheel } from '@/domain/schedule/wheel';

import { changePattern, scheduleRecord, wheelsRecord } from './schedule';

/** The id of the wheel that the calendar shows, or null on a fixed schedule. */
function getWheelIdInUse(schedule: Schedule): string | null {
  return schedule.type === 'wheel' ? schedule.wheelId : null;
}

export function useWheelIdInUse(): string | null {
  return scheduleRecord.useSelector(getWheelIdInUse);
}

/** Replaces the wheel with the same id, or adds `wheel`. Returns false when that would exceed the limit. */
export function saveWheel(wheel: Wheel): boolean {
  const wheels = wheelsRecord.getValue();
  const isNew = !wheels.some(({ id }) => id === wheel.id);
  if (isNew && wheels.length >= MAXIMUM_WHEEL_COUNT) return false;
  // Editing the wheel in use changes the pattern, so past leave is recorded first.
  if (getWheelIdInUse(scheduleRecord.getValue()) === wheel.id) selectWheel(wheel.id);
  wheelsRecord.setValue(
    isNew ? [...wheels, wheel] : wheels.map((saved) => (saved.id === wheel.id ? wheel : saved)),
  );
  return true;
}

export function selectWheel(wheelId: string): void {
  changePattern({ type: 'wheel', wheelId });
}

/** Also deletes the wheel's swaps. Deleting the wheel in use selects 5/8. */
export function deleteWheel(wheelId: string): void {
  if (getWheelIdInUse(scheduleRecord.getValue()) === wheelId) changePattern({ type: 'r58', wheelId: null });
  scheduleRecord.updateValue((current) => ({
    ...current,
    swaps: current.swaps.filter((swap) => swap.patternId !== wheelId),
  }));
  wheelsRecord.updateValue((wheels) => wheels.filter(({ id }) => id !== wheelId));
}
