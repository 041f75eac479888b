import { z } from 'zod';

import { MAX_WHEEL_COUNT, wheelSchema, type Wheel } from '@/domain/schedule/wheel';

import { createStoredRecord } from '../persistence/stored-record';
import { changePattern, scheduleRecord } from './schedule';

export const wheelsRecord = createStoredRecord({
  name: 'wheels',
  label: 'Wheels',
  schema: z.array(wheelSchema).max(MAX_WHEEL_COUNT),
  defaultValue: [],
  countEntries: (wheels) => wheels.length,
});

/** The id of the wheel that the calendar shows, or null on a fixed schedule. */
export function useWheelIdInUse(): string | null {
  return scheduleRecord.useSelector((schedule) => (schedule.type === 'wheel' ? schedule.wheelId : null));
}

/** Replaces the wheel with the same id, or adds `wheel`. Returns false when that would exceed the limit. */
export function saveWheel(wheel: Wheel): boolean {
  const wheels = wheelsRecord.getValue();
  const isNew = !wheels.some(({ id }) => id === wheel.id);
  if (isNew && wheels.length >= MAX_WHEEL_COUNT) return false;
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
  const schedule = scheduleRecord.getValue();
  if (schedule.type === 'wheel' && schedule.wheelId === wheelId)
    changePattern({ type: 'r58', wheelId: null });
  scheduleRecord.updateValue((current) => ({
    ...current,
    swaps: current.swaps.filter((swap) => swap.patternId !== wheelId),
  }));
  wheelsRecord.updateValue((wheels) => wheels.filter(({ id }) => id !== wheelId));
}
