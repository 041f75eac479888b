import { DEFAULT_SCHEDULE } from '@/domain/schedule/schedule';

import { createTestMark, createTestWheel } from '../../../tests/support/schedule-fixtures';
import { useClockStore } from '../clock';
import { marksRecord, scheduleRecord, swapShift, wheelsRecord } from './schedule';
import { deleteWheel, saveWheel } from './wheels';

const wheel = createTestWheel('DD--');

beforeEach(() => {
  useClockStore.setState({ today: '2027-02-01' });
  wheelsRecord.setValue([wheel]);
  marksRecord.setValue([]);
  scheduleRecord.setValue({ ...DEFAULT_SCHEDULE, type: 'wheel', wheelId: wheel.id });
});

test('a seventeenth wheel is refused', () => {
  wheelsRecord.setValue(Array.from({ length: 16 }, (_, index) => ({ ...wheel, id: `saved-${index}` })));
  expect(saveWheel(wheel)).toBe(false);
});

test('deleting the wheel in use selects 5/8', () => {
  deleteWheel(wheel.id);
  expect(scheduleRecord.getValue().type).toBe('r58');
});

test('deleting a wheel deletes its swaps', () => {
  swapShift(wheel.id, '2027-02-02', 'N');
  deleteWheel(wheel.id);
  expect(scheduleRecord.getValue().swaps).toEqual([]);
});

test('editing the wheel in use does not charge past leave that fell on a day off', () => {
  marksRecord.setValue([createTestMark('2027-01-12', 'annual')]);
  saveWheel(createTestWheel('--DD'));
  expect(marksRecord.getValue()).toMatchObject([{ hours: 0 }]);
});
